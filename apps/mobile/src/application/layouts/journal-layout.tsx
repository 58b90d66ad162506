import { Stack } from 'expo-router';

import { DeepLinkBoundary } from './deep-link-boundary';
import { useReminderTaps } from '../use-reminder-taps';

/** These screens have a close button instead of a back button, and rise from the bottom. */
const MODAL_ROUTE_NAMES = ['morning', 'midday', 'evening', 'paywall'];

/** Puts the tabs under a deep link, so that closing it leads to Today. */
export const JOURNAL_LAYOUT_SETTINGS = { anchor: '(tabs)' };

/** Every screen that needs a profile. */
export function JournalLayout() {
  useReminderTaps();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: MODAL_ROUTE_NAMES.includes(route.name) ? 'slide_from_bottom' : 'default',
      })}
      screenLayout={({ route, children }) => (
        <DeepLinkBoundary routeName={route.name}>{children}</DeepLinkBoundary>
      )}
    />
  );
}
