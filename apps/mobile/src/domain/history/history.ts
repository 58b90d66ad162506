import { isDateLocked, type Access } from '../access';
import { addDays, type LocalDate } from '../dates/local-date';
import { DAY_PARTS } from '../dates/local-time';
import type { DayEntry } from '../day-entry';
import type { FormDraftKey } from '../form-draft';

export interface HistoryDay {
  date: LocalDate;
  /** Null when the day has only a form draft. */
  entry: DayEntry | null;
  hasDraft: boolean;
}

/** A review's draft is keyed by its period's first date, but is not part of that day. */
export function isCheckInDraft({ kind }: FormDraftKey): boolean {
  return DAY_PARTS.some((dayPart) => dayPart === kind);
}

/** The unlocked days that have an entry or a check-in draft, newest first. */
export function listHistoryDays(
  entries: readonly DayEntry[],
  draftKeys: readonly FormDraftKey[],
  access: Access,
): HistoryDay[] {
  const entryByDate = new Map(entries.map((entry) => [entry.date, entry]));
  const draftDates = new Set(draftKeys.filter(isCheckInDraft).map(({ date }) => date));
  return [...new Set([...entryByDate.keys(), ...draftDates])]
    .filter((date) => !isDateLocked(date, access))
    .sort()
    .reverse()
    .map((date) => ({
      date,
      entry: entryByDate.get(date) ?? null,
      hasDraft: draftDates.has(date),
    }));
}

/**
 * Every date up to `today` can be visited. After it only `futureEntryDates` can, which travel can
 * cause and which must be in ascending order.
 */
export function getAdjacentDates(
  date: LocalDate,
  today: LocalDate,
  futureEntryDates: readonly LocalDate[],
): { previousDate: LocalDate; nextDate: LocalDate | undefined } {
  const previousEntryDate = futureEntryDates.filter((entryDate) => entryDate < date).at(-1);
  const nextEntryDate = futureEntryDates.find((entryDate) => entryDate > date);
  return {
    previousDate: date <= today ? addDays(date, -1) : (previousEntryDate ?? today),
    nextDate: date < today ? addDays(date, 1) : nextEntryDate,
  };
}
