import { useMemo } from 'react';

import { useCurrentTime } from '../../../application/current-time';
import { useAccess } from '../../../application/queries/entitlement-queries';
import { usePagedDatabaseQuery } from '../../../application/queries/use-database-query';
import { getStartOfDay } from '../../../domain/dates/start-of-day';
import { parseSearchTerms, type SearchResult } from '../../../domain/history/search';
import { searchJournal } from '../../../infrastructure/database/search-repository';
import { useRetainedRecord } from '../../../shared/hooks/use-retained-record';

export interface JournalSearch {
  terms: readonly string[];
  results: SearchResult[];
  hasNextPage: boolean;
}

/**
 * `search` is undefined when `query` has no terms. While a new `query` loads it keeps its previous
 * value, so that nothing flashes between keystrokes.
 */
export function useJournalSearch(query: string): {
  search: JournalSearch | undefined;
  loadNextPage: () => void;
} {
  const { historyStart } = useAccess();
  const { timeZone } = useCurrentTime();
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const historyStartTime = useMemo(
    () => getStartOfDay(historyStart, timeZone),
    [historyStart, timeZone],
  );
  const criteria = { terms, historyStart, historyStartTime };
  const { items, hasNextPage, loadNextPage } = usePagedDatabaseQuery<SearchResult>({
    key: ['search', criteria],
    tables: ['days', 'custom_answers', 'reviews'],
    readPage: (sql, lastResult, limit) => searchJournal(sql, criteria, lastResult, limit),
  });
  const search = useRetainedRecord(
    useMemo(() => items && { terms, results: items, hasNextPage }, [terms, items, hasNextPage]),
  );
  return { search: search?.terms.length ? search : undefined, loadNextPage };
}
