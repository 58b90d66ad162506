import { isActionOverdue, type Action, type Goal } from './goal';
import type { LocalDate } from '../dates/local-date';

const MAX_OVERDUE_ACTION_COUNT = 5;

export interface GoalOverview {
  goal: Goal;
  /** Actions dated today or later, then the newest overdue ones. */
  actions: Action[];
  /** The overdue actions that are not in `actions`. */
  omittedOverdueCount: number;
}

interface ActionRecords {
  /** Actions of every goal inside the free history window, oldest first. */
  recentActions: readonly Action[];
  /** Keyed by goal id. Covers the whole journal. */
  overdueCounts: ReadonlyMap<string, number>;
}

export function buildGoalOverview(
  goal: Goal,
  { recentActions, overdueCounts }: ActionRecords,
  today: LocalDate,
): GoalOverview {
  const goalActions = recentActions.filter((action) => action.goalId === goal.id);
  const currentActions = goalActions.filter((action) => action.date >= today);
  const overdueActions = goalActions
    .filter((action) => isActionOverdue(action, today))
    .reverse()
    .slice(0, MAX_OVERDUE_ACTION_COUNT);
  return {
    goal,
    actions: [...currentActions, ...overdueActions],
    omittedOverdueCount: (overdueCounts.get(goal.id) ?? 0) - overdueActions.length,
  };
}
