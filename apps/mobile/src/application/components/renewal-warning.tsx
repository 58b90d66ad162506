import { getRenewalWarning } from '../../domain/entitlement';
import { Notice } from '../../shared/components/notice';
import { useEntitlement } from '../queries/entitlement-queries';

const MESSAGES = {
  redundant:
    'Your subscription still renews. Lifetime does not end it: cancel it in the store so that you are not charged again.',
  suspended:
    'Your subscription is paused or its payment failed. Resume or cancel it in the store before you buy another plan.',
};

/** Renders nothing unless a subscription that unlocks nothing can still be charged. */
export function RenewalWarning() {
  const warning = getRenewalWarning(useEntitlement());
  return warning && <Notice message={MESSAGES[warning]} />;
}
