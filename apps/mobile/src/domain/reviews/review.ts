import { isDateLocked, type Access } from '../access';
import type { LocalDate } from '../dates/local-date';
import { getTimestampDate } from '../dates/local-time';
import type { PeriodKind } from '../dates/period';

export const REVIEW_CAUSES = ['plan', 'self', 'both'] as const;
export const REVIEW_STATUSES = ['draft', 'complete'] as const;

export type ReviewCause = (typeof REVIEW_CAUSES)[number];
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

export interface Review {
  id: string;
  kind: PeriodKind;
  periodStart: LocalDate;
  periodEnd: LocalDate;
  done: string;
  notDone: string;
  cause: ReviewCause | null;
  /** Three strings on a weekly review, of which a draft may leave some empty. Otherwise null. */
  nextOutcomes: string[] | null;
  drop: string | null;
  strategy: string | null;
  status: ReviewStatus;
  /** When the review was first saved. Null when it was imported without this field. */
  createdAt: string | null;
}

/** The part of a review that holds no text. */
export type ReviewMetadata = Pick<Review, 'status' | 'periodEnd' | 'createdAt'>;

/** What a review decides for the period after it. */
export type ReviewCommitments = Pick<Review, 'nextOutcomes' | 'drop' | 'strategy'>;

export type ReviewAnswers = Pick<Review, 'done' | 'notDone' | 'cause'> & ReviewCommitments;

/** The review's date for the history window: the later of its period's end and its first save. */
function getReviewDate(
  { periodEnd, createdAt }: Pick<Review, 'periodEnd' | 'createdAt'>,
  timeZone: string,
): LocalDate {
  const createdDate = createdAt === null ? periodEnd : getTimestampDate(createdAt, timeZone);
  return createdDate > periodEnd ? createdDate : periodEnd;
}

/** A review that has never been saved is never locked, so it can always be started. */
export function isReviewLocked(
  review: ReviewMetadata | null,
  access: Access,
  timeZone: string,
): boolean {
  return review !== null && isDateLocked(getReviewDate(review, timeZone), access);
}

/** Leaves out the outcomes that a draft has not named yet. */
export function listNextOutcomes({ nextOutcomes }: ReviewCommitments): string[] {
  return nextOutcomes?.filter(Boolean) ?? [];
}
