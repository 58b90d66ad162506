import type { PeriodKind } from '../../domain/dates/period';
import { listNextOutcomes, type Review, type ReviewCause } from '../../domain/reviews/review';
import type { TimelineItem } from '../../shared/components/timeline';
import { formatCount } from '../../shared/format/number-format';

export const COMMITMENT_LABELS: Record<PeriodKind, string> = {
  week: 'Next week’s three outcomes',
  month: 'Next month’s strategy',
  year: 'Next year’s strategy',
};

const CAUSE_SENTENCES: Record<ReviewCause, string> = {
  plan: 'In the plan.',
  self: 'In me.',
  both: 'In the plan and in me.',
};

export function describeEntryCount(entryCount: number): string {
  return entryCount === 0 ? 'No days written' : `${formatCount(entryCount, 'day')} written`;
}

/** "01" for index 0. */
export function formatOutcomeNumber(index: number): string {
  return String(index + 1).padStart(2, '0');
}

/** The answers that were given, apart from the next outcomes or the strategy. */
export function listAnswerItems(review: Review): TimelineItem[] {
  return [
    { label: 'What got done', text: review.done },
    { label: 'What did not get done', text: review.notDone },
    { label: 'Where the fault lay', text: review.cause && CAUSE_SENTENCES[review.cause] },
    { label: 'What to drop', text: review.drop },
  ].filter(({ text }) => text);
}

/** The next outcomes or the strategy as one item, or no item when a draft has none. */
export function listCommitmentItems(review: Review): TimelineItem[] {
  const text = review.kind === 'week' ? listNextOutcomes(review).join('\n') : review.strategy;
  return text ? [{ label: COMMITMENT_LABELS[review.kind], text }] : [];
}
