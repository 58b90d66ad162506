import { useDatabaseMutation } from '../../../application/queries/use-database-mutation';
import type { TimeOfDay } from '../../../domain/profile';
import type { ReminderKind } from '../../../domain/reminder';
import { saveReminderTime } from '../../../infrastructure/database/profile-repository';

/** A null time turns the reminder off. `useReminderSync` applies the change to the phone. */
export function useSaveReminderTime(kind: ReminderKind) {
  return useDatabaseMutation({
    tables: ['profile'],
    write: (sql, time: TimeOfDay | null) => saveReminderTime(sql, kind, time),
  });
}
