import { LOCALE } from './locale';
import { countDaysBetween, parseLocalDate, type LocalDate } from '../../domain/dates/local-date';

/** The comments show 2027-01-12 in en-GB. */
const DATE_FORMATS = {
  day: { day: 'numeric' }, // 12
  weekday: { weekday: 'long' }, // Tuesday
  weekdayShort: { weekday: 'short' }, // Tue
  weekdayNarrow: { weekday: 'narrow' }, // T
  month: { month: 'long' }, // January
  monthNarrow: { month: 'narrow' }, // J
  year: { year: 'numeric' }, // 2027
  monthYear: { month: 'long', year: 'numeric' }, // January 2027
  dayMonth: { day: 'numeric', month: 'long' }, // 12 January
  dayMonthShort: { day: 'numeric', month: 'short' }, // 12 Jan
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' }, // 12 January 2027
  dayMonthYearShort: { day: 'numeric', month: 'short', year: 'numeric' }, // 12 Jan 2027
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' }, // Tuesday 12 January
  weekdayDayMonthShort: { weekday: 'short', day: 'numeric', month: 'short' }, // Tue 12 Jan
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof DATE_FORMATS;

/** Constructing an `Intl.DateTimeFormat` is slow on Hermes, so each is built once. */
const formatters: Partial<Record<DateFormat, Intl.DateTimeFormat>> = {};

export function formatDate(date: LocalDate, format: DateFormat): string {
  // Periods are Gregorian whatever calendar the locale prefers.
  formatters[format] ??= new Intl.DateTimeFormat(LOCALE, {
    ...DATE_FORMATS[format],
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  return formatters[format].format(parseLocalDate(date).toDate());
}

/** "today", "yesterday", "Sunday", "19 December" or "19 December 2025", for use inside a sentence. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const ageInDays = countDaysBetween(date, today);
  if (ageInDays === 0) return 'today';
  if (ageInDays === 1) return 'yesterday';
  if (ageInDays > 1 && ageInDays < 7) return formatDate(date, 'weekday');
  return formatDate(date, ageInDays < 365 ? 'dayMonth' : 'dayMonthYear');
}
