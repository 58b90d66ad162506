import { upsertRow } from './row-writer';
import type { SqlExecutor } from './sql-connection';
import type { LocalDate } from '../../domain/dates/local-date';

export async function findDismissedEveningDate(sql: SqlExecutor): Promise<LocalDate | null> {
  const row = await sql.getFirst<{ date: LocalDate }>('SELECT date FROM evening_dismissal');
  return row?.date ?? null;
}

export function saveDismissedEveningDate(sql: SqlExecutor, date: LocalDate): Promise<void> {
  return upsertRow(sql, 'evening_dismissal', ['singleton'], { singleton: 1, date });
}
