import { purchaseProduct } from './google-play-purchase-flow';
import {
  buildPurchase,
  createFakeGooglePlay,
  LIFETIME,
  MONTHLY,
  YEARLY,
} from '../../../test/fake-store-modules';

describe('result', () => {
  test('a paid purchase is acknowledged', async () => {
    const store = createFakeGooglePlay();

    expect(await purchaseProduct(store, LIFETIME)).toBe('purchased');
    expect(store.purchases).toMatchObject([{ productId: LIFETIME, isAcknowledged: true }]);
  });

  test('a pending purchase is not acknowledged', async () => {
    const store = createFakeGooglePlay();
    store.completeFlow = (productId) => store.addPurchase(productId, { purchaseState: 'pending' });

    expect(await purchaseProduct(store, LIFETIME)).toBe('pending');
    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test.each([
    [1, 'cancelled'],
    [7, 'alreadyOwned'],
  ])('responseCode %i is reported as %s', async (responseCode, expectedResult) => {
    const store = createFakeGooglePlay();
    store.completeFlow = () => store.emitUpdate(responseCode);

    expect(await purchaseProduct(store, YEARLY)).toBe(expectedResult);
  });

  test.each([-2, -1, 2, 3, 4, 5, 6, 8, 12])('responseCode %i rejects', async (responseCode) => {
    const store = createFakeGooglePlay();
    store.completeFlow = () => store.emitUpdate(responseCode);

    await expect(purchaseProduct(store, YEARLY)).rejects.toThrow(`responseCode ${responseCode}`);
  });

  test('a flow that fails to launch rejects and leaves no listener', async () => {
    const store = createFakeGooglePlay();
    store.launchBillingFlow.mockResolvedValue(3);

    await expect(purchaseProduct(store, YEARLY)).rejects.toThrow('responseCode 3');
    expect(store.events.listenerCount('onPurchasesUpdated')).toBe(0);
  });

  test('a product that the store does not offer rejects', async () => {
    const store = createFakeGooglePlay();
    delete store.offers[YEARLY];

    await expect(purchaseProduct(store, YEARLY)).rejects.toThrow(`no productId ${YEARLY}`);
  });

  test("another product's update is not taken for the result", async () => {
    const store = createFakeGooglePlay();
    store.completeFlow = () => {
      store.addPurchase(LIFETIME);
      store.emitUpdate(1);
    };

    expect(await purchaseProduct(store, YEARLY)).toBe('cancelled');
  });
});

describe('request', () => {
  test.each([
    ['a new yearly subscriber gets the trial', [], YEARLY, 'trial'],
    ['a new monthly subscriber gets the base plan', [], MONTHLY, 'base'],
    ['lifetime does not replace a subscription', [buildPurchase(YEARLY)], LIFETIME, null],
    [
      'a cancelled plan can be bought again',
      [buildPurchase(YEARLY, { isAutoRenewing: false })],
      YEARLY,
      'base',
    ],
  ])('%s', async (_behavior, purchases, productId, offerToken) => {
    const store = createFakeGooglePlay(purchases);
    await purchaseProduct(store, productId);

    expect(store.launchBillingFlow).toHaveBeenCalledWith({
      productId,
      offerToken,
      replacement: null,
    });
  });

  test.each([true, false])(
    'a plan change replaces the old plan, without a trial, when isAutoRenewing is %s',
    async (isAutoRenewing) => {
      const store = createFakeGooglePlay([buildPurchase(MONTHLY, { isAutoRenewing })]);
      await purchaseProduct(store, YEARLY);

      expect(store.launchBillingFlow).toHaveBeenCalledWith({
        productId: YEARLY,
        offerToken: 'base',
        replacement: {
          oldProductId: MONTHLY,
          oldPurchaseToken: `${MONTHLY}-token`,
          replacementMode: 'withoutProration',
        },
      });
    },
  );

  test.each([
    ['lifetime is owned', buildPurchase(LIFETIME), 'alreadyOwned'],
    ['the same plan renews', buildPurchase(YEARLY), 'alreadyOwned'],
    ['another plan is suspended', buildPurchase(MONTHLY, { isSuspended: true }), 'alreadyOwned'],
    ['the same plan is pending', buildPurchase(YEARLY, { purchaseState: 'pending' }), 'pending'],
  ])('no second payment starts when %s', async (_condition, purchase, expectedResult) => {
    const store = createFakeGooglePlay([purchase]);

    expect(await purchaseProduct(store, YEARLY)).toBe(expectedResult);
    expect(store.launchBillingFlow).not.toHaveBeenCalled();
  });
});
