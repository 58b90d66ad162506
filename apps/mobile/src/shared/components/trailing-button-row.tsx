import { spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton, type TextButtonProps } from './text-button';
import { useIsLargeFont } from '../hooks/use-is-large-font';

interface TrailingButtonRowProps {
  children: ReactNode;
  action?: TextButtonProps;
}

/**
 * Puts a text button at the end of a line, without its touch target making the line taller.
 * With a large font, the button wraps to its own line unless both fit on one.
 */
export function TrailingButtonRow({ children, action }: TrailingButtonRowProps) {
  const styles = useIsLargeFont() ? wrappingStyles : inlineStyles;
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      {action && <TextButton {...action} style={styles.action} />}
    </View>
  );
}

const inlineStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
  action: { maxWidth: '50%', marginVertical: -spacing.md },
});

const wrappingStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  content: { flexGrow: 1, maxWidth: '100%' },
  action: { maxWidth: '100%' },
});
