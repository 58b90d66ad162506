import { Platform } from 'react-native';

import { devSettings } from './dev-settings';
import type * as NativeRemindersModule from '../src/infrastructure/reminders/native-reminders';
import type { Reminders } from '../src/infrastructure/reminders/reminders';

/** Delivers nothing. */
const browserReminders: Reminders = {
  hasPermission: async () => true,
  requestPermission: async () => true,
  replaceSchedule: async () => undefined,
  addTapListener: () => () => undefined,
  openSystemSettings: async () =>
    window.alert('A phone opens its settings here. Allow notifications in the dev panel.'),
};

function loadNativeReminders(): Reminders {
  const { createNativeReminders } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- expo-notifications warns when a browser imports it.
    require('../src/infrastructure/reminders/native-reminders') as typeof NativeRemindersModule;
  return createNativeReminders();
}

/** Real notifications on a phone and none in the browser. The dev panel can deny permission on both. */
export function createDevReminders(): Reminders {
  const reminders = Platform.OS === 'web' ? browserReminders : loadNativeReminders();
  const isGrantedInPanel = () => devSettings.getState().isNotificationPermissionGranted;
  return {
    ...reminders,
    hasPermission: async () => isGrantedInPanel() && reminders.hasPermission(),
    requestPermission: async () => isGrantedInPanel() && reminders.requestPermission(),
  };
}
