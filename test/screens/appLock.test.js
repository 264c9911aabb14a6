import { screen } from '@testing-library/react-native';
import {
  launchOnboardedApp,
  openTab,
  pressControl,
  restartApp,
  setAppState,
  typeText,
} from '../support/app';
import { playAudio } from '../support/playback';
import { readTable } from '../support/records';
import { createTestServices } from '../support/services';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function launchWithLock(authenticationState) {
  const services = createTestServices();
  Object.assign(services.authentication, authenticationState);
  return launchOnboardedApp({ settings: { appLock: true } }, services);
}

async function relockApp(services) {
  services.authentication.shouldSucceed = false;
  await setAppState(services, 'background');
  await setAppState(services, 'active');
}

async function unlockApp(services) {
  services.authentication.shouldSucceed = true;
  await pressControl('Unlock');
}

async function toggleAppLock(authenticationState) {
  const services = await launchOnboardedApp();
  Object.assign(services.authentication, authenticationState);
  await openTab('Profile');
  await pressControl('App lock', 'switch');
  return services;
}

test('no private screen is mounted before the first unlock', async () => {
  await launchWithLock({ shouldSucceed: false });
  expect(screen.queryByText('Good evening', INCLUDE_HIDDEN)).not.toBeOnTheScreen();
});

test('the launch prompts once and opens on success', async () => {
  const { authentication } = await launchWithLock();
  expect(screen.getByText('Good evening')).toBeOnTheScreen();
  expect(authentication.promptCount).toBe(1);
});

test('Unlock retries after a cancelled prompt', async () => {
  await unlockApp(await launchWithLock({ shouldSucceed: false }));
  expect(screen.getByText('Good evening')).toBeOnTheScreen();
});

test('returning from the background requires unlocking', async () => {
  await relockApp(await launchWithLock());
  expect(screen.queryByText('Good evening')).not.toBeOnTheScreen();
});

test('a cancelled prompt does not reopen when the app becomes active again', async () => {
  const services = await launchWithLock({ shouldSucceed: false });
  await setAppState(services, 'inactive');
  await setAppState(services, 'active');
  expect(services.authentication.promptCount).toBe(1);
});

test('the app switcher shows a cover', async () => {
  const services = await launchWithLock();
  await setAppState(services, 'inactive');
  expect(screen.queryByText('Good evening')).not.toBeOnTheScreen();
  expect(services.authentication.isAppSwitcherHidden).toBe(true);
});

test('an open sheet is not shown above the cover', async () => {
  const services = await launchWithLock();
  await pressControl('Good');
  await pressControl('Save');
  await relockApp(services);
  expect(screen.queryByText('Your happiness score', INCLUDE_HIDDEN)).not.toBeOnTheScreen();
});

test('typed text is still there after unlocking', async () => {
  const services = await launchWithLock();
  await pressControl('Good');
  typeText('Note', 'Half a thought');
  await relockApp(services);
  await unlockApp(services);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
});

test('a playing session continues under the lock', async () => {
  const services = await launchWithLock();
  await pressControl('Reset');
  await relockApp(services);
  await playAudio(services, 300);
  expect(await readTable(services.connection, 'session_logs')).toMatchObject([
    { listened_sec: 300 },
  ]);
});

test('removing the device passcode does not lock the user out', async () => {
  await launchWithLock({ isDeviceLockSet: false, shouldSucceed: false });
  expect(screen.getByText('Good evening')).toBeOnTheScreen();
});

test('the lock set in Profile applies after a restart', async () => {
  const services = await toggleAppLock();
  services.authentication.shouldSucceed = false;
  await restartApp(services);
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

test('the lock stays off when authentication is cancelled', async () => {
  await toggleAppLock({ shouldSucceed: false });
  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});

test('a cancelled prompt to turn the lock off locks the app', async () => {
  const { authentication } = await launchWithLock();
  authentication.shouldSucceed = false;
  await openTab('Profile');
  await pressControl('App lock', 'switch');
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

test('after the app is mounted again, a return from the background prompts once', async () => {
  const services = await restartApp(await launchWithLock());
  services.authentication.promptCount = 0;
  await relockApp(services);
  expect(services.authentication.promptCount).toBe(1);
});

test('the lock cannot be turned on without a device passcode', async () => {
  await toggleAppLock({ isDeviceLockSet: false });
  expect(screen.getByText(/Set a passcode/)).toBeOnTheScreen();
});
