import type { BillingActions } from '../../application/use-billing-actions';
import { Button } from '../../shared/components/button';

export function ManageSubscriptionButton({ actions }: { actions: BillingActions }) {
  return (
    <Button
      label="Manage subscription"
      icon="externalLink"
      disabled={actions.isRunning}
      onPress={actions.manageSubscription}
    />
  );
}
