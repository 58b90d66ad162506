import { radius, sizes, spacing, type ColorName } from '@firsthand/design-tokens';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { createStylesHook } from '../theme/theme';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onPrimary',
  hero: 'onHeroButton',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  style,
}: ButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[variant], style]}
    >
      {icon && <Icon name={icon} color={LABEL_COLORS[variant]} size={20} />}
      <Text variant="label" color={LABEL_COLORS[variant]} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.borderStrong },
  danger: { backgroundColor: colors.danger },
  hero: {
    alignSelf: 'flex-start',
    minHeight: sizes.touchTarget,
    backgroundColor: colors.heroButton,
  },
}));
