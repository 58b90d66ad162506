import { countDaysBetween, type LocalDate } from './dates/local-date';
import { getLocalTime } from './dates/local-time';
import { getStartOfDay } from './dates/start-of-day';

const DAYS_PER_YEAR = 365.2425;

/** 1% of `DAYS_PER_YEAR`. It is an integer, so every percentage point is an exact instant. */
const PERCENT_OF_YEAR_MS = 315_569_520;

const MAX_LIVED_PERCENT = 100;
const STAGE_COUNT = 4;

export interface Horizon {
  /** Local midnight on the birth date, in milliseconds since the epoch. */
  birthMs: number;
  /** The duration of 1% of the lifespan. */
  percentMs: number;
  /** The date on which 100% is reached. */
  endDate: LocalDate;
}

export type TimeUnit = 'day' | 'week' | 'year';

/** Makes about 20 `Intl` calls, so callers keep the result. The other functions make none. */
export function createHorizon(
  birthDate: LocalDate,
  lifespanYears: number,
  timeZone: string,
): Horizon {
  const birthMs = getStartOfDay(birthDate, timeZone).getTime();
  const percentMs = lifespanYears * PERCENT_OF_YEAR_MS;
  const endInstant = new Date(birthMs + MAX_LIVED_PERCENT * percentMs);
  return { birthMs, percentMs, endDate: getLocalTime(endInstant, timeZone).date };
}

/** From 0 to 100. Truncated to two decimals, so that it never shows a point before it arrives. */
export function getLivedPercent({ birthMs, percentMs }: Horizon, now: Date): number {
  const livedMs = Math.max(0, now.getTime() - birthMs);
  const hundredthCount = Math.floor((livedMs * 100) / percentMs);
  return Math.min(MAX_LIVED_PERCENT, hundredthCount / 100);
}

export function isBeyondHorizon(livedPercent: number): boolean {
  return livedPercent === MAX_LIVED_PERCENT;
}

export function countFilledCells(livedPercent: number): number {
  return Math.floor(livedPercent);
}

/** On an exact percentage this is the following point, so the countdown never rests at zero. */
export function getNextPercent(livedPercent: number): number {
  return countFilledCells(livedPercent) + 1;
}

/** From 0 to 3. A boundary belongs to the stage that it starts. */
export function getStageIndex(livedPercent: number): number {
  return Math.min(STAGE_COUNT - 1, Math.floor((livedPercent * STAGE_COUNT) / MAX_LIVED_PERCENT));
}

/** Counts whole clock seconds, so the result does not depend on where in a second `now` falls. */
export function countSecondsToNextPercent(horizon: Horizon, now: Date): number {
  const nextPercent = getNextPercent(getLivedPercent(horizon, now));
  const arrivalMs = horizon.birthMs + nextPercent * horizon.percentMs;
  return Math.ceil(arrivalMs / 1000) - Math.floor(now.getTime() / 1000);
}

/**
 * Whole days, whole weeks, or years rounded to one decimal; never negative. It counts calendar
 * days, so it changes only at local midnight.
 */
export function getTimeLeft({ endDate }: Horizon, today: LocalDate, unit: TimeUnit): number {
  const dayCount = Math.max(0, countDaysBetween(today, endDate));
  if (unit === 'day') return dayCount;
  if (unit === 'week') return Math.floor(dayCount / 7);
  return Math.round((dayCount / DAYS_PER_YEAR) * 10) / 10;
}
