import { createAppStoreBilling } from './app-store-billing';
import {
  buildTransaction,
  createFakeAppStore,
  EXPECTED_PRODUCTS,
  LIFETIME,
  MONTHLY,
  YEARLY,
} from '../../../test/fake-store-modules';

function createBilling(...transactions) {
  const store = createFakeAppStore(transactions);
  return { store, billing: createAppStoreBilling(store) };
}

function setRenewingProduct(store, productId) {
  store.getRenewalInfo.mockResolvedValue({
    willAutoRenew: productId !== null,
    autoRenewPreference: productId,
  });
}

describe('products', () => {
  test("have the store's prices, periods and trial, in display order", async () => {
    expect(await createBilling().billing.getProducts()).toEqual(EXPECTED_PRODUCTS);
  });

  test.each([
    ['the user is not eligible', { isEligibleForIntroOffer: false }],
    ['no offer is configured', { introductoryOffer: null }],
    [
      'the offer is a discount',
      { introductoryOffer: { isFreeTrial: false, period: { value: 1, unit: 'month' } } },
    ],
  ])('have no trial when %s', async (_condition, fields) => {
    const { store, billing } = createBilling();
    Object.assign(store.products[YEARLY], fields);

    expect((await billing.getProducts())[0].trial).toBeNull();
  });

  test('are rejected when a period has an unknown unit', async () => {
    const { store, billing } = createBilling();
    store.products[YEARLY].subscriptionPeriod.unit = 'unknown';

    await expect(billing.getProducts()).rejects.toThrow('SubscriptionPeriod.unit');
  });
});

describe('purchase', () => {
  test('finishes the transaction of a successful purchase', async () => {
    const { store, billing } = createBilling();

    expect(await billing.purchase(YEARLY)).toBe('purchased');
    expect(store.transactions).toMatchObject([{ productId: YEARLY, isFinished: true }]);
  });

  test.each([
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
  ])('reports the result %s as %s', async (storeResult, expectedResult) => {
    const { store, billing } = createBilling();
    store.purchaseProduct.mockResolvedValue(storeResult);

    expect(await billing.purchase(YEARLY)).toBe(expectedResult);
  });

  test('rejects when StoreKit throws', async () => {
    const { store, billing } = createBilling();
    store.purchaseProduct.mockRejectedValue(new Error('networkError'));

    await expect(billing.purchase(YEARLY)).rejects.toThrow('networkError');
  });

  test.each([
    [LIFETIME, null],
    [YEARLY, YEARLY],
  ])('does not sell the yearly plan to an owner of %s', async (ownedId, renewingId) => {
    const { store, billing } = createBilling(buildTransaction(ownedId));
    setRenewingProduct(store, renewingId);

    expect(await billing.purchase(YEARLY)).toBe('alreadyOwned');
    expect(store.purchaseProduct).not.toHaveBeenCalled();
  });

  test.each([
    ['change plan', YEARLY, MONTHLY],
    ['undo a scheduled plan change', MONTHLY, YEARLY],
    ['buy lifetime', YEARLY, LIFETIME],
  ])('lets a subscriber %s', async (_action, renewingId, productId) => {
    const { store, billing } = createBilling(buildTransaction(YEARLY));
    setRenewingProduct(store, renewingId);

    expect(await billing.purchase(productId)).toBe('purchased');
    expect(store.purchaseProduct).toHaveBeenCalledWith(productId);
  });
});

