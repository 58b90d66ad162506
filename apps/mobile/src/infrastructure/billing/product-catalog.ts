import { isSubscriptionPlan, type Plan, type SubscriptionPlan } from '../../domain/entitlement';

/** The same in both stores. No id may contain a dot, which separates the parts of a purchase proof. */
export const PRODUCT_IDS: Record<Plan, string> = {
  year: 'firsthand_plus_yearly',
  month: 'firsthand_plus_monthly',
  lifetime: 'firsthand_plus_lifetime',
};

/** In display order. */
export const PLANS: readonly Plan[] = ['year', 'month', 'lifetime'];

const PLANS_BY_PRECEDENCE: readonly Plan[] = ['lifetime', 'year', 'month'];

function findPlan(productId: string | null | undefined): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

export function findSubscriptionPlan(
  productId: string | null | undefined,
): SubscriptionPlan | null {
  const plan = findPlan(productId);
  return isSubscriptionPlan(plan) ? plan : null;
}

export function getPlan(productId: string): Plan {
  const plan = findPlan(productId);
  if (!plan) throw new Error(`productId ${productId} is not in PRODUCT_IDS`);
  return plan;
}

/** Returns the purchase that the entitlement and the proof come from. Unknown products are ignored. */
export function findPrimaryPurchase<Purchase extends { productId: string }>(
  activePurchases: Purchase[],
): Purchase | undefined {
  return PLANS_BY_PRECEDENCE.flatMap((plan) =>
    activePurchases.filter(({ productId }) => productId === PRODUCT_IDS[plan]),
  )[0];
}
