import {
  maxFontScales,
  typography,
  type ColorName,
  type TextVariant,
} from '@firsthand/design-tokens';
import type { Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '../theme/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<NativeText>;
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create(typography);
