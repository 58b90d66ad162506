import { useDatabaseMutation } from './use-database-mutation';
import { useDatabaseQuery, usePagedDatabaseQuery } from './use-database-query';
import type { DateRange } from '../../domain/dates/local-date';
import type { StoredAction } from '../../domain/goals/goal';
import {
  countCompletedActions,
  listActions,
  listCompletedActions,
  updateAction,
  type ActionChanges,
} from '../../infrastructure/database/action-repository';

export function useActions(range: DateRange) {
  return useDatabaseQuery({
    key: ['actions', range.start, range.end],
    tables: ['actions'],
    read: (sql) => listActions(sql, range),
  });
}

export function useCompletedActionCount(range: DateRange) {
  return useDatabaseQuery({
    key: ['completedActionCount', range.start, range.end],
    tables: ['actions'],
    read: (sql) => countCompletedActions(sql, range),
  });
}

export function useCompletedActions(range: DateRange) {
  return usePagedDatabaseQuery<StoredAction>({
    key: ['completedActions', range.start, range.end],
    tables: ['actions'],
    readPage: (sql, lastItem, limit) => listCompletedActions(sql, range, { lastItem, limit }),
  });
}

export function useUpdateAction(actionId: string) {
  return useDatabaseMutation<ActionChanges>({
    tables: ['actions'],
    write: (sql, changes) => updateAction(sql, actionId, changes),
  });
}
