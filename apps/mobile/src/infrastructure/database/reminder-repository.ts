import type { SqlExecutor } from './sql-connection';
import type { TimeOfDay } from '../../domain/profile';
import type { ReminderKind } from '../../domain/reminder';

const COLUMN_NAMES: Record<ReminderKind, string> = {
  morning: 'morning_reminder',
  evening: 'evening_reminder',
};

export function saveReminderTime(
  sql: SqlExecutor,
  kind: ReminderKind,
  time: TimeOfDay | null,
): Promise<void> {
  return sql.run(`UPDATE profile SET ${COLUMN_NAMES[kind]} = ?`, [time]);
}
