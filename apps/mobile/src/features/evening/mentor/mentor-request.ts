import type { DayEntry } from '../../../domain/day-entry';
import { getTextLength, TEXT_LIMITS } from '../../../domain/text';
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

/** An import can bring text over the forms' limits, which the server enforces too. */
export function isMentorRequestTooLong({ day, valueName }: MentorRequest): boolean {
  const exceedsLimit = (text: string | null, limit: number) => getTextLength(text ?? '') > limit;
  const bodyTexts = [day.obstacle, day.ifThen, day.avoided, day.workDone, day.result];
  return (
    exceedsLimit(day.outcome, TEXT_LIMITS.title) ||
    exceedsLimit(valueName, TEXT_LIMITS.name) ||
    bodyTexts.some((text) => exceedsLimit(text, TEXT_LIMITS.body))
  );
}
