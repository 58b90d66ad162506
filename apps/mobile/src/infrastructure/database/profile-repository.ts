import { upsertRow } from './row-writer';
import type { SqlExecutor } from './sql-connection';
import type { LocalDate } from '../../domain/dates/local-date';
import type { Profile, TimeOfDay } from '../../domain/profile';
import type { ReminderKind } from '../../domain/reminder';

type ProfileRow = {
  singleton: 1;
  id: string;
  name: string | null;
  avatar_key: string;
  birth_date: string | null;
  lifespan_years: number;
  mentor_enabled: number;
  morning_reminder: string | null;
  evening_reminder: string | null;
  concepts_read: string;
  created_at: string;
};

const REMINDER_COLUMNS: Record<ReminderKind, string> = {
  morning: 'morning_reminder',
  evening: 'evening_reminder',
};

function toProfile(row: ProfileRow): Profile {
  return {
    id: row.id,
    name: row.name,
    avatarKey: row.avatar_key,
    birthDate: row.birth_date,
    lifespanYears: row.lifespan_years,
    mentorEnabled: row.mentor_enabled === 1,
    reminders: { morning: row.morning_reminder, evening: row.evening_reminder },
    conceptsRead: JSON.parse(row.concepts_read) as Profile['conceptsRead'],
    createdAt: row.created_at,
  };
}

function toProfileRow(profile: Profile): ProfileRow {
  return {
    singleton: 1,
    id: profile.id,
    name: profile.name,
    avatar_key: profile.avatarKey,
    birth_date: profile.birthDate,
    lifespan_years: profile.lifespanYears,
    mentor_enabled: Number(profile.mentorEnabled),
    morning_reminder: profile.reminders.morning,
    evening_reminder: profile.reminders.evening,
    concepts_read: JSON.stringify(profile.conceptsRead),
    created_at: profile.createdAt,
  };
}

/** Returns null until onboarding has finished. */
export async function findProfile(sql: SqlExecutor): Promise<Profile | null> {
  const row = await sql.getFirst<ProfileRow>('SELECT * FROM profile');
  return row && toProfile(row);
}

export function saveProfile(sql: SqlExecutor, profile: Profile): Promise<void> {
  return upsertRow(sql, 'profile', ['singleton'], toProfileRow(profile));
}

export async function updateProfile(sql: SqlExecutor, changes: Partial<Profile>): Promise<void> {
  const profile = await findProfile(sql);
  if (!profile) throw new Error('updateProfile requires an existing profile row');
  await saveProfile(sql, { ...profile, ...changes });
}

/** Keeps the existing date when `conceptId` has been read before. */
export async function markConceptRead(
  sql: SqlExecutor,
  conceptId: string,
  date: LocalDate,
): Promise<void> {
  const profile = await findProfile(sql);
  await updateProfile(sql, { conceptsRead: { [conceptId]: date, ...profile?.conceptsRead } });
}

export function saveReminderTime(
  sql: SqlExecutor,
  kind: ReminderKind,
  time: TimeOfDay | null,
): Promise<void> {
  return sql.run(`UPDATE profile SET ${REMINDER_COLUMNS[kind]} = ?`, [time]);
}
