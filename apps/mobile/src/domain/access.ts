import { addDays, MIN_DATE, type LocalDate } from './dates/local-date';
import type { DayPart } from './dates/local-time';
import type { Entitlement } from './entitlement';

export const FREE_HISTORY_DAY_COUNT = 30;

export interface Access {
  /** True when every paid feature is unlocked. */
  isEntitled: boolean;
  /** The earliest date whose text can be read and edited. */
  historyStart: LocalDate;
}

/** `expiresAt` is ignored: a grace period outlasts it, and only the store can end an entitlement. */
export function getAccess(entitlement: Entitlement | null, today: LocalDate): Access {
  const isEntitled = entitlement?.active ?? false;
  return {
    isEntitled,
    historyStart: isEntitled ? MIN_DATE : getFreeHistoryStart(today),
  };
}

export function getFreeHistoryStart(today: LocalDate): LocalDate {
  return addDays(today, -FREE_HISTORY_DAY_COUNT);
}

export function isDateLocked(date: LocalDate, access: Access): boolean {
  return date < access.historyStart;
}

/** Only Morning is free. A draft begun with Plus can be finished after a lapse, so its text is not lost. */
export function isCheckInLocked(
  { dayPart, date, hasDraft }: { dayPart: DayPart; date: LocalDate; hasDraft: boolean },
  access: Access,
): boolean {
  const isAvailable = dayPart === 'morning' || access.isEntitled || hasDraft;
  return !isAvailable || isDateLocked(date, access);
}
