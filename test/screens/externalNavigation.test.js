import { act, screen } from '@testing-library/react-native';
import { findSession, RESET_SESSION_ID } from '../../frontend/content/catalog';
import { buildPlayerUrl } from '../../frontend/domain/appLink';
import { createFakeLinks } from '../fakes/links';
import {
  advanceTimers,
  launchApp,
  launchOnboardedApp,
  openTab,
  pressControl,
  setAppState,
  typeText,
} from '../support/app';
import { readTable } from '../support/records';
import { createTestServices } from '../support/services';

const SESSION = findSession('slow-body-scan');
const SESSION_URL = buildPlayerUrl(SESSION.id);
const UNKNOWN_URL = buildPlayerUrl('removed-session');

function createLinkedServices(initialUrl) {
  return createTestServices({ links: createFakeLinks({ initialUrl }) });
}

async function receiveUrl({ links }, url) {
  act(() => links.receiveUrl(url));
  await advanceTimers();
}

async function tapReminder({ reminders }) {
  act(() => reminders.tapReminder());
  await advanceTimers();
}

async function startResetSession(listenedSec) {
  const services = await launchOnboardedApp();
  await pressControl('Reset');
  await act(async () => services.audio.playFor(listenedSec));
  return services;
}

function getPlayingFile({ audio }) {
  const player = audio.getMusicPlayer();
  return player?.playing ? player.fileName : null;
}

const queryResetButton = () => screen.queryByRole('button', { name: 'Reset' });

test('a widget link plays its session from a cold start', async () => {
  const services = await launchOnboardedApp({}, createLinkedServices(SESSION_URL));
  expect(getPlayingFile(services)).toBe(SESSION.audioFile);
});

test('closing the Player after a cold start shows Today', async () => {
  await launchOnboardedApp({}, createLinkedServices(SESSION_URL));
  await pressControl('Close player');
  expect(queryResetButton()).toBeOnTheScreen();
});

test('a widget link plays its session from a warm start', async () => {
  const services = await launchOnboardedApp();
  await receiveUrl(services, SESSION_URL);
  expect(getPlayingFile(services)).toBe(SESSION.audioFile);
});

test('an unknown session id ends on Today with a message', async () => {
  await launchOnboardedApp({}, createLinkedServices(UNKNOWN_URL));
  expect(queryResetButton()).toBeOnTheScreen();
  expect(screen.getByText('That session isn’t in the library.')).toBeOnTheScreen();
});

test('an unknown session id does not interrupt playback', async () => {
  const services = await startResetSession(10);
  await receiveUrl(services, UNKNOWN_URL);
  expect(getPlayingFile(services)).toBe(findSession(RESET_SESSION_ID).audioFile);
});

test('a link before onboarding starts no audio when onboarding ends', async () => {
  const services = await launchApp(createLinkedServices(SESSION_URL));
  await pressControl('Sleep', 'radio');
  await pressControl('Continue');
  expect(queryResetButton()).toBeOnTheScreen();
  expect(getPlayingFile(services)).toBeNull();
});

test('a link during playback logs that session and plays the new one', async () => {
  const services = await startResetSession(70);
  await receiveUrl(services, SESSION_URL);
  expect(getPlayingFile(services)).toBe(SESSION.audioFile);
  expect(await readTable(services.connection, 'session_logs')).toMatchObject([
    { session_id: RESET_SESSION_ID, listened_sec: 70 },
  ]);
});

test('a link to the session being played keeps its position', async () => {
  const services = await startResetSession(30);
  await receiveUrl(services, buildPlayerUrl(RESET_SESSION_ID));
  expect(services.audio.getMusicPlayer().currentTime).toBe(30);
});

test('a link over an open editor keeps its input', async () => {
  const services = await launchOnboardedApp();
  await pressControl('Good');
  typeText('Gratitude 1', 'Soup');
  await receiveUrl(services, SESSION_URL);
  await pressControl('Close player');
  expect(screen.getByDisplayValue('Soup')).toBeOnTheScreen();
});

test('a link waits for the first unlock', async () => {
  const services = createTestServices();
  services.authentication.shouldSucceed = false;
  await launchOnboardedApp({ settings: { appLock: true } }, services);
  await receiveUrl(services, SESSION_URL);
  services.authentication.shouldSucceed = true;
  await pressControl('Unlock');
  expect(getPlayingFile(services)).toBe(SESSION.audioFile);
});

test('a link starts no audio while the app is locked again', async () => {
  const services = await launchOnboardedApp({ settings: { appLock: true } });
  await setAppState(services, 'background');
  await receiveUrl(services, SESSION_URL);
  expect(getPlayingFile(services)).toBeNull();
  await setAppState(services, 'active');
  expect(getPlayingFile(services)).toBe(SESSION.audioFile);
});

test('a reminder tap opens Today from another screen', async () => {
  const services = await launchOnboardedApp();
  await openTab('Profile');
  await pressControl('Privacy');
  await tapReminder(services);
  expect(queryResetButton()).toBeOnTheScreen();
});

test('a reminder tap does not interrupt playback', async () => {
  const services = await startResetSession(10);
  await tapReminder(services);
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a reminder tap leaves an editor open', async () => {
  const services = await launchOnboardedApp();
  await pressControl('Good');
  await tapReminder(services);
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('a link hides a sheet that was left open', async () => {
  const services = await launchOnboardedApp();
  await pressControl('Low');
  await pressControl('Save');
  await receiveUrl(services, SESSION_URL);
  expect(
    screen.queryByText('Your happiness score', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

test('Log mood after a link returns to the mood that was being written', async () => {
  const services = await launchOnboardedApp();
  await pressControl('Low');
  typeText('Note', 'Before the session');
  await receiveUrl(services, SESSION_URL);
  await act(async () => services.audio.playFor(70));
  await pressControl('Close player');
  await pressControl('Log mood');
  await advanceTimers(1000);
  expect(screen.getAllByLabelText('Note', { includeHiddenElements: true })).toHaveLength(1);
});

test('rule 9: a link abandoned at the app lock starts no audio on a later open', async () => {
  const services = await launchOnboardedApp({ settings: { appLock: true } });
  await setAppState(services, 'background');
  await receiveUrl(services, SESSION_URL);
  services.clock.setTime('2027-01-12T07:00:00Z');
  await setAppState(services, 'active');
  expect(screen.getByRole('button', { name: 'Reset' })).toBeOnTheScreen();
});
