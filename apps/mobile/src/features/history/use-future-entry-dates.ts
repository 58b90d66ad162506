import { useCurrentTime } from '../../application/current-time';
import { useDayMetrics } from '../../application/queries/day-queries';
import { addDays, MAX_DATE, type LocalDate } from '../../domain/dates/local-date';

/** The dates of entries that travel west has left after today, in ascending order. */
export function useFutureEntryDates(): LocalDate[] {
  const { today } = useCurrentTime();
  return useDayMetrics({ start: addDays(today, 1), end: MAX_DATE })?.map(({ date }) => date) ?? [];
}
