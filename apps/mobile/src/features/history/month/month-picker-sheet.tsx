import { radius, spacing } from '@firsthand/design-tokens';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useMonthEntryCounts } from './month-queries';
import type { LocalDate } from '../../../domain/dates/local-date';
import { getPeriod, listRecentPeriods, type Period } from '../../../domain/dates/period';
import { BottomSheet } from '../../../shared/components/bottom-sheet';
import { Chip, ChipRow } from '../../../shared/components/chip';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { formatDate } from '../../../shared/format/date-format';
import { formatCount } from '../../../shared/format/number-format';
import { createStylesHook } from '../../../shared/theme/theme';

/** Fits the longest month name at the default font size. */
const MIN_CELL_WIDTH = 88;

interface MonthPickerSheetProps {
  selectedMonth: Period;
  /** Months that start after this date are disabled. */
  lastDate: LocalDate;
  onSelect: (month: Period) => void;
  onClose: () => void;
}

export function MonthPickerSheet({
  selectedMonth,
  lastDate,
  onSelect,
  onClose,
}: MonthPickerSheetProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [year, setYear] = useState(() => getPeriod('year', selectedMonth.start));
  const entryCounts = useMonthEntryCounts();
  if (!entryCounts) return null;

  const entryCountByMonth = new Map(
    entryCounts.map(({ monthStart, entryCount }) => [monthStart, entryCount]),
  );
  const dates = [...entryCountByMonth.keys(), selectedMonth.start, lastDate];
  const yearStarts = [...new Set(dates.map((date) => getPeriod('year', date).start))]
    .sort()
    .reverse();

  return (
    <BottomSheet title="Go to a month" onClose={onClose}>
      <View role="radiogroup" aria-label="Year">
        <ChipRow>
          {yearStarts.map((yearStart) => (
            <Chip
              key={yearStart}
              label={formatDate(yearStart, 'year')}
              isSelected={yearStart === year.start}
              onPress={() => setYear(getPeriod('year', yearStart))}
            />
          ))}
        </ChipRow>
      </View>
      <View style={styles.grid}>
        {listRecentPeriods('month', year.end, 12).map((month) => {
          const entryCount = entryCountByMonth.get(month.start);
          return (
            <Touchable
              key={month.start}
              disabled={month.start > lastDate}
              onPress={() => onSelect(month)}
              style={[
                styles.cell,
                { minWidth: MIN_CELL_WIDTH * fontScale },
                month.start === selectedMonth.start && styles.selectedCell,
              ]}
            >
              <Text variant="proseSmall">{formatDate(month.start, 'month')}</Text>
              <Text variant="caption" color="textSecondary">
                {entryCount ? formatCount(entryCount, 'day') : 'No days'}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selectedCell: { borderColor: colors.primary, backgroundColor: colors.primaryMuted },
}));
