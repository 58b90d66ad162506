import type { LocalDate } from './local-date';

export interface LocalTime {
  date: LocalDate;
  hour: number;
  minute: number;
}

export type DayPart = 'morning' | 'midday' | 'evening';

export const DAY_PARTS: readonly DayPart[] = ['morning', 'midday', 'evening'];

export const DAY_PART_LABELS: Record<DayPart, string> = {
  morning: 'Morning',
  midday: 'Midday',
  evening: 'Evening',
};

export const MORNING_START_HOUR = 4;
const MIDDAY_START_HOUR = 11;
const EVENING_START_HOUR = 17;

/** Constructing an `Intl.DateTimeFormat` is slow on Hermes, so one is built for each zone. */
const formattersByTimeZone: Record<string, Intl.DateTimeFormat> = {};

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  formattersByTimeZone[timeZone] ??= new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return formattersByTimeZone[timeZone];
}

/**
 * Takes `timeZone` explicitly because Hermes keeps the zone it started in, so `Date` getters are
 * wrong after the phone changes zone.
 */
export function getLocalTime(instant: Date, timeZone: string): LocalTime {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { date: `${year}-${month}-${day}`, hour: Number(hour), minute: Number(minute) };
}

/** The date in `timeZone` of an ISO 8601 `timestamp`. */
export function getTimestampDate(timestamp: string, timeZone: string): LocalDate {
  return getLocalTime(new Date(timestamp), timeZone).date;
}

export function getDayPart(hour: number): DayPart {
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) return 'evening';
  return hour < MIDDAY_START_HOUR ? 'morning' : 'midday';
}
