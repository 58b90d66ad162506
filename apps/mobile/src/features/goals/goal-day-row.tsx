import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { useOpenDay } from '../../application/use-open-day';
import type { DayEntry } from '../../domain/day-entry';
import { DAY_STATUS_LABELS, getEntryStatus } from '../../domain/day-status';
import { BlockQuote } from '../../shared/components/block-quote';
import { DayStatusIcon } from '../../shared/components/day-status-icon';
import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { NO_OUTCOME_LABEL } from '../../shared/format/answer-labels';
import { formatDate } from '../../shared/format/date-format';
import { joinLabels } from '../../shared/format/label-format';

/** A locked day shows its date and status without its text. */
export function GoalDayRow({ entry, isLocked }: { entry: DayEntry; isLocked: boolean }) {
  const openDay = useOpenDay();
  const status = getEntryStatus(entry);
  return (
    <Touchable onPress={() => openDay(entry.date)} style={styles.row}>
      <View style={styles.heading}>
        <DayStatusIcon status={status} />
        <Text variant="overline" color="textSecondary" style={styles.date}>
          {joinLabels(formatDate(entry.date, 'dayMonthYearShort'), DAY_STATUS_LABELS[status])}
        </Text>
        <Icon name={isLocked ? 'lock' : 'chevronRight'} color="textTertiary" size={18} />
      </View>
      {!isLocked && (
        <View style={styles.answers}>
          <Text variant="heading">{entry.outcome || NO_OUTCOME_LABEL}</Text>
          {!!entry.workDone && <BlockQuote label="Work completed" text={entry.workDone} />}
          {!!entry.result && <BlockQuote label="Result achieved" text={entry.result} />}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
  answers: { gap: spacing.md },
});
