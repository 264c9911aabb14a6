import { deleteMoodEntry, saveMoodEntries } from '../../frontend/database/moodRepository';
import { createStores } from '../../frontend/stores/createStores';
import { createFakeHealthSink } from '../fakes/healthSink';
import {
  createMoodEntry,
  createSessionLog,
  failStatements,
  readTable,
  seedDatabase,
} from '../support/records';
import { createTestServices } from '../support/services';

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

async function seedServices(records, healthOptions) {
  const services = createTestServices({ healthSink: createFakeHealthSink(healthOptions) });
  await seedDatabase(services.connection, { settings: { healthSync: true }, ...records });
  return services;
}

async function launchStores(services) {
  const stores = await createStores(services);
  stores.lifecycle.getState().watchAppState();
  await flushTasks();
  return stores;
}

async function reopenApp(services) {
  services.appState.setAppState('active');
  await flushTasks();
}

function editMood({ connection }, entry, mood) {
  return saveMoodEntries(connection, [{ ...entry, mood, updatedAt: entry.updatedAt + 1 }]);
}

/** Holds every call to a healthSink method until the returned function is called. */
function suspendCalls(healthSink, methodName) {
  const originalMethod = healthSink[methodName];
  let resumeCalls;
  const resumed = new Promise((resolve) => (resumeCalls = resolve));
  jest.spyOn(healthSink, methodName).mockImplementation(async (sample) => {
    await resumed;
    return originalMethod(sample);
  });
  return () => {
    resumeCalls();
    return flushTasks();
  };
}

test('a session lasts its whole mindful minutes, without its pauses', async () => {
  const log = createSessionLog({ listenedSec: 130, endedAt: Date.parse('2027-01-11T10:00:00Z') });
  const services = await seedServices({ sessionLogs: [log] });
  await launchStores(services);
  expect(services.healthSink.listSessions()).toEqual([
    { id: log.id, startedAt: log.startedAt, endedAt: log.startedAt + 120_000 },
  ]);
});

test.each([
  [1, -1],
  [3, 0],
  [5, 1],
])('mood %i is saved with valence %i and without its text', async (mood, valence) => {
  const entry = createMoodEntry({ mood, emotions: ['calm'], note: 'Private', gratitude: ['Tea'] });
  const services = await seedServices({ moodEntries: [entry] });
  await launchStores(services);
  const { id, createdAt, updatedAt } = entry;
  expect(services.healthSink.listMoods()).toEqual([
    { id, version: updatedAt, createdAt, valence, emotions: ['calm'] },
  ]);
});

test('nothing is written while sync is off', async () => {
  const services = await seedServices({ settings: {}, sessionLogs: [createSessionLog()] });
  await launchStores(services);
  expect(services.healthSink.listSessions()).toEqual([]);
});

test('moods are skipped and sync stays on where the system has no mood records', async () => {
  const records = { moodEntries: [createMoodEntry()] };
  const services = await seedServices(records, { supportsMoods: false });
  const stores = await launchStores(services);
  expect(services.healthSink.listMoods()).toEqual([]);
  expect(stores.settings.getState().settings.healthSync).toBe(true);
});

test('a backlog larger than one batch is sent in one sync', async () => {
  const services = await seedServices({
    sessionLogs: Array.from({ length: 120 }, () => createSessionLog()),
  });
  await launchStores(services);
  expect(services.healthSink.listSessions()).toHaveLength(120);
});

test('a failed write is retried on the next open', async () => {
  const services = await seedServices({ sessionLogs: [createSessionLog()] });
  jest.spyOn(services.healthSink, 'saveSession').mockRejectedValueOnce(new Error('Store locked'));
  await launchStores(services);
  expect(services.healthSink.listSessions()).toHaveLength(0);
  await reopenApp(services);
  expect(services.healthSink.listSessions()).toHaveLength(1);
});

test('a record that Health rejects does not hold back the others', async () => {
  const services = await seedServices({ moodEntries: [createMoodEntry(), createMoodEntry()] });
  jest.spyOn(services.healthSink, 'saveMood').mockRejectedValueOnce(new Error('Invalid sample'));
  await launchStores(services);
  const rows = await readTable(services.connection, 'mood_entries');
  expect(rows.map((row) => row.health_synced).sort()).toEqual([0, 1]);
});

