import { radius, spacing } from '@firsthand/design-tokens';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { createStylesHook } from '../theme/theme';

interface BadgeProps {
  label?: string;
  icon?: IconName;
}

export function Badge({ label, icon }: BadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, !!label && styles.labeled]}>
      {icon && <Icon name={icon} color="accentText" size={15} />}
      {!!label && (
        <Text variant="labelSmall" color="accentText">
          {label}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: colors.accentMuted,
  },
  labeled: { paddingHorizontal: spacing.sm },
}));
