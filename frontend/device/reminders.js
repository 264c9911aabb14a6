import * as Notifications from 'expo-notifications';

/** Scheduling under a fixed identifier replaces the previous request, so at most one exists. */
const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

/** Has no effect on iOS. Android 13 shows its permission prompt only once a channel exists. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

async function hasPermission() {
  return (await Notifications.getPermissionsAsync()).granted;
}

export function createReminders() {
  return {
    hasPermission,

    async requestPermission() {
      // On Android even a redundant request pauses the activity, which engages the app lock.
      if (await hasPermission()) return true;
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted;
    },

    async scheduleDaily({ localTime, title, body }) {
      const [hour, minute] = localTime.split(':').map(Number);
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          hour,
          minute,
        },
      });
    },

    /** Also removes a reminder that was delivered and is still shown. */
    async cancel() {
      await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
      await Notifications.dismissAllNotificationsAsync();
    },

    /** listener is called for the tap that launched the app, if any, and for every later one. */
    subscribeToTaps(listener) {
      function handleTap() {
        Notifications.clearLastNotificationResponse();
        listener();
      }
      if (Notifications.getLastNotificationResponse()) handleTap();
      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      return () => subscription.remove();
    },
  };
}