describe('entitlement', () => {
  test.each([
    ['no transaction', []],
    [
      'a refunded transaction',
      [buildTransaction(LIFETIME, { isActive: false, isFinished: false })],
    ],
    ['an unverified transaction', [buildTransaction(YEARLY, { isVerified: false })]],
    ['an unknown product', [buildTransaction('another_product')]],
  ])('is inactive and has no proof with %s', async (_condition, transactions) => {
    const { billing } = createBilling(...transactions);

    expect(await billing.getEntitlement()).toEqual({
      active: false,
      product: null,
      expiresAt: null,
      renewingPlan: null,
    });
    expect(await billing.getPurchaseProof()).toBeNull();
  });

  test('stays active in a grace period, after the expiration date', async () => {
    const expiresAt = '2020-01-01T00:00:00.000Z';
    const { billing } = createBilling(
      buildTransaction(MONTHLY, { expirationTimeMs: Date.parse(expiresAt) }),
    );

    expect(await billing.getEntitlement()).toMatchObject({
      active: true,
      product: 'month',
      expiresAt,
    });
  });

  test.each([
    ['a scheduled plan change', MONTHLY, 'month'],
    ['a cancellation', null, null],
  ])('reports %s', async (_change, renewingId, renewingPlan) => {
    const { store, billing } = createBilling(buildTransaction(YEARLY));
    setRenewingProduct(store, renewingId);

    expect(await billing.getEntitlement()).toMatchObject({ product: 'year', renewingPlan });
  });

  test('reports a subscription in billing retry as inactive but renewing', async () => {
    const { store, billing } = createBilling(buildTransaction(MONTHLY, { isActive: false }));
    setRenewingProduct(store, MONTHLY);

    expect(await billing.getEntitlement()).toMatchObject({ active: false, renewingPlan: 'month' });
  });

  test('assumes that a subscription beside lifetime renews when it has no status', async () => {
    const { billing } = createBilling(buildTransaction(MONTHLY), buildTransaction(LIFETIME));

    expect(await billing.getEntitlement()).toMatchObject({
      product: 'lifetime',
      renewingPlan: 'month',
    });
  });

  test('is read without a password prompt', async () => {
    const { store, billing } = createBilling();
    await billing.getEntitlement();

    expect(store.syncTransactions).not.toHaveBeenCalled();
  });
});

describe('unfinished transactions found at launch', () => {
  test('are finished only when verified', async () => {
    const { store, billing } = createBilling(
      buildTransaction(YEARLY, { isFinished: false }),
      buildTransaction(LIFETIME, { isFinished: false, isVerified: false }),
    );
    await billing.getEntitlement();

    expect(store.transactions).toMatchObject([{ isFinished: true }, { isFinished: false }]);
  });

  test('unlock even when finishing fails, and are finished at the next refresh', async () => {
    const { store, billing } = createBilling(buildTransaction(YEARLY, { isFinished: false }));
    store.finishTransaction.mockRejectedValueOnce(new Error('systemError'));

    expect((await billing.getEntitlement()).active).toBe(true);
    await billing.getEntitlement();
    expect(store.transactions[0].isFinished).toBe(true);
  });
});

describe('restore', () => {
  test('returns the purchase that syncing brings', async () => {
    const { store, billing } = createBilling();
    store.syncTransactions.mockImplementation(async () =>
      store.transactions.push(buildTransaction(LIFETIME)),
    );

    expect(await billing.restore()).toMatchObject({ active: true, product: 'lifetime' });
  });

  test('rejects when syncing fails, instead of reporting no purchases', async () => {
    const { store, billing } = createBilling();
    store.syncTransactions.mockRejectedValue(new Error('networkError'));

    await expect(billing.restore()).rejects.toThrow('networkError');
  });
});

test('the proof is the JWS of the lifetime purchase rather than of a subscription', async () => {
  const { billing } = createBilling(buildTransaction(YEARLY), buildTransaction(LIFETIME));

  expect(await billing.getPurchaseProof()).toBe(`app-store.header.${LIFETIME}.signature`);
});

test("managing the subscription opens the store's sheet", async () => {
  const { store, billing } = createBilling();
  await billing.manageSubscription();

  expect(store.showManageSubscriptions).toHaveBeenCalledTimes(1);
});

test('a change listener is called for each update until it is removed', () => {
  const { store, billing } = createBilling();
  const listener = jest.fn();
  const removeListener = billing.addChangeListener(listener);
  store.events.emit('onTransactionUpdated');
  removeListener();
  store.events.emit('onTransactionUpdated');

  expect(listener).toHaveBeenCalledTimes(1);
});
