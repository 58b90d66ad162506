import { router } from 'expo-router';

import { getPaywallPath } from './navigation';
import { useAccess } from './queries/entitlement-queries';

/** Returns a function that opens `path`, by way of the paywall for a free user. */
export function useOpenPaidRoute(): (path: string) => void {
  const { isEntitled } = useAccess();
  return (path) => router.navigate(isEntitled ? path : getPaywallPath(path));
}
