import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createAppStoreBilling } from './app-store-billing';
import type { Billing } from './billing';
import { createGooglePlayBilling } from './google-play-billing';
import { addOfflineGuard } from './offline-guard';
import type { AppStoreModule } from '../../../modules/store-billing/src/app-store-module';
import type { GooglePlayModule } from '../../../modules/store-billing/src/google-play-module';
import { isOnline } from '../connectivity';

const MODULE_NAME = 'StoreBilling';

export function createNativeBilling(): Billing {
  const billing =
    Platform.OS === 'ios'
      ? createAppStoreBilling(requireNativeModule<AppStoreModule>(MODULE_NAME))
      : createGooglePlayBilling(requireNativeModule<GooglePlayModule>(MODULE_NAME));
  return addOfflineGuard(billing, isOnline);
}
