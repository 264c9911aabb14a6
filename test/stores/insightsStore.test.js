import * as fc from 'fast-check';
import { createSampleHistory } from '../../dev/sampleHistory';
import { addDays } from '../../frontend/domain/localDay';
import { createStores } from '../../frontend/stores/createStores';
import { createFakeClock } from '../fakes/clock';
import {
  createJournalEntry,
  createMoodEntry,
  createSessionLog,
  createTag,
  seedDatabase,
} from '../support/records';
import { createTestServices } from '../support/services';

const TODAY = '2027-01-11';
const PROPERTY_OPTIONS = { seed: 4, numRuns: 60 };
const TAGS = ['Walk', 'Work', 'Tea', 'Rain', 'Music', 'Family', 'Travel', 'Gym'].map(createTag);

async function createSeededStore(records, services = createTestServices()) {
  await seedDatabase(services.connection, records);
  return (await createStores(services)).insights;
}

async function loadState(records, dayCount = 30, services = undefined) {
  const store = await createSeededStore(records, services);
  await store.getState().loadInsights(dayCount);
  return store.getState();
}

function computeMeanScore(entries) {
  return entries.reduce((sum, entry) => sum + entry.score, 0) / entries.length;
}

function computeNaiveImpacts(moodEntries) {
  const entries = moodEntries.filter((entry) => entry.localDate > addDays(TODAY, -30));
  if (entries.length < 10) return [];
  return TAGS.flatMap(({ id }) => {
    const withTag = entries.filter((entry) => entry.tagIds.includes(id));
    const withoutTag = entries.filter((entry) => !entry.tagIds.includes(id));
    if (withTag.length < 3) return [];
    return { id, impact: computeMeanScore(withTag) - computeMeanScore(withoutTag) };
  });
}

const historyArbitrary = fc.array(
  fc
    .record({
      localDate: fc.integer({ min: -40, max: 0 }).map((offset) => addDays(TODAY, offset)),
      mood: fc.integer({ min: 1, max: 5 }),
      gratitude: fc.subarray(['Tea', 'Sun', 'Rest']),
      tagIds: fc.subarray(TAGS.map((tag) => tag.id)),
    })
    .map(createMoodEntry),
  { maxLength: 60, size: 'max' },
);

test('tag impact equals a naive calculation on random histories', async () => {
  const property = fc.asyncProperty(historyArbitrary, async (moodEntries) => {
    const { tags } = (await loadState({ tags: TAGS, moodEntries })).insights;
    const naiveImpacts = computeNaiveImpacts(moodEntries);
    const values = naiveImpacts.map(({ impact }) => impact);
    const highest = values.filter((value) => value > 0).sort((a, b) => b - a);
    const lowest = values.filter((value) => value < 0).sort((a, b) => a - b);
    const listedTags = [...tags.lifting, ...tags.lowering];

    expect(tags.lifting.map(({ impact }) => impact)).toEqual(highest.slice(0, 3));
    expect(tags.lowering.map(({ impact }) => impact)).toEqual(lowest.slice(0, 3));
    expect(tags.neutral).toHaveLength(values.length - highest.length - lowest.length);
    expect(naiveImpacts).toEqual(
      expect.arrayContaining(listedTags.map(({ id, impact }) => ({ id, impact }))),
    );
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a planted tag effect is found with the right sign', async () => {
  const [plantedTag, ...otherTags] = TAGS;
  const noiseArbitrary = fc.record({
    mood: fc.integer({ min: 2, max: 4 }),
    tagIds: fc.subarray(otherTags.slice(0, 2).map((tag) => tag.id)),
  });
  const property = fc.asyncProperty(
    fc.array(noiseArbitrary, { minLength: 60, maxLength: 90 }),
    fc.constantFrom({ effect: 1, listName: 'lifting' }, { effect: -1, listName: 'lowering' }),
    async (samples, { effect, listName }) => {
      const moodEntries = samples.map(({ mood, tagIds }, index) =>
        createMoodEntry(
          index % 3 === 0
            ? { mood: mood + effect, tagIds: [...tagIds, plantedTag.id] }
            : { mood, tagIds },
        ),
      );
      const { tags } = (await loadState({ tags: TAGS, moodEntries })).insights;
      expect(tags[listName].map((tag) => tag.id)).toContain(plantedTag.id);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['23-hour', '2027-03-28T23:30:00Z', '2027-03-23', '2027-03-29'],
  ['25-hour', '2027-11-01T00:30:00Z', '2027-10-26', '2027-11-01'],
])(
  'rule 3: at 00:30 after a %s day, the 7-day range has 7 consecutive dates',
  async (_, isoTime, startDate, endDate) => {
    const services = createTestServices({ clock: createFakeClock(isoTime) });
    const dates = (await loadState({}, 7, services)).insights.days.map((day) => day.localDate);
    expect(dates).toEqual(
      [0, 1, 2, 3, 4, 5].map((offset) => addDays(startDate, offset)).concat(endDate),
    );
  },
);

test('the previous range ends on the day before the selected range starts', async () => {
  const createEntries = (localDate, mood) =>
    [1, 2, 3].map(() => createMoodEntry({ localDate, mood }));
  const moodEntries = [
    ...createEntries('2026-12-28', 1),
    ...createEntries('2026-12-29', 2),
    ...createEntries('2027-01-04', 3),
    ...createEntries('2027-01-05', 5),
  ];
  const { summary, previousSummary } = (await loadState({ moodEntries }, 7)).insights;
  expect([summary.mood, previousSummary.mood]).toEqual([5, 2.5]);
});

test('the calendar lists a day that has only a journal entry, without a mood', async () => {
  const { calendar } = await loadState({ journalEntries: [createJournalEntry()] });
  expect(calendar.days).toEqual([{ localDate: TODAY, mood: null }]);
});

test('a reload keeps the selected month', async () => {
  const store = await createSeededStore({});
  await store.getState().selectMonth('2020-02');
  await store.getState().loadInsights();
  expect(store.getState().calendar.month).toBe('2020-02');
});

test('the last of two overlapping range selections is shown', async () => {
  const store = await createSeededStore({});
  await Promise.all([store.getState().loadInsights(90), store.getState().loadInsights(7)]);
  expect(store.getState().insights.days).toHaveLength(7);
});

test('minutes of an unknown session count toward the week', async () => {
  const { insights } = await loadState({ sessionLogs: [createSessionLog({ sessionId: 'gone' })] });
  expect(insights.weeks.at(-1).minutes).toBe(5);
});

test('no statement of a load scans the entries or the session logs', async () => {
  const services = createTestServices();
  const history = createSampleHistory({ dayCount: 60, endMoment: services.clock.getMoment() });
  const store = await createSeededStore(history, services);
  const statements = [];
  services.connection.onStatement = (sql, parameters) => statements.push({ sql, parameters });
  await store.getState().loadInsights(90);
  services.connection.onStatement = null;

  const unlimitedStatements = statements.filter(({ sql }) => !sql.includes('LIMIT ?'));
  const plans = await Promise.all(
    unlimitedStatements.map(({ sql, parameters }) =>
      services.connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  expect(plans).not.toHaveLength(0);
  expect(plans.flat().filter(({ detail }) => /^SCAN (mood|journal|session)/.test(detail))).toEqual(
    [],
  );
});
