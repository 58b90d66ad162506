import type { QueryClient } from '@tanstack/react-query';

import { USER_DATA_TABLES } from '../../infrastructure/database/table-name';
import { invalidateTables } from '../queries/query-client';

/** Drops everything cached from a deleted or replaced journal, and reads the mounted queries again. */
export function resetJournalCache(queryClient: QueryClient): Promise<void> {
  // A finished mutation keeps its input, and a form's query keeps its draft; both hold journal text.
  queryClient.getMutationCache().clear();
  queryClient.removeQueries({ type: 'inactive' });
  return invalidateTables(queryClient, USER_DATA_TABLES);
}
