import { QueryClientProvider } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { SubscriptionSection } from './subscription-section';
import { changeStoreState } from '../../../test/billing-state';
import { createTestServices } from '../../../test/test-services';
import { flushUpdates, pressButton } from '../../../test/user-actions';
import { CurrentTimeProvider } from '../../application/current-time';
import { useEntitlementSync } from '../../application/entitlement-sync';
import { createQueryClient } from '../../application/queries/query-client';
import { ServicesContext } from '../../application/services';

function SectionRoute() {
  useEntitlementSync();
  return <SubscriptionSection />;
}

async function renderSection(storeState = {}) {
  const services = createTestServices();
  const queryClient = createQueryClient();
  services.billing.store.setState(storeState);
  const router = renderRouter(
    { index: SectionRoute, paywall: () => null },
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <CurrentTimeProvider>{children}</CurrentTimeProvider>
          </QueryClientProvider>
        </ServicesContext>
      ),
    },
  );
  await flushUpdates();
  return { ...services, getPathname: () => router.getPathname() };
}

test.each([
  [null, 'Free plan', ['Upgrade to Plus', 'Restore purchases']],
  [
    'month',
    'Firsthand Plus · Monthly',
    ['Change plan', 'Manage subscription', 'Restore purchases'],
  ],
  ['lifetime', 'Firsthand Plus · Lifetime', ['Restore purchases']],
])('ownedPlan %s shows "%s" and only its actions', async (ownedPlan, title, buttonNames) => {
  await renderSection({ ownedPlan });

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getAllByRole('button')).toHaveLength(buttonNames.length);
  for (const name of buttonNames) expect(screen.getByRole('button', { name })).toBeVisible();
});

test.each([
  ['Upgrade to Plus', null],
  ['Change plan', 'year'],
])('"%s" opens the paywall', async (buttonName, ownedPlan) => {
  const app = await renderSection({ ownedPlan });
  await pressButton(buttonName);

  expect(app.getPathname()).toBe('/paywall');
});

test('cancelling in the store changes the status', async () => {
  await renderSection({ ownedPlan: 'year' });
  await pressButton('Manage subscription');

  expect(screen.getByText('Ends after the current period')).toBeVisible();
});

test('a store page that cannot be opened is reported', async () => {
  const app = await renderSection({ ownedPlan: 'year' });
  await changeStoreState(app, { isStoreReachable: false });
  await pressButton('Manage subscription');

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't open the store — try again");
});

test('a lifetime owner whose subscription still renews is told to cancel it', async () => {
  await renderSection({ ownedPlan: 'lifetime', inactiveSubscription: 'month' });

  expect(screen.getByText(/^Your subscription still renews/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
});

test.each([
  [null, 'No purchases found'],
  ['lifetime', 'Purchase restored'],
])('restoring with ownedPlan %s shows "%s"', async (ownedPlan, message) => {
  await renderSection({ ownedPlan });
  await pressButton('Restore purchases');

  expect(screen.getByText(message)).toBeVisible();
});
