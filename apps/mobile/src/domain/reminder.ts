import { getEveningDate } from './check-in/evening';
import type { LocalDate } from './dates/local-date';
import type { LocalTime } from './dates/local-time';
import type { Profile, TimeOfDay } from './profile';

/** The time of each daily reminder, or null for one that is off. */
export type ReminderSchedule = Profile['reminders'];
export type ReminderKind = keyof ReminderSchedule;

export const REMINDER_KINDS: readonly ReminderKind[] = ['morning', 'evening'];

export const DEFAULT_REMINDER_TIMES: Record<ReminderKind, TimeOfDay> = {
  morning: '07:00',
  evening: '21:00',
};

export function isReminderLocked(kind: ReminderKind, isEntitled: boolean): boolean {
  return kind === 'evening' && !isEntitled;
}

/** The reminders that the phone should hold. One that is left out keeps its time in `profile`. */
export function getActiveSchedule(
  profile: Profile | null,
  { isEntitled, hasPermission }: { isEntitled: boolean; hasPermission: boolean },
): ReminderSchedule {
  const getActiveTime = (kind: ReminderKind) =>
    profile && hasPermission && !isReminderLocked(kind, isEntitled)
      ? profile.reminders[kind]
      : null;
  return { morning: getActiveTime('morning'), evening: getActiveTime('evening') };
}

/** A morning reminder opens today. An evening reminder opens the evening on which it arrived. */
export function getReminderCheckInDate(
  kind: ReminderKind,
  deliveryTime: LocalTime,
  today: LocalDate,
): LocalDate {
  return kind === 'morning' ? today : getEveningDate(deliveryTime.date, deliveryTime.hour, null);
}
