import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { useDayMetrics } from '../../../application/queries/day-queries';
import { describeCompletion } from '../../../domain/check-in/completion-summary';
import { addDays, type LocalDate } from '../../../domain/dates/local-date';
import { DAY_STATUS_LABELS, listDayStatuses } from '../../../domain/day-status';
import { Card } from '../../../shared/components/card';
import { DayStatusIcon } from '../../../shared/components/day-status-icon';
import { Text } from '../../../shared/components/text';
import { formatDate } from '../../../shared/format/date-format';

const DAY_COUNT = 14;

export function RecentDaysCard({
  endDate,
  isLatestEvening,
}: {
  endDate: LocalDate;
  isLatestEvening: boolean;
}) {
  const range = { start: addDays(endDate, 1 - DAY_COUNT), end: endDate };
  const days = useDayMetrics(range);
  if (!days) return null;

  const statuses = listDayStatuses(range, days, endDate);
  const spokenStatuses = statuses.map(({ status }) => DAY_STATUS_LABELS[status]).join(', ');
  return (
    <Card style={styles.card}>
      <Text variant="overline" color="textTertiary">
        {isLatestEvening
          ? `Last ${DAY_COUNT} days`
          : `${DAY_COUNT} days to ${formatDate(endDate, 'dayMonth')}`}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`Oldest first: ${spokenStatuses}`}
        style={styles.icons}
      >
        {statuses.map(({ date, status }) => (
          <DayStatusIcon key={date} status={status} size={15} />
        ))}
      </View>
      <Text color="textSecondary">{describeCompletion(days)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginVertical: 2 },
});
