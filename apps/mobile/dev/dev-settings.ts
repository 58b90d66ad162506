import 'expo-sqlite/localStorage/install';

import { Platform } from 'react-native';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_FAKE_STORE_STATE, type FakeStoreState } from './fake-billing';
import type { SeedName } from './seed-data/seed-database';

export interface DevSettings extends FakeStoreState {
  areWritesFailing: boolean;
  isNotificationPermissionGranted: boolean;
  mentorBehavior: 'reply' | 'hang' | 'fail' | 'refuse';
  serverPort: number;
  seedRequest: { name: SeedName; requestedAt: number } | null;
}

const DEFAULT_SETTINGS: DevSettings = {
  ...DEFAULT_FAKE_STORE_STATE,
  areWritesFailing: false,
  isNotificationPermissionGranted: true,
  mentorBehavior: 'reply',
  serverPort: 8787,
  seedRequest: null,
};

/** Written by the dev panel and read by the stand-ins. */
export const devSettings = createStore<DevSettings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'firsthand-dev-settings',
    storage: createJSONStorage(() => localStorage),
  }),
);

// The panel beside the phone frame is in another window than the app.
if (Platform.OS === 'web')
  window.addEventListener('storage', () => void devSettings.persist.rehydrate());
