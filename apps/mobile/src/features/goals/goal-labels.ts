import { GOAL_STATUSES, type GoalStatus } from '../../domain/goals/goal';

export const GOAL_STATUS_LABELS: Record<GoalStatus, string> = {
  active: 'Active',
  achieved: 'Achieved',
  dropped: 'Dropped',
};

export const GOAL_STATUS_OPTIONS = GOAL_STATUSES.map((status) => ({
  value: status,
  label: GOAL_STATUS_LABELS[status],
}));
