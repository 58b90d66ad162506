import {
  buildExportText,
  EXPORT_V1_TEXT,
  IMPORTED_SETTINGS,
  parseExportText,
} from '../../../test/export-files';
import { createEmptyDayEntry } from '../day-entry';

const parseEditedJournal = (editFile) => parseExportText(buildExportText(editFile)).journal;

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** Returns the fixture's text with the entries of every object passed through `mapEntries`. */
function rewriteObjects(mapEntries) {
  return JSON.stringify(JSON.parse(EXPORT_V1_TEXT), (key, value) =>
    isObject(value) && key !== 'conceptsRead'
      ? Object.fromEntries(mapEntries(Object.entries(value)))
      : value,
  );
}

test('a version 1 export is read whole, with the mentor and reminders off', () => {
  const { exportedAt, journal } = parseExportText(EXPORT_V1_TEXT);

  const file = JSON.parse(EXPORT_V1_TEXT);
  expect({ schemaVersion: 1, exportedAt, ...journal }).toEqual({
    ...file,
    profile: { ...file.profile, ...IMPORTED_SETTINGS },
  });
});

test.each([
  ['a byte-order mark', `\ufeff${EXPORT_V1_TEXT}`],
  ['CRLF line ends', EXPORT_V1_TEXT.replaceAll('\n', '\r\n')],
  ['spaces before colons', EXPORT_V1_TEXT.replaceAll('":', '" :')],
  ['reversed keys', rewriteObjects((entries) => entries.reverse())],
  [
    'null fields left out',
    rewriteObjects((entries) => entries.filter(([, value]) => value !== null)),
  ],
  ['unknown fields', rewriteObjects((entries) => [...entries, ['mood', [3]]])],
])('a file with %s gives the same journal', (_description, text) => {
  expect(parseExportText(text)).toEqual(parseExportText(EXPORT_V1_TEXT));
});

test('a rule without its clauses is kept verbatim', () => {
  const { days } = parseEditedJournal(({ days: [day] }) => {
    day.ifThen = 'if tired THEN walk';
    delete day.ifClause;
    delete day.thenClause;
  });

  expect(days[0]).toMatchObject({ ifThen: 'if tired THEN walk', ifClause: null, thenClause: null });
});

test('a profile without conceptsRead has read none', () => {
  const { profile } = parseEditedJournal((file) => delete file.profile.conceptsRead);

  expect(profile.conceptsRead).toEqual({});
});

test('an answer without its asked question takes the current question', () => {
  const { customAnswers } = parseEditedJournal((file) => delete file.customAnswers[0].questionText);

  expect(customAnswers[0].questionText).toBe('What did you enjoy today?');
});

test('an answer on a date without a day gets an empty day', () => {
  const { days } = parseEditedJournal((file) => (file.customAnswers[0].date = '2026-12-25'));

  expect(days.slice(2)).toEqual([createEmptyDayEntry('2026-12-25', '2027-01-12T09:00:00.000Z')]);
});

test.each([
  ['2026-12-01T01:30:00+05:30', '2026-11-30T20:00:00.000Z'],
  ['2026-12-01 21:40:00+0100', '2026-12-01T20:40:00.000Z'],
  ['2026-12-01T21:40Z', '2026-12-01T21:40:00.000Z'],
  ['2026-12-01T21:40:00.123456-08:00', '2026-12-02T05:40:00.123Z'],
])('the timestamp %s is stored as %s', (timestamp, expectedTimestamp) => {
  const { days } = parseEditedJournal((file) => (file.days[0].updatedAt = timestamp));

  expect(days[0].updatedAt).toBe(expectedTimestamp);
});

test.each([
  ['NUL is removed', 'before\0after', 'beforeafter'],
  ['a lone surrogate is replaced', '\ud83d 😀 \ude00', '\ufffd 😀 \ufffd'],
  ['outer spaces are kept', '  indented\n', '  indented\n'],
  ['text over the form limit is kept', 'a'.repeat(20_000), 'a'.repeat(20_000)],
  ['text that looks like repeated keys is kept', '{"a":1,"a":2}\\', '{"a":1,"a":2}\\'],
])('%s', (_description, text, expectedText) => {
  const { days } = parseEditedJournal((file) => (file.days[0].outcome = text));

  expect(days[0].outcome).toBe(expectedText);
});

test('a lifespan that has already passed is accepted', () => {
  const { profile } = parseEditedJournal((file) => (file.profile.birthDate = '1920-02-29'));

  expect(profile).toMatchObject({ birthDate: '1920-02-29', lifespanYears: 90 });
});

test('an entry dated after the export is accepted', () => {
  const { days } = parseEditedJournal((file) => (file.days[1].date = '2027-01-13'));

  expect(days[1].date).toBe('2027-01-13');
});
