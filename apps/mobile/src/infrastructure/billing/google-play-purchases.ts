import type { StoreEntitlement } from './billing';
import { findPrimaryPurchase, findSubscriptionPlan, getPlan } from './product-catalog';
import type {
  GooglePlayModule,
  GooglePlayPurchase,
} from '../../../modules/store-billing/src/google-play-module';

/**
 * Runs at launch and on foreground, so it also acknowledges purchases made outside `purchase`.
 * Rejects when either query fails, since half an answer could lock a paying user out.
 */
export async function syncPurchases(store: GooglePlayModule): Promise<GooglePlayPurchase[]> {
  const replies = await Promise.all([store.queryPurchases('subs'), store.queryPurchases('inapp')]);
  const purchases = replies.flat();
  await acknowledgePurchases(store, purchases);
  return purchases;
}

/** Google refunds a purchase left unacknowledged for three days. The next sync retries a failure. */
export async function acknowledgePurchases(
  store: GooglePlayModule,
  purchases: GooglePlayPurchase[],
): Promise<void> {
  await Promise.allSettled(
    purchases
      .filter((purchase) => isPaid(purchase) && !purchase.isAcknowledged)
      .map(({ purchaseToken }) => store.acknowledgePurchase(purchaseToken)),
  );
}

export function findActivePurchase(
  purchases: GooglePlayPurchase[],
): GooglePlayPurchase | undefined {
  return findPrimaryPurchase(
    purchases.filter((purchase) => isPaid(purchase) && !purchase.isSuspended),
  );
}

/** The subscription that renews, even if suspended, else a cancelled one with time left. */
export function findSubscription(purchases: GooglePlayPurchase[]): GooglePlayPurchase | undefined {
  const subscriptions = purchases.filter(
    (purchase) => isPaid(purchase) && findSubscriptionPlan(purchase.productId),
  );
  return (
    subscriptions.find(({ isAutoRenewing }) => isAutoRenewing) ?? findActivePurchase(subscriptions)
  );
}

export function toEntitlement(purchases: GooglePlayPurchase[]): StoreEntitlement {
  const purchase = findActivePurchase(purchases);
  const subscription = findSubscription(purchases);
  return {
    active: purchase !== undefined,
    product: purchase ? getPlan(purchase.productId) : null,
    // The Play Billing Library does not report when a subscription expires.
    expiresAt: null,
    renewingPlan: subscription?.isAutoRenewing
      ? findSubscriptionPlan(subscription.productId)
      : null,
  };
}

function isPaid({ purchaseState }: GooglePlayPurchase): boolean {
  return purchaseState === 'purchased';
}
