import { useDatabaseMutation } from '../../application/queries/use-database-mutation';
import {
  useDatabaseQuery,
  usePagedDatabaseQuery,
} from '../../application/queries/use-database-query';
import type { DayEntry } from '../../domain/day-entry';
import type { StoredAction } from '../../domain/goals/goal';
import {
  countActionsByGoal,
  listActionsByGoal,
} from '../../infrastructure/database/action-repository';
import {
  countDaysByGoal,
  listServingDayEntries,
} from '../../infrastructure/database/day-repository';
import { deleteGoal } from '../../infrastructure/database/goal-repository';

/** The three lists of a goal's detail: its days, and its actions by `done`. */
export type GoalSection = 'days' | 'completed' | 'unfinished';

export type GoalRecordCounts = Record<GoalSection, number>;

export function useGoalRecordCounts(goalId: string) {
  return useDatabaseQuery<GoalRecordCounts>({
    key: ['goalRecordCounts', goalId],
    tables: ['days', 'actions'],
    read: async (sql) => ({
      days: await countDaysByGoal(sql, goalId),
      completed: await countActionsByGoal(sql, { goalId, done: true }),
      unfinished: await countActionsByGoal(sql, { goalId, done: false }),
    }),
  });
}

/** Reads the first page of every section, so that switching between them has no loading state. */
export function useGoalRecords(goalId: string) {
  return {
    days: usePagedDatabaseQuery<DayEntry>({
      key: ['goalDays', goalId],
      tables: ['days'],
      readPage: (sql, lastItem, limit) =>
        listServingDayEntries(sql, { goalId }, { lastItem, limit }),
    }),
    completed: useGoalActions(goalId, true),
    unfinished: useGoalActions(goalId, false),
  };
}

function useGoalActions(goalId: string, done: boolean) {
  return usePagedDatabaseQuery<StoredAction>({
    key: ['goalActions', goalId, done],
    tables: ['actions'],
    readPage: (sql, lastItem, limit) =>
      listActionsByGoal(sql, { goalId, done }, { lastItem, limit }),
  });
}

export function useDeleteGoal() {
  return useDatabaseMutation<string>({
    tables: ['goals', 'actions', 'days', 'form_drafts'],
    write: deleteGoal,
  });
}
