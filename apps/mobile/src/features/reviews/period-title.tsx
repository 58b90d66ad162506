import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { describeEntryCount } from './review-labels';
import { useCurrentTime } from '../../application/current-time';
import type { PeriodSummary } from '../../domain/reviews/period-summary';
import { Text } from '../../shared/components/text';
import { formatPeriod } from '../../shared/format/period-format';

/** The count wraps under the title when the two do not fit on one line. */
export function PeriodTitle({ summary }: { summary: PeriodSummary }) {
  const { today } = useCurrentTime();
  return (
    <View style={styles.row}>
      <Text role="heading" variant="display" style={styles.title}>
        {formatPeriod(summary.period, today)}
      </Text>
      <Text variant="caption" color="textTertiary">
        {describeEntryCount(summary.entries.totalCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: -spacing.xs,
  },
  title: { flexShrink: 1 },
});
