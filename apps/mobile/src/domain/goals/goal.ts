import { addDays, type DateRange, type LocalDate } from '../dates/local-date';
import { getNameKey, TEXT_LIMITS, validateText } from '../text';

export const GOAL_STATUSES = ['active', 'achieved', 'dropped'] as const;
export type GoalStatus = (typeof GOAL_STATUSES)[number];

const RECENT_ACTION_DAY_COUNT = 7;

export interface Goal {
  id: string;
  title: string;
  valueId: string | null;
  status: GoalStatus;
  createdAt: string;
}

export type GoalFields = Pick<Goal, 'title' | 'valueId' | 'status'>;

export interface Action {
  id: string;
  goalId: string;
  text: string;
  date: LocalDate;
  done: boolean;
}

export interface StoredAction extends Action {
  /** Orders the actions of one date. It is unique and never reused. */
  position: number;
}

export function validateGoalTitle(title: string): string | undefined {
  return validateText(title, { limit: TEXT_LIMITS.title, requiredMessage: 'Name the goal.' });
}

export function validateActionText(text: string): string | undefined {
  return validateText(text, { limit: TEXT_LIMITS.title, requiredMessage: 'Name one step.' });
}

export function getGoalTitle(goals: readonly Goal[], goalId: string | null): string | null {
  return goals.find((goal) => goal.id === goalId)?.title ?? null;
}

export function listActiveGoals(goals: readonly Goal[]): Goal[] {
  return goals.filter((goal) => goal.status === 'active');
}

export function findActiveGoalByTitle(goals: readonly Goal[], title: string): Goal | undefined {
  const titleKey = getNameKey(title);
  return listActiveGoals(goals).find((goal) => getNameKey(goal.title) === titleKey);
}

/** `today` and the earlier dates whose overdue actions the Today screen offers. */
export function getRecentActionRange(today: LocalDate): DateRange {
  return { start: addDays(today, -RECENT_ACTION_DAY_COUNT), end: today };
}

export function isActionOverdue(action: Action, today: LocalDate): boolean {
  return !action.done && action.date < today;
}

export function isGoalActive(goals: readonly Goal[], goalId: string | null): boolean {
  return goals.some((goal) => goal.id === goalId && goal.status === 'active');
}
