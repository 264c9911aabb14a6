import { act, screen } from '@testing-library/react-native';
import { createFakeHealthSink } from '../fakes/healthSink';
import {
  advanceTimers,
  launchApp,
  launchOnboardedApp,
  openTab,
  pressControl,
  setAppState,
} from '../support/app';
import { createSessionLog } from '../support/records';
import { createTestServices } from '../support/services';

const SWITCH_NAME = 'Sync with Apple Health';
const DENIAL_MESSAGE = 'Allow access in Settings → Health';

const getSwitch = () => screen.getByRole('switch', { name: SWITCH_NAME });

async function openProfile(healthOptions, records) {
  const services = createTestServices({ healthSink: createFakeHealthSink(healthOptions) });
  await launchOnboardedApp(records, services);
  await openTab('Profile');
  return services;
}

test('acceptance check 10: finishing a 5-minute session writes one 5-minute record', async () => {
  const { audio, healthSink } = await openProfile();
  const saveSession = jest.spyOn(healthSink, 'saveSession');
  await pressControl(SWITCH_NAME, 'switch');
  await openTab('Today');
  await pressControl('Reset');
  await act(async () => audio.playFor(300));
  await advanceTimers();
  await pressControl('Done');
  expect(saveSession).toHaveBeenCalledTimes(1);
  const [{ startedAt, endedAt }] = healthSink.listSessions();
  expect(endedAt - startedAt).toBe(5 * 60_000);
});

test('acceptance check 10: with permission denied, the toggle reverts with a message', async () => {
  await openProfile({ isPermitted: false });
  await pressControl(SWITCH_NAME, 'switch');
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(DENIAL_MESSAGE)).toBeOnTheScreen();
});

test('the message disappears once access is allowed', async () => {
  const { healthSink } = await openProfile({ isPermitted: false });
  await pressControl(SWITCH_NAME, 'switch');
  healthSink.isPermitted = true;
  await pressControl(SWITCH_NAME, 'switch');
  expect(getSwitch()).toBeChecked();
  expect(screen.queryByText(DENIAL_MESSAGE)).not.toBeOnTheScreen();
});

test('revoked access turns the toggle off on the next open', async () => {
  const services = await openProfile({}, { settings: { healthSync: true } });
  services.healthSink.isPermitted = false;
  await setAppState(services, 'active');
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(DENIAL_MESSAGE)).toBeOnTheScreen();
});

test('revoked access is announced on Today', async () => {
  const services = createTestServices({ healthSink: createFakeHealthSink({ isPermitted: false }) });
  await launchOnboardedApp({ settings: { healthSync: true } }, services);
  expect(screen.getByText(`Health sync is off. ${DENIAL_MESSAGE}`)).toBeOnTheScreen();
});

test('turning sync on sends earlier sessions', async () => {
  const { healthSink } = await openProfile({}, { sessionLogs: [createSessionLog()] });
  await pressControl(SWITCH_NAME, 'switch');
  expect(healthSink.listSessions()).toHaveLength(1);
});

test('the opt-in during onboarding applies to the first mood', async () => {
  const { healthSink } = await launchApp();
  await pressControl(SWITCH_NAME, 'switch');
  await pressControl('Sleep', 'radio');
  await pressControl('Continue');
  await pressControl('Great');
  await pressControl('Save');
  expect(healthSink.listMoods()).toMatchObject([{ valence: 1 }]);
});

test('the row does not promise moods where the system has no mood records', async () => {
  await openProfile({ supportsMoods: false });
  expect(screen.getByText('Saves mindful minutes')).toBeOnTheScreen();
});

test('the option is not offered where Apple Health does not exist', async () => {
  await openProfile({ isAvailable: false });
  expect(screen.queryByRole('switch', { name: SWITCH_NAME })).not.toBeOnTheScreen();
});
