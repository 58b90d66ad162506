import { spacing } from '@firsthand/design-tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ManageSubscriptionButton } from './manage-subscription-button';
import { PlanOption } from './plan-option';
import { describePurchase } from './product-labels';
import type { BillingActions } from '../../application/use-billing-actions';
import type { SubscriptionPlan } from '../../domain/entitlement';
import type { Product } from '../../infrastructure/billing/billing';
import { Button } from '../../shared/components/button';
import { Text } from '../../shared/components/text';

export interface PlanPickerProps {
  products: Product[];
  /** Null for a free user. */
  currentPlan: SubscriptionPlan | null;
  actions: BillingActions;
}

export function PlanPicker({ products, currentPlan, actions }: PlanPickerProps) {
  const [selectedPlan, setSelectedPlan] = useState(
    products.find(({ plan }) => plan !== currentPlan)?.plan ?? currentPlan,
  );
  const productToBuy = products.find(({ plan }) => plan === selectedPlan && plan !== currentPlan);

  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.options}>
        {products.map((product) => (
          <PlanOption
            key={product.id}
            product={product}
            isCurrent={product.plan === currentPlan}
            isSelected={product.plan === selectedPlan}
            disabled={actions.isRunning}
            onSelect={() => setSelectedPlan(product.plan)}
          />
        ))}
      </View>
      {productToBuy ? (
        <PurchaseButton
          product={productToBuy}
          isSubscriber={currentPlan !== null}
          actions={actions}
        />
      ) : (
        <ManageSubscriptionButton actions={actions} />
      )}
    </>
  );
}

interface PurchaseButtonProps {
  product: Product;
  isSubscriber: boolean;
  actions: BillingActions;
}

function PurchaseButton({ product, isSubscriber, actions }: PurchaseButtonProps) {
  const { buttonLabel, terms } = describePurchase(product, isSubscriber);
  return (
    <View style={styles.purchase}>
      <Button
        label={buttonLabel}
        disabled={actions.isRunning}
        onPress={() => actions.purchaseProduct(product)}
      />
      <Text variant="caption" color="textTertiary" style={styles.terms}>
        {isSubscriber ? terms : `${terms} The rest of Firsthand stays free.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  // The touch targets of the legal links supply the space below.
  purchase: { gap: spacing.md, marginBottom: -spacing.lg },
  terms: { textAlign: 'center' },
});
