import type { Billing, BillingPeriod, Product, StoreEntitlement } from './billing';
import {
  findPrimaryPurchase,
  findSubscriptionPlan,
  getPlan,
  PLANS,
  PRODUCT_IDS,
} from './product-catalog';
import type {
  AppStoreModule,
  AppStorePeriod,
  AppStoreProduct,
  AppStoreTransaction,
} from '../../../modules/store-billing/src/app-store-module';
import type { SubscriptionPlan } from '../../domain/entitlement';

/** Both subscriptions are in one subscription group, so the store itself replaces one with the other. */
export function createAppStoreBilling(store: AppStoreModule): Billing {
  return {
    async getProducts() {
      const products = (await store.getProducts(Object.values(PRODUCT_IDS))).map(toProduct);
      return products.sort(
        (first, second) => PLANS.indexOf(first.plan) - PLANS.indexOf(second.plan),
      );
    },

    async purchase(productId) {
      const { active, product, renewingPlan } = await readEntitlement(store);
      if (product === 'lifetime' || (active && renewingPlan === getPlan(productId))) {
        return 'alreadyOwned';
      }

      const result = await store.purchaseProduct(productId);
      if (result === 'userCancelled') return 'cancelled';
      if (result === 'pending') return 'pending';
      await finishTransactions(store);
      return 'purchased';
    },

    async restore() {
      await store.syncTransactions();
      return readEntitlement(store);
    },

    getEntitlement: () => readEntitlement(store),

    async getPurchaseProof() {
      const transaction = findPrimaryPurchase(await listActiveTransactions(store));
      return transaction ? `app-store.${transaction.jwsRepresentation}` : null;
    },

    manageSubscription: () => store.showManageSubscriptions(),

    addChangeListener(listener) {
      const subscription = store.addListener('onTransactionUpdated', listener);
      return () => subscription.remove();
    },
  };
}

/** Runs at launch and after every update, so it also finishes transactions made outside `purchase`. */
async function readEntitlement(store: AppStoreModule): Promise<StoreEntitlement> {
  await finishTransactions(store);
  const transactions = await listActiveTransactions(store);
  const transaction = findPrimaryPurchase(transactions);
  return {
    active: transaction !== undefined,
    product: transaction ? getPlan(transaction.productId) : null,
    expiresAt: transaction?.expirationTimeMs
      ? new Date(transaction.expirationTimeMs).toISOString()
      : null,
    renewingPlan: await readRenewingPlan(store, transactions),
  };
}

async function listActiveTransactions(store: AppStoreModule): Promise<AppStoreTransaction[]> {
  return (await store.getCurrentEntitlements()).filter(({ isVerified }) => isVerified);
}

/** A transaction that fails to finish stays unfinished, and the next call tries it again. */
async function finishTransactions(store: AppStoreModule): Promise<void> {
  const transactions = await store.getUnfinishedTransactions();
  await Promise.allSettled(
    transactions
      .filter(({ isVerified }) => isVerified)
      .map(({ id }) => store.finishTransaction(id)),
  );
}

async function readRenewingPlan(
  store: AppStoreModule,
  activeTransactions: AppStoreTransaction[],
): Promise<SubscriptionPlan | null> {
  const replies = await Promise.all([
    store.getRenewalInfo(PRODUCT_IDS.year),
    store.getRenewalInfo(PRODUCT_IDS.month),
  ]);
  const renewals = replies.filter((renewal) => !!renewal);
  if (renewals.length > 0) {
    return findSubscriptionPlan(
      renewals.find(({ willAutoRenew }) => willAutoRenew)?.autoRenewPreference,
    );
  }
  // Without a status, an active subscription is assumed to renew, so that no charge is a surprise.
  return (
    activeTransactions.map(({ productId }) => findSubscriptionPlan(productId)).find(Boolean) ?? null
  );
}

function toProduct(product: AppStoreProduct): Product {
  const { id, displayPrice, subscriptionPeriod, introductoryOffer } = product;
  const hasTrial = product.isEligibleForIntroOffer && introductoryOffer?.isFreeTrial;
  return {
    id,
    plan: getPlan(id),
    displayPrice,
    period: subscriptionPeriod ? toBillingPeriod(subscriptionPeriod) : null,
    trial: hasTrial ? toBillingPeriod(introductoryOffer.period) : null,
  };
}

function toBillingPeriod({ value, unit }: AppStorePeriod): BillingPeriod {
  if (unit === 'unknown')
    throw new Error('SubscriptionPeriod.unit is not day, week, month or year');
  return { count: value, unit };
}
