import { spacing } from '@firsthand/design-tokens';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { Icon, type IconName } from '../../shared/components/icon';
import { TAB_ROLE } from '../../shared/components/tab-role';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { createStylesHook } from '../../shared/theme/theme';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Today', icon: 'morning' },
  { routeName: 'reviews', label: 'Reviews', icon: 'review' },
  { routeName: 'learn', label: 'Learn', icon: 'learn' },
  { routeName: 'horizon', label: 'Horizon', icon: 'horizon' },
  { routeName: 'profile', label: 'Profile', icon: 'profile' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'textTertiary';
        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={icon} color={color} size={26} />
            <Text
              variant={isSelected ? 'labelSmall' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  label: { fontSize: 11, lineHeight: 16 },
}));
