/** Assign isPermitted to grant or revoke the permission. */
export function createFakeReminders({ isPermitted = true } = {}) {
  const tapListeners = new Set();
  const reminders = {
    isPermitted,
    scheduledReminder: null,
    hasPermission: async () => reminders.isPermitted,
    requestPermission: async () => reminders.isPermitted,
    async scheduleDaily(reminder) {
      reminders.scheduledReminder = reminder;
    },
    async cancel() {
      reminders.scheduledReminder = null;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tapReminder() {
      tapListeners.forEach((listener) => listener());
    },
  };
  return reminders;
}
