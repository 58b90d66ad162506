import { formatDate } from './date-format';
import { countDaysBetween, type DateRange, type LocalDate } from '../../domain/dates/local-date';
import type { Period, PeriodKind } from '../../domain/dates/period';

export const PERIOD_KIND_LABELS: Record<PeriodKind, string> = {
  week: 'Weekly',
  month: 'Monthly',
  year: 'Annual',
};

/** From about eleven months, a week without its year could be taken for one of this month. */
const AMBIGUOUS_AGE_IN_DAYS = 330;

/** "4–10 January", "28 Dec – 3 Jan", "December 2026" or "2026". An old week gains its year. */
export function formatPeriod(period: Period, today: LocalDate): string {
  if (period.kind === 'year') return formatDate(period.start, 'year');
  if (period.kind === 'month') return formatDate(period.start, 'monthYear');
  const range = formatDateRange(period);
  const isAmbiguous = countDaysBetween(period.end, today) >= AMBIGUOUS_AGE_IN_DAYS;
  return isAmbiguous ? `${range} ${formatDate(period.end, 'year')}` : range;
}

/** Hermes lacks `formatRange`. Replacing the day inside the end date keeps the locale's word order. */
function formatDateRange({ start, end }: DateRange): string {
  const endDate = formatDate(end, 'dayMonth');
  const endDay = formatDate(end, 'day');
  const isSameMonth = formatDate(start, 'month') === formatDate(end, 'month');
  return isSameMonth && endDate.includes(endDay)
    ? endDate.replace(endDay, `${formatDate(start, 'day')}–${endDay}`)
    : `${formatDate(start, 'dayMonthShort')} – ${formatDate(end, 'dayMonthShort')}`;
}

export function getReviewTitle(kind: PeriodKind): string {
  return `${PERIOD_KIND_LABELS[kind]} review`;
}
