import { Linking } from 'react-native';

import { createGooglePlayBilling } from './google-play-billing';
import {
  buildOffer,
  buildPurchase,
  createFakeGooglePlay,
  EXPECTED_PRODUCTS,
  LIFETIME,
  MONTHLY,
  YEARLY,
} from '../../../test/fake-store-modules';

function createBilling(...purchases) {
  const store = createFakeGooglePlay(purchases);
  return { store, billing: createGooglePlayBilling(store) };
}

describe('products', () => {
  test("have the store's recurring prices, periods and trial", async () => {
    expect(await createBilling().billing.getProducts()).toEqual(EXPECTED_PRODUCTS);
  });

  test.each([
    ['P7D', 1, { count: 7, unit: 'day' }],
    ['P1W', 0, { count: 1, unit: 'week' }],
    ['P1M', 3, { count: 3, unit: 'month' }],
    ['P4W2D', 1, { count: 30, unit: 'day' }],
  ])('read a trial of %s with billingCycleCount %i', async (period, cycleCount, expectedTrial) => {
    const { store, billing } = createBilling();
    store.offers[YEARLY][1] = buildOffer('trial', [0, period, cycleCount], [34, 'P1Y']);

    expect((await billing.getProducts())[0].trial).toEqual(expectedTrial);
  });

  test('use the base plan when every offer has a discounted phase', async () => {
    const { store, billing } = createBilling();
    store.offers[YEARLY] = [
      buildOffer('discount', [20, 'P1Y', 1], [34, 'P1Y']),
      buildOffer('trial-and-discount', [0, 'P1W', 1], [20, 'P1Y', 1], [34, 'P1Y']),
      buildOffer(null, [34, 'P1Y']),
    ];

    expect((await billing.getProducts())[0]).toMatchObject({ displayPrice: '£34.00', trial: null });
  });

  test('omit one that the store does not offer', async () => {
    const { store, billing } = createBilling();
    delete store.offers[MONTHLY];

    expect((await billing.getProducts()).map(({ plan }) => plan)).toEqual(['year', 'lifetime']);
  });

  test('are rejected when a period cannot be read', async () => {
    const { store, billing } = createBilling();
    store.offers[MONTHLY] = [buildOffer(null, [4.49, 'P1M3D'])];

    await expect(billing.getProducts()).rejects.toThrow('Unsupported billingPeriod P1M3D');
  });
});

describe('entitlement', () => {
  test.each([
    ['no purchase', []],
    ['a pending purchase', [buildPurchase(LIFETIME, { purchaseState: 'pending' })]],
    ['a suspended subscription', [buildPurchase(YEARLY, { isSuspended: true })]],
    ['an unknown product', [buildPurchase('another_product')]],
  ])('is inactive and has no proof with %s', async (_condition, purchases) => {
    const { billing } = createBilling(...purchases);

    expect(await billing.getEntitlement()).toMatchObject({ active: false, product: null });
    expect(await billing.getPurchaseProof()).toBeNull();
  });

  test('stays active for a cancelled subscription with time left', async () => {
    const { billing } = createBilling(buildPurchase(YEARLY, { isAutoRenewing: false }));

    expect(await billing.getEntitlement()).toEqual({
      active: true,
      product: 'year',
      expiresAt: null,
      renewingPlan: null,
    });
  });

  test('reports a subscription that still renews beside lifetime', async () => {
    const { billing } = createBilling(buildPurchase(MONTHLY), buildPurchase(LIFETIME));

    expect(await billing.restore()).toMatchObject({ product: 'lifetime', renewingPlan: 'month' });
  });

  test('rejects when one of the two queries fails', async () => {
    const { store, billing } = createBilling(buildPurchase(YEARLY));
    store.queryPurchases.mockRejectedValueOnce(new Error('responseCode 2'));

    await expect(billing.getEntitlement()).rejects.toThrow('responseCode 2');
  });
});

describe('purchases found at launch', () => {
  test('are acknowledged only when paid and not yet acknowledged', async () => {
    const { store, billing } = createBilling(
      buildPurchase(YEARLY, { isAcknowledged: false }),
      buildPurchase(MONTHLY),
      buildPurchase(LIFETIME, { isAcknowledged: false, purchaseState: 'pending' }),
    );
    await billing.getEntitlement();

    expect(store.acknowledgePurchase.mock.calls).toEqual([[`${YEARLY}-token`]]);
  });

  test('unlock even when acknowledging fails, and are acknowledged at the next refresh', async () => {
    const { store, billing } = createBilling(buildPurchase(YEARLY, { isAcknowledged: false }));
    store.acknowledgePurchase.mockRejectedValueOnce(new Error('responseCode 12'));

    expect((await billing.getEntitlement()).active).toBe(true);
    await billing.getEntitlement();
    expect(store.purchases[0].isAcknowledged).toBe(true);
  });
});

test('the proof names the product and the token of the purchase', async () => {
  const { billing } = createBilling();
  await billing.purchase(MONTHLY);

  expect(await billing.getPurchaseProof()).toBe(`google-play.${MONTHLY}.${MONTHLY}-token`);
});

test("managing opens the subscription's page in Google Play", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { billing } = createBilling(buildPurchase(LIFETIME), buildPurchase(MONTHLY));
  await billing.manageSubscription();

  expect(openUrl).toHaveBeenCalledWith(
    `https://play.google.com/store/account/subscriptions?sku=${MONTHLY}&package=app.firsthand.journal`,
  );
});

test('a change listener is called for each update until it is removed', () => {
  const { store, billing } = createBilling();
  const listener = jest.fn();
  const removeListener = billing.addChangeListener(listener);
  store.addPurchase(MONTHLY);
  removeListener();
  store.addPurchase(LIFETIME);

  expect(listener).toHaveBeenCalledTimes(1);
});
