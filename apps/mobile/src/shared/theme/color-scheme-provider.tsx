import { darkColors, lightColors } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ColorsContext } from './theme';

/** Holds the one subscription to the phone's theme, so that each themed component needs none. */
export function ColorSchemeProvider({ children }: { children: ReactNode }) {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}
