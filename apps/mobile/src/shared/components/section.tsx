import { spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import type { TextButtonProps } from './text-button';
import { TrailingButtonRow } from './trailing-button-row';

interface SectionProps {
  title: string;
  action?: TextButtonProps;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <TrailingButtonRow action={action}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </TrailingButtonRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.xs } });
