import { router } from 'expo-router';

import type { JournalSearch } from './use-journal-search';
import { getPaywallPath } from '../../../application/navigation';
import { useAccess } from '../../../application/queries/entitlement-queries';
import { FREE_HISTORY_DAY_COUNT } from '../../../domain/access';
import { EmptyState } from '../../../shared/components/empty-state';
import { Footnote } from '../../../shared/components/footnote';
import { Text } from '../../../shared/components/text';
import { TrailingButtonRow } from '../../../shared/components/trailing-button-row';
import { formatCount, formatNumber } from '../../../shared/format/number-format';
import { useAnnouncement } from '../../../shared/hooks/use-announcement';

/** The note on the history window depends only on the tier, so it reveals nothing of locked text. */
export function SearchSummary({ search }: { search: JournalSearch }) {
  const { isEntitled } = useAccess();
  const countLabel = describeResultCount(search);
  useAnnouncement(countLabel);

  return (
    <>
      {!isEntitled && (
        <TrailingButtonRow
          action={{ label: 'See Plus', onPress: () => router.navigate(getPaywallPath()) }}
        >
          <Footnote
            icon="lock"
            text={`Days and reviews older than ${FREE_HISTORY_DAY_COUNT} days are not searched.`}
          />
        </TrailingButtonRow>
      )}
      {search.results.length === 0 ? (
        <EmptyState
          icon="search"
          title={countLabel}
          message="Search looks through your check-ins and reviews. Try fewer words, or part of one."
        />
      ) : (
        <Text role="heading" variant="heading">
          {countLabel}
        </Text>
      )}
    </>
  );
}

function describeResultCount({ results, hasNextPage }: JournalSearch): string {
  if (results.length === 0) return 'Nothing found';
  return hasNextPage
    ? `${formatNumber(results.length)}+ results`
    : formatCount(results.length, 'result');
}
