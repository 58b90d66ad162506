import type { Entitlement, Plan } from '../../domain/entitlement';

export interface BillingPeriod {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface Product {
  /** The store's product identifier. */
  id: string;
  plan: Plan;
  /** Localised by the store, with its currency. */
  displayPrice: string;
  /** The time that `displayPrice` pays for. Null for a one-time purchase. */
  period: BillingPeriod | null;
  /** Null when the store offers this user no free trial. */
  trial: BillingPeriod | null;
}

export type StoreEntitlement = Omit<Entitlement, 'checkedAt'>;

export type PurchaseResult = 'purchased' | 'cancelled' | 'pending' | 'alreadyOwned';

/** The phone's app store. Every promise rejects when the store fails or cannot be reached. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** May prompt for the store password, so call it only after a tap. */
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** The bearer token for the mentor server, or null without an active purchase. */
  getPurchaseProof(): Promise<string | null>;
  /** Opens the store's own page, where the user can cancel the subscription or fix its payment. */
  manageSubscription(): Promise<void>;
  /** Calls `listener` when the store reports a changed purchase. Returns the unsubscribe function. */
  addChangeListener(listener: () => void): () => void;
}
