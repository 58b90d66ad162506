import { useDatabaseQuery } from './use-database-query';
import type { Period } from '../../domain/period';
import { findReview } from '../../infrastructure/database/review-repository';

export function useReview(period: Period) {
  return useDatabaseQuery({
    key: ['review', period.kind, period.start],
    tables: ['reviews'],
    read: (sql) => findReview(sql, period),
  });
}
