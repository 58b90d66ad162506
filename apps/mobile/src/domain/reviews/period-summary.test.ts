import { getAccess } from '../access';
import { buildPeriodSummary } from './period-summary';
import { buildDay, buildReview, buildValue } from '../../../test/builders';
import { getPeriod } from '../dates/period';

/** The history window starts on 2026-12-13. */
const TODAY = '2027-01-12';

function summarizeDecember(records) {
  return buildPeriodSummary(
    getPeriod('month', '2026-12-01'),
    { entries: [], previousReview: null, nestedReviews: [], ...records },
    {
      values: ['Craft', 'Family', 'Health'].map((name) => buildValue(name)),
      access: getAccess(null, TODAY),
      today: TODAY,
      timeZone: 'UTC',
    },
  );
}

/** Consecutive entries, of which only the first is locked. */
function buildEntries(fieldName, fieldValues) {
  return fieldValues.map((fieldValue, index) =>
    buildDay(`2026-12-${12 + index}`, { [fieldName]: fieldValue }),
  );
}

test('counts the values that were served, most days first', () => {
  const { valueCounts } = summarizeDecember({
    entries: buildEntries('valueId', ['health', 'craft', 'health', null]),
  });
  expect(valueCounts.map(({ value, dayCount }) => [value.name, dayCount])).toEqual([
    ['Health', 2],
    ['Craft', 1],
  ]);
});

test('counts the obstacle over the days that answered', () => {
  const { obstacle } = summarizeDecember({
    entries: buildEntries('obstacleAppeared', [true, true, false, null]),
  });
  expect(obstacle).toMatchObject({ appeared: { totalCount: 2 }, answeredCount: 3 });
});

test('counts the if-then plan over the days on which it applied', () => {
  const { ifThen } = summarizeDecember({
    entries: buildEntries('followedRule', ['yes', 'no', 'na', null]),
  });
  expect(ifThen).toMatchObject({ followedCount: 1, answered: { totalCount: 2 } });
});

test('holds no text of a locked entry', () => {
  const text = 'Locked text';
  const entry = buildDay('2026-12-12', {
    outcome: text,
    avoided: text,
    obstacleAppeared: true,
    followedRule: 'no',
  });
  expect(JSON.stringify(summarizeDecember({ entries: [entry] }))).not.toContain(text);
});

test('keeps the status of a locked entry', () => {
  const { statuses } = summarizeDecember({ entries: buildEntries('evDone', ['partly']) });
  expect(statuses).toContainEqual({ date: '2026-12-12', status: 'partly' });
});

test('lists days from the start of the history window when an entry is locked', () => {
  const { days } = summarizeDecember({ entries: buildEntries('outcome', ['Day 31', 'Day 30']) });
  expect(days[0]).toEqual({ date: '2026-12-13', status: 'notRecorded', outcome: 'Day 30' });
});

test('lists every date when no entry is locked', () => {
  expect(summarizeDecember({ entries: [buildDay('2026-12-20')] }).days).toHaveLength(31);
});

test('splits nested reviews by the history window', () => {
  const nestedReviews = [buildReview('week', '2026-12-06'), buildReview('week', '2026-12-13')];
  expect(summarizeDecember({ nestedReviews }).nestedReviews).toEqual({
    readable: [nestedReviews[1]],
    lockedCount: 1,
    totalCount: 2,
  });
});
