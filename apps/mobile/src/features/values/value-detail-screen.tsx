import { spacing } from '@firsthand/design-tokens';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ServedDayRow } from './served-day-row';
import { ServedMonthsChart } from './served-months-chart';
import { ValueActions } from './value-actions';
import { useServedDays } from './value-detail-queries';
import { describeLastServed } from './value-labels';
import { LockedHistoryCard } from '../../application/components/locked-history-card';
import { NotFoundScreen } from '../../application/components/not-found-screen';
import { ScreenHeader } from '../../application/components/screen-header';
import { useCurrentTime } from '../../application/current-time';
import { useAccess } from '../../application/queries/entitlement-queries';
import { useValues } from '../../application/queries/value-queries';
import { isDateLocked } from '../../domain/access';
import { Card } from '../../shared/components/card';
import { HeroCard } from '../../shared/components/hero-card';
import { ListCardCell } from '../../shared/components/list-card-cell';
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
        <>
          {index === firstLockedIndex && (
            <View style={styles.lockedCard}>
              <LockedHistoryCard
                title={formatCount(value.dayCount - firstLockedIndex, 'earlier day')}
              />
            </View>
          )}
          <ListCardCell
            isFirst={index === 0 || index === firstLockedIndex}
            isLast={index === days.length - 1 || index === firstLockedIndex - 1}
          >
            <ServedDayRow entry={item} isLocked={isDateLocked(item.date, access)} />
          </ListCardCell>
        </>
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

const styles = StyleSheet.create({ lockedCard: { marginVertical: spacing.md } });
