import { findProfile, updateProfile } from './profile-repository';
import type { SqlExecutor } from './sql-connection';
import type { LocalDate } from '../../domain/local-date';

/** Keeps the existing date when `conceptId` has been read before. */
export async function markConceptRead(
  sql: SqlExecutor,
  conceptId: string,
  date: LocalDate,
): Promise<void> {
  const profile = await findProfile(sql);
  await updateProfile(sql, { conceptsRead: { [conceptId]: date, ...profile?.conceptsRead } });
}
