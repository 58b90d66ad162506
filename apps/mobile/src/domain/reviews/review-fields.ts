import type { PeriodKind } from '../dates/period';
import type { FieldErrors } from '../field-errors';
import type { ReviewAnswers, ReviewCause } from './review';
import { sanitizeOptionalText, sanitizeText, TEXT_LIMITS, validateText } from '../text';

export const OUTCOME_FIELD_NAMES = ['firstOutcome', 'secondOutcome', 'thirdOutcome'] as const;

export interface ReviewFields {
  done: string;
  notDone: string;
  cause: ReviewCause | null;
  firstOutcome: string;
  secondOutcome: string;
  thirdOutcome: string;
  drop: string;
  strategy: string;
}

export function toReviewFields(answers: ReviewAnswers | null): ReviewFields {
  const [firstOutcome = '', secondOutcome = '', thirdOutcome = ''] = answers?.nextOutcomes ?? [];
  return {
    done: answers?.done ?? '',
    notDone: answers?.notDone ?? '',
    cause: answers?.cause ?? null,
    firstOutcome,
    secondOutcome,
    thirdOutcome,
    drop: answers?.drop ?? '',
    strategy: answers?.strategy ?? '',
  };
}

export function toReviewAnswers(kind: PeriodKind, fields: ReviewFields): ReviewAnswers {
  return {
    done: sanitizeText(fields.done),
    notDone: sanitizeText(fields.notDone),
    cause: fields.cause,
    nextOutcomes:
      kind === 'week' ? OUTCOME_FIELD_NAMES.map((name) => sanitizeText(fields[name])) : null,
    drop: sanitizeOptionalText(fields.drop),
    strategy: sanitizeOptionalText(fields.strategy),
  };
}

/** Checks lengths only: a review with missing answers is valid and saves as a draft. */
export function validateReview(fields: ReviewFields): FieldErrors<ReviewFields> {
  const bodyRule = { limit: TEXT_LIMITS.body };
  const outcomeRule = { limit: TEXT_LIMITS.title };
  return {
    done: validateText(fields.done, bodyRule),
    notDone: validateText(fields.notDone, bodyRule),
    firstOutcome: validateText(fields.firstOutcome, outcomeRule),
    secondOutcome: validateText(fields.secondOutcome, outcomeRule),
    thirdOutcome: validateText(fields.thirdOutcome, outcomeRule),
    drop: validateText(fields.drop, bodyRule),
    strategy: validateText(fields.strategy, bodyRule),
  };
}

/** A review can be completed when this is 0: a week needs three outcomes, other kinds a strategy. */
export function countMissingAnswers(kind: PeriodKind, fields: ReviewFields): number {
  const requiredNames = kind === 'week' ? OUTCOME_FIELD_NAMES : (['strategy'] as const);
  return requiredNames.filter((name) => sanitizeText(fields[name]) === '').length;
}
