/** A `Reminders` that records its schedule. `state` overrides the fields below. */
export function createFakeReminders(state = {}) {
  const tapListeners = new Set();
  const reminders = {
    schedule: { morning: null, evening: null },
    isPermissionGranted: true,
    /** The user's answer to the system prompt. */
    isPromptAccepted: false,
    isSchedulingFailing: false,
    permissionRequestCount: 0,
    settingsOpenCount: 0,
    /** The `ReminderTap` that launches the app. */
    launchTap: null,
    ...state,

    hasPermission: async () => reminders.isPermissionGranted,

    async requestPermission() {
      reminders.permissionRequestCount += 1;
      reminders.isPermissionGranted ||= reminders.isPromptAccepted;
      return reminders.isPermissionGranted;
    },

    async replaceSchedule(schedule) {
      if (reminders.isSchedulingFailing) throw new Error('isSchedulingFailing is true');
      reminders.schedule = schedule;
    },

    addTapListener(listener) {
      tapListeners.add(listener);
      if (reminders.launchTap) listener(reminders.launchTap);
      reminders.launchTap = null;
      return () => void tapListeners.delete(listener);
    },

    async openSystemSettings() {
      reminders.settingsOpenCount += 1;
    },

    emitTap: (tap) => tapListeners.forEach((listener) => listener(tap)),
  };
  return reminders;
}
