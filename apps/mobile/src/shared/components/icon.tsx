import type { ColorName } from '@firsthand/design-tokens';
import { SymbolView } from 'expo-symbols';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ICON_SYMBOLS } from './icon-symbols';
import { useColors } from '../theme/theme';

export type IconName = keyof typeof ICON_SYMBOLS;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, color = 'text', size = 22 }: IconProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const symbol = ICON_SYMBOLS[name];
  const frame = { width: size, height: size };
  // An SF Symbol fills its frame, while a Material Symbol has padding and grows with the font scale.
  const symbolLayout =
    Platform.OS === 'ios'
      ? { size: size * (name.startsWith('chevron') ? 0.6 : 0.85) }
      : { size: size / fontScale, style: frame };

  return (
    <View aria-hidden style={[styles.frame, frame]}>
      <SymbolView
        name={{ ...symbol, web: symbol.android }}
        tintColor={colors[color]}
        {...symbolLayout}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
