import { useRef, useState } from 'react';

import { useCacheEntitlement, useRefreshEntitlement } from './entitlement-sync';
import { useServices } from './services';
import type { Product } from '../infrastructure/billing/billing';

/** The running action, or the result of the last one. A cancelled purchase returns to `idle`. */
export type BillingStatus =
  | 'idle'
  | 'purchasing'
  | 'purchased'
  | 'purchasePending'
  | 'purchaseUnconfirmed'
  | 'purchaseFailed'
  | 'alreadyOwned'
  | 'alreadyOwnedInactive'
  | 'restoring'
  | 'restored'
  | 'restoreEmpty'
  | 'restoreFailed'
  | 'managing'
  | 'manageFailed';

const RUNNING_STATUSES: readonly BillingStatus[] = ['purchasing', 'restoring', 'managing'];

/** One action runs at a time. A call made while `isRunning` is ignored. */
export interface BillingActions {
  status: BillingStatus;
  isRunning: boolean;
  purchaseProduct: (product: Product) => void;
  restorePurchases: () => void;
  manageSubscription: () => void;
}

export function useBillingActions(): BillingActions {
  const { billing } = useServices();
  const cacheEntitlement = useCacheEntitlement();
  const refreshEntitlement = useRefreshEntitlement();
  const [status, setStatus] = useState<BillingStatus>('idle');
  // A double tap can arrive before `status` has rendered.
  const isRunningRef = useRef(false);

  async function runAction(
    action: () => Promise<BillingStatus>,
    runningStatus: BillingStatus,
    failureStatus: BillingStatus,
  ) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus(runningStatus);
    setStatus(await action().catch(() => failureStatus));
    isRunningRef.current = false;
  }

  async function purchaseProduct({ id, plan }: Product): Promise<BillingStatus> {
    const result = await billing.purchase(id);
    if (result === 'cancelled') return 'idle';
    if (result === 'pending') return 'purchasePending';

    // The user has paid by now, so a failed refresh must not be reported as a failed purchase.
    const entitlement = await refreshEntitlement();
    if (result === 'alreadyOwned') {
      return entitlement?.active ? 'alreadyOwned' : 'alreadyOwnedInactive';
    }
    // After a change between subscriptions, `product` can stay the same until the next renewal.
    const isConfirmed = plan === 'lifetime' ? entitlement?.product === plan : entitlement?.active;
    return isConfirmed ? 'purchased' : 'purchaseUnconfirmed';
  }

  async function restorePurchases(): Promise<BillingStatus> {
    // Awaited first, so that it outranks a refresh that ran during the store's sign-in prompt.
    const entitlement = await billing.restore();
    await cacheEntitlement(entitlement);
    return entitlement.active ? 'restored' : 'restoreEmpty';
  }

  async function manageSubscription(): Promise<BillingStatus> {
    await billing.manageSubscription();
    await refreshEntitlement();
    return 'idle';
  }

  return {
    status,
    isRunning: RUNNING_STATUSES.includes(status),
    purchaseProduct: (product) =>
      void runAction(() => purchaseProduct(product), 'purchasing', 'purchaseFailed'),
    restorePurchases: () => void runAction(restorePurchases, 'restoring', 'restoreFailed'),
    manageSubscription: () => void runAction(manageSubscription, 'managing', 'manageFailed'),
  };
}
