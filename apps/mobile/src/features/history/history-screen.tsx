import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { MonthNavigator } from './month/month-navigator';
import { useMonthRecords } from './month/month-queries';
import { MonthView } from './month/month-view';
import { SearchResultRow } from './search/search-result-row';
import { SearchSummary } from './search/search-summary';
import { useJournalSearch } from './search/use-journal-search';
import { ScreenHeader } from '../../application/components/screen-header';
import { useCurrentTime } from '../../application/current-time';
import { useValues } from '../../application/queries/value-queries';
import { getPeriod } from '../../domain/dates/period';
import { getSearchResultKey, validateSearchQuery } from '../../domain/history/search';
import { ListCardCell } from '../../shared/components/list-card-cell';
import { ListScreen } from '../../shared/components/list-screen';
import { Notice } from '../../shared/components/notice';
import { Screen } from '../../shared/components/screen';
import { SearchField } from '../../shared/components/search-field';
import { useRetainedRecord } from '../../shared/hooks/use-retained-record';

export function HistoryScreen() {
  const { focus } = useLocalSearchParams();
  const { today } = useCurrentTime();
  const [month, setMonth] = useState(() => getPeriod('month', today));
  const [query, setQuery] = useState('');
  const values = useValues();
  // The previous month stays on screen until `month` has loaded.
  const monthRecords = useRetainedRecord(useMonthRecords(month));
  const queryError = validateSearchQuery(query);
  const { search, loadNextPage } = useJournalSearch(queryError ? '' : query);
  if (!monthRecords || !values) return <Screen />;

  const { results = [], terms = [] } = search ?? {};
  return (
    <ListScreen
      header={<ScreenHeader title="History" />}
      data={results}
      keyExtractor={getSearchResultKey}
      onEndReached={loadNextPage}
      renderItem={({ item, index }) => (
        <ListCardCell isFirst={index === 0} isLast={index === results.length - 1}>
          <SearchResultRow result={item} terms={terms} />
        </ListCardCell>
      )}
    >
      <SearchField
        label="Search your words"
        value={query}
        onChangeText={setQuery}
        autoFocus={focus === 'search'}
      />
      {!!queryError && <Notice variant="error" message={queryError} />}
      {search ? (
        <SearchSummary search={search} />
      ) : (
        <>
          <MonthNavigator month={month} onChange={setMonth} />
          <MonthView records={monthRecords} values={values} />
        </>
      )}
    </ListScreen>
  );
}
