import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import type { DatedStatus } from '../../../domain/day-status';
import { groupByMonth } from '../../../domain/reviews/period-summary';
import { Card } from '../../../shared/components/card';
import { Text } from '../../../shared/components/text';
import { formatDate } from '../../../shared/format/date-format';
import { formatStatusCounts } from '../../../shared/format/status-count-format';
import { StatusStrip } from '../status-strip';

const MAX_MONTH_LENGTH = 31;

export function YearGrid({ statuses }: { statuses: readonly DatedStatus[] }) {
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={`Days of the year: ${formatStatusCounts(statuses)}`}>
        {groupByMonth(statuses).map(({ monthStart, items }) => (
          <View key={monthStart} style={styles.month}>
            <Text variant="overline" color="textTertiary" style={styles.initial}>
              {formatDate(monthStart, 'monthNarrow')}
            </Text>
            <StatusStrip statuses={items} columnCount={MAX_MONTH_LENGTH} style={styles.strip} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  month: { flexDirection: 'row', alignItems: 'center' },
  initial: { minWidth: spacing.xl },
  strip: { flex: 1 },
});
