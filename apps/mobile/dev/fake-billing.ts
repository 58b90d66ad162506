import isDeepEqual from 'fast-deep-equal';
import { createStore } from 'zustand';

import { isSubscriptionPlan, type Plan, type SubscriptionPlan } from '../src/domain/entitlement';
import type {
  Billing,
  Product,
  PurchaseResult,
  StoreEntitlement,
} from '../src/infrastructure/billing/billing';
import { getPlan, PRODUCT_IDS } from '../src/infrastructure/billing/product-catalog';

export interface FakeStoreState {
  ownedPlan: Plan | null;
  /** A subscription that unlocks nothing: it is on hold, or `ownedPlan` is lifetime. */
  inactiveSubscription: SubscriptionPlan | null;
  isAutoRenewing: boolean;
  isTrialOffered: boolean;
  nextPurchaseResult: PurchaseResult | 'failed';
  isStoreReachable: boolean;
  storeDelayMs: number;
}

interface FakeStore {
  getState(): FakeStoreState;
  setState(changes: Partial<FakeStoreState>): void;
  subscribe(listener: (state: FakeStoreState, previousState: FakeStoreState) => void): () => void;
}

export const DEFAULT_FAKE_STORE_STATE: FakeStoreState = {
  ownedPlan: null,
  inactiveSubscription: null,
  isAutoRenewing: true,
  isTrialOffered: true,
  nextPurchaseResult: 'purchased',
  isStoreReachable: true,
  storeDelayMs: 0,
};

/** A `Billing` whose behaviour is set through `store`. */
export function createFakeBilling(
  store: FakeStore = createStore(() => DEFAULT_FAKE_STORE_STATE),
): Billing & { store: FakeStore } {
  async function queryStore(): Promise<FakeStoreState> {
    const state = store.getState();
    if (state.storeDelayMs > 0)
      await new Promise((resolve) => setTimeout(resolve, state.storeDelayMs));
    if (!state.isStoreReachable) throw new Error('isStoreReachable is false');
    return state;
  }

  const getEntitlement = () => queryStore().then(buildEntitlement);

  return {
    store,
    getProducts: () => queryStore().then(buildProducts),
    async purchase(productId) {
      const { nextPurchaseResult, ownedPlan } = await queryStore();
      if (nextPurchaseResult === 'failed')
        throw new Error(`Purchase of productId ${productId} failed`);
      if (nextPurchaseResult === 'purchased' || nextPurchaseResult === 'alreadyOwned') {
        const plan = getPlan(productId);
        store.setState({
          ownedPlan: plan,
          // As in the real stores, buying lifetime does not cancel a subscription.
          ...(plan === 'lifetime'
            ? { inactiveSubscription: isSubscriptionPlan(ownedPlan) ? ownedPlan : null }
            : { inactiveSubscription: null, isAutoRenewing: true }),
        });
      }
      return nextPurchaseResult;
    },
    restore: getEntitlement,
    getEntitlement,
    getPurchaseProof: async () => ((await queryStore()).ownedPlan ? 'dev-purchase-proof' : null),
    // Behaves as if the user cancelled on the store's page.
    manageSubscription: () => queryStore().then(() => store.setState({ isAutoRenewing: false })),
    addChangeListener: (listener) =>
      store.subscribe((state, previousState) => {
        if (!isDeepEqual(buildEntitlement(state), buildEntitlement(previousState))) listener();
      }),
  };
}

function buildEntitlement(state: FakeStoreState): StoreEntitlement {
  const { ownedPlan, inactiveSubscription, isAutoRenewing } = state;
  const subscription = isSubscriptionPlan(ownedPlan) ? ownedPlan : inactiveSubscription;
  return {
    active: ownedPlan !== null,
    product: ownedPlan,
    expiresAt: null,
    renewingPlan: isAutoRenewing ? subscription : null,
  };
}

function buildProducts({ isTrialOffered }: FakeStoreState): Product[] {
  return [
    {
      id: PRODUCT_IDS.year,
      plan: 'year',
      displayPrice: '$39.99',
      period: { count: 1, unit: 'year' },
      trial: isTrialOffered ? { count: 7, unit: 'day' } : null,
    },
    {
      id: PRODUCT_IDS.month,
      plan: 'month',
      displayPrice: '$5.99',
      period: { count: 1, unit: 'month' },
      trial: null,
    },
    {
      id: PRODUCT_IDS.lifetime,
      plan: 'lifetime',
      displayPrice: '$99.99',
      period: null,
      trial: null,
    },
  ];
}
