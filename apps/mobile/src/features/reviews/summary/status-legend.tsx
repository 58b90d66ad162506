import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import type { DatedStatus } from '../../../domain/day-status';
import { DayStatusIcon } from '../../../shared/components/day-status-icon';
import { Text } from '../../../shared/components/text';
import { listStatusCountLabels } from '../../../shared/format/status-count-format';

export function StatusLegend({ statuses }: { statuses: readonly DatedStatus[] }) {
  return (
    <View style={styles.legend}>
      {listStatusCountLabels(statuses).map(({ status, label }) => (
        <View key={status} style={styles.item}>
          <DayStatusIcon status={status} size={11} />
          <Text variant="caption" color="textTertiary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: 2,
    marginTop: -spacing.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
