import { EventEmitter } from 'node:events';

// Written out, so that a change to an id that the stores and the server share fails a test.
export const YEARLY = 'firsthand_plus_yearly';
export const MONTHLY = 'firsthand_plus_monthly';
export const LIFETIME = 'firsthand_plus_lifetime';

function createModuleEvents() {
  const events = new EventEmitter();
  return {
    events,
    addListener(eventName, listener) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
  };
}

/** `isActive` and `isFinished` are the fake's own state. */
export function buildTransaction(productId, fields = {}) {
  return {
    id: `${productId}-transaction`,
    productId,
    isVerified: true,
    expirationTimeMs: null,
    jwsRepresentation: `header.${productId}.signature`,
    isActive: true,
    isFinished: true,
    ...fields,
  };
}

function buildAppStoreProduct(id, displayPrice, unit, introductoryOffer = null) {
  const subscriptionPeriod = unit ? { value: 1, unit } : null;
  return {
    id,
    displayPrice,
    subscriptionPeriod,
    introductoryOffer,
    isEligibleForIntroOffer: !!unit,
  };
}

/** An `AppStoreModule` whose purchases succeed. */
export function createFakeAppStore(transactions = []) {
  const freeTrial = { isFreeTrial: true, period: { value: 2, unit: 'week' } };
  const products = {
    [LIFETIME]: buildAppStoreProduct(LIFETIME, '£89.00'),
    [MONTHLY]: buildAppStoreProduct(MONTHLY, '£4.49', 'month'),
    [YEARLY]: buildAppStoreProduct(YEARLY, '£34.00', 'year', freeTrial),
  };
  return {
    ...createModuleEvents(),
    products,
    transactions,
    getProducts: async (ids) => Object.values(products).filter(({ id }) => ids.includes(id)),
    purchaseProduct: jest.fn(async (productId) => {
      transactions.push(buildTransaction(productId, { isFinished: false }));
      return 'success';
    }),
    getCurrentEntitlements: async () => transactions.filter(({ isActive }) => isActive),
    getUnfinishedTransactions: async () => transactions.filter(({ isFinished }) => !isFinished),
    finishTransaction: jest.fn(async (transactionId) => {
      transactions.find(({ id }) => id === transactionId).isFinished = true;
    }),
    getRenewalInfo: jest.fn(async () => null),
    syncTransactions: jest.fn(async () => undefined),
    showManageSubscriptions: jest.fn(async () => undefined),
  };
}

export function buildPurchase(productId, fields = {}) {
  return {
    productId,
    packageName: 'app.firsthand.journal',
    purchaseToken: `${productId}-token`,
    purchaseState: 'purchased',
    isAcknowledged: true,
    isAutoRenewing: productId !== LIFETIME,
    isSuspended: false,
    ...fields,
  };
}

/** Each phase is `[price in pounds, billingPeriod, billingCycleCount]`. The token is `offerId` or "base". */
export function buildOffer(offerId, ...phases) {
  return {
    offerId,
    offerToken: offerId ?? 'base',
    pricingPhases: phases.map(([price, billingPeriod, billingCycleCount = 0]) => ({
      formattedPrice: `£${price.toFixed(2)}`,
      priceAmountMicros: price * 1_000_000,
      billingPeriod,
      billingCycleCount,
    })),
  };
}

const getProductType = (productId) => (productId === LIFETIME ? 'inapp' : 'subs');

/** A `GooglePlayModule` whose purchases succeed, unless a test replaces `completeFlow`. */
export function createFakeGooglePlay(purchases = []) {
  const store = {
    ...createModuleEvents(),
    purchases,
    offers: {
      [YEARLY]: [buildOffer(null, [34, 'P1Y']), buildOffer('trial', [0, 'P2W', 1], [34, 'P1Y'])],
      [MONTHLY]: [buildOffer(null, [4.49, 'P1M'])],
      [LIFETIME]: [],
    },
    async queryProductDetails(productType, productId) {
      const subscriptionOffers = store.offers[productId];
      if (!subscriptionOffers || productType !== getProductType(productId)) return null;
      return {
        oneTimeFormattedPrice: productId === LIFETIME ? '£89.00' : null,
        subscriptionOffers,
      };
    },
    queryPurchases: jest.fn(async (productType) =>
      purchases.filter(({ productId }) => getProductType(productId) === productType),
    ),
    launchBillingFlow: jest.fn(async ({ productId }) => {
      setImmediate(() => store.completeFlow(productId));
      return 0;
    }),
    acknowledgePurchase: jest.fn(async (token) => {
      purchases.find(({ purchaseToken }) => purchaseToken === token).isAcknowledged = true;
    }),
    completeFlow: (productId) => store.addPurchase(productId),
    addPurchase(productId, fields = {}) {
      const purchase = buildPurchase(productId, { isAcknowledged: false, ...fields });
      purchases.push(purchase);
      store.emitUpdate(0, [purchase]);
    },
    emitUpdate: (responseCode, updatedPurchases = []) =>
      store.events.emit('onPurchasesUpdated', { responseCode, purchases: updatedPurchases }),
  };
  return store;
}

/** What both fakes sell, as `Billing.getProducts` should return it. */
export const EXPECTED_PRODUCTS = [
  {
    id: YEARLY,
    plan: 'year',
    displayPrice: '£34.00',
    period: { count: 1, unit: 'year' },
    trial: { count: 2, unit: 'week' },
  },
  {
    id: MONTHLY,
    plan: 'month',
    displayPrice: '£4.49',
    period: { count: 1, unit: 'month' },
    trial: null,
  },
  { id: LIFETIME, plan: 'lifetime', displayPrice: '£89.00', period: null, trial: null },
];
