import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './button';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { Screen } from './screen';

interface MessageScreenProps extends Omit<EmptyStateProps, 'children'> {
  header?: ReactNode;
  action: ButtonProps;
}

/** A whole screen that explains one situation and offers one way on. */
export function MessageScreen({ header, action, ...emptyStateProps }: MessageScreenProps) {
  return (
    <Screen header={header} footer={<Button {...action} />}>
      <View style={styles.content}>
        <EmptyState {...emptyStateProps} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
