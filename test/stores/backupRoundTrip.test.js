import * as fc from 'fast-check';
import { createSampleHistory } from '../../dev/sampleHistory';
import { createMoment } from '../../frontend/domain/localDay';
import { buildMoodEntry, EMOTIONS } from '../../frontend/domain/mood';
import { getTagKey } from '../../frontend/domain/tag';
import { BATCH_SIZE } from '../../frontend/stores/batches';
import { unlockBadges } from '../../frontend/stores/progress';
import { readTable } from '../support/records';
import { createBackupFile, createPhone, restoreFile } from '../support/transfers';

const TABLES = [
  'tags',
  'mood_entries',
  'mood_entry_tags',
  'journal_entries',
  'journal_entry_tags',
  'session_logs',
  'favorites',
  'badges',
  'chat_messages',
];

const id = fc.uuid();
const text = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.constant('"\n\\\u2028'));
const instant = fc.integer({ min: Date.UTC(2017, 0, 1), max: Date.UTC(2027, 0, 1) });
const timeFields = fc
  .tuple(instant, fc.nat(), fc.constantFrom('Pacific/Auckland', 'America/Los_Angeles'))
  .map(([createdAt, editDelayMs, timeZone]) => {
    const { localDate, localTime } = createMoment(createdAt, timeZone);
    return { createdAt, updatedAt: createdAt + editDelayMs, localDate, localTime };
  });

const createList = (record) => fc.uniqueArray(record, { selector: (value) => value.id });
const createTimedRecord = (fields) =>
  fc.tuple(timeFields, fc.record({ id, ...fields })).map((parts) => Object.assign({}, ...parts));

const tagList = fc.uniqueArray(
  fc.record({ id, name: fc.string({ unit: 'binary', minLength: 1 }), createdAt: instant }),
  { comparator: (a, b) => a.id === b.id || getTagKey(a.name) === getTagKey(b.name) },
);

function linkEntries(history) {
  const journalEntries = history.journalEntries.map((entry, index) => ({
    ...entry,
    moodEntryId: (entry.isLinked && history.moodEntries[index]?.id) || null,
  }));
  return { ...history, journalEntries };
}

// Restoring marks records as synced, so the generated ones are synced already.
const historyArbitrary = tagList
  .chain((tags) => {
    const tagIds = fc.subarray(tags.map((tag) => tag.id));
    return fc.record({
      tags: fc.constant(tags),
      moodEntries: createList(
        createTimedRecord({
          tagIds,
          mood: fc.integer({ min: 1, max: 5 }),
          emotions: fc.shuffledSubarray(EMOTIONS, { maxLength: 5 }),
          gratitude: fc.array(text, { maxLength: 3 }),
          note: fc.option(text),
          importKey: fc.option(fc.noBias(id)),
          healthSynced: fc.constant(true),
        }).map(buildMoodEntry),
      ),
      journalEntries: createList(
        createTimedRecord({
          tagIds,
          title: fc.option(text),
          body: text,
          promptId: fc.option(id),
          isLinked: fc.boolean(),
        }),
      ),
      sessionLogs: createList(
        createTimedRecord({
          sessionId: fc.constant('five-minute-reset'),
          startedAt: instant,
          endedAt: instant,
          listenedSec: fc.integer({ min: 60, max: 3600 }),
          completed: fc.boolean(),
          healthSynced: fc.constant(true),
        }),
      ),
      favorites: createList(
        createTimedRecord({ targetType: fc.constantFrom('session', 'prompt'), targetId: id }),
      ),
      chatMessages: createList(
        createTimedRecord({
          role: fc.constantFrom('user', 'assistant'),
          text,
          suggestedSessionIds: fc.array(id, { maxLength: 3 }),
          status: fc.constantFrom('sent', 'failed'),
        }),
      ),
    });
  })
  .map(linkEntries);

/** Reads raw rows, so that a column which the backup omits shows as a difference. */
async function dumpTables({ connection }) {
  const tables = {};
  for (const table of TABLES) {
    tables[table] = (await readTable(connection, table)).map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

/** Resolves to the tables before the backup and after the restore. */
async function runRoundTrip(history, passphrase) {
  const phone = await createPhone(history);
  await unlockBadges(phone.connection, phone);
  const expectedTables = await dumpTables(phone);
  const file = await createBackupFile(phone, passphrase);
  await phone.stores.deletion.getState().deleteAllData();
  expect(Object.values(await dumpTables(phone)).flat()).toEqual([]);
  await restoreFile(phone, file, passphrase);
  return { expectedTables, restoredTables: await dumpTables(phone) };
}

beforeEach(() => jest.useRealTimers());

test('backup, delete all and restore gives equal records for any history', () =>
  fc.assert(
    fc.asyncProperty(
      historyArbitrary,
      fc.option(text, { freq: 2 }),
      async (history, passphrase) => {
        const { expectedTables, restoredTables } = await runRoundTrip(history, passphrase);
        expect(restoredTables).toEqual(expectedTables);
      },
    ),
    {
      seed: 7,
      numRuns: 25,
    },
  ));

test('a history of several batches survives the round trip', async () => {
  const endMoment = createMoment(Date.UTC(2027, 0, 11), 'UTC');
  const history = createSampleHistory({ dayCount: 2 * BATCH_SIZE, endMoment });
  for (const record of [...history.moodEntries, ...history.sessionLogs]) record.healthSynced = true;
  const { expectedTables, restoredTables } = await runRoundTrip(history, null);
  expect(restoredTables).toEqual(expectedTables);
});

test('restoring twice onto any history changes nothing the second time', () =>
  fc.assert(
    fc.asyncProperty(historyArbitrary, historyArbitrary, async (backupHistory, phoneHistory) => {
      const file = await createBackupFile(await createPhone(backupHistory));
      const phone = await createPhone(phoneHistory);
      await restoreFile(phone, file);
      const expectedTables = await dumpTables(phone);
      await restoreFile(phone, file);
      expect(await dumpTables(phone)).toEqual(expectedTables);
    }),
    { seed: 7, numRuns: 25 },
  ));
