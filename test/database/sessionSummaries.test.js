import * as fc from 'fast-check';
import { findSession } from '../../frontend/content/catalog';
import { listSessionSummaries } from '../../frontend/database/insightsRepository';
import { createMoment, HOUR_MS, MINUTE_MS } from '../../frontend/domain/localDay';
import { rankSessionEffects, SUMMARIZED_LOG_LIMIT } from '../../frontend/domain/sessionEffects';
import { createPairedSessions } from '../support/pairedSessions';
import { createMoodEntry, createSessionLog, seedDatabase } from '../support/records';
import { summarizeSessions } from '../support/sessionSummaries';
import { createSqliteConnection } from '../support/sqliteConnection';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 60 };
const LOG = createSessionLog();

async function loadSummaries(records) {
  const database = await seedDatabase(createSqliteConnection(), records);
  return database.read(listSessionSummaries);
}

function createMoodAt(createdAt, mood = 3) {
  return createMoodEntry({ createdAt, mood });
}

test.each([
  ['3 hours before and 30 minutes after', 3 * HOUR_MS, 30 * MINUTE_MS, 1],
  ['over 3 hours before', 3 * HOUR_MS + 1, MINUTE_MS, 0],
  ['over 30 minutes after', MINUTE_MS, 30 * MINUTE_MS + 1, 0],
  ['before and during the session', MINUTE_MS, -1, 0],
])('pair count for moods logged %s', async (_, beforeMs, afterMs, expectedCount) => {
  const moodEntries = [createMoodAt(LOG.startedAt - beforeMs), createMoodAt(LOG.endedAt + afterMs)];
  const [summary] = await loadSummaries({ sessionLogs: [LOG], moodEntries });
  expect(summary.pairCount).toBe(expectedCount);
});

test('a pair uses the moods nearest to the session', async () => {
  const moodEntries = [
    createMoodAt(LOG.startedAt - HOUR_MS, 5),
    createMoodAt(LOG.startedAt - MINUTE_MS, 2),
    createMoodAt(LOG.endedAt + MINUTE_MS, 4),
    createMoodAt(LOG.endedAt + 20 * MINUTE_MS, 1),
  ];
  const [summary] = await loadSummaries({ sessionLogs: [LOG], moodEntries });
  expect(summary.averageMoodChange).toBe(2);
});

test('only the latest logs are summarized', async () => {
  const moodChanges = [-2, ...Array(SUMMARIZED_LOG_LIMIT).fill(1)];
  const [summary] = await loadSummaries(createPairedSessions('slow-body-scan', moodChanges));
  expect(summary).toMatchObject({ pairCount: SUMMARIZED_LOG_LIMIT, averageMoodChange: 1 });
});

test('summaries equal a naive calculation on random histories', async () => {
  const createTimeline = (valueArbitrary) =>
    fc
      .uniqueArray(fc.tuple(fc.nat(600), valueArbitrary), {
        selector: ([step]) => step,
        maxLength: 80,
        size: 'max',
      })
      .map((items) =>
        items
          .sort(([a], [b]) => a - b)
          .map(([step, value]) => [LOG.startedAt + step * 5 * MINUTE_MS, value]),
      );
  const property = fc.asyncProperty(
    createTimeline(fc.integer({ min: 1, max: 5 })),
    createTimeline(fc.constantFrom('a', 'b', 'c')),
    async (moods, plays) => {
      const moodEntries = moods.map(([createdAt, mood]) => createMoodAt(createdAt, mood));
      const sessionLogs = plays.map(([startedAt, sessionId]) => {
        const { localDate, localTime } = createMoment(startedAt, 'UTC');
        return createSessionLog({ sessionId, localDate, localTime });
      });
      expect(new Set(await loadSummaries({ moodEntries, sessionLogs }))).toEqual(
        new Set(summarizeSessions(sessionLogs, moodEntries)),
      );
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a planted session effect is found with the right sign', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.integer({ min: -1, max: 1 }), { minLength: 20, maxLength: 40 }),
    fc.constantFrom(1, -1),
    async (noise, effect) => {
      const moodChanges = noise.map((value) => value + effect);
      const summaries = await loadSummaries(createPairedSessions('timer-5', moodChanges));
      const [{ averageMoodChange }] = rankSessionEffects(summaries, findSession).ranked;
      expect(Math.sign(averageMoodChange)).toBe(effect);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});
