import { heroRadius, spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '../theme/theme';

interface HeroCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The one emphasised card of a screen. Text on it uses the `hero` colours. */
export function HeroCard({ children, style }: HeroCardProps) {
  return <View style={[useStyles().card, style]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    ...heroRadius,
    gap: spacing.sm,
    padding: spacing.xl,
    overflow: 'hidden',
    backgroundColor: colors.heroBackground,
  },
}));
