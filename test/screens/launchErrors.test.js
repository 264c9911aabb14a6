import { screen } from '@testing-library/react-native';
import { launchApp, launchOnboardedApp, pressControl } from '../support/app';
import { createJournalEntry, failStatements, seedDatabase } from '../support/records';
import { createTestServices } from '../support/services';

async function launchWithUnreadableSettings() {
  const services = createTestServices();
  await seedDatabase(services.connection, { journalEntries: [createJournalEntry()] });
  const stopFailing = failStatements(services.connection, /FROM settings/);
  const countChanges = () => services.connection.getFirstAsync('SELECT total_changes()');
  const changesBeforeLaunch = await countChanges();
  await launchApp(services);
  return { stopFailing, countChanges, changesBeforeLaunch };
}

test('rule 14: a storage error shows an error screen instead of onboarding', async () => {
  await launchWithUnreadableSettings();
  expect(screen.getByText('We couldn’t open your journal')).toBeOnTheScreen();
});

test('rule 14: a failed launch writes nothing', async () => {
  const { countChanges, changesBeforeLaunch } = await launchWithUnreadableSettings();
  expect(await countChanges()).toEqual(changesBeforeLaunch);
});

test('Try again opens the app once storage works', async () => {
  const { stopFailing } = await launchWithUnreadableSettings();
  stopFailing();
  await pressControl('Try again');
  expect(screen.getByRole('button', { name: 'Reset' })).toBeOnTheScreen();
});

test('rule 14: a database from a newer version asks for an update', async () => {
  const services = createTestServices();
  await services.connection.execAsync('PRAGMA user_version = 999');
  await launchApp(services);
  expect(screen.getByText(/newer version of Stillmere/)).toBeOnTheScreen();
});

test('a render error shows the error boundary', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const locale = { getPreferences: () => ({ languageTag: 'not a language tag' }) };
  await launchOnboardedApp({}, createTestServices({ locale }));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});
