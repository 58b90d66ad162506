import type { IconName } from '../../../shared/components/icon';

export const PRIVACY_TOPICS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'storage',
    title: 'Backups',
    text: 'Backups follow your phone’s settings: if it backs up its apps, your journal can be in that backup. There is no sync between devices. To move to another phone, export here and import there.',
  },
  {
    icon: 'mentor',
    title: 'The mentor',
    text: 'It is off until you turn it on. When you ask, you first see everything that will be sent. That one day then goes through our server to an AI service, which writes the reply. Our server keeps neither the day nor the reply. It checks your purchase with the store and counts your requests, for a daily limit.',
  },
  {
    icon: 'clock',
    title: 'Reminders and widgets',
    text: 'Reminders are off until you turn them on, and your phone schedules them itself. Neither a reminder nor a widget shows anything you wrote.',
  },
  {
    icon: 'error',
    title: 'Crash reports',
    text: 'If the app fails, it may send a report to Sentry, a crash reporting service: the kind of error, when and where in our code it happened, and the app and system versions. A report never holds your writing or your name. There is no advertising and no usage tracking.',
  },
  {
    icon: 'subscription',
    title: 'Purchases',
    text: 'The App Store or Google Play takes the payment. We never see your card details.',
  },
  {
    icon: 'export',
    title: 'Exporting and deleting',
    text: 'An export holds your whole journal as readable text, so keep it somewhere you trust. Delete all data erases the journal from this phone. It cannot reach exports you have shared or backups already made.',
  },
];
