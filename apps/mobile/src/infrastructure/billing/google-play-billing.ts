import { Linking } from 'react-native';

import type { Billing } from './billing';
import { queryProducts } from './google-play-products';
import { purchaseProduct } from './google-play-purchase-flow';
import {
  findActivePurchase,
  findSubscription,
  syncPurchases,
  toEntitlement,
} from './google-play-purchases';
import type { GooglePlayModule } from '../../../modules/store-billing/src/google-play-module';

const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

export function createGooglePlayBilling(store: GooglePlayModule): Billing {
  const getEntitlement = () => syncPurchases(store).then(toEntitlement);

  return {
    getProducts: () => queryProducts(store),
    purchase: (productId) => purchaseProduct(store, productId),
    // Purchases belong to the phone's Google account, so restoring them is the same query.
    restore: getEntitlement,
    getEntitlement,

    async getPurchaseProof() {
      const purchase = findActivePurchase(await syncPurchases(store));
      return purchase ? `google-play.${purchase.productId}.${purchase.purchaseToken}` : null;
    },

    async manageSubscription() {
      const subscription = findSubscription(await store.queryPurchases('subs'));
      const query = subscription
        ? `?sku=${subscription.productId}&package=${subscription.packageName}`
        : '';
      await Linking.openURL(`${SUBSCRIPTIONS_URL}${query}`);
    },

    addChangeListener(listener) {
      const subscription = store.addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}
