import { getCyclicItem } from './cyclic-item';
import reviewTemplates from './review-templates.json';
import type { LocalDate } from '../../src/domain/dates/local-date';
import {
  getPeriod,
  getPreviousPeriod,
  PERIOD_KINDS,
  type Period,
  type PeriodKind,
} from '../../src/domain/dates/period';
import { REVIEW_CAUSES, type Review } from '../../src/domain/reviews/review';

type ReviewTemplate = Pick<Review, 'done' | 'notDone'> & Partial<Review>;

/** Completes every ended period except the latest of each kind, which stays pending. */
export function buildSeedReviews(start: LocalDate, today: LocalDate): Review[] {
  return PERIOD_KINDS.flatMap((kind) => listReviewedPeriods(kind, start, today).map(buildReview));
}

function listReviewedPeriods(kind: PeriodKind, start: LocalDate, today: LocalDate): Period[] {
  const periods = [];
  const pendingPeriod = getPreviousPeriod(getPeriod(kind, today));
  for (
    let period = getPreviousPeriod(pendingPeriod);
    period.end >= start;
    period = getPreviousPeriod(period)
  ) {
    periods.push(period);
  }
  return periods;
}

function buildReview({ kind, start, end }: Period, index: number): Review {
  return {
    id: `review-${kind}-${start}`,
    kind,
    periodStart: start,
    periodEnd: end,
    cause: getCyclicItem(REVIEW_CAUSES, index),
    nextOutcomes: null,
    drop: null,
    strategy: null,
    status: 'complete',
    createdAt: `${end}T19:00:00.000Z`,
    ...getCyclicItem<ReviewTemplate>(reviewTemplates[kind], index),
  };
}
