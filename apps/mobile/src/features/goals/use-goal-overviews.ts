import { useCurrentTime } from '../../application/current-time';
import { useGoals } from '../../application/queries/goal-queries';
import { useDatabaseQuery } from '../../application/queries/use-database-query';
import { getFreeHistoryStart } from '../../domain/access';
import { MAX_DATE } from '../../domain/dates/local-date';
import { buildGoalOverview, type GoalOverview } from '../../domain/goals/goal-overview';
import { countOverdueActions, listActions } from '../../infrastructure/database/action-repository';

/** Returns undefined while loading. */
export function useGoalOverviews(): GoalOverview[] | undefined {
  const { today } = useCurrentTime();
  const goals = useGoals();
  // Subscribers get the free window here too, which bounds the read. Older actions are in the detail.
  const historyStart = getFreeHistoryStart(today);
  const records = useDatabaseQuery({
    key: ['goalOverviewActions', today],
    tables: ['actions'],
    read: async (sql) => ({
      recentActions: await listActions(sql, { start: historyStart, end: MAX_DATE }),
      overdueCounts: await countOverdueActions(sql, today),
    }),
  });
  if (!goals || !records) return undefined;
  return goals.map((goal) => buildGoalOverview(goal, records, today));
}
