import { parseLocalDate, type LocalDate } from './local-date';
import { getLocalTime } from './local-time';

/** Exceeds the UTC offset of every zone. */
const MAX_OFFSET_SECONDS = 16 * 60 * 60;

/**
 * The first instant of `date` in `timeZone`. A binary search needs no special case for a clock
 * change that skips midnight, or for a historical offset that is not a whole number of minutes.
 */
export function getStartOfDay(date: LocalDate, timeZone: string): Date {
  const utcMidnightSeconds = parseLocalDate(date).unix();
  let lowSeconds = utcMidnightSeconds - MAX_OFFSET_SECONDS;
  let highSeconds = utcMidnightSeconds + MAX_OFFSET_SECONDS;

  while (lowSeconds < highSeconds) {
    const middleSeconds = Math.floor((lowSeconds + highSeconds) / 2);
    const middleDate = getLocalTime(new Date(middleSeconds * 1000), timeZone).date;
    if (middleDate < date) lowSeconds = middleSeconds + 1;
    else highSeconds = middleSeconds;
  }
  return new Date(lowSeconds * 1000);
}
