import { router } from 'expo-router';

import { BillingStatusNotice } from '../../application/components/billing-status-notice';
import { RenewalWarning } from '../../application/components/renewal-warning';
import { useCurrentTime } from '../../application/current-time';
import { getPaywallPath } from '../../application/navigation';
import { useEntitlement } from '../../application/queries/entitlement-queries';
import { useBillingActions } from '../../application/use-billing-actions';
import { getOwnedPlan, isSubscriptionPlan } from '../../domain/entitlement';
import { Icon } from '../../shared/components/icon';
import { ListCard } from '../../shared/components/list-card';
import { ListRow } from '../../shared/components/list-row';
import { SettingsSection } from '../../shared/components/settings-section';
import { formatPlanStatus, PLAN_LABELS } from '../../shared/format/plan-format';

/** The user's plan, with rows to buy, change, manage and restore it. */
export function SubscriptionSection() {
  const entitlement = useEntitlement() ?? null;
  const { timeZone } = useCurrentTime();
  const { status, manageSubscription, restorePurchases } = useBillingActions();
  const ownedPlan = getOwnedPlan(entitlement);
  const hasSubscription = isSubscriptionPlan(ownedPlan) || !!entitlement?.renewingPlan;

  return (
    <SettingsSection title="Your plan">
      <RenewalWarning />
      <ListCard>
        <ListRow
          accessible
          icon="subscription"
          title={ownedPlan ? `Firsthand Plus · ${PLAN_LABELS[ownedPlan]}` : 'Free plan'}
          subtitle={formatPlanStatus(entitlement, timeZone)}
        />
        {ownedPlan !== 'lifetime' && (
          <ListRow
            icon={ownedPlan ? 'edit' : 'arrowUp'}
            title={ownedPlan ? 'Change plan' : 'Upgrade to Plus'}
            onPress={() => router.navigate(getPaywallPath())}
          />
        )}
        {hasSubscription && (
          <ListRow
            icon="calendar"
            title="Manage subscription"
            trailing={<Icon name="externalLink" color="textTertiary" size={18} />}
            onPress={manageSubscription}
          />
        )}
        <ListRow
          icon="restore"
          title="Restore purchases"
          trailing={null}
          onPress={restorePurchases}
        />
      </ListCard>
      {status !== 'idle' && <BillingStatusNotice status={status} />}
    </SettingsSection>
  );
}
