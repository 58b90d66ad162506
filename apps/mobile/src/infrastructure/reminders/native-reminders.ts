import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Reminders, ReminderTap } from './reminders';
import type { TimeOfDay } from '../../domain/profile';
import { REMINDER_KINDS, type ReminderKind, type ReminderSchedule } from '../../domain/reminder';
import { createSerialQueue } from '../serial-queue';

const CHANNEL_ID = 'reminders';

/** Constant, because a notification is readable on the lock screen. */
const CONTENTS: Record<ReminderKind, Notifications.NotificationContentInput> = {
  morning: { title: 'Morning check-in', body: 'What will you finish today?', sound: true },
  evening: { title: 'Evening check-in', body: 'Close the day you opened.', sound: true },
};

export function createNativeReminders(): Reminders {
  const enqueueTask = createSerialQueue();
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: () => Notifications.getPermissionsAsync().then(isGranted),
    requestPermission,
    replaceSchedule: (schedule) => enqueueTask(() => replaceSchedule(schedule)),
    addTapListener,
    openSystemSettings: () => Linking.openSettings(),
  };
}

/** Reads `status`, because on Android 13 and later `granted` ignores disabled notifications. */
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Check-in reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

async function requestPermission(): Promise<boolean> {
  // Android 13 shows its prompt only once a channel exists.
  await createAndroidChannel();
  const permission = await Notifications.getPermissionsAsync();
  if (isGranted(permission)) return true;
  if (!permission.canAskAgain) return false;
  return isGranted(
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

async function replaceSchedule(schedule: ReminderSchedule): Promise<void> {
  for (const kind of REMINDER_KINDS) {
    const time = schedule[kind];
    if (time === null) await Notifications.cancelScheduledNotificationAsync(kind);
    else await scheduleReminder(kind, time);
  }
}

/** `kind` is the request's identifier, so a second request replaces the first. */
async function scheduleReminder(kind: ReminderKind, time: TimeOfDay): Promise<void> {
  const [hour, minute] = time.split(':');
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: kind,
    content: CONTENTS[kind],
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      hour: Number(hour),
      minute: Number(minute),
      channelId: CHANNEL_ID,
    },
  });
}

function addTapListener(listener: (tap: ReminderTap) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    const kind = REMINDER_KINDS.find((candidate) => candidate === notification.request.identifier);
    // `date` is in seconds on iOS and in milliseconds on Android.
    const deliveredAt = new Date(notification.date * (Platform.OS === 'ios' ? 1000 : 1));
    if (kind) listener({ kind, deliveredAt });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
