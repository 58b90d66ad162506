import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeReminders } from './native-reminders';

let mockSystem;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async (channelId) => mockSystem.channelIds.add(channelId),
  getPermissionsAsync: async () => mockSystem.permission,
  requestPermissionsAsync: jest.fn(async () => {
    mockSystem.channelCountAtPrompt = mockSystem.channelIds.size;
    return { status: 'granted' };
  }),
  scheduleNotificationAsync: async ({ identifier = Symbol(), trigger }) =>
    mockSystem.triggers.set(identifier, trigger),
  cancelScheduledNotificationAsync: async (identifier) => mockSystem.triggers.delete(identifier),
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    mockSystem.responseListener = listener;
    return { remove: () => undefined };
  },
}));

const DELIVERED_AT = new Date('2027-01-12T21:00:00Z');

function buildResponse(identifier) {
  const date = DELIVERED_AT.getTime() / (Platform.OS === 'ios' ? 1000 : 1);
  return { notification: { date, request: { identifier } } };
}

const listTriggers = () => [...mockSystem.triggers.values()];
const scheduleMorning = (reminders, morning) =>
  reminders.replaceSchedule({ morning, evening: null });

beforeEach(() => {
  Notifications.requestPermissionsAsync.mockClear();
  mockSystem = {
    permission: { status: 'undetermined', canAskAgain: true },
    channelIds: new Set(),
    triggers: new Map(),
    lastResponse: null,
  };
});

test('five launches and two immediate changes leave one reminder, at the last time', async () => {
  for (let launchIndex = 0; launchIndex < 5; launchIndex += 1)
    await scheduleMorning(createNativeReminders(), '07:00');
  const reminders = createNativeReminders();
  await Promise.all([scheduleMorning(reminders, '07:30'), scheduleMorning(reminders, '08:00')]);

  expect(listTriggers()).toMatchObject([{ type: 'daily', hour: 8, minute: 0 }]);
});

test('disabling immediately after enabling leaves no reminder', async () => {
  const reminders = createNativeReminders();
  await Promise.all([scheduleMorning(reminders, '07:00'), scheduleMorning(reminders, null)]);

  expect(listTriggers()).toEqual([]);
});

test('a channel exists before the prompt, on Android only', async () => {
  await createNativeReminders().requestPermission();

  expect(mockSystem.channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('a permanent denial is returned without a prompt', async () => {
  mockSystem.permission = { status: 'denied', canAskAgain: false };

  expect(await createNativeReminders().requestPermission()).toBe(false);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('disabled notifications count as no permission although `granted` is true', async () => {
  mockSystem.permission = { status: 'denied', granted: true };

  expect(await createNativeReminders().hasPermission()).toBe(false);
});

test('a tap reports the kind and the delivery time', () => {
  const listener = jest.fn();
  createNativeReminders().addTapListener(listener);
  mockSystem.responseListener(buildResponse('evening'));

  expect(listener).toHaveBeenCalledWith({ kind: 'evening', deliveredAt: DELIVERED_AT });
});

test('the tap that launched the app is reported to the first subscription only', () => {
  mockSystem.lastResponse = buildResponse('morning');
  const reminders = createNativeReminders();
  const listener = jest.fn();
  const unsubscribe = reminders.addTapListener(listener);
  unsubscribe();
  reminders.addTapListener(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
