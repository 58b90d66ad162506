import { sizes, spacing } from '@firsthand/design-tokens';
import { useQuery } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { PlanPicker, type PlanPickerProps } from './plan-picker';
import { useServices } from '../../application/services';
import { Button } from '../../shared/components/button';
import { Card } from '../../shared/components/card';
import { EmptyState } from '../../shared/components/empty-state';
import { Text } from '../../shared/components/text';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { useColors } from '../../shared/theme/theme';

const UNAVAILABLE_TITLE = "Couldn't load the plans";

/** Asks the store for its products each time it mounts, since prices and trial eligibility change. */
export function StorePlans({ currentPlan, actions }: Omit<PlanPickerProps, 'products'>) {
  const { billing } = useServices();
  const {
    data: products,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    gcTime: 0,
  });

  if (isFetching) return <LoadingCard />;
  if (!products?.length) return <StoreUnavailable onRetry={() => void refetch()} />;
  // A plan change never starts a trial, even for a subscriber who has not had one.
  const offeredProducts = currentPlan
    ? products.map((product) => ({ ...product, trial: null }))
    : products;
  return <PlanPicker products={offeredProducts} currentPlan={currentPlan} actions={actions} />;
}

function LoadingCard() {
  const colors = useColors();
  return (
    <Card style={styles.loadingCard}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="textSecondary">Loading plans…</Text>
    </Card>
  );
}

function StoreUnavailable({ onRetry }: { onRetry: () => void }) {
  useAnnouncement(UNAVAILABLE_TITLE);
  return (
    <>
      <Card>
        <EmptyState
          icon="offline"
          title={UNAVAILABLE_TITLE}
          message="Check your connection and that you are signed in to the store."
        />
      </Card>
      <Button label="Retry" onPress={onRetry} />
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as the three plans that replace it.
  loadingCard: {
    minHeight: 3 * sizes.control + 2 * spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
