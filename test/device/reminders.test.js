import * as Notifications from 'expo-notifications';
import { createReminders } from '../../frontend/device/reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const REMINDER = { localTime: '07:05', title: 'Title', body: 'Body' };
const reminders = createReminders();

beforeEach(() => jest.clearAllMocks());

test('rule 25: the trigger is a daily wall-clock time on the channel that was created', async () => {
  await reminders.scheduleDaily(REMINDER);
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ type: 'daily', hour: 7, minute: 5, channelId });
});

test('every request has the identifier that cancel removes', async () => {
  await reminders.scheduleDaily(REMINDER);
  await reminders.scheduleDaily({ ...REMINDER, localTime: '21:00' });
  await reminders.cancel();
  const [identifier] = Notifications.cancelScheduledNotificationAsync.mock.lastCall;
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier }],
    [{ identifier }],
  ]);
});

test('a granted permission is not requested again', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await reminders.requestPermission()).toBe(true);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the channel exists before the permission is requested', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await reminders.requestPermission()).toBe(true);
});

test('checking the permission shows no prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await reminders.hasPermission()).toBe(false);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the tap that launched the app is reported and then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: {} });
  const listener = jest.fn();
  reminders.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('after an ordinary launch, only a later tap is reported', () => {
  const listener = jest.fn();
  reminders.subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse({ notification: {} });
  expect(listener).toHaveBeenCalledTimes(1);
});
