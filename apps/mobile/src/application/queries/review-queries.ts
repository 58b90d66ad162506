import { useProfile } from './profile-queries';
import { useDatabaseQuery } from './use-database-query';
import { getTimestampDate } from '../../domain/dates/local-time';
import type { Period } from '../../domain/dates/period';
import {
  getLastEndedWeek,
  isReviewPending,
  type ScheduleDates,
} from '../../domain/reviews/review-schedule';
import { listOverviews } from '../../infrastructure/database/review-overview-repository';
import { findReview } from '../../infrastructure/database/review-repository';
import { useCurrentTime } from '../current-time';

export function useReview(period: Period) {
  return useDatabaseQuery({
    key: ['review', period.kind, period.start],
    tables: ['reviews'],
    read: (sql) => findReview(sql, period),
  });
}

/** The profile is read before the first screen renders, so this is never a loading value. */
export function useScheduleDates(): ScheduleDates {
  const { today, timeZone } = useCurrentTime();
  const profile = useProfile();
  const journalStart = profile ? getTimestampDate(profile.createdAt, timeZone) : today;
  return { today, journalStart };
}

/** The last ended week if its review is pending, otherwise null. Undefined while loading. */
export function usePendingWeeklyReview(): Period | null | undefined {
  const dates = useScheduleDates();
  const week = getLastEndedWeek(dates.today);
  const overview = useDatabaseQuery({
    key: ['weekOverview', week.start],
    tables: ['reviews', 'days'],
    read: (sql) => listOverviews(sql, [week]),
  })?.[0];
  if (!overview) return undefined;
  return isReviewPending(overview, dates) ? week : null;
}
