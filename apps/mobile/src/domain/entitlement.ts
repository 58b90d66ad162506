export type SubscriptionPlan = 'year' | 'month';
export type Plan = SubscriptionPlan | 'lifetime';

/** The store's last successful answer. It stands, whatever its age, until the store answers again. */
export interface Entitlement {
  active: boolean;
  product: Plan | null;
  expiresAt: string | null;
  checkedAt: string;
  /**
   * The subscription that the store will charge next, or null when none renews. It differs from
   * `product` after a plan change, beside a lifetime purchase and while a subscription is on hold.
   * It is not stored, so it is undefined after a launch until the store answers.
   */
  renewingPlan?: SubscriptionPlan | null;
}

export function isSubscriptionPlan(plan: Plan | null | undefined): plan is SubscriptionPlan {
  return plan === 'year' || plan === 'month';
}

export function getOwnedPlan(entitlement: Entitlement | null | undefined): Plan | null {
  return entitlement?.active ? entitlement.product : null;
}

/**
 * Describes a subscription that can still be charged although it unlocks nothing: `redundant`
 * beside a lifetime purchase, `suspended` while it is paused or its payment is failing.
 */
export function getRenewalWarning(
  entitlement: Entitlement | null | undefined,
): 'redundant' | 'suspended' | null {
  if (!entitlement?.renewingPlan) return null;
  if (!entitlement.active) return 'suspended';
  return entitlement.product === 'lifetime' ? 'redundant' : null;
}
