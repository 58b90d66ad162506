import type { DayMetrics } from '../day-status';

/** Below this, a comparison of two groups would suggest a pattern that may be chance. */
const MIN_COMPARED_DAY_COUNT = 3;

/** One sentence of counts. A day without a done answer is in no denominator. */
export function describeCompletion(
  days: readonly Pick<DayMetrics, 'evDone' | 'followedRule'>[],
): string {
  const recordedDays = days.filter((day) => day.evDone !== null);
  if (recordedDays.length === 0) return 'None of these days records whether you finished.';

  const followedDays = recordedDays.filter((day) => day.followedRule === 'yes');
  const notFollowedDays = recordedDays.filter((day) => day.followedRule === 'no');
  if (Math.min(followedDays.length, notFollowedDays.length) >= MIN_COMPARED_DAY_COUNT) {
    return (
      `You finished on ${countFinished(followedDays)} of the ${followedDays.length} days you followed your rule, ` +
      `and on ${countFinished(notFollowedDays)} of the ${notFollowedDays.length} you did not.`
    );
  }
  const unit = recordedDays.length === 1 ? 'day' : 'days';
  return `You finished on ${countFinished(recordedDays)} of ${recordedDays.length} recorded ${unit}.`;
}

function countFinished(days: readonly Pick<DayMetrics, 'evDone'>[]): number {
  return days.filter((day) => day.evDone === 'yes').length;
}