test('launch does not wait for Health', async () => {
  const services = await seedServices({ sessionLogs: [createSessionLog()] });
  suspendCalls(services.healthSink, 'saveSession');
  const stores = await launchStores(services);
  expect(stores.today.getState().summary.minutesToday).toBe(5);
});

test('rule 24: an open during a sync does not write the record again', async () => {
  const services = await seedServices({ sessionLogs: [createSessionLog()] });
  const resumeCalls = suspendCalls(services.healthSink, 'saveSession');
  await launchStores(services);
  await reopenApp(services);
  await resumeCalls();
  expect(services.healthSink.saveSession).toHaveBeenCalledTimes(1);
});

test('rule 24: a crash between the write and the flag leaves one record', async () => {
  const services = await seedServices({ sessionLogs: [createSessionLog()] });
  const saveSession = jest.spyOn(services.healthSink, 'saveSession');
  const restoreStatements = failStatements(services.connection, /SET health_synced = 1/);
  await launchStores(services);
  restoreStatements();
  await launchStores(services);
  expect(saveSession).toHaveBeenCalledTimes(2);
  expect(services.healthSink.listSessions()).toHaveLength(1);
});

test('rule 24: editing a mood replaces its sample', async () => {
  const entry = createMoodEntry({ mood: 5 });
  const services = await seedServices({ moodEntries: [entry] });
  await launchStores(services);
  await editMood(services, entry, 1);
  await reopenApp(services);
  expect(services.healthSink.listMoods()).toMatchObject([{ valence: -1 }]);
});

test('rule 24: an edit made during the write is not lost', async () => {
  const entry = createMoodEntry({ mood: 5 });
  const services = await seedServices({ moodEntries: [entry] });
  const resumeCalls = suspendCalls(services.healthSink, 'saveMood');
  await launchStores(services);
  await editMood(services, entry, 1);
  await reopenApp(services);
  await resumeCalls();
  expect(services.healthSink.listMoods()).toMatchObject([{ valence: -1 }]);
});

test('rule 24: a mood deleted during the write is removed from Health', async () => {
  const entry = createMoodEntry();
  const services = await seedServices({ moodEntries: [entry] });
  const resumeCalls = suspendCalls(services.healthSink, 'saveMood');
  await launchStores(services);
  await deleteMoodEntry(services.connection, entry.id);
  await reopenApp(services);
  await resumeCalls();
  expect(services.healthSink.listMoods()).toEqual([]);
  expect(await readTable(services.connection, 'health_deletions')).toEqual([]);
});

test('rule 24: imported and restored history is not written', async () => {
  const services = await seedServices({
    sessionLogs: [createSessionLog({ healthSynced: true })],
    moodEntries: [createMoodEntry({ healthSynced: true })],
  });
  await launchStores(services);
  expect([...services.healthSink.listSessions(), ...services.healthSink.listMoods()]).toEqual([]);
});

test('turning sync off stops a sync in progress', async () => {
  const services = await seedServices({
    sessionLogs: [createSessionLog()],
    moodEntries: [createMoodEntry()],
  });
  const resumeCalls = suspendCalls(services.healthSink, 'saveSession');
  const stores = await launchStores(services);
  await stores.health.getState().disableSync();
  await resumeCalls();
  expect(services.healthSink.listMoods()).toEqual([]);
});

test('rule 27: a sync in progress runs no statement after all data is deleted', async () => {
  const services = await seedServices({ sessionLogs: [createSessionLog()] });
  const resumeCalls = suspendCalls(services.healthSink, 'saveSession');
  const stores = await launchStores(services);
  await stores.deletion.getState().deleteAllData();
  await flushTasks();
  services.connection.onStatement = jest.fn();
  await resumeCalls();
  expect(services.connection.onStatement).not.toHaveBeenCalled();
});

test('no sync statement scans a history table', async () => {
  const services = await seedServices({
    sessionLogs: [createSessionLog()],
    moodEntries: [createMoodEntry()],
  });
  const statements = [];
  services.connection.onStatement = (sql, parameters) => statements.push([sql, parameters]);
  await launchStores(services);
  const plans = await Promise.all(
    statements
      .filter(([sql]) => /health_synced = /.test(sql))
      .map(([sql, parameters]) =>
        services.connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters),
      ),
  );
  expect(plans).toHaveLength(4);
  expect(
    plans.flat().filter(({ detail }) => /^SCAN (mood|session)(?!.*_unsynced$)/.test(detail)),
  ).toEqual([]);
});
