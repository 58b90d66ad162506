import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useColors } from '../../shared/theme/theme';
import { useEntitlementSync } from '../entitlement-sync';
import { useEntitlement } from '../queries/entitlement-queries';
import { useProfile } from '../queries/profile-queries';
import { useReminderSync } from '../reminder-sync';
import { WidgetSync } from '../widget-sync';

/** Keeps the splash screen up until the profile and the entitlement are read, so no screen flashes. */
export function RootNavigator() {
  const { background } = useColors();
  const profile = useProfile();
  const entitlement = useEntitlement();
  const isReady = profile !== undefined && entitlement !== undefined;
  useEntitlementSync();
  useReminderSync();

  useEffect(() => void setBackgroundColorAsync(background), [background]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <WidgetSync />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={profile !== null}>
          <Stack.Screen name="(journal)" />
        </Stack.Protected>
        <Stack.Protected guard={profile === null}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
