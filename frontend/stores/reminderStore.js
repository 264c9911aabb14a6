import { createStore } from 'zustand';
import { createStoreHook } from './context';
import { createSerialTask } from './serialTask';

export const useReminderStore = createStoreHook('reminder');

/** Fixed, because a notification is readable on the lock screen. */
const REMINDER_TEXT = {
  title: 'A moment for you',
  body: 'A few quiet minutes are here whenever you’re ready.',
};

export function createReminderStore({ services, events, stores }) {
  const { reminders } = services;
  const { updateSettings } = stores.settings.getState();
  const scheduleReminder = (localTime) => reminders.scheduleDaily({ localTime, ...REMINDER_TEXT });

  // Always schedules anew: Android drops an app's alarms on a force stop, yet still lists them.
  const reconcileTask = createSerialTask(async (signal) => {
    const isPermitted = await reminders.hasPermission();
    if (signal.aborted) return;
    if (isPermitted) store.setState({ isDenied: false });

    const localTime = stores.settings.getState().settings.reminderTime;
    if (!localTime) {
      await reminders.cancel();
    } else if (isPermitted) {
      await scheduleReminder(localTime);
    } else {
      store.setState({ isDenied: true });
      await updateSettings({ reminderTime: null });
    }
  });

  const store = createStore((set) => ({
    /** True when a missing permission keeps the reminder off. */
    isDenied: false,

    /** null turns the reminder off. */
    async setReminderTime(reminderTime) {
      if (reminderTime && !(await reminders.requestPermission())) {
        set({ isDenied: true });
        await updateSettings({ reminderTime: null });
        return;
      }
      // Scheduling first keeps the switch from showing a reminder that the system refused.
      if (reminderTime) await scheduleReminder(reminderTime);
      await updateSettings({ reminderTime });
    },
  }));

  // A run that fails in the background is repeated on the next open.
  events.subscribe('appOpened', () => void reconcileTask.run());
  stores.settings.subscribe((state, previousState) => {
    if (state.settings.reminderTime !== previousState.settings.reminderTime) reconcileTask.run();
  });
  events.subscribe('dataDeleting', async () => {
    await reconcileTask.abort();
    store.setState({ isDenied: false });
    await reminders.cancel();
  });
  return store;
}
