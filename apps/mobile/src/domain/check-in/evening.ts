import type { CustomAnswer } from '../custom-question';
import { addDays, type LocalDate } from '../dates/local-date';
import { getDayPart, MORNING_START_HOUR } from '../dates/local-time';
import type { DayEntry } from '../day-entry';

/** The date that Evening opens for: before 04:00, while today has no entry, it is yesterday. */
export function getEveningDate(
  today: LocalDate,
  hour: number,
  todayEntry: DayEntry | null,
): LocalDate {
  return hour < MORNING_START_HOUR && !todayEntry ? addDays(today, -1) : today;
}

export function isEveningSaved(
  entry: DayEntry | null,
  customAnswers: readonly CustomAnswer[],
): boolean {
  if (!entry) return false;
  const { evDone, obstacleAppeared, followedRule, avoided, workDone, result } = entry;
  const hasChoice = [evDone, obstacleAppeared, followedRule].some((choice) => choice !== null);
  return hasChoice || !!(avoided || workDone || result) || customAnswers.length > 0;
}

/** True from the evening of `date` onwards. The hours before 04:00 on `date` itself are its start. */
export function isEveningDue(date: LocalDate, today: LocalDate, hour: number): boolean {
  return date < today || (getDayPart(hour) === 'evening' && hour >= MORNING_START_HOUR);
}
