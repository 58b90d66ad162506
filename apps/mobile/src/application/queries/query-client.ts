import { QueryClient, type Query } from '@tanstack/react-query';

import type { TableName } from '../../infrastructure/database/table-name';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly TableName[] };
  }
}

/** Only this app writes the database, so a result stays fresh until a write invalidates it. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

/**
 * Resolves once every mounted query that reads one of `tables` has been read again. Unmounted ones
 * are removed rather than marked stale, so that no screen or form starts from an old result.
 */
export function invalidateTables(
  queryClient: QueryClient,
  tables: readonly TableName[],
): Promise<void> {
  const readsChangedTable = (query: Query) =>
    tables.some((table) => query.meta?.tables.includes(table));
  queryClient.removeQueries({ predicate: readsChangedTable, type: 'inactive' });
  return queryClient.invalidateQueries({ predicate: readsChangedTable });
}
