import { spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useIsLargeFont } from '../hooks/use-is-large-font';

interface ScreenTitleProps {
  title: string;
  overline?: string;
  trailing?: ReactNode;
}

export function ScreenTitle({ title, overline, trailing }: ScreenTitleProps) {
  const isLargeFont = useIsLargeFont();
  const isTitleBelowRow = isLargeFont && !!trailing;
  const heading = (
    <Text role="heading" variant="display">
      {title}
    </Text>
  );

  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <View style={styles.text}>
          {!!overline && (
            <Text variant="overline" color="accentText">
              {overline}
            </Text>
          )}
          {!isTitleBelowRow && heading}
        </View>
        {trailing}
      </View>
      {isTitleBelowRow && heading}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xs, marginBottom: -spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
});
