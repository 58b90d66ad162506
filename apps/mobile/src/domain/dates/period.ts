import {
  addDays,
  getWeekdayIndex,
  parseLocalDate,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from './local-date';

export const PERIOD_KINDS = ['week', 'month', 'year'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface Period extends DateRange {
  kind: PeriodKind;
}

/** Returns the period that contains `date`. Weeks start on Monday in every locale. */
export function getPeriod(kind: PeriodKind, date: LocalDate): Period {
  if (kind === 'week') {
    const start = addDays(date, -getWeekdayIndex(date));
    return { kind, start, end: addDays(start, 6) };
  }
  const day = parseLocalDate(date);
  return { kind, start: toLocalDate(day.startOf(kind)), end: toLocalDate(day.endOf(kind)) };
}

export function getPreviousPeriod(period: Period): Period {
  return getPeriod(period.kind, addDays(period.start, -1));
}

export function getNextPeriod(period: Period): Period {
  return getPeriod(period.kind, addDays(period.end, 1));
}

/** Returns `periodCount` consecutive periods, oldest first, of which the last contains `date`. */
export function listRecentPeriods(
  kind: PeriodKind,
  date: LocalDate,
  periodCount: number,
): Period[] {
  return Array.from({ length: periodCount }, (_, index) =>
    getPeriod(kind, toLocalDate(parseLocalDate(date).subtract(periodCount - 1 - index, kind))),
  );
}
