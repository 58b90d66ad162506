import { sizes, spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { useOpenDay } from '../../../application/use-open-day';
import { DAY_STATUS_LABELS } from '../../../domain/day-status';
import type { SummaryDay } from '../../../domain/reviews/period-summary';
import { DayStatusIcon } from '../../../shared/components/day-status-icon';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { NO_OUTCOME_LABEL } from '../../../shared/format/answer-labels';
import { formatDate } from '../../../shared/format/date-format';
import { joinLabels } from '../../../shared/format/label-format';
import { useIsLargeFont } from '../../../shared/hooks/use-is-large-font';

/** One date in the summary of a week, a month or a year. */
export function DayRow({ day: { date, status, outcome } }: { day: SummaryDay }) {
  const isLargeFont = useIsLargeFont();
  const openDay = useOpenDay();
  const outcomeText = outcome === '' ? NO_OUTCOME_LABEL : outcome;
  const statusLabel = DAY_STATUS_LABELS[status];
  const rowProps = {
    'aria-label': joinLabels(formatDate(date, 'weekdayDayMonth'), outcomeText, statusLabel),
    style: styles.row,
  };
  const content = (
    <>
      <View style={[styles.text, !isLargeFont && styles.inlineText]}>
        <Text variant="overline" color="textTertiary" style={styles.date}>
          {formatDate(date, 'weekdayShort')} {formatDate(date, 'day')}
        </Text>
        <Text
          variant={outcome ? 'proseSmall' : 'proseItalicSmall'}
          color={outcome ? 'text' : 'textTertiary'}
          style={!isLargeFont && styles.inlineOutcome}
        >
          {outcomeText ?? statusLabel}
        </Text>
      </View>
      <DayStatusIcon status={status} />
    </>
  );

  if (status === 'future')
    return (
      <View {...rowProps} accessible role="group">
        {content}
      </View>
    );
  return (
    <Touchable {...rowProps} onPress={() => openDay(date)}>
      {content}
    </Touchable>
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
  text: { flex: 1 },
  inlineText: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  date: { minWidth: 50 },
  inlineOutcome: { flex: 1 },
});
