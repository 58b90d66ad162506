import {
  isStarterCollection,
  type Collection,
  type ReadingProgress,
} from '../../../domain/learn/collection';
import { formatCount } from '../../../shared/format/number-format';

/** "8 concepts", or "3 of 8 read" once any has been read. */
export function formatReadCount(
  { conceptIds }: Collection,
  { readCount }: ReadingProgress,
): string {
  if (readCount === 0) return formatCount(conceptIds.length, 'concept');
  return `${readCount} of ${conceptIds.length} read`;
}

/** "Day 10 of 30" while the starter is in progress, otherwise the read count. */
export function formatCollectionStatus(collection: Collection, progress: ReadingProgress): string {
  const { status, nextIndex } = progress;
  const isInProgress = status === 'due' || status === 'doneToday';
  if (!isStarterCollection(collection) || !isInProgress)
    return formatReadCount(collection, progress);
  return `Day ${status === 'due' ? nextIndex + 1 : nextIndex} of ${collection.conceptIds.length}`;
}
