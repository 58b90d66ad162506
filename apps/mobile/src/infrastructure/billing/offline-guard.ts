import type { Billing, StoreEntitlement } from './billing';

/**
 * Offline, both stores answer from a local cache that can miss a renewal. This rejects an inactive
 * answer unless `isOnline` resolves to true, so that the last known entitlement stands.
 */
export function addOfflineGuard(billing: Billing, isOnline: () => Promise<boolean>): Billing {
  async function confirmEntitlement(entitlement: StoreEntitlement): Promise<StoreEntitlement> {
    if (entitlement.active || (await isOnline())) return entitlement;
    throw new Error('An inactive entitlement cannot be confirmed while isOnline is false');
  }

  return {
    ...billing,
    getEntitlement: () => billing.getEntitlement().then(confirmEntitlement),
    restore: () => billing.restore().then(confirmEntitlement),
  };
}
