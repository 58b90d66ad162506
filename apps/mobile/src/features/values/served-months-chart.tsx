import { spacing } from '@firsthand/design-tokens';
import { View } from 'react-native';

import { useServedDayCounts } from './value-detail-queries';
import { useCurrentTime } from '../../application/current-time';
import { listRecentPeriods } from '../../domain/dates/period';
import { Text } from '../../shared/components/text';
import { formatDate } from '../../shared/format/date-format';
import { createStylesHook } from '../../shared/theme/theme';

const MONTH_COUNT = 12;
const MAX_BAR_HEIGHT = 56;

/** The days that served a value in each of the last twelve months. */
export function ServedMonthsChart({ valueId }: { valueId: string }) {
  const styles = useStyles();
  const months = listRecentPeriods('month', useCurrentTime().today, MONTH_COUNT);
  const dayCounts = useServedDayCounts(valueId, months) ?? [];
  const bars = months.map(({ start }, index) => ({ start, dayCount: dayCounts[index] ?? 0 }));
  const maxDayCount = Math.max(1, ...dayCounts);
  const summary = bars
    .map(({ start, dayCount }) => `${formatDate(start, 'month')} ${dayCount}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={`Days by month: ${summary}`} style={styles.chart}>
      {bars.map(({ start, dayCount }) => (
        <View key={start} style={styles.column}>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { height: (dayCount / maxDayCount) * MAX_BAR_HEIGHT },
                dayCount === 0 && styles.emptyBar,
              ]}
            />
          </View>
          <Text
            variant="overline"
            color="heroTextSecondary"
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {formatDate(start, 'monthNarrow')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: 6 },
  track: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: {
    minHeight: 2,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
    backgroundColor: colors.heroAccent,
  },
  emptyBar: { backgroundColor: colors.heroBorder },
  label: { textAlign: 'center' },
}));
