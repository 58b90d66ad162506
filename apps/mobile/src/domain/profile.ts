import type { LocalDate } from './dates/local-date';
import { TEXT_LIMITS, validateText } from './text';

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

export const AVATAR_KEYS = [
  'tower',
  'sunrise',
  'bridge',
  'compass',
  'summit',
  'railway',
  'torch',
  'arch',
] as const;
export type AvatarKey = (typeof AVATAR_KEYS)[number];

const DEFAULT_AVATAR_KEY: AvatarKey = 'tower';

/** An imported profile can hold any `storedKey`; an unknown one resolves to the default. */
export function resolveAvatarKey(storedKey: string): AvatarKey {
  return AVATAR_KEYS.find((avatarKey) => avatarKey === storedKey) ?? DEFAULT_AVATAR_KEY;
}

export function createDefaultProfile(id: string, createdAt: string): Profile {
  return {
    id,
    name: null,
    avatarKey: DEFAULT_AVATAR_KEY,
    birthDate: null,
    lifespanYears: DEFAULT_LIFESPAN_YEARS,
    mentorEnabled: false,
    reminders: { morning: null, evening: null },
    conceptsRead: {},
    createdAt,
  };
}

export function validateProfileName(name: string): string | undefined {
  return validateText(name, { limit: TEXT_LIMITS.name });
}
