import fc from 'fast-check';
import { insertSessionLogs } from '../../frontend/database/sessionLogRepository';
import { addDays, listDatesEndingOn } from '../../frontend/domain/localDay';
import { loadStreak, unlockBadges } from '../../frontend/stores/progress';
import {
  createJournalEntry,
  createMoodEntry,
  createSessionLog,
  seedDatabase,
} from '../support/records';
import { createTestServices } from '../support/services';

const TODAY = '2027-01-11';

function createDailyLogs(dayCount, listenedSec = 60) {
  return listDatesEndingOn(TODAY, dayCount).map((localDate) =>
    createSessionLog({ localDate, listenedSec }),
  );
}

function createMany(count, createRecord) {
  return Array.from({ length: count }, () => createRecord());
}

async function unlockBadgesFor(records) {
  const services = createTestServices();
  await seedDatabase(services.connection, records);
  return unlockBadges(services.connection, services);
}

test.each([31, 32, 33, 400])('a streak of %i days is read whole', async (dayCount) => {
  const { connection } = createTestServices();
  await seedDatabase(connection, { sessionLogs: createDailyLogs(dayCount) });
  expect(await loadStreak(connection, TODAY)).toBe(dayCount);
});

test.each([
  ['first_session', 1, (count) => ({ sessionLogs: createDailyLogs(count) })],
  ['streak_3', 3, (count) => ({ sessionLogs: createDailyLogs(count) })],
  ['streak_7', 7, (count) => ({ sessionLogs: createDailyLogs(count) })],
  ['streak_30', 30, (count) => ({ sessionLogs: createDailyLogs(count) })],
  ['minutes_100', 100, (count) => ({ sessionLogs: createDailyLogs(count, 119) })],
  ['journal_10', 10, (count) => ({ journalEntries: createMany(count, createJournalEntry) })],
  [
    'first_gratitude',
    1,
    (count) => ({ moodEntries: createMany(count, () => createMoodEntry({ gratitude: ['Tea'] })) }),
  ],
])('%s unlocks at %i and not before', async (code, target, createRecords) => {
  expect(await unlockBadgesFor(createRecords(target - 1))).not.toContain(code);
  expect(await unlockBadgesFor(createRecords(target))).toContain(code);
});

test('rule 11: mood entries do not count toward the journal badge', async () => {
  expect(await unlockBadgesFor({ moodEntries: createMany(10, createMoodEntry) })).toEqual([]);
});

test('each badge unlocks exactly once, however often streaks break and resume', async () => {
  const dayGaps = fc.array(fc.constantFrom(0, 1, 1, 1, 1, 2), { maxLength: 80, size: 'max' });
  const property = fc.asyncProperty(dayGaps, async (gaps) => {
    const services = createTestServices();
    await seedDatabase(services.connection);
    const announcedCodes = [];
    let localDate = TODAY;
    // The final 30 consecutive days earn every session badge.
    for (const gap of [...gaps, ...Array(30).fill(1)]) {
      localDate = addDays(localDate, gap);
      await insertSessionLogs(services.connection, [createSessionLog({ localDate })]);
      announcedCodes.push(...(await unlockBadges(services.connection, services, localDate)));
    }
    expect(announcedCodes.sort()).toEqual([
      'first_session',
      'minutes_100',
      'streak_3',
      'streak_30',
      'streak_7',
    ]);
  });
  await fc.assert(property, { seed: 4, numRuns: 20 });
});
