import type { BillingPeriod, Product } from '../../infrastructure/billing/billing';
import { formatCount } from '../../shared/format/number-format';
import { PLAN_LABELS } from '../../shared/format/plan-format';

const RENEWAL_TERMS = 'Renews until you cancel in your store account.';

/** The store's price followed by "a year", "every 3 months" or "once". */
export function formatPrice({ displayPrice, period }: Product): string {
  if (!period) return `${displayPrice} once`;
  if (period.count === 1) return `${displayPrice} a ${period.unit}`;
  return `${displayPrice} every ${formatCount(period.count, period.unit)}`;
}

export function formatTrial({ count, unit }: BillingPeriod): string {
  return `${formatCount(count, unit)} free`;
}

/** The label of the button that buys `product`, and the terms that stand under it. */
export function describePurchase(
  product: Product,
  isSubscriber: boolean,
): { buttonLabel: string; terms: string } {
  const price = formatPrice(product);
  if (product.plan === 'lifetime') {
    const consequence = isSubscriber
      ? 'It does not end your subscription, which you cancel in your store account.'
      : 'Nothing renews.';
    return { buttonLabel: 'Buy Lifetime', terms: `${price}. ${consequence}` };
  }
  if (isSubscriber) {
    return {
      buttonLabel: `Change to ${PLAN_LABELS[product.plan]}`,
      terms: `Replaces your plan: ${price} from your next renewal. ${RENEWAL_TERMS}`,
    };
  }
  if (product.trial) {
    return {
      buttonLabel: 'Start free trial',
      terms: `${formatTrial(product.trial)}, then ${price}. ${RENEWAL_TERMS}`,
    };
  }
  return { buttonLabel: 'Subscribe', terms: `${price}. ${RENEWAL_TERMS}` };
}
