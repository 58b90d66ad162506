import { useAccess } from '../../../application/queries/entitlement-queries';
import { useDatabaseQuery } from '../../../application/queries/use-database-query';
import type { Period } from '../../../domain/dates/period';
import type { DayEntry } from '../../../domain/day-entry';
import type { FormDraftKey } from '../../../domain/form-draft';
import {
  countEntriesBefore,
  listDayEntries,
  listMonthEntryCounts,
} from '../../../infrastructure/database/day-repository';
import { listFormDraftKeys } from '../../../infrastructure/database/form-draft-repository';

export interface MonthRecords {
  month: Period;
  entries: DayEntry[];
  draftKeys: FormDraftKey[];
  /** Counted over the whole journal. */
  lockedEntryCount: number;
}

export function useMonthRecords(month: Period) {
  const { historyStart } = useAccess();
  return useDatabaseQuery<MonthRecords>({
    key: ['monthRecords', month.start, historyStart],
    tables: ['days', 'form_drafts'],
    read: async (sql) => ({
      month,
      entries: await listDayEntries(sql, month),
      draftKeys: await listFormDraftKeys(sql, month),
      lockedEntryCount: await countEntriesBefore(sql, historyStart),
    }),
  });
}

export function useMonthEntryCounts() {
  return useDatabaseQuery({
    key: ['monthEntryCounts'],
    tables: ['days'],
    read: listMonthEntryCounts,
  });
}
