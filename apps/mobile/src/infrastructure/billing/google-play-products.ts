import type { BillingPeriod, Product } from './billing';
import { PLANS, PRODUCT_IDS } from './product-catalog';
import type {
  GooglePlayModule,
  PricingPhase,
  ProductDetails,
  SubscriptionOffer,
} from '../../../modules/store-billing/src/google-play-module';
import type { Plan } from '../../domain/entitlement';

const PERIOD_UNITS: Record<string, BillingPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

export function queryProductDetails(
  store: GooglePlayModule,
  plan: Plan,
): Promise<ProductDetails | null> {
  return store.queryProductDetails(plan === 'lifetime' ? 'inapp' : 'subs', PRODUCT_IDS[plan]);
}

export async function queryProducts(store: GooglePlayModule): Promise<Product[]> {
  const products = await Promise.all(
    PLANS.map(async (plan) => {
      const details = await queryProductDetails(store, plan);
      return details ? toProduct(plan, details) : null;
    }),
  );
  return products.filter((product) => product !== null);
}

/** Returns null when the store has no price that the paywall can state. */
function toProduct(plan: Plan, details: ProductDetails): Product | null {
  const id = PRODUCT_IDS[plan];
  if (details.oneTimeFormattedPrice) {
    return { id, plan, displayPrice: details.oneTimeFormattedPrice, period: null, trial: null };
  }

  const phases = findNewSubscriberOffer(details)?.pricingPhases ?? [];
  const recurringPhase = phases.at(-1);
  const trialPhase = phases.find(isFreePhase);
  if (!recurringPhase) return null;
  return {
    id,
    plan,
    displayPrice: recurringPhase.formattedPrice,
    period: parseBillingPeriod(recurringPhase.billingPeriod),
    trial: trialPhase ? getTrialPeriod(trialPhase) : null,
  };
}

/** The free trial, else the base plan. An offer with a discounted phase is never shown or bought. */
export function findNewSubscriberOffer(details: ProductDetails): SubscriptionOffer | undefined {
  const trialOffer = details.subscriptionOffers.find(
    ({ pricingPhases }) => pricingPhases.length === 2 && pricingPhases.some(isFreePhase),
  );
  return trialOffer ?? findBasePlanOffer(details);
}

export function findBasePlanOffer(details: ProductDetails): SubscriptionOffer | undefined {
  return details.subscriptionOffers.find(({ offerId }) => !offerId);
}

function isFreePhase({ priceAmountMicros }: PricingPhase): boolean {
  return priceAmountMicros === 0;
}

function getTrialPeriod({ billingPeriod, billingCycleCount }: PricingPhase): BillingPeriod {
  const { count, unit } = parseBillingPeriod(billingPeriod);
  // `billingCycleCount` is 0 for a phase that does not recur.
  return { count: count * Math.max(billingCycleCount, 1), unit };
}

/** Accepts one unit, as in P1Y, or weeks with days, as in P4W2D. */
function parseBillingPeriod(billingPeriod: string): BillingPeriod {
  const [, weekCount, dayCount] = /^P(\d+)W(\d+)D$/.exec(billingPeriod) ?? [];
  if (weekCount) return { count: Number(weekCount) * 7 + Number(dayCount), unit: 'day' };

  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(billingPeriod) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (!unit) throw new Error(`Unsupported billingPeriod ${billingPeriod}`);
  return { count: Number(count), unit };
}
