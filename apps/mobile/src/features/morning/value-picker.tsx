import { spacing } from '@firsthand/design-tokens';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ValuePickerSheet } from './value-picker-sheet';
import type { ValueWithUsage } from '../../domain/value';
import { Chip, ChipRow } from '../../shared/components/chip';
import { FieldLabel } from '../../shared/components/field-label';

const CHIP_COUNT = 3;

interface ValuePickerProps {
  label: string;
  values: ValueWithUsage[];
  selectedId: string | null;
  onChange: (valueId: string | null) => void;
}

/** Chips for the most served values and the selected one; the rest are in a sheet. */
export function ValuePicker({ label, values, selectedId, onChange }: ValuePickerProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = values.filter((value) => !value.archived || value.id === selectedId);
  const chipValues = options.filter(
    (value, index) => index < CHIP_COUNT || value.id === selectedId,
  );

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectFromSheet(valueId: string | null) {
    onChange(valueId);
    setIsSheetOpen(false);
  }

  return (
    <View role="group" aria-label={label} style={styles.picker}>
      <FieldLabel label={label} />
      <ChipRow>
        {chipValues.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === selectedId}
            onPress={() => onChange(id === selectedId ? null : id)}
          />
        ))}
        <Chip icon="add" label={options.length > 0 ? 'More' : 'Name a value'} onPress={openSheet} />
      </ChipRow>
      {isSheetOpen && (
        <ValuePickerSheet
          values={options}
          selectedId={selectedId}
          onSelect={selectFromSheet}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: spacing.sm } });
