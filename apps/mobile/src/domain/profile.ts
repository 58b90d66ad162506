import type { LocalDate } from './local-date';

/** A wall-clock time as 24-hour `HH:mm`. */
export type TimeOfDay = string;

export interface Profile {
  id: string;
  name: string | null;
  avatarKey: string;
  birthDate: LocalDate | null;
  lifespanYears: number;
  mentorEnabled: boolean;
  reminders: { morning: TimeOfDay | null; evening: TimeOfDay | null };
  /** The date on which each concept was first read, by concept id. */
  conceptsRead: Record<string, LocalDate>;
  createdAt: string;
}

export const DEFAULT_LIFESPAN_YEARS = 85;

export function createDefaultProfile(id: string, createdAt: string): Profile {
  return {
    id,
    name: null,
    avatarKey: 'tower',
    birthDate: null,
    lifespanYears: DEFAULT_LIFESPAN_YEARS,
    mentorEnabled: false,
    reminders: { morning: null, evening: null },
    conceptsRead: {},
    createdAt,
  };
}
