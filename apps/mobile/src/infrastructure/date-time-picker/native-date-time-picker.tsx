import CommunityDateTimePicker from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useCallback, useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from './date-time-picker';

/** The picker runs in UTC, so that no zone or historical offset can move the picked date or time. */
const CONVERTERS = {
  date: {
    toInstant: (date: string) => new Date(`${date}T12:00:00Z`),
    fromInstant: (instant: Date) => instant.toISOString().slice(0, 10),
  },
  time: {
    toInstant: (time: string) => new Date(`2000-01-01T${time}:00Z`),
    fromInstant: (instant: Date) => instant.toISOString().slice(11, 16),
  },
};

export function NativeDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const { toInstant, fromInstant } = CONVERTERS[mode];

  // Android resets its open dialog to `value` when a handler's identity changes, so both are stable.
  const callbacks = useRef({ onChange, onClose });
  useEffect(() => {
    callbacks.current = { onChange, onClose };
  });
  const handleDismiss = useCallback(() => callbacks.current.onClose(), []);
  const handleValueChange = useCallback(
    (_event: unknown, instant: Date) => {
      // Android reopens its dialog if the picker is still mounted when the value changes.
      if (Platform.OS === 'android') callbacks.current.onClose();
      callbacks.current.onChange(fromInstant(instant));
    },
    [fromInstant],
  );

  return (
    <CommunityDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="spinner"
      style={styles.picker}
      timeZoneName="UTC"
      is24Hour={getCalendars()[0].uses24hourClock ?? undefined}
      value={toInstant(value)}
      minimumDate={minimumDate ? toInstant(minimumDate) : undefined}
      maximumDate={maximumDate ? toInstant(maximumDate) : undefined}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

// The iOS wheel has a fixed width, which can exceed its container's.
const styles = StyleSheet.create({ picker: { alignSelf: 'center', maxWidth: '100%' } });
