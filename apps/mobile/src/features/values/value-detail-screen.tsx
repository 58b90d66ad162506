import { useLocalSearchParams } from 'expo-router';

import { ServedDayRow } from './served-day-row';
import { ServedMonthsChart } from './served-months-chart';
import { ValueActions } from './value-actions';
import { useServedDays } from './value-detail-queries';
import { describeLastServed } from './value-labels';
import { HistoryListCell } from '../../application/components/history-list-cell';
import { NotFoundScreen } from '../../application/components/not-found-screen';
import { ScreenHeader } from '../../application/components/screen-header';
import { useCurrentTime } from '../../application/current-time';
import { useAccess } from '../../application/queries/entitlement-queries';
import { useValues } from '../../application/queries/value-queries';
import { isDateLocked } from '../../domain/access';
import { Card } from '../../shared/components/card';
import { HeroCard } from '../../shared/components/hero-card';
import { ListScreen } from '../../shared/components/list-screen';
import { Screen } from '../../shared/components/screen';
import { ScreenTitle } from '../../shared/components/screen-title';
import { Section } from '../../shared/components/section';
import { Text } from '../../shared/components/text';
import { formatCount } from '../../shared/format/number-format';
import { useRetainedRecord } from '../../shared/hooks/use-retained-record';

export function ValueDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ValueDetail key={id} valueId={id} />;
}

function ValueDetail({ valueId }: { valueId: string }) {
  const { today } = useCurrentTime();
  const access = useAccess();
  const values = useValues();
  const value = useRetainedRecord(values?.find(({ id }) => id === valueId));
  const { items: days, loadNextPage } = useServedDays(valueId);
  if (!values || !days) return <Screen />;
  if (!value) return <NotFoundScreen />;

  // Days are newest first and the history window is shorter than a page, so the rest are all locked.
  const firstLockedIndex = days.findIndex((day) => isDateLocked(day.date, access));

  return (
    <ListScreen
      header={<ScreenHeader />}
      data={days}
      keyExtractor={(day) => day.date}
      onEndReached={loadNextPage}
      renderItem={({ item, index }) => (
        <HistoryListCell
          index={index}
          itemCount={days.length}
          firstLockedIndex={firstLockedIndex}
          lockedTitle={formatCount(value.dayCount - firstLockedIndex, 'earlier day')}
        >
          <ServedDayRow entry={item} isLocked={isDateLocked(item.date, access)} />
        </HistoryListCell>
      )}
    >
      <ScreenTitle overline={value.archived ? 'Archived value' : 'Value'} title={value.name} />
      <HeroCard>
        <Text variant="overline" color="heroLabel">
          {describeLastServed(value, today)}
        </Text>
        <Text variant="display" color="heroText">
          {formatCount(value.dayCount, 'day')}
        </Text>
        <ServedMonthsChart valueId={valueId} />
      </HeroCard>
      <ValueActions value={value} otherValues={values.filter(({ id }) => id !== valueId)} />
      <Section title="Days that served it">
        {days.length === 0 && (
          <Card variant="dashed">
            <Text color="textSecondary">
              Choose this value in a morning check-in and that day appears here.
            </Text>
          </Card>
        )}
      </Section>
    </ListScreen>
  );
}
