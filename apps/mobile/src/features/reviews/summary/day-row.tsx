import { sizes, spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { DAY_STATUS_LABELS } from '../../../domain/day-status';
import type { SummaryDay } from '../../../domain/period-summary';
import { DayStatusIcon } from '../../../shared/components/day-status-icon';
import { Text } from '../../../shared/components/text';
import { formatDate } from '../../../shared/format/date-format';
import { joinLabels } from '../../../shared/format/label-format';

/** One date in the summary of a week, a month or a year. */
export function DayRow({ day: { date, status, outcome } }: { day: SummaryDay }) {
  const outcomeText = outcome === '' ? 'No outcome set' : outcome;
  const statusLabel = DAY_STATUS_LABELS[status];
  return (
    <View
      accessible
      role="group"
      aria-label={joinLabels(formatDate(date, 'weekdayDayMonth'), outcomeText, statusLabel)}
      style={styles.row}
    >
      <Text variant="overline" color="textTertiary" style={styles.date}>
        {formatDate(date, 'weekdayShort')} {formatDate(date, 'day')}
      </Text>
      <Text
        variant={outcome ? 'proseSmall' : 'proseItalicSmall'}
        color={outcome ? 'text' : 'textTertiary'}
        style={styles.outcome}
      >
        {outcomeText ?? statusLabel}
      </Text>
      <DayStatusIcon status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  date: { minWidth: 50 },
  outcome: { flex: 1 },
});
