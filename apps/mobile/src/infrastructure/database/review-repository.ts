import { REVIEW_COLUMNS, toReview, toReviewRow, type ReviewRow } from './review-row';
import { insertRows, upsertRow } from './row-writer';
import type { SqlExecutor } from './sql-connection';
import { getPeriod, type Period } from '../../domain/dates/period';
import type { Review, ReviewAnswers } from '../../domain/reviews/review';
import { createRecordId } from '../record-id';

export async function findReview(sql: SqlExecutor, period: Period): Promise<Review | null> {
  const row = await sql.getFirst<ReviewRow>(
    `SELECT ${REVIEW_COLUMNS} FROM reviews WHERE kind = ? AND period_start = ?`,
    [period.kind, period.start],
  );
  return row && toReview(row);
}

/** The weekly reviews that overlap a month, or the monthly reviews of a year, oldest first. */
export async function listNestedReviews(sql: SqlExecutor, period: Period): Promise<Review[]> {
  if (period.kind === 'week') return [];
  const firstPeriod = getPeriod(period.kind === 'month' ? 'week' : 'month', period.start);
  const rows = await sql.getAll<ReviewRow>(
    `SELECT ${REVIEW_COLUMNS} FROM reviews
     WHERE kind = ? AND period_start BETWEEN ? AND ? ORDER BY period_start`,
    [firstPeriod.kind, firstPeriod.start, period.end],
  );
  return rows.map(toReview);
}

/** An existing review keeps its `id` and `createdAt`, so an edit never moves it in the history window. */
export async function saveReview(
  sql: SqlExecutor,
  period: Period,
  changes: ReviewAnswers & Pick<Review, 'status'>,
  now: string,
): Promise<void> {
  const { id, createdAt } = (await findReview(sql, period)) ?? {
    id: createRecordId(),
    createdAt: now,
  };
  const { kind, start: periodStart, end: periodEnd } = period;
  const row = toReviewRow({ ...changes, id, kind, periodStart, periodEnd, createdAt });
  await upsertRow(sql, 'reviews', ['kind', 'period_start'], row);
}

export function deleteReview(sql: SqlExecutor, { kind, start }: Period): Promise<void> {
  return sql.run('DELETE FROM reviews WHERE kind = ? AND period_start = ?', [kind, start]);
}

export function insertReviews(sql: SqlExecutor, reviews: readonly Review[]): Promise<void> {
  return insertRows(sql, 'reviews', reviews.map(toReviewRow));
}
