import { RESET_SESSION_ID, TIMERS } from '../../frontend/content/catalog';
import { createStores } from '../../frontend/stores/createStores';
import { createSessionLog, failStatements, readTable, seedDatabase } from '../support/records';
import { createTestServices } from '../support/services';

/** Opens Reset and plays it for listenedSec. */
async function playReset(listenedSec, { records, services = createTestServices() } = {}) {
  await seedDatabase(services.connection, records);
  const stores = await createStores(services);
  await stores.player.getState().openSession(RESET_SESSION_ID);
  services.audio.playFor(listenedSec);
  await jest.advanceTimersByTimeAsync(0);
  const readSessionLogs = () => readTable(services.connection, 'session_logs');
  return { services, stores, player: stores.player, readSessionLogs };
}

test('opening the active session again continues it', async () => {
  const { player } = await playReset(70);
  await player.getState().openSession(RESET_SESSION_ID);
  expect(player.getState().positionSec).toBe(70);
});

test('opening another session logs the current one', async () => {
  const { player, readSessionLogs } = await playReset(70);
  await player.getState().openSession(TIMERS[0].id);
  expect(await readSessionLogs()).toMatchObject([
    { session_id: RESET_SESSION_ID, listened_sec: 70 },
  ]);
});

test('opening another session plays only that one, with no completion over it', async () => {
  const { player, services } = await playReset(70);
  await player.getState().openSession(TIMERS[0].id);
  expect(services.audio.getMusicPlayer()).toMatchObject({
    fileName: TIMERS[0].audioFile,
    playing: true,
  });
  expect(player.getState()).toMatchObject({ sessionId: TIMERS[0].id, completion: null });
});

test('rule 2: a session that crosses midnight belongs to the day on which it started', async () => {
  const services = createTestServices();
  services.clock.setTime('2027-01-11T23:58:00Z');
  const { player, readSessionLogs } = await playReset(100, { services });
  services.clock.setTime('2027-01-12T00:01:00Z');
  services.audio.playFor(80);
  await player.getState().endSession();
  expect(await readSessionLogs()).toMatchObject([{ local_date: '2027-01-11' }]);
});

test('rule 7: a repeated finish event writes one log', async () => {
  const { services, readSessionLogs } = await playReset(299);
  const music = services.audio.getMusicPlayer();
  services.audio.playFor(1);
  music.emitStatus({ didJustFinish: true });
  await jest.advanceTimersByTimeAsync(0);
  expect(await readSessionLogs()).toHaveLength(1);
});

test('rule 8: a session killed before 60 s is not logged', async () => {
  const { services, readSessionLogs } = await playReset(59);
  await createStores(services);
  expect(await readSessionLogs()).toEqual([]);
});

test('rule 8: a session recovered days later completes the streak it belonged to', async () => {
  const sessionLogs = ['2027-01-09', '2027-01-10'].map((localDate) =>
    createSessionLog({ localDate }),
  );
  const { services } = await playReset(60, { records: { sessionLogs } });
  services.clock.setTime('2027-01-20T09:00:00Z');
  await createStores(services);
  expect(await readTable(services.connection, 'badges')).toContainEqual(
    expect.objectContaining({ code: 'streak_3' }),
  );
});

test('a session whose save failed and was not retried is logged at the next launch', async () => {
  const { services, player, readSessionLogs } = await playReset(120);
  const restoreStatements = failStatements(services.connection, /INSERT INTO session_logs/);
  await player.getState().closePlayer();
  restoreStatements();
  await createStores(services);
  expect(await readSessionLogs()).toMatchObject([{ listened_sec: 120 }]);
});

test('a failure to store progress does not stop playback', async () => {
  const { services, player } = await playReset(50);
  failStatements(services.connection, /INSERT INTO playback_progress/);
  services.audio.playFor(30);
  await jest.advanceTimersByTimeAsync(0);
  expect(player.getState()).toMatchObject({ isPlaying: true, positionSec: 80 });
});

test('a play that the system refuses is shown as a failure', async () => {
  const { services, player } = await playReset(10);
  player.getState().pauseSession();
  services.audio.getMusicPlayer().play = () => {
    throw new Error('Session activation failed');
  };
  await player.getState().resumeSession();
  expect(player.getState()).toMatchObject({ isPlaying: false, hasFailed: true, positionSec: 10 });
});

test('deleting all data stops the audio and logs nothing', async () => {
  const { services, stores, player, readSessionLogs } = await playReset(120);
  await stores.deletion.getState().deleteAllData();
  await player.getState().closePlayer();
  expect(services.audio.getMusicPlayer()).toBeUndefined();
  await createStores(services);
  expect(await readSessionLogs()).toEqual([]);
});
