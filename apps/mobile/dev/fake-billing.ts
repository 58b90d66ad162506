import { createStore } from 'zustand';

import type { Plan } from '../src/domain/entitlement';
import type { Billing, Product, StoreEntitlement } from '../src/infrastructure/billing/billing';

export interface FakeStoreState {
  ownedPlan: Plan | null;
  nextPurchaseResult: 'purchased' | 'cancelled' | 'pending' | 'failed';
  isStoreReachable: boolean;
}

interface FakeStore {
  getState(): FakeStoreState;
  setState(changes: Partial<FakeStoreState>): void;
  subscribe(listener: (state: FakeStoreState, previousState: FakeStoreState) => void): () => void;
}

export const DEFAULT_FAKE_STORE_STATE: FakeStoreState = {
  ownedPlan: null,
  nextPurchaseResult: 'purchased',
  isStoreReachable: true,
};

const PRODUCTS: Product[] = [
  { id: 'fake.year', plan: 'year', displayPrice: '$39.99', trial: { count: 7, unit: 'day' } },
  { id: 'fake.month', plan: 'month', displayPrice: '$5.99', trial: null },
  { id: 'fake.lifetime', plan: 'lifetime', displayPrice: '$99.99', trial: null },
];

/** A `Billing` whose behaviour is set through `store`. */
export function createFakeBilling(
  store: FakeStore = createStore(() => DEFAULT_FAKE_STORE_STATE),
): Billing & { store: FakeStore } {
  async function queryStore(): Promise<FakeStoreState> {
    const state = store.getState();
    if (!state.isStoreReachable) throw new Error('isStoreReachable is false');
    return state;
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const { ownedPlan } = await queryStore();
    return { active: ownedPlan !== null, product: ownedPlan, expiresAt: null };
  }

  return {
    store,
    getProducts: () => queryStore().then(() => PRODUCTS),
    async purchase(productId) {
      const { nextPurchaseResult } = await queryStore();
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (!product || nextPurchaseResult === 'failed')
        throw new Error(`Purchase of productId ${productId} failed`);
      if (nextPurchaseResult === 'purchased') store.setState({ ownedPlan: product.plan });
      return nextPurchaseResult;
    },
    restore: getEntitlement,
    getEntitlement,
    getPurchaseProof: async () => ((await queryStore()).ownedPlan ? 'dev-purchase-proof' : null),
    addChangeListener: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.ownedPlan !== previousState.ownedPlan) listener();
      }),
  };
}
