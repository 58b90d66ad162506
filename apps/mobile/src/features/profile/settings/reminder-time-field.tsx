import { radius, spacing } from '@firsthand/design-tokens';
import { useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../../application/services';
import type { TimeOfDay } from '../../../domain/profile';
import { Icon } from '../../../shared/components/icon';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { formatTimeOfDay } from '../../../shared/format/time-format';
import { createStylesHook } from '../../../shared/theme/theme';

interface ReminderTimeFieldProps {
  label: string;
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function ReminderTimeField({ label, time, onChange }: ReminderTimeFieldProps) {
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timeText = formatTimeOfDay(time);

  return (
    <View style={styles.field}>
      <Touchable
        aria-label={`${label}: Every day at ${timeText}`}
        aria-expanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
        style={styles.button}
      >
        <Text color="textSecondary" style={styles.caption}>
          Every day at
        </Text>
        <Text variant="label" color="primary">
          {timeText}
        </Text>
        <Icon name={isPickerOpen ? 'chevronUp' : 'chevronDown'} color="textTertiary" size={20} />
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          label={label}
          value={time}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.small,
    backgroundColor: colors.background,
  },
  caption: { flex: 1 },
}));
