import { deleteFormDraft } from './form-draft-repository';
import { queryCount } from './query-count';
import type { SqlExecutor } from './sql-connection';
import { DAY_PARTS } from '../../domain/history';
import type { LocalDate } from '../../domain/local-date';

interface MonthEntryCount {
  monthStart: LocalDate;
  entryCount: number;
}

export function countEntriesBefore(sql: SqlExecutor, date: LocalDate): Promise<number> {
  return queryCount(sql, 'SELECT count(*) AS count FROM days WHERE date < ?', [date]);
}

/** One item for each month that has an entry. */
export function listMonthEntryCounts(sql: SqlExecutor): Promise<MonthEntryCount[]> {
  return sql.getAll<MonthEntryCount>(
    `SELECT substr(date, 1, 8) || '01' AS monthStart, count(*) AS entryCount
     FROM days GROUP BY monthStart`,
  );
}

/** Deletes the entry, its custom answers and its check-in drafts. Actions belong to their goals and stay. */
export async function deleteDay(sql: SqlExecutor, date: LocalDate): Promise<void> {
  await sql.run('DELETE FROM days WHERE date = ?', [date]);
  for (const kind of DAY_PARTS) await deleteFormDraft(sql, { kind, date });
}
