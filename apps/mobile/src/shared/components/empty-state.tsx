import { spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { createStylesHook } from '../theme/theme';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconDisc}>
        <Icon name={icon} color="accentText" size={30} />
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={[styles.text, styles.message]}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  iconDisc: { padding: spacing.lg, borderRadius: 32, backgroundColor: colors.accentMuted },
  text: { textAlign: 'center' },
  message: { maxWidth: 320 },
}));
