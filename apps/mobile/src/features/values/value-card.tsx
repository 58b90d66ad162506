import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { describeLastServed } from './value-labels';
import { useCurrentTime } from '../../application/current-time';
import type { ValueWithUsage } from '../../domain/value';
import { Card } from '../../shared/components/card';
import { ProgressBar } from '../../shared/components/progress-bar';
import { Text } from '../../shared/components/text';
import { formatNumber } from '../../shared/format/number-format';
import { useIsLargeFont } from '../../shared/hooks/use-is-large-font';

interface ValueCardProps {
  value: ValueWithUsage;
  /** The day count that fills the bar. */
  maxDayCount: number;
  onPress: () => void;
}

export function ValueCard({ value, maxDayCount, onPress }: ValueCardProps) {
  const isLargeFont = useIsLargeFont();
  const { today } = useCurrentTime();
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={!isLargeFont && styles.row}>
        <View style={!isLargeFont && styles.inlineText}>
          <Text variant="heading">{value.name}</Text>
          <Text variant="caption" color="textTertiary">
            {describeLastServed(value, today)}
          </Text>
        </View>
        <View style={styles.count}>
          <Text variant="display">{formatNumber(value.dayCount)}</Text>
          <Text variant="overline" color="textTertiary">
            {value.dayCount === 1 ? 'day' : 'days'}
          </Text>
        </View>
      </View>
      <ProgressBar ratio={value.dayCount / maxDayCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineText: { flex: 1 },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
