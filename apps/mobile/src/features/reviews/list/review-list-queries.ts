import { useScheduleDates } from '../../../application/queries/review-queries';
import {
  useDatabaseQuery,
  usePagedDatabaseQuery,
} from '../../../application/queries/use-database-query';
import type { LocalDate } from '../../../domain/dates/local-date';
import {
  buildReviewSchedule,
  type PeriodOverview,
  type ReviewSchedule,
} from '../../../domain/reviews/review-schedule';
import {
  listCompletedOverviews,
  listPendingOverviews,
  listRecentOverviews,
} from '../../../infrastructure/database/review-overview-repository';

const OVERVIEW_TABLES = ['reviews', 'days'] as const;

export function useReviewSchedule(): ReviewSchedule | undefined {
  const dates = useScheduleDates();
  const overviews = useDatabaseQuery({
    key: ['recentOverviews', dates.today],
    tables: [...OVERVIEW_TABLES, 'form_drafts'],
    read: (sql) => listRecentOverviews(sql, dates.today),
  });
  return overviews && buildReviewSchedule(overviews, dates);
}

export function useCompletedOverviews() {
  return usePagedDatabaseQuery<PeriodOverview>({
    key: ['completedOverviews'],
    tables: OVERVIEW_TABLES,
    readPage: (sql, lastItem, limit) => listCompletedOverviews(sql, { lastItem, limit }),
  });
}

export function usePendingOverviews(today: LocalDate) {
  return usePagedDatabaseQuery<PeriodOverview>({
    key: ['pendingOverviews', today],
    tables: OVERVIEW_TABLES,
    readPage: (sql, lastItem, limit) => listPendingOverviews(sql, today, { lastItem, limit }),
  });
}
