import dayjs, { extend, type Dayjs } from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc';

extend(utcPlugin);

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and strings sort chronologically. */
export type LocalDate = string;

/** Bounds that sort before and after every real date, for a range that is open at one end. */
export const MIN_DATE: LocalDate = '0000-01-01';
export const MAX_DATE: LocalDate = '9999-12-31';

/** Both ends are inclusive. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** Calendar arithmetic runs in UTC, where every day has 24 hours. */
export function parseLocalDate(date: LocalDate): Dayjs {
  return dayjs.utc(date);
}

export function toLocalDate(day: Dayjs): LocalDate {
  return day.format('YYYY-MM-DD');
}

/** Rejects impossible dates such as 2027-02-31 as well as other formats. */
export function isLocalDate(input: unknown): input is LocalDate {
  return (
    typeof input === 'string' &&
    /^\d{4}-\d{2}-\d{2}$/.test(input) &&
    toLocalDate(parseLocalDate(input)) === input
  );
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(parseLocalDate(date).add(dayCount, 'day'));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return parseLocalDate(end).diff(parseLocalDate(start), 'day');
}

/** Monday is 0 and Sunday is 6. */
export function getWeekdayIndex(date: LocalDate): number {
  return (parseLocalDate(date).day() + 6) % 7;
}

export function listDates({ start, end }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(start, end) + 1 }, (_, index) =>
    addDays(start, index),
  );
}
