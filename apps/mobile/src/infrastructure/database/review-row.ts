import type { PeriodKind } from '../../domain/dates/period';
import type { Review, ReviewCause, ReviewStatus } from '../../domain/reviews/review';
import { buildSearchText } from '../../domain/text';

export type ReviewRow = {
  id: string;
  kind: PeriodKind;
  period_start: string;
  period_end: string;
  status: ReviewStatus;
  cause: ReviewCause | null;
  created_at: string | null;
  done: string;
  not_done: string;
  next_outcomes: string | null;
  drop_text: string | null;
  strategy: string | null;
};

export const REVIEW_COLUMNS = `id, kind, period_start, period_end, status, cause, created_at, done, not_done,
  next_outcomes, drop_text, strategy`;

export function toReview(row: ReviewRow): Review {
  return {
    id: row.id,
    kind: row.kind,
    periodStart: row.period_start,
    periodEnd: row.period_end,
    done: row.done,
    notDone: row.not_done,
    cause: row.cause,
    nextOutcomes: row.next_outcomes === null ? null : (JSON.parse(row.next_outcomes) as string[]),
    drop: row.drop_text,
    strategy: row.strategy,
    status: row.status,
    createdAt: row.created_at,
  };
}

export function toReviewRow(review: Review): ReviewRow & { search_text: string } {
  return {
    id: review.id,
    kind: review.kind,
    period_start: review.periodStart,
    period_end: review.periodEnd,
    status: review.status,
    cause: review.cause,
    created_at: review.createdAt,
    done: review.done,
    not_done: review.notDone,
    next_outcomes: review.nextOutcomes && JSON.stringify(review.nextOutcomes),
    drop_text: review.drop,
    strategy: review.strategy,
    search_text: buildSearchText([
      review.done,
      review.notDone,
      ...(review.nextOutcomes ?? []),
      review.drop,
      review.strategy,
    ]),
  };
}
