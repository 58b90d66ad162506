import { REVIEW_COLUMNS, toReview, toReviewRow, type ReviewRow } from './review-row';
import { insertRows } from './row-writer';
import type { SqlExecutor } from './sql-connection';
import type { Period } from '../../domain/period';
import type { Review } from '../../domain/review';

export async function findReview(sql: SqlExecutor, period: Period): Promise<Review | null> {
  const row = await sql.getFirst<ReviewRow>(
    `SELECT ${REVIEW_COLUMNS} FROM reviews WHERE kind = ? AND period_start = ?`,
    [period.kind, period.start],
  );
  return row && toReview(row);
}

export function insertReviews(sql: SqlExecutor, reviews: readonly Review[]): Promise<void> {
  return insertRows(sql, 'reviews', reviews.map(toReviewRow));
}
