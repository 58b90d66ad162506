import type { Access } from '../access';
import type { LocalDate } from '../dates/local-date';
import type { Profile } from '../profile';

export interface Collection {
  id: string;
  title: string;
  summary: string;
  introduction: string;
  conceptIds: string[];
  free: boolean;
}

export const STARTER_COLLECTION_ID = 'thirty-day-starter';

export interface ReadingProgress {
  status: 'notStarted' | 'due' | 'doneToday' | 'finished';
  readCount: number;
  /** The index of the first unread concept, or the concept count when all are read. */
  nextIndex: number;
}

export function isStarterCollection(collection: Collection): boolean {
  return collection.id === STARTER_COLLECTION_ID;
}

export function isCollectionLocked(collection: Collection, access: Access): boolean {
  return !collection.free && !access.isEntitled;
}

/**
 * `status` depends only on the concepts before the first unread one. A concept read out of order,
 * such as Evasion from the evening hint, neither starts a collection nor counts as today's reading.
 */
export function getReadingProgress(
  conceptIds: readonly string[],
  conceptsRead: Profile['conceptsRead'],
  today: LocalDate,
): ReadingProgress {
  const readDates = conceptIds.map((conceptId) => conceptsRead[conceptId]);
  const readCount = readDates.filter(Boolean).length;
  const nextIndex = readDates.indexOf(undefined);
  if (nextIndex === -1) return { status: 'finished', readCount, nextIndex: readCount };
  if (nextIndex === 0) return { status: 'notStarted', readCount, nextIndex };
  const status = readDates.slice(0, nextIndex).includes(today) ? 'doneToday' : 'due';
  return { status, readCount, nextIndex };
}
