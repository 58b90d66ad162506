import { buildExportText, EXPORT_V1_TEXT, parseExportText } from '../../../test/export-files';

const parseEditedExport = (editFile) => parseExportText(buildExportText(editFile));

test.each([
  ['an empty file', ' \n', 'This file is empty.'],
  ['a truncated file', EXPORT_V1_TEXT.slice(0, 900), 'This file is incomplete or damaged'],
  ['a CSV file', 'date,outcome\n2027-01-12,Draw', 'This file is not JSON'],
  ['JSON null', 'null', 'it is not a Firsthand export'],
  ["another app's JSON", '{"schemaVersion":7,"moods":[]}', 'it is not a Firsthand export'],
  ['a newer schemaVersion', buildExportText((file) => (file.schemaVersion = 2)), 'Update the app'],
  [
    'a missing list',
    buildExportText((file) => delete file.days),
    'In this file, “days” is missing.',
  ],
  [
    'a null record',
    buildExportText((file) => file.goals.push(null)),
    'In “goals”, record 3 must hold',
  ],
])('%s is refused with its cause', (_description, text, expectedMessage) => {
  expect(() => parseExportText(text)).toThrow(expectedMessage);
});

test('a file in another encoding is refused, not read with its accents lost', () => {
  expect(() => parseExportText(EXPORT_V1_TEXT, 'latin1')).toThrow('is not UTF-8 text');
});

test.each([
  ['"reviews":', '"days": [], "reviews":', 'In this file, “days” appears twice.'],
  ['"reviews":', '"d\\u0061ys": [], "reviews":', 'In this file, “days” appears twice.'],
  [
    '"obstacle": "",',
    '"outcome": "",',
    'In record 2 of “days” (2027-01-12), “outcome” appears twice.',
  ],
])(
  'replacing %s with %s is refused as a repeated key',
  (original, replacement, expectedMessage) => {
    expect(() => parseExportText(EXPORT_V1_TEXT.replace(original, replacement))).toThrow(
      expectedMessage,
    );
  },
);

test('an impossible date is named with its record', () => {
  expect(() => parseEditedExport((file) => (file.days[1].date = '2027-02-29'))).toThrow(
    'In record 2 of “days” (2027-02-29), “date” must be a real date, written as YYYY-MM-DD.',
  );
});

test('a message does not quote text from the file', () => {
  expect(() => parseEditedExport((file) => (file.days[1].date = 'private'))).toThrow(
    new Error('In record 2 of “days”, “date” must be a real date, written as YYYY-MM-DD.'),
  );
});

test.each([49, 121, 85.5, '85'])('a lifespan of %p is refused', (lifespanYears) => {
  expect(() => parseEditedExport((file) => (file.profile.lifespanYears = lifespanYears))).toThrow(
    'In “profile”, “lifespanYears” must be a whole number from 50 to 120.',
  );
});

test.each([
  ['values', 'id', '', 'must not be empty'],
  ['values', 'archived', 0, 'must be true or false'],
  ['goals', 'status', 'paused', 'must be one of: active, achieved, dropped'],
  ['goals', 'createdAt', '2027-02-30T09:00:00Z', 'must be a real time'],
  ['goals', 'createdAt', '2027-01-12T09:00:00', 'must be a real time with its zone'],
  ['goals', 'valueId', 'missing', 'matches no record of “values”'],
  ['actions', 'goalId', 'missing', 'matches no record of “goals”'],
  ['days', 'outcome', undefined, 'is missing'],
  ['days', 'avoided', ['text'], 'must be text'],
  ['days', 'valueId', 'missing', 'matches no record of “values”'],
  ['days', 'goalId', 'missing', 'matches no record of “goals”'],
  ['customQuestions', 'order', 0.5, 'must be a whole number'],
  ['customAnswers', 'questionId', 'missing', 'matches no record of “customQuestions”'],
  ['reviews', 'periodStart', '2026-12-02', 'must be the first day of its month, 2026-12-01'],
  ['reviews', 'periodEnd', '2026-12-30', 'must be the last day of its month, 2026-12-31'],
  ['reviews', 'nextOutcomes', ['a', 'b', 'c', 'd'], 'must not hold more than three outcomes'],
])('%s with %s set to %p is refused', (listName, fieldName, value, expectedReason) => {
  expect(() => parseEditedExport((file) => (file[listName][0][fieldName] = value))).toThrow(
    new RegExp(`^In record 1 of “${listName}”.*, “${fieldName}” ${expectedReason}`),
  );
});

test.each([
  ['values', 'id', { name: 'Other' }],
  ['values', 'id', { id: 'cra\0ft', name: 'Other' }],
  ['values', 'name', { id: 'other', name: ' CRAFT' }],
  ['goals', 'id', {}],
  ['actions', 'id', {}],
  ['days', 'date', {}],
  ['customQuestions', 'id', {}],
  ['customAnswers', 'id', { date: '2027-01-12' }],
  ['customAnswers', 'date', { id: 'other' }],
  ['reviews', 'id', { periodStart: '2027-01-01', periodEnd: '2027-01-31' }],
  ['reviews', 'periodStart', { id: 'other' }],
])('%s with a duplicate %s is refused (%j)', (listName, fieldName, changes) => {
  expect(() =>
    parseEditedExport((file) => file[listName].push({ ...file[listName][0], ...changes })),
  ).toThrow(new RegExp(`of “${listName}”.*, “${fieldName}” is the same as in record 1`));
});
