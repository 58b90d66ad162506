import { useProfile } from './profile-queries';
import { getReadingProgress, type ReadingProgress } from '../../domain/learn/collection';
import type { Profile } from '../../domain/profile';
import { useCurrentTime } from '../current-time';

/** The profile is read before the first screen renders, so this is never a loading value. */
export function useConceptsRead(): Profile['conceptsRead'] {
  return useProfile()?.conceptsRead ?? {};
}

export function useReadingProgress(conceptIds: readonly string[]): ReadingProgress {
  return getReadingProgress(conceptIds, useConceptsRead(), useCurrentTime().today);
}
