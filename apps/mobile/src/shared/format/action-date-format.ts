import { formatDate } from './date-format';
import { countDaysBetween, type LocalDate } from '../../domain/dates/local-date';

/** "Today", "Thu 7 Jan" or "7 Jan 2025". */
export function formatActionDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  const isWithinYear = countDaysBetween(date, today) < 365;
  return formatDate(date, isWithinYear ? 'weekdayDayMonthShort' : 'dayMonthYearShort');
}
