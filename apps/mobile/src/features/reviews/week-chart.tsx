import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { DAY_STATUS_LABELS, type DatedStatus } from '../../domain/day-status';
import { DayStatusIcon } from '../../shared/components/day-status-icon';
import { Text } from '../../shared/components/text';
import { formatDate } from '../../shared/format/date-format';

interface WeekChartProps {
  statuses: readonly DatedStatus[];
  isOnHero?: boolean;
}

export function WeekChart({ statuses, isOnHero }: WeekChartProps) {
  const label = statuses
    .map(({ date, status }) => `${formatDate(date, 'weekday')}: ${DAY_STATUS_LABELS[status]}`)
    .join(', ');
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {statuses.map(({ date, status }) => (
        <View key={date} style={styles.day}>
          <DayStatusIcon status={status} size={24} color={isOnHero ? 'heroAccent' : 'primary'} />
          <Text variant="overline" color={isOnHero ? 'heroTextSecondary' : 'textTertiary'}>
            {formatDate(date, 'weekdayNarrow')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: spacing.xs },
  day: { alignItems: 'center', gap: 6 },
});
