import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { getTimestampDate } from '../../domain/dates/local-time';
import type { JournalExport } from '../../domain/journal-export';
import { Card } from '../../shared/components/card';
import { Text } from '../../shared/components/text';
import { formatDate } from '../../shared/format/date-format';
import { formatNumber } from '../../shared/format/number-format';
import { useCurrentTime } from '../current-time';

export function ExportSummaryCard({ exportedAt, journal }: JournalExport) {
  const { timeZone } = useCurrentTime();
  const date = getTimestampDate(exportedAt, timeZone);
  const counts = [
    { singular: 'Entry', plural: 'Entries', count: journal.days.length },
    { singular: 'Value', plural: 'Values', count: journal.values.length },
    { singular: 'Goal', plural: 'Goals', count: journal.goals.length },
    { singular: 'Review', plural: 'Reviews', count: journal.reviews.length },
  ];

  return (
    <Card variant="inset" style={styles.card}>
      <Text variant="overline" color="accentText">
        Exported {formatDate(date, 'dayMonthYear')}
      </Text>
      <View style={styles.counts}>
        {counts.map(({ singular, plural, count }) => (
          <View
            key={plural}
            accessible
            role="group"
            aria-label={`${plural} in the export: ${formatNumber(count)}`}
            style={styles.count}
          >
            <Text variant="title">{formatNumber(count)}</Text>
            <Text variant="caption" color="textTertiary">
              {count === 1 ? singular : plural}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  count: { flexGrow: 1 },
});
