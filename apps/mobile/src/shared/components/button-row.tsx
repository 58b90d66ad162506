import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './button';

interface ButtonRowProps {
  primary: ButtonProps;
  secondary?: ButtonProps;
}

/** The primary button takes the spare width. When the two do not fit, each gets a full line. */
export function ButtonRow({ primary, secondary }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {secondary && <Button variant="secondary" {...secondary} style={styles.secondary} />}
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 100, maxWidth: '100%' },
});
