import { screen } from '@testing-library/react-native';
import { PROMPTS, SESSIONS } from '../../frontend/content/catalog';
import { launchOnboardedApp, openTab, pressControl, restartApp } from '../support/app';
import { findSessionOfKind } from '../support/playback';
import { failStatements } from '../support/records';
import { createTestServices } from '../support/services';

const HYPNOSIS_SESSION = findSessionOfKind('hypnosis');

async function openLibrary(segmentLabel, services) {
  const launchedServices = await launchOnboardedApp({}, services);
  await openTab('Library');
  await pressControl(segmentLabel, 'tab');
  return launchedServices;
}

function listShownSessions() {
  return SESSIONS.filter((session) => screen.queryByLabelText(`Favorite ${session.title}`));
}

function toggleFavorite(name) {
  return pressControl(`Favorite ${name}`, 'checkbox');
}

test('a segment lists the sessions of its kind', async () => {
  await openLibrary('Subliminal');
  expect(listShownSessions()).toEqual(SESSIONS.filter(({ kind }) => kind === 'subliminal'));
});

test('the focus filter lists only that focus', async () => {
  await openLibrary('Meditation');
  await pressControl('Sleep', 'radio');
  expect(listShownSessions()).toEqual(
    SESSIONS.filter(({ kind, focus }) => kind === 'meditation' && focus === 'sleep'),
  );
});

test('acceptance check 7: favorites-only lists only the hearted hypnosis session', async () => {
  await openLibrary('Hypnosis');
  await toggleFavorite(HYPNOSIS_SESSION.title);
  await pressControl('Favorites', 'checkbox');
  expect(listShownSessions()).toEqual([HYPNOSIS_SESSION]);
});

test('a second tap on the heart removes the favorite', async () => {
  await openLibrary('Hypnosis');
  await toggleFavorite(HYPNOSIS_SESSION.title);
  await pressControl('Favorites', 'checkbox');
  await toggleFavorite(HYPNOSIS_SESSION.title);
  expect(screen.getByText('No favorite hypnosis sessions')).toBeOnTheScreen();
});

test('a favorite prompt survives a restart', async () => {
  const services = await openLibrary('Prompts');
  await toggleFavorite(PROMPTS[0].text);
  await restartApp(services);
  await openTab('Library');
  await pressControl('Prompts', 'tab');
  expect(screen.getByRole('checkbox', { name: `Favorite ${PROMPTS[0].text}` })).toBeChecked();
});

test('a heart set in the Player shows in the Library', async () => {
  await openLibrary('Hypnosis');
  await pressControl(HYPNOSIS_SESSION.title);
  await toggleFavorite(HYPNOSIS_SESSION.title);
  await pressControl('Close player');
  expect(
    screen.getByRole('checkbox', { name: `Favorite ${HYPNOSIS_SESSION.title}` }),
  ).toBeChecked();
});

test('the empty state names both filters and leads back to the list', async () => {
  await openLibrary('Meditation');
  await pressControl('Favorites', 'checkbox');
  await pressControl('Sleep', 'radio');
  expect(screen.getByText('No favorite meditations for sleep')).toBeOnTheScreen();
  await pressControl('Browse meditations');
  expect(listShownSessions()).not.toEqual([]);
});

test('a heart that fails to save stays empty and says so', async () => {
  const services = await openLibrary('Hypnosis');
  failStatements(services.connection, /INSERT INTO favorites/);
  await toggleFavorite(HYPNOSIS_SESSION.title);
  expect(screen.getByText(/didn’t work/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
});

test('favorites that fail to load offer a retry instead of an empty list', async () => {
  const services = createTestServices();
  const restoreStatements = failStatements(services.connection, /FROM favorites/);
  await openLibrary('Meditation', services);
  await pressControl('Favorites', 'checkbox');
  restoreStatements();
  await pressControl('Try again');
  expect(screen.getByText('No favorite meditations')).toBeOnTheScreen();
});

test('a prompt opens the Journal Editor with the prompt attached', async () => {
  await openLibrary('Prompts');
  await pressControl(PROMPTS[0].text);
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(screen.getByText(PROMPTS[0].text)).toBeOnTheScreen();
});
