import { RESET_SESSION_ID } from '../../frontend/content/catalog';
import { FOCUSES } from '../../frontend/domain/focus';
import { createMoment, HOUR_MS } from '../../frontend/domain/localDay';
import { loadSuggestion } from '../../frontend/stores/suggestion';
import { createPairedSessions } from '../support/pairedSessions';
import { createMoodEntry, seedDatabase } from '../support/records';
import { createSqliteConnection } from '../support/sqliteConnection';

const EVENING = createMoment(Date.parse('2027-01-11T19:40:00Z'), 'UTC');

async function createConnection(records) {
  const connection = createSqliteConnection();
  await seedDatabase(connection, records);
  return connection;
}

test.each(FOCUSES)('every suggestion of a week stays within the focus %s', async (focus) => {
  const connection = await createConnection();
  for (let hour = 0; hour < 7 * 24; hour += 5) {
    const moment = createMoment(EVENING.instant + hour * HOUR_MS, 'UTC');
    expect((await loadSuggestion(connection, focus, moment)).session.focus).toBe(focus);
  }
});

test('the Reset session is not suggested, even when it helps most', async () => {
  const connection = await createConnection(createPairedSessions(RESET_SESSION_ID, [2, 2, 2]));
  const { session } = await loadSuggestion(connection, 'stress', EVENING);
  expect(session.id).not.toBe(RESET_SESSION_ID);
});

test('stored mood pairs lead to the session that helps', async () => {
  const connection = await createConnection(createPairedSessions('slow-body-scan', [1, 1, 1]));
  const { session } = await loadSuggestion(connection, 'sleep', EVENING);
  expect(session.id).toBe('slow-body-scan');
});

test.each([
  ['18:00', 'Gentle on a hard day'],
  ['09:00', 'To wind down'],
])('after a low mood at %s, the reason in the evening is "%s"', async (localTime, expected) => {
  const moodEntries = [createMoodEntry({ localTime, mood: 1 })];
  const connection = await createConnection({ moodEntries });
  expect((await loadSuggestion(connection, 'sleep', EVENING)).reason).toBe(expected);
});

test('the suggestion is the same an hour later', async () => {
  const connection = await createConnection();
  const laterMoment = createMoment(EVENING.instant + HOUR_MS, 'UTC');
  expect(await loadSuggestion(connection, 'sleep', laterMoment)).toEqual(
    await loadSuggestion(connection, 'sleep', EVENING),
  );
});
