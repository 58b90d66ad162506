import { radius, type ColorName } from '@firsthand/design-tokens';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { createStylesHook } from '../theme/theme';

const ICON_COLORS = { outlined: 'text', plain: 'textSecondary', hero: 'heroText' } satisfies Record<
  string,
  ColorName
>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  outlined: { borderColor: colors.border, backgroundColor: colors.surface },
  plain: { borderColor: 'transparent' },
  hero: { borderColor: colors.heroBorder, backgroundColor: colors.heroSurface },
}));
