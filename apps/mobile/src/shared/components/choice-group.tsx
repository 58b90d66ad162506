import { radius, sizes, spacing } from '@firsthand/design-tokens';
import { View } from 'react-native';

import type { DayStatus } from '../../domain/day-status';
import { playHaptic } from '../haptics';
import { DayStatusIcon } from './day-status-icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { createStylesHook } from '../theme/theme';

export interface Choice<Value> {
  value: Value;
  label: string;
  dayStatus?: DayStatus;
}

interface ChoiceGroupProps<Value> {
  /** The question that the choices answer, as the group's accessible name. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  /** Receives null when the selected choice is pressed again. */
  onChange: (value: Value | null) => void;
}

export function ChoiceGroup<Value>({ label, choices, value, onChange }: ChoiceGroupProps<Value>) {
  const styles = useStyles();

  function toggleChoice(choice: Choice<Value>) {
    playHaptic('selection');
    onChange(choice.value === value ? null : choice.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => toggleChoice(choice)}
            style={[styles.choice, isSelected && styles.selected]}
          >
            {choice.dayStatus && (
              <DayStatusIcon status={choice.dayStatus} size={20} color={color} />
            )}
            <Text variant="label" color={color} style={styles.label}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    flexGrow: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding shrinks by the extra border width, so selecting moves nothing.
  selected: {
    padding: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryMuted,
  },
  // Short labels share one base width, so their choices come out equally wide.
  label: { minWidth: 44, textAlign: 'center' },
}));
