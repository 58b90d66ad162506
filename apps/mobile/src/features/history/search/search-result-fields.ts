import type { SearchResult } from '../../../domain/history/search';
import { listNextOutcomes, type Review } from '../../../domain/reviews/review';
import type { TimelineItem } from '../../../shared/components/timeline';
import {
  listMiddayItems,
  listMorningItems,
  listReflectionItems,
  listWorkItems,
} from '../../../shared/format/day-timeline-items';

/** Every text of `result` that search covers, with its label. */
export function listSearchResultFields(result: SearchResult): TimelineItem[] {
  if (result.kind !== 'day') return listReviewFields(result.review);
  const { entry, customAnswers } = result;
  return [
    ...listMorningItems(entry),
    ...listMiddayItems(entry),
    ...listWorkItems(entry),
    ...listReflectionItems(entry, customAnswers),
  ];
}

function listReviewFields(review: Review): TimelineItem[] {
  return [
    { label: 'What got done', text: review.done },
    { label: 'What did not get done', text: review.notDone },
    ...listNextOutcomes(review).map((text) => ({ label: 'Next week’s outcome', text })),
    { label: 'What to drop', text: review.drop },
    { label: 'Strategy', text: review.strategy },
  ];
}
