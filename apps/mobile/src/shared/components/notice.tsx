import { radius, spacing } from '@firsthand/design-tokens';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import type { TextButtonProps } from './text-button';
import { TrailingButtonRow } from './trailing-button-row';
import { useAnnouncement } from '../hooks/use-announcement';
import { useIsLargeFont } from '../hooks/use-is-large-font';
import { createStylesHook } from '../theme/theme';

interface NoticeProps {
  message: string;
  variant?: 'info' | 'error';
  icon?: IconName;
  action?: TextButtonProps;
}

export function Notice({ message, variant = 'info', icon = variant, action }: NoticeProps) {
  const styles = useStyles();
  const isLargeFont = useIsLargeFont();
  const isError = variant === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.notice, styles[variant]]}>
      {!isLargeFont && <Icon name={icon} color={isError ? 'danger' : 'accentText'} size={20} />}
      <View style={styles.content}>
        <TrailingButtonRow action={action}>
          {isError ? (
            <Text role="alert" variant="label" color="danger">
              {message}
            </Text>
          ) : (
            <Text>{message}</Text>
          )}
        </TrailingButtonRow>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  info: { backgroundColor: colors.accentMuted },
  error: { backgroundColor: colors.dangerMuted },
  content: { flex: 1 },
}));
