import { spacing } from '@firsthand/design-tokens';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { LocalDate } from '../../domain/dates/local-date';
import { MIN_BIRTH_DATE } from '../../domain/lifespan';
import { Card } from '../../shared/components/card';
import { FieldLabel } from '../../shared/components/field-label';
import { FieldMessage } from '../../shared/components/field-message';
import { Icon } from '../../shared/components/icon';
import { ListRow } from '../../shared/components/list-row';
import { formatDate } from '../../shared/format/date-format';
import { createStylesHook } from '../../shared/theme/theme';
import { useCurrentTime } from '../current-time';
import { useServices } from '../services';

const LABEL = 'Birth date';
const INITIAL_PICKER_DATE: LocalDate = '1990-06-15';

interface BirthDateFieldProps {
  value: LocalDate | null;
  error?: string;
  onChange: (birthDate: LocalDate | null) => void;
}

export function BirthDateField({ value, error, onChange }: BirthDateFieldProps) {
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const { today } = useCurrentTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = value ? formatDate(value, 'dayMonthYear') : 'Choose a date';

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function clearDate() {
    setIsPickerOpen(false);
    onChange(null);
  }

  return (
    <View style={styles.field}>
      <FieldLabel
        label={LABEL}
        action={
          value
            ? { label: 'Clear', accessibilityLabel: 'Clear birth date', onPress: clearDate }
            : undefined
        }
      />
      <Card style={[styles.box, !!error && styles.invalid]}>
        <ListRow
          title={valueText}
          titleVariant="prose"
          aria-label={`${LABEL}: ${valueText}`}
          aria-expanded={isPickerOpen}
          trailing={<Icon name="calendar" color="textTertiary" />}
          onPress={togglePicker}
        />
      </Card>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          label={LABEL}
          value={value ?? INITIAL_PICKER_DATE}
          minimumDate={MIN_BIRTH_DATE}
          maximumDate={today}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <FieldMessage error={error} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.sm },
  box: { paddingVertical: 0 },
  invalid: { borderColor: colors.danger },
}));
