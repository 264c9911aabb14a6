import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeReminders } from '../fakes/reminders';
import { launchOnboardedApp, openTab, pressControl, setAppState } from '../support/app';
import { createTestServices } from '../support/services';

const DENIAL_PATTERN = /Notifications are off for Stillmere/;

const getSwitch = () => screen.getByRole('switch', { name: 'Daily reminder' });
const toggleReminder = () => pressControl('Daily reminder', 'switch');

async function openProfile({ reminderTime = null, isPermitted = true } = {}) {
  const services = createTestServices({ reminders: createFakeReminders({ isPermitted }) });
  await launchOnboardedApp({ settings: { reminderTime } }, services);
  await openTab('Profile');
  return services;
}

test('rule 26: turning the reminder on schedules fixed text for the evening', async () => {
  const { reminders } = await openProfile();
  await toggleReminder();
  expect(reminders.scheduledReminder).toEqual({
    localTime: '20:00',
    title: 'A moment for you',
    body: 'A few quiet minutes are here whenever you’re ready.',
  });
});

test('picking a time moves the reminder', async () => {
  const { reminders } = await openProfile({ reminderTime: '20:00' });
  await pressControl('Reminder time');
  const pickedDate = new Date('2000-01-01T07:05:00Z');
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, pickedDate);
  await pressControl('Set time');
  expect(reminders.scheduledReminder.localTime).toBe('07:05');
  expect(screen.getByText('07:05')).toBeOnTheScreen();
});

test('turning the reminder off cancels it', async () => {
  const { reminders } = await openProfile({ reminderTime: '20:00' });
  await toggleReminder();
  expect(reminders.scheduledReminder).toBeNull();
});

test('with permission denied, the reminder stays off with an explanation', async () => {
  const { reminders } = await openProfile({ isPermitted: false });
  await toggleReminder();
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(DENIAL_PATTERN)).toBeOnTheScreen();
  expect(reminders.scheduledReminder).toBeNull();
});

test('the explanation links to the system settings', async () => {
  const { links } = await openProfile({ isPermitted: false });
  await toggleReminder();
  await pressControl('Open Settings');
  expect(links.openedUrls).toEqual(['app-settings:']);
});

test('the explanation disappears on returning with the permission granted', async () => {
  const services = await openProfile({ isPermitted: false });
  await toggleReminder();
  services.reminders.isPermitted = true;
  await setAppState(services, 'active');
  expect(screen.queryByText(DENIAL_PATTERN)).not.toBeOnTheScreen();
});

test('a failure to schedule is shown and leaves the reminder off', async () => {
  const { reminders } = await openProfile();
  jest.spyOn(reminders, 'scheduleDaily').mockRejectedValue(new Error('Alarm service failed'));
  await toggleReminder();
  expect(screen.getByRole('alert')).toHaveTextContent(/try again/);
  expect(getSwitch()).not.toBeChecked();
});

test('rule 25: a revoked permission turns the reminder off on the next open', async () => {
  const services = await openProfile({ reminderTime: '20:00' });
  services.reminders.isPermitted = false;
  await setAppState(services, 'active');
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(DENIAL_PATTERN)).toBeOnTheScreen();
  expect(services.reminders.scheduledReminder).toBeNull();
});

test('rule 25: after a time-zone change, the open schedules the same local time anew', async () => {
  const services = await openProfile({ reminderTime: '07:30' });
  const scheduleDaily = jest.spyOn(services.reminders, 'scheduleDaily');
  services.clock.setTimeZone('Asia/Tokyo');
  await setAppState(services, 'active');
  expect(scheduleDaily.mock.calls).toMatchObject([[{ localTime: '07:30' }]]);
});

test('rule 25: a notification that outlived its setting is canceled on open', async () => {
  const services = await openProfile();
  await services.reminders.scheduleDaily({ localTime: '07:30' });
  await setAppState(services, 'active');
  expect(services.reminders.scheduledReminder).toBeNull();
});

test('rule 27: deleting all data cancels the reminder', async () => {
  const { reminders } = await openProfile({ reminderTime: '20:00' });
  await pressControl('Delete all my data');
  await pressControl('Continue');
  await pressControl('Delete everything');
  expect(reminders.scheduledReminder).toBeNull();
});
