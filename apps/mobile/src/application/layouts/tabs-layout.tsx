import { Tabs } from 'expo-router/js-tabs';
import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBar } from './tab-bar';

export function TabsLayout() {
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom safe area, so the screens above it have none.
  const screenInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      )}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    />
  );
}
