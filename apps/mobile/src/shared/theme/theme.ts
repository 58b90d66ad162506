import { darkColors, lightColors, type Colors } from '@firsthand/design-tokens';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export const ColorsContext = createContext(lightColors);

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Builds both themes' styles once and returns a hook that picks the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}
