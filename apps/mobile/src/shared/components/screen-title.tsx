import { spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';

interface ScreenTitleProps {
  title: string;
  overline?: string;
  trailing?: ReactNode;
}

export function ScreenTitle({ title, overline, trailing }: ScreenTitleProps) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        {!!overline && (
          <Text variant="overline" color="accentText">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="display">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.xs },
  text: { flex: 1, gap: spacing.xs },
});
