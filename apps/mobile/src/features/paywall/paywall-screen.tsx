import { useWindowDimensions } from 'react-native';

import { BenefitList } from './benefit-list';
import { ManageSubscriptionButton } from './manage-subscription-button';
import { PaywallBanner } from './paywall-banner';
import { StorePlans } from './store-plans';
import { usePaywallExit } from './use-paywall-exit';
import { BillingStatusNotice } from '../../application/components/billing-status-notice';
import { LegalLinks } from '../../application/components/legal-links';
import { RenewalWarning } from '../../application/components/renewal-warning';
import { SkylineScreen } from '../../application/components/skyline-screen';
import { useEntitlement } from '../../application/queries/entitlement-queries';
import { useBillingActions } from '../../application/use-billing-actions';
import { getOwnedPlan, getRenewalWarning } from '../../domain/entitlement';
import { Button } from '../../shared/components/button';
import { Text } from '../../shared/components/text';

/** Leaves room for the title beside the moon on the narrowest phone. */
const SKYLINE_WIDTH_RATIO = 0.46;
const MAX_SKYLINE_WIDTH = 200;

export function PaywallScreen() {
  const { width } = useWindowDimensions();
  const entitlement = useEntitlement();
  const actions = useBillingActions();
  const exitPaywall = usePaywallExit(actions);
  const ownedPlan = getOwnedPlan(entitlement);
  const hasRenewalWarning = getRenewalWarning(entitlement) !== null;
  const canPurchase = ownedPlan !== 'lifetime' && actions.status !== 'alreadyOwned';
  // An approved lifetime purchase can leave the paywall open, to show the renewal warning.
  const isApproved = actions.status === 'purchasePending' && ownedPlan === 'lifetime';
  const status = isApproved ? 'purchased' : actions.status;

  return (
    <SkylineScreen
      skyline={{
        dayPart: 'evening',
        width: Math.min(width * SKYLINE_WIDTH_RATIO, MAX_SKYLINE_WIDTH),
      }}
      bannerContent={<PaywallBanner onRestore={actions.restorePurchases} />}
      // In the footer, a result is visible from both Restore at the top and the button at the bottom.
      footer={status !== 'idle' && <BillingStatusNotice status={status} />}
    >
      {ownedPlan === 'lifetime' && (
        <Text role="heading" variant="title">
          Plus is yours for life.
        </Text>
      )}
      <RenewalWarning />
      {hasRenewalWarning && <ManageSubscriptionButton actions={actions} />}
      <BenefitList />
      {canPurchase ? (
        <StorePlans
          currentPlan={ownedPlan && (entitlement?.renewingPlan ?? ownedPlan)}
          actions={actions}
        />
      ) : (
        <Button
          label="Continue"
          variant={hasRenewalWarning ? 'secondary' : 'primary'}
          onPress={exitPaywall}
        />
      )}
      <LegalLinks />
    </SkylineScreen>
  );
}
