import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { launchApp, launchOnboardedApp, openTab, pressControl, typeText } from '../support/app';
import { readHistory } from '../support/history';
import { pressAndFinish } from '../support/progress';
import { createJournalEntry, createMoodEntry, failStatements } from '../support/records';
import { createTestServices } from '../support/services';
import { createBackupFile, createPhone, seedHistory } from '../support/transfers';

const PASSPHRASE = 'still water runs deep';
const RECORDS = {
  settings: { focus: 'sleep' },
  journalEntries: [createJournalEntry({ body: 'The heron came back.' })],
  moodEntries: [createMoodEntry(), createMoodEntry()],
  favorites: [{ id: 'f', targetType: 'session', targetId: 'five-minute-reset', createdAt: 1 }],
};

async function openFromProfile(label, records) {
  const services = await launchOnboardedApp(records);
  await openTab('Profile');
  await pressControl(label);
  return services;
}

async function submitPassphrase(passphrase, confirmation = passphrase) {
  typeText('Passphrase', passphrase);
  typeText('Repeat passphrase', confirmation);
  await pressAndFinish('Create backup');
}

async function pickBackup(services, passphrase = null) {
  services.files.fileToPick = await createBackupFile(await createPhone(RECORDS), passphrase);
  await pressAndFinish('Choose backup');
}

async function enterPassphrase(passphrase) {
  typeText('Passphrase', passphrase);
  await pressAndFinish('Open backup');
}

describe('Back up', () => {
  test('protects with a passphrase by default and warns that it cannot be recovered', async () => {
    await openFromProfile('Back up');
    expect(screen.getByRole('switch', { name: 'Protect with a passphrase' })).toBeChecked();
    expect(screen.getByText(/forgotten passphrase can’t be recovered/)).toBeOnTheScreen();
  });

  test.each([
    ['short', 'short', 'Use at least 10 characters.'],
    [PASSPHRASE, 'something else', 'The two passphrases don’t match.'],
  ])('shares nothing for %j and %j', async (passphrase, confirmation, message) => {
    const { files } = await openFromProfile('Back up');
    await submitPassphrase(passphrase, confirmation);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(files.sharedFiles).toEqual([]);
  });

  test('the introduction makes room for the fields while the keyboard is open', async () => {
    await openFromProfile('Back up');
    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
    expect(screen.queryByText('Keep your journal safe')).toBeNull();
    act(() => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates }));
    expect(screen.getByText('Keep your journal safe')).toBeOnTheScreen();
  });

  test('shares one dated file and shows what it holds', async () => {
    const { files } = await openFromProfile('Back up', RECORDS);
    await submitPassphrase(PASSPHRASE);
    expect(files.sharedFiles).toMatchObject([{ fileName: 'Stillmere-2027-01-11.stillmere' }]);
    expect(screen.getByLabelText('Moods: 2')).toBeOnTheScreen();
  });

  test('can leave the file unencrypted', async () => {
    const { files } = await openFromProfile('Back up', RECORDS);
    await pressControl('Protect with a passphrase', 'switch');
    await pressAndFinish('Create backup');
    expect(Buffer.from(files.sharedFiles[0].content).includes('The heron came back.')).toBe(true);
  });

  test('Profile shows the date of the last backup', async () => {
    await openFromProfile('Back up');
    await submitPassphrase(PASSPHRASE);
    await pressControl('Done');
    expect(screen.getByText('Last backup: 11 January 2027')).toBeOnTheScreen();
  });

  test('a failure to share keeps the passphrase and records no backup', async () => {
    const { files } = await openFromProfile('Back up');
    files.shareError = new Error('ENOSPC');
    await submitPassphrase(PASSPHRASE);
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(PASSPHRASE);
    await pressControl('Back');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  const openRestore = (records) => openFromProfile('Restore from a backup', records);

  test('shows what the file holds before changing anything', async () => {
    const services = await openRestore();
    await pickBackup(services);
    expect(screen.getByLabelText('Moods: 2')).toBeOnTheScreen();
    expect((await readHistory(services.connection)).moodEntries).toEqual([]);
  });

  test('a canceled picker leaves the screen as it was', async () => {
    await openRestore();
    await pressAndFinish('Choose backup');
    expect(screen.getByText('Bring your journal back')).toBeOnTheScreen();
  });

  test('names the problem with a foreign file', async () => {
    const { files } = await openRestore();
    files.fileToPick = { fileName: 'notes.txt', content: 'Buy milk' };
    await pressAndFinish('Choose backup');
    expect(screen.getByText(/isn’t a Stillmere backup/)).toBeOnTheScreen();
  });

  test('a wrong passphrase can be corrected', async () => {
    await pickBackup(await openRestore(), PASSPHRASE);
    await enterPassphrase('wrong');
    expect(screen.getByText(/not the passphrase/)).toBeOnTheScreen();
    await enterPassphrase(PASSPHRASE);
    expect(screen.getByText('In this backup')).toBeOnTheScreen();
  });

  test('restored entries appear in the Journal', async () => {
    await pickBackup(await openRestore());
    await pressAndFinish('Restore backup');
    await pressControl('Done');
    await openTab('Journal');
    expect(screen.getByText('The heron came back.')).toBeOnTheScreen();
  });

  test('restored favorites appear in an already opened Library', async () => {
    const services = await launchOnboardedApp();
    await openTab('Library');
    await pressControl('Favorites', 'checkbox');
    await openTab('Profile');
    await pressControl('Restore from a backup');
    await pickBackup(services);
    await pressAndFinish('Restore backup');
    await pressControl('Done');
    await openTab('Library');
    expect(screen.getByText('Five-Minute Reset')).toBeOnTheScreen();
  });

  test('says so when the backup holds nothing new', async () => {
    const services = createTestServices();
    await seedHistory(services.connection, RECORDS);
    await launchApp(services);
    await openTab('Profile');
    await pressControl('Restore from a backup');
    await pickBackup(services);
    await pressAndFinish('Restore backup');
    expect(screen.getByText('Already up to date')).toBeOnTheScreen();
  });

  test('a failed restore can be retried', async () => {
    const services = await openRestore();
    await pickBackup(services);
    const stopFailing = failStatements(services.connection, /INTO mood_entries/);
    await pressAndFinish('Restore backup');
    expect(screen.getByText(/nothing was lost/)).toBeOnTheScreen();
    stopFailing();
    await pressAndFinish('Restore backup');
    expect(screen.getByText('Your journal is restored')).toBeOnTheScreen();
  });

  test('leaving the screen forgets the opened backup', async () => {
    await pickBackup(await openRestore());
    await pressControl('Back');
    await pressControl('Restore from a backup');
    expect(screen.getByRole('button', { name: 'Choose backup' })).toBeOnTheScreen();
  });

  test('in onboarding, it completes onboarding with the focus of the backup', async () => {
    const services = await launchApp();
    await pressControl('Restore from a backup');
    await pickBackup(services);
    await pressAndFinish('Restore backup');
    expect(screen.getByRole('button', { name: 'Reset' })).toBeOnTheScreen();
    expect(await services.connection.getFirstAsync('SELECT focus FROM settings')).toEqual({
      focus: 'sleep',
    });
  });
});
