import { sizes, spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { DayStatusIcon } from './day-status-icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { listDates, type LocalDate } from '../../domain/dates/local-date';
import { getNextPeriod, getPeriod, type Period } from '../../domain/dates/period';
import { DAY_STATUS_LABELS, type DatedStatus } from '../../domain/day-status';
import { formatDate } from '../format/date-format';
import { joinLabels } from '../format/label-format';
import { formatStatusCounts } from '../format/status-count-format';

/** Seven touch targets and the card's borders. On a narrow phone this extends into the screen margins. */
const MIN_PRESSABLE_WIDTH = 7 * sizes.touchTarget + 2;

/** Two digits still fit a column at this scale. */
const MAX_FONT_SCALE = 1.6;

interface MonthCalendarProps {
  month: Period;
  /** One for each date of `month`. */
  statuses: readonly DatedStatus[];
  /** Makes each date a button, except a future one. Without it the calendar is one chart. */
  onSelectDate?: (date: LocalDate) => void;
}

export function MonthCalendar({ month, statuses, onSelectDate }: MonthCalendarProps) {
  const weeks = listWeekDates(month);
  const dayByDate = new Map(statuses.map((day) => [day.date, day]));
  const chartLabel = joinLabels(formatDate(month.start, 'monthYear'), formatStatusCounts(statuses));

  return (
    <Card style={[styles.card, onSelectDate && styles.pressableCard]}>
      <View {...(!onSelectDate && { accessible: true, role: 'img', 'aria-label': chartLabel })}>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map((date) => (
            <Text key={date} variant="overline" color="textTertiary" style={styles.weekday}>
              {formatDate(date, 'weekdayNarrow')}
            </Text>
          ))}
        </View>
        {weeks.map((dates) => (
          <View key={dates[0]} style={styles.week}>
            {dates.map((date) => (
              <CalendarCell key={date} day={dayByDate.get(date)} onSelectDate={onSelectDate} />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

interface CalendarCellProps extends Pick<MonthCalendarProps, 'onSelectDate'> {
  /** Undefined for a date of an adjacent month. */
  day?: DatedStatus;
}

function CalendarCell({ day, onSelectDate }: CalendarCellProps) {
  if (!day) return <View style={styles.cell} />;

  const isFuture = day.status === 'future';
  const content = (
    <>
      <Text
        variant="proseSmall"
        color={isFuture ? 'textTertiary' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(day.date, 'day')}
      </Text>
      <DayStatusIcon status={day.status} size={11} />
    </>
  );
  if (!onSelectDate || isFuture) return <View style={styles.cell}>{content}</View>;
  return (
    <Touchable
      aria-label={joinLabels(
        formatDate(day.date, 'weekdayDayMonth'),
        DAY_STATUS_LABELS[day.status],
      )}
      onPress={() => onSelectDate(day.date)}
      style={styles.cell}
    >
      {content}
    </Touchable>
  );
}

/** The seven dates of each week that overlaps `month`. */
function listWeekDates(month: Period): LocalDate[][] {
  const weeks = [];
  for (
    let week = getPeriod('week', month.start);
    week.start <= month.end;
    week = getNextPeriod(week)
  ) {
    weeks.push(listDates(week));
  }
  return weeks;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingBottom: spacing.xs },
  pressableCard: { alignSelf: 'center', width: '100%', minWidth: MIN_PRESSABLE_WIDTH },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: spacing.xs, textAlign: 'center' },
  cell: {
    // With `flex: 1`, Yoga would give a pressable cell its `minWidth` on top of an equal share.
    width: `${100 / 7}%`,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
