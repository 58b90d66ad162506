import { formatCount } from './number-format';
import type { JournalCounts } from '../../domain/journal';

/** "90 entries, 4 values and 13 reviews". Leaves out zero counts, and is undefined when all are. */
export function formatJournalCounts(counts: JournalCounts): string | undefined {
  const labels = [
    counts.entryCount > 0 && formatCount(counts.entryCount, 'entry', 'entries'),
    counts.valueCount > 0 && formatCount(counts.valueCount, 'value'),
    counts.goalCount > 0 && formatCount(counts.goalCount, 'goal'),
    counts.reviewCount > 0 && formatCount(counts.reviewCount, 'review'),
  ].filter((label) => label !== false);
  const lastLabel = labels.pop();
  return labels.length > 0 ? `${labels.join(', ')} and ${lastLabel}` : lastLabel;
}
