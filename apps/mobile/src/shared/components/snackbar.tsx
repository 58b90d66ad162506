import { radius, sizes, spacing, TRANSITION_DURATION_MS } from '@firsthand/design-tokens';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Text } from './text';
import { TextButton, type TextButtonProps } from './text-button';
import { useAnnouncement } from '../hooks/use-announcement';
import { createStylesHook } from '../theme/theme';

const ENTERING_ANIMATION = FadeInDown.duration(TRANSITION_DURATION_MS);

interface SnackbarProps {
  message: string;
  action: TextButtonProps;
  /** Adds a Dismiss button, for a snackbar without a timeout. */
  onDismiss?: () => void;
}

export function Snackbar({ message, action, onDismiss }: SnackbarProps) {
  const styles = useStyles();
  useAnnouncement(`${message}. ${action.label} is available.`);
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={styles.snackbar}>
      <Text color="heroText" style={styles.message}>
        {message}
      </Text>
      {onDismiss && <TextButton label="Dismiss" color="heroTextSecondary" onPress={onDismiss} />}
      <TextButton {...action} color="heroAccent" />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  snackbar: {
    minHeight: sizes.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.snackbar,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
}));
