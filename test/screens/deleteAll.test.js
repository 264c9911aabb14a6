import { screen } from '@testing-library/react-native';
import { launchOnboardedApp, openTab, pressControl } from '../support/app';
import {
  createJournalEntry,
  createMoodEntry,
  createSessionLog,
  createTag,
  failStatements,
  readAllTables,
  readTable,
} from '../support/records';
import { createTestServices } from '../support/services';
import { createSqliteConnection } from '../support/sqliteConnection';
import { createDatabasePath, readDatabaseBytes } from '../support/temporaryDatabase';

const MARKER = 'zq-private-marker';

async function openProfileWithData(services = createTestServices()) {
  const tag = createTag('Walk');
  const records = {
    settings: { installId: 'original-install-id' },
    tags: [tag],
    moodEntries: [createMoodEntry({ tagIds: [tag.id] })],
    journalEntries: [createJournalEntry({ body: MARKER.repeat(500), tagIds: [tag.id] })],
    sessionLogs: [createSessionLog()],
  };
  await launchOnboardedApp(records, services);
  await services.connection.execAsync(`
    INSERT INTO favorites VALUES ('1', 'session', 'five-minute-reset', 0);
    INSERT INTO badges VALUES ('1', 'first_session', 0);
    INSERT INTO chat_messages VALUES ('1', 'user', 'Hello', 0, '[]', 'sent');
    INSERT INTO drafts VALUES ('mood:new', '{}');`);
  await openTab('Profile');
  return services;
}

async function confirmDeletionTwice() {
  await pressControl('Delete all my data');
  await pressControl('Continue');
  await pressControl('Delete everything');
}

test('acceptance check 12: after two confirmations all records are gone and onboarding shows', async () => {
  const { connection } = await openProfileWithData();
  await confirmDeletionTwice();
  expect((await readAllTables(connection)).flat()).toEqual([]);
  expect(screen.getByText('What would help most?')).toBeOnTheScreen();
});

test('one confirmation deletes nothing', async () => {
  const { connection } = await openProfileWithData();
  await pressControl('Delete all my data');
  await pressControl('Continue');
  await pressControl('Keep my data');
  expect(await readTable(connection, 'journal_entries')).toHaveLength(1);
});

test('rule 27: deleted text is absent from the bytes of the database files', async () => {
  const databasePath = createDatabasePath();
  await openProfileWithData(
    createTestServices({ connection: createSqliteConnection(databasePath) }),
  );
  expect(readDatabaseBytes(databasePath).includes(MARKER)).toBe(true);
  await confirmDeletionTwice();
  expect(readDatabaseBytes(databasePath).includes(MARKER)).toBe(false);
});

test('rule 27: exported files are removed from the cache', async () => {
  const { files } = await openProfileWithData();
  await pressControl('Export as text');
  expect([...files.cachedFileNames]).toHaveLength(1);
  await confirmDeletionTwice();
  expect([...files.cachedFileNames]).toEqual([]);
});

test('rule 27: a new installId is generated', async () => {
  const { connection } = await openProfileWithData();
  await confirmDeletionTwice();
  await pressControl('Sleep', 'radio');
  await pressControl('Continue');
  const [settings] = await readTable(connection, 'settings');
  expect(settings.install_id).toMatch(/^[0-9a-f-]{36}$/);
});

test('a failed deletion says so', async () => {
  const { connection } = await openProfileWithData();
  failStatements(connection, /DELETE FROM/);
  await confirmDeletionTwice();
  expect(screen.getByText(/couldn’t delete everything/)).toBeOnTheScreen();
});

test('rule 27: deleted text is absent from the files even if VACUUM fails', async () => {
  const databasePath = createDatabasePath();
  const connection = createSqliteConnection(databasePath);
  await openProfileWithData(createTestServices({ connection }));
  failStatements(connection, /VACUUM/);
  await confirmDeletionTwice();
  expect(readDatabaseBytes(databasePath).includes(MARKER)).toBe(false);
});
