import { spacing } from '@firsthand/design-tokens';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MonthPickerSheet } from './month-picker-sheet';
import { useCurrentTime } from '../../../application/current-time';
import { getNextPeriod, getPreviousPeriod, type Period } from '../../../domain/dates/period';
import { Icon } from '../../../shared/components/icon';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { formatDate } from '../../../shared/format/date-format';
import { PagerButtons } from '../pager-buttons';
import { useFutureEntryDates } from '../use-future-entry-dates';

/** Keeps "September" on one line beside the pager on the narrowest phone. */
const MAX_TITLE_FONT_SCALE = 1.5;

interface MonthNavigatorProps {
  month: Period;
  onChange: (month: Period) => void;
}

export function MonthNavigator({ month, onChange }: MonthNavigatorProps) {
  const { today } = useCurrentTime();
  const lastDate = useFutureEntryDates().at(-1) ?? today;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = formatDate(month.start, 'monthYear');

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectMonth(selectedMonth: Period) {
    setIsPickerOpen(false);
    onChange(selectedMonth);
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${title}, go to a month`}
        onPress={openPicker}
        style={styles.titleButton}
      >
        <Text variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} style={styles.title}>
          {title}
        </Text>
        <Icon name="chevronDown" color="textSecondary" />
      </Touchable>
      <PagerButtons
        unit="month"
        hasNext={month.end < lastDate}
        onPrevious={() => onChange(getPreviousPeriod(month))}
        onNext={() => onChange(getNextPeriod(month))}
      />
      {isPickerOpen && (
        <MonthPickerSheet
          selectedMonth={month}
          lastDate={lastDate}
          onSelect={selectMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.xs },
  titleButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1, fontSize: 22 },
});
