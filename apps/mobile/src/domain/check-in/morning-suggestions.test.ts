import { EMPTY_MORNING_FIELDS } from './morning';
import { applySuggestion, listMorningSuggestions } from './morning-suggestions';
import { buildDay, buildReview } from '../../../test/builders';

const buildYesterday = (fields) => buildDay('2027-01-11', fields);
const buildWeeklyReview = (nextOutcomes) => buildReview('week', '2027-01-04', { nextOutcomes });
const listOutcomes = (suggestions) => suggestions.map(({ fields }) => fields.outcome);

describe('listMorningSuggestions', () => {
  test.each([
    ['no', 'unfinishedDay'],
    ['partly', 'unfinishedDay'],
    [null, 'unrecordedDay'],
  ])("offers yesterday's outcome with the done answer %s as %s", (evDone, source) => {
    expect(listMorningSuggestions(buildYesterday({ evDone }), null)).toMatchObject([{ source }]);
  });

  test.each([{ evDone: 'yes' }, { outcome: '' }])('leaves out a day with %j', (fields) => {
    expect(listMorningSuggestions(buildYesterday(fields), null)).toEqual([]);
  });

  test("lists yesterday's outcome first and each outcome once", () => {
    const suggestions = listMorningSuggestions(
      buildYesterday({ outcome: 'Run' }),
      buildWeeklyReview(['Draw', 'Run', 'Draw']),
    );

    expect(listOutcomes(suggestions)).toEqual(['Run', 'Draw']);
  });

  test('skips the empty outcomes of a draft review', () => {
    expect(listOutcomes(listMorningSuggestions(null, buildWeeklyReview(['', 'Run', ''])))).toEqual([
      'Run',
    ]);
  });
});

describe('applySuggestion', () => {
  const suggestion = {
    source: 'unfinishedDay',
    fields: {
      outcome: 'Run',
      valueId: 'health',
      goalId: 'marathon',
      obstacle: 'Rain',
      ifClause: 'it rains',
      thenClause: 'I take a coat',
    },
  };

  test('fills every blank field', () => {
    expect(applySuggestion({ ...EMPTY_MORNING_FIELDS, obstacle: ' ' }, suggestion)).toEqual(
      suggestion.fields,
    );
  });

  test('keeps what was typed or picked', () => {
    const enteredFields = { valueId: 'craft', goalId: 'practice', obstacle: 'Email' };

    expect(
      applySuggestion({ ...EMPTY_MORNING_FIELDS, ...enteredFields }, suggestion),
    ).toMatchObject(enteredFields);
  });

  test('does not complete a typed clause with half of another plan', () => {
    expect(
      applySuggestion({ ...EMPTY_MORNING_FIELDS, ifClause: 'I stall' }, suggestion),
    ).toMatchObject({ ifClause: 'I stall', thenClause: '' });
  });
});
