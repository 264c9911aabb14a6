import { randomUUID } from 'node:crypto';
import { openDatabase } from '../../frontend/database/database';
import { saveJournalEntries } from '../../frontend/database/journalRepository';
import { saveMoodEntries } from '../../frontend/database/moodRepository';
import { insertSessionLogs } from '../../frontend/database/sessionLogRepository';
import { saveSettings } from '../../frontend/database/settingsRepository';
import { saveTags } from '../../frontend/database/tagRepository';
import { parseAsUtc } from '../../frontend/domain/localDay';
import { buildMoodEntry } from '../../frontend/domain/mood';
import { createDefaultSettings } from '../../frontend/domain/settings';

function createTimeFields({ localDate = '2027-01-11', localTime = '09:00' }) {
  const createdAt = parseAsUtc(localDate, localTime);
  return { createdAt, updatedAt: createdAt, localDate, localTime };
}

export function createTag(name) {
  return { id: randomUUID(), name, createdAt: 0 };
}

export function createMoodEntry(fields = {}) {
  return buildMoodEntry({ id: randomUUID(), mood: 3, ...createTimeFields(fields), ...fields });
}

export function createJournalEntry(fields = {}) {
  return {
    id: randomUUID(),
    ...createTimeFields(fields),
    title: null,
    body: 'A quiet day.',
    promptId: null,
    tagIds: [],
    moodEntryId: null,
    ...fields,
  };
}

export function createSessionLog({ localTime, listenedSec = 300, ...fields } = {}) {
  const { createdAt, localDate } = createTimeFields({ ...fields, localTime });
  return {
    id: randomUUID(),
    sessionId: 'five-minute-reset',
    startedAt: createdAt,
    endedAt: createdAt + listenedSec * 1000,
    localDate,
    listenedSec,
    completed: true,
    healthSynced: false,
    ...fields,
  };
}

/** Stores the records and the settings of an onboarded user, and returns the database. */
export async function seedDatabase(
  connection,
  { settings, tags = [], moodEntries = [], journalEntries = [], sessionLogs = [] } = {},
) {
  const database = await openDatabase(connection);
  await database.write(async () => {
    await saveSettings(connection, {
      ...createDefaultSettings(randomUUID()),
      onboarded: true,
      focus: 'stress',
      ...settings,
    });
    await saveTags(connection, tags);
    await saveMoodEntries(connection, moodEntries);
    await saveJournalEntries(connection, journalEntries);
    await insertSessionLogs(connection, sessionLogs);
  });
  return database;
}

export function readTable(connection, table) {
  return connection.getAllAsync(`SELECT * FROM ${table}`);
}

export async function readAllTables(connection) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return Promise.all(tables.map(({ name }) => readTable(connection, name)));
}

/** Makes every statement that matches sqlPattern fail, until the returned function is called. */
export function failStatements(connection, sqlPattern) {
  connection.onStatement = (sql) => {
    if (sqlPattern.test(sql)) throw new Error('disk I/O error');
  };
  return () => {
    connection.onStatement = null;
  };
}
