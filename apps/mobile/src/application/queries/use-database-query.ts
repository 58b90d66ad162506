import { useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';

import type { Database, DatabaseTask } from '../../infrastructure/database/database';
import type { SqlExecutor } from '../../infrastructure/database/sql-connection';
import type { TableName } from '../../infrastructure/database/table-name';
import { StorageError } from '../errors/storage-error';
import { useServices } from '../services';

const PAGE_SIZE = 50;

interface QueryIdentity {
  /** A name followed by every argument that the result depends on. */
  key: QueryKey;
  /** A write to any of these tables reads the query again. */
  tables: readonly TableName[];
}

/** Returns undefined while loading. A failed read shows the storage error screen. */
export function useDatabaseQuery<Result>({
  key,
  tables,
  read,
}: QueryIdentity & { read: DatabaseTask<Result> }): Result | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: key,
    meta: { tables },
    queryFn: () => runRead(database, read),
    throwOnError: true,
  }).data;
}

interface PagedQueryOptions<Item> extends QueryIdentity {
  /** Returns up to `limit` items that follow `lastItem`, which is null for the first page. */
  readPage: (sql: SqlExecutor, lastItem: Item | null, limit: number) => Promise<Item[]>;
}

/** For a list that grows with the journal. `items` is undefined while the first page loads. */
export function usePagedDatabaseQuery<Item>({ key, tables, readPage }: PagedQueryOptions<Item>) {
  const { database } = useServices();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    meta: { tables },
    queryFn: ({ pageParam }) =>
      runRead(database, (sql) => readPage(sql, pageParam as Item | null, PAGE_SIZE)),
    initialPageParam: null as Item | null,
    getNextPageParam: (lastPage) => lastPage[PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
    throwOnError: true,
  });

  function loadNextPage() {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { items: data, hasNextPage, loadNextPage };
}

function runRead<Result>(database: Database, read: DatabaseTask<Result>): Promise<Result> {
  return database.read(read).catch((cause: unknown) => {
    throw new StorageError(cause);
  });
}
