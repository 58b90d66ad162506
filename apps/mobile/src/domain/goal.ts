import type { LocalDate } from './local-date';

export const GOAL_STATUSES = ['active', 'achieved', 'dropped'] as const;
export type GoalStatus = (typeof GOAL_STATUSES)[number];

export interface Goal {
  id: string;
  title: string;
  valueId: string | null;
  status: GoalStatus;
  createdAt: string;
}

export interface Action {
  id: string;
  goalId: string;
  text: string;
  date: LocalDate;
  done: boolean;
}
