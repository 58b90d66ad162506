import type { ReminderKind, ReminderSchedule } from '../../domain/reminder';

export interface ReminderTap {
  kind: ReminderKind;
  deliveredAt: Date;
}

/** Daily local notifications. */
export interface Reminders {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it. Resolves with whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Leaves exactly the reminders of `schedule` on the phone. Calls take effect in call order. */
  replaceSchedule(schedule: ReminderSchedule): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  addTapListener(listener: (tap: ReminderTap) => void): () => void;
  openSystemSettings(): Promise<void>;
}
