import { openDatabase } from '../../frontend/database/database';
import { findJournalEntry } from '../../frontend/database/journalRepository';
import {
  deleteMoodEntry,
  findMoodEntry,
  saveMoodEntries,
} from '../../frontend/database/moodRepository';
import { saveTags } from '../../frontend/database/tagRepository';
import {
  createJournalEntry,
  createMoodEntry,
  createTag,
  readTable,
  seedDatabase,
} from '../support/records';
import { createSqliteConnection } from '../support/sqliteConnection';
import { createDatabasePath, readDatabaseBytes } from '../support/temporaryDatabase';

const FIRST_MIGRATION = 'CREATE TABLE notes (text TEXT)';

describe('migrations', () => {
  test('an upgrade runs only the new migrations and keeps the data', async () => {
    const connection = createSqliteConnection();
    await openDatabase(connection, [FIRST_MIGRATION]);
    await connection.runAsync("INSERT INTO notes VALUES ('kept')");
    await openDatabase(connection, [FIRST_MIGRATION, 'ALTER TABLE notes ADD title TEXT']);
    expect(await readTable(connection, 'notes')).toEqual([{ text: 'kept', title: null }]);
  });

  test('a failed upgrade is rolled back whole', async () => {
    const connection = createSqliteConnection();
    await expect(openDatabase(connection, [FIRST_MIGRATION, 'NOT SQL'])).rejects.toThrow('syntax');
    expect(await readTable(connection, 'sqlite_schema')).toEqual([]);
  });

  test('rule 14: a database from a newer version is left untouched', async () => {
    const databasePath = createDatabasePath();
    const connection = createSqliteConnection(databasePath);
    await connection.execAsync(`${FIRST_MIGRATION}; PRAGMA user_version = 999`);
    const bytesBefore = readDatabaseBytes(databasePath);
    await expect(openDatabase(connection)).rejects.toThrow('newer version');
    expect(readDatabaseBytes(databasePath).equals(bytesBefore)).toBe(true);
  });
});

test('of two overlapping writes, only the failed one is rolled back', async () => {
  const connection = createSqliteConnection();
  const database = await openDatabase(connection);
  await Promise.allSettled([
    database.write(async () => {
      await saveTags(connection, [createTag('Lost')]);
      throw new Error('Injected failure');
    }),
    database.write(() => saveTags(connection, [createTag('Kept')])),
  ]);
  expect(await readTable(connection, 'tags')).toMatchObject([{ name: 'Kept' }]);
});

test('a mood entry is read back as it was saved', async () => {
  const connection = createSqliteConnection();
  const tag = createTag("Rob'); DROP TABLE tags");
  const entry = createMoodEntry({
    note: '100% "fine" 🙂',
    gratitude: ['朝ごはん'],
    emotions: ['calm'],
    tagIds: [tag.id],
  });
  await seedDatabase(connection, { tags: [tag], moodEntries: [entry] });
  expect(await findMoodEntry(connection, entry.id)).toEqual(entry);
});

test('a draft that names a deleted tag can still be saved', async () => {
  const connection = createSqliteConnection();
  await openDatabase(connection);
  const entry = createMoodEntry({ tagIds: ['deleted-tag'] });
  await saveMoodEntries(connection, [entry]);
  expect(await findMoodEntry(connection, entry.id)).toMatchObject({ tagIds: [] });
});

test('deleting a mood entry unlinks it from its journal entry', async () => {
  const connection = createSqliteConnection();
  const moodEntry = createMoodEntry();
  const journalEntry = createJournalEntry({ moodEntryId: moodEntry.id });
  await seedDatabase(connection, { moodEntries: [moodEntry], journalEntries: [journalEntry] });
  await deleteMoodEntry(connection, moodEntry.id);
  expect(await findJournalEntry(connection, journalEntry.id)).toMatchObject({ moodEntryId: null });
});

test('NUL and lone surrogates are replaced, and the text around them is kept', async () => {
  const connection = createSqliteConnection();
  const entry = createJournalEntry({ body: 'a\0b\ud83dc🙂' });
  await seedDatabase(connection, { journalEntries: [entry] });
  expect(await findJournalEntry(connection, entry.id)).toMatchObject({ body: 'a\ufffdb\ufffdc🙂' });
});
