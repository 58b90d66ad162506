import type { DayEntry } from '../../../domain/day-entry';
import type { MentorRequest } from '../../../infrastructure/mentor/mentor-client';

/** The only journal text that ever leaves the phone. */
export function buildMentorRequest(entry: DayEntry, valueName: string | null): MentorRequest {
  const {
    outcome,
    obstacle,
    ifThen,
    evDone,
    obstacleAppeared,
    followedRule,
    avoided,
    workDone,
    result,
  } = entry;
  return {
    day: {
      outcome,
      obstacle,
      ifThen,
      evDone,
      obstacleAppeared,
      followedRule,
      avoided,
      workDone,
      result,
    },
    valueName,
  };
}

/** False for a day that has only custom answers or a midday note, neither of which is sent. */
export function hasMentorContent(entry: DayEntry): boolean {
  return Object.values(buildMentorRequest(entry, null).day).some(
    (field) => field !== null && field !== '',
  );
}
