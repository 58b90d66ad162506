import { buildGoalOverview } from './goal-overview';
import { buildAction, buildGoal } from '../../../test/builders';
import { listDates } from '../dates/local-date';

function buildOverview(recentActions, overdueCount) {
  const overdueCounts = new Map([['practice', overdueCount]]);
  return buildGoalOverview(buildGoal('practice'), { recentActions, overdueCounts }, '2027-01-12');
}

test('lists the five newest overdue actions and counts the rest', () => {
  const dates = listDates({ start: '2027-01-01', end: '2027-01-08' });
  const overview = buildOverview(
    dates.map((date) => buildAction(date, { date })),
    20,
  );

  expect(overview.actions.map(({ date }) => date)).toEqual(dates.slice(-5).reverse());
  expect(overview.omittedOverdueCount).toBe(15);
});

test('keeps an action that travel left in the future', () => {
  const action = buildAction('Run', { date: '2027-01-13', done: true });

  expect(buildOverview([action], 0).actions).toEqual([action]);
});

test("leaves out another goal's actions", () => {
  expect(buildOverview([buildAction('Run', { goalId: 'race' })], 0).actions).toEqual([]);
});
