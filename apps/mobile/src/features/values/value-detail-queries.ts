import { useDatabaseMutation } from '../../application/queries/use-database-mutation';
import {
  useDatabaseQuery,
  usePagedDatabaseQuery,
} from '../../application/queries/use-database-query';
import type { DateRange } from '../../domain/dates/local-date';
import type { DayEntry } from '../../domain/day-entry';
import type { Value } from '../../domain/value';
import {
  countDaysByValue,
  listServingDayEntries,
} from '../../infrastructure/database/day-repository';
import { deleteValue, saveValue } from '../../infrastructure/database/value-repository';

export function useServedDays(valueId: string) {
  return usePagedDatabaseQuery<DayEntry>({
    key: ['servedDays', valueId],
    tables: ['days'],
    readPage: (sql, lastItem, limit) =>
      listServingDayEntries(sql, { valueId }, { lastItem, limit }),
  });
}

/** One count for each of `ranges`. */
export function useServedDayCounts(valueId: string, ranges: DateRange[]) {
  return useDatabaseQuery({
    key: ['servedDayCounts', valueId, ranges],
    tables: ['days'],
    read: (sql) => Promise.all(ranges.map((range) => countDaysByValue(sql, valueId, range))),
  });
}

export function useSaveValue() {
  return useDatabaseMutation<Value>({ tables: ['journal_values'], write: saveValue });
}

export function useDeleteValue() {
  return useDatabaseMutation<string>({
    tables: ['journal_values', 'days', 'goals', 'form_drafts'],
    write: deleteValue,
  });
}
