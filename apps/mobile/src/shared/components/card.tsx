import { radius, spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from './touchable';
import { createStylesHook } from '../theme/theme';

interface CardProps {
  children: ReactNode;
  /** `inset` is for a card on a sheet, and `dashed` for content that does not exist yet. */
  variant?: 'surface' | 'inset' | 'dashed';
  onPress?: () => void;
  /** For a pressable card whose text does not say everything. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'surface',
  onPress,
  accessibilityLabel,
  style,
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  surface: { backgroundColor: colors.surface },
  inset: { backgroundColor: colors.background },
  dashed: { borderStyle: 'dashed', borderColor: colors.borderStrong },
}));
