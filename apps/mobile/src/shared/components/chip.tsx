import { radius, spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '../haptics';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { createStylesHook } from '../theme/theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip is a radio instead of a button. */
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({ label, onPress, isSelected, icon, accessibilityLabel }: ChipProps) {
  const styles = useStyles();

  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={isSelected ? 'onPrimary' : 'accentText'} />}
        <Text variant="bodyMedium" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, fontSize: 14 },
}));
