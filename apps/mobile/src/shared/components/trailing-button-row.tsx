import { spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton, type TextButtonProps } from './text-button';

interface TrailingButtonRowProps {
  children: ReactNode;
  action?: TextButtonProps;
}

/** Puts a text button at the end of a line, without its touch target making the line taller. */
export function TrailingButtonRow({ children, action }: TrailingButtonRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      {action && <TextButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
  action: { maxWidth: '50%', marginVertical: -spacing.md },
});
