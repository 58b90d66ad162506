import type { PurchaseResult } from './billing';
import {
  findBasePlanOffer,
  findNewSubscriberOffer,
  queryProductDetails,
} from './google-play-products';
import {
  acknowledgePurchases,
  findActivePurchase,
  findSubscription,
  syncPurchases,
} from './google-play-purchases';
import { getPlan, PRODUCT_IDS } from './product-catalog';
import {
  RESPONSE_CODES,
  type BillingFlowRequest,
  type GooglePlayModule,
  type GooglePlayPurchase,
  type ProductDetails,
  type PurchasesUpdate,
} from '../../../modules/store-billing/src/google-play-module';

export async function purchaseProduct(
  store: GooglePlayModule,
  productId: string,
): Promise<PurchaseResult> {
  const ownedPurchases = await syncPurchases(store);
  if (isAlreadyOwned(productId, ownedPurchases)) return 'alreadyOwned';
  if (isPending(productId, ownedPurchases)) return 'pending';

  const details = await queryProductDetails(store, getPlan(productId));
  if (!details) throw new Error(`The store has no productId ${productId}`);
  const request = buildRequest(productId, details, findSubscription(ownedPurchases));
  const { responseCode, purchases } = await runBillingFlow(store, request);

  switch (responseCode) {
    case RESPONSE_CODES.ok:
      await acknowledgePurchases(store, purchases);
      return isPending(productId, purchases) ? 'pending' : 'purchased';
    case RESPONSE_CODES.userCanceled:
      return 'cancelled';
    case RESPONSE_CODES.itemAlreadyOwned:
      return 'alreadyOwned';
    default:
      throw new Error(
        `Purchase of productId ${productId} failed with responseCode ${responseCode}`,
      );
  }
}

/** The three products are independent in Google Play, which would sell any of them beside another. */
function isAlreadyOwned(productId: string, purchases: GooglePlayPurchase[]): boolean {
  if (findActivePurchase(purchases)?.productId === PRODUCT_IDS.lifetime) return true;
  const subscription = findSubscription(purchases);
  if (productId === PRODUCT_IDS.lifetime || !subscription?.isAutoRenewing) return false;
  // A suspended subscription can resume, and would then be charged beside a new one.
  return subscription.isSuspended || subscription.productId === productId;
}

function isPending(productId: string, purchases: GooglePlayPurchase[]): boolean {
  return purchases.some(
    (purchase) => purchase.productId === productId && purchase.purchaseState === 'pending',
  );
}

function buildRequest(
  productId: string,
  details: ProductDetails,
  subscription: GooglePlayPurchase | undefined,
): BillingFlowRequest {
  if (productId === PRODUCT_IDS.lifetime) return { productId, offerToken: null, replacement: null };

  const offer = subscription ? findBasePlanOffer(details) : findNewSubscriberOffer(details);
  if (!offer) throw new Error(`productId ${productId} has no base plan`);
  const isPlanChange = subscription !== undefined && subscription.productId !== productId;
  return {
    productId,
    offerToken: offer.offerToken,
    replacement: isPlanChange
      ? {
          oldProductId: subscription.productId,
          oldPurchaseToken: subscription.purchaseToken,
          // The new price is first charged at the next renewal, as the paywall states.
          replacementMode: 'withoutProration',
        }
      : null,
  };
}

async function runBillingFlow(
  store: GooglePlayModule,
  request: BillingFlowRequest,
): Promise<PurchasesUpdate> {
  let listener: { remove(): void } | undefined;
  const flowUpdate = new Promise<PurchasesUpdate>((resolve) => {
    listener = store.addListener('onPurchasesUpdated', (update) => {
      // A pending purchase of another product can complete while this flow is open.
      const isForRequest = update.purchases.some(
        ({ productId }) => productId === request.productId,
      );
      if (isForRequest || update.purchases.length === 0) resolve(update);
    });
  });

  try {
    const responseCode = await store.launchBillingFlow(request);
    return responseCode === RESPONSE_CODES.ok ? await flowUpdate : { responseCode, purchases: [] };
  } finally {
    listener?.remove();
  }
}
