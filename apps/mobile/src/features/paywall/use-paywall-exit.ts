import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { parseNextPath } from './next-path';
import { closeScreen } from '../../application/navigation';
import { useEntitlement } from '../../application/queries/entitlement-queries';
import type { BillingActions } from '../../application/use-billing-actions';
import { getOwnedPlan, getRenewalWarning } from '../../domain/entitlement';
import { playHaptic } from '../../shared/haptics';

/**
 * Continues to the `next` route parameter, or closes, once the user has the plan they came for. The
 * plan can also arrive without a tap, as an approval or a slow refresh. Returns the same exit as a
 * function, for the states that the user must read first.
 */
export function usePaywallExit({ status, isRunning }: BillingActions): () => void {
  const nextPath = parseNextPath(useLocalSearchParams().next);
  const isFocused = useIsFocused();
  const entitlement = useEntitlement();
  const ownedPlan = getOwnedPlan(entitlement);
  // With `nextPath` the user came to unlock a screen, so any plan completes the visit.
  const [initialPlan] = useState(nextPath ? null : ownedPlan);

  const exitPaywall = useCallback(() => {
    if (nextPath) router.replace(nextPath);
    else closeScreen();
  }, [nextPath]);

  const isComplete =
    ownedPlan !== null &&
    (ownedPlan !== initialPlan || status === 'purchased' || status === 'restored');
  const requiresConfirmation = status === 'alreadyOwned' || getRenewalWarning(entitlement) !== null;
  const shouldExit = isFocused && isComplete && !isRunning && !requiresConfirmation;

  useEffect(() => {
    if (!shouldExit) return;
    playHaptic('success');
    exitPaywall();
  }, [shouldExit, exitPaywall]);

  return exitPaywall;
}
