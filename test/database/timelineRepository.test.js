import fc from 'fast-check';
import { PROMPTS } from '../../frontend/content/catalog';
import { listTimelineRows, PREVIEW_LENGTH } from '../../frontend/database/timelineRepository';
import { addDays } from '../../frontend/domain/localDay';
import { parseSearchTerms } from '../../frontend/domain/timeline';
import { createJournalEntry, createMoodEntry, createTag, seedDatabase } from '../support/records';
import { createSqliteConnection } from '../support/sqliteConnection';

const TODAY_DATE = '2027-01-11';

async function createDatabase(records) {
  const connection = createSqliteConnection();
  await seedDatabase(connection, records);
  return connection;
}

async function listAllRows(connection, filter, limit = 50) {
  const rows = [];
  for (;;) {
    const options = { filter, afterRow: rows.at(-1), todayDate: TODAY_DATE, limit };
    const pageRows = await listTimelineRows(connection, options);
    rows.push(...pageRows);
    if (pageRows.length < limit) return rows;
  }
}

async function searchRecords(records, query) {
  return listAllRows(await createDatabase(records), { searchTerms: parseSearchTerms(query) });
}

describe('rule 16', () => {
  test.each([
    ['cafe', 'At the Café', 'At the cave'],
    ['lodz', 'Łódź', 'London'],
    ['مدرسة', 'مَدْرَسَة', 'بيت'],
    ['שלום', 'שָׁלוֹם', 'בית'],
    ['❤️', 'I ❤ it', 'I like it'],
    ['walk', 'a\0 walk', 'a run'],
    ['CAFÉ', 'cafe\u0301', 'coffee'],
    ['100%', 'I gave 100% today', 'I gave 1000'],
    ['a_b', 'a_b', 'axb'],
    ['a*b', 'a*b', 'axxb'],
    ['why?', 'But why?', 'whys'],
    ['[ab]', 'see [ab]', 'a'],
    ['a\\b', 'a\\b', 'ab'],
    ["don't", 'I don’t know', 'dont'],
    ['"rest"', 'She said “rest”', 'rest'],
    ['ПРОГУЛКА', 'Долгая прогулка', 'Долгая работа'],
    ['散歩', '今日は散歩した', '今日は寝た'],
    ['نوم', 'نوم هادئ', 'يوم هادئ'],
    ['🌙', 'Night 🌙', 'Night 🌞'],
    ['river long', 'A long walk by the river', 'A long walk'],
  ])('%s finds "%s" and not "%s"', async (query, matchingBody, otherBody) => {
    const journalEntries = [matchingBody, otherBody].map((body) => createJournalEntry({ body }));
    const rows = await searchRecords({ journalEntries }, query);
    expect(rows.map((row) => row.id)).toEqual([journalEntries[0].id]);
  });

  test('search covers titles, bodies, notes, gratitude lines and tags of any age', async () => {
    const tag = createTag('Herons');
    const localDate = '1999-05-01';
    const journalFields = [{ title: 'Heron' }, { body: 'A heron' }, { tagIds: [tag.id] }, {}];
    const moodFields = [{ note: 'A heron' }, { gratitude: ['A heron'] }, { tagIds: [tag.id] }, {}];
    const records = {
      tags: [tag],
      journalEntries: journalFields.map((fields) => createJournalEntry({ localDate, ...fields })),
      moodEntries: moodFields.map((fields) => createMoodEntry({ localDate, ...fields })),
    };
    expect(await searchRecords(records, 'heron')).toHaveLength(6);
  });
});

test('search covers the prompt, which is the title of an untitled entry', async () => {
  const journalEntries = [createJournalEntry({ promptId: PROMPTS[0].id })];
  expect(await searchRecords({ journalEntries }, PROMPTS[0].text)).toHaveLength(1);
});

test('a row carries only the start of the body', async () => {
  const journalEntries = [createJournalEntry({ body: 'a'.repeat(20_000) })];
  const [row] = await searchRecords({ journalEntries }, '');
  expect(row.preview).toBe('a'.repeat(PREVIEW_LENGTH));
});

test('the preview of a search result starts at a word near the match', async () => {
  const body = `${'Some café words. '.repeat(500)}Then a heron landed.`;
  const [row] = await searchRecords({ journalEntries: [createJournalEntry({ body })] }, 'heron');
  expect(row.preview).toBe('…Some café words. Then a heron landed.');
});

test('the preview of a pair is the note when only the note matches', async () => {
  const moodEntry = createMoodEntry({ note: 'Saw a heron' });
  const journalEntries = [createJournalEntry({ moodEntryId: moodEntry.id })];
  const [row] = await searchRecords({ journalEntries, moodEntries: [moodEntry] }, 'heron');
  expect(row.preview).toBe('Saw a heron');
});

test('paging lists each matching entry or pair once, in order, on random histories', async () => {
  const tag = createTag('Elm');
  // The offsets include the boundaries of the query's date windows, and a date in the future.
  const dates = [-1, 0, 1, 32, 33, 256, 257, 2048, 2049, 5000].map((dayCount) =>
    addDays(TODAY_DATE, -dayCount),
  );
  const entryArbitrary = fc.record({
    localDate: fc.constantFrom(...dates),
    localTime: fc.constantFrom('08:00', '21:00'),
    text: fc.subarray(['oak', 'birch', 'elm']).map((words) => words.join(' ')),
    tagIds: fc.subarray([tag.id]),
  });
  const groupArbitrary = fc.oneof(
    fc.record({ journal: entryArbitrary }),
    fc.record({ mood: entryArbitrary }),
    fc.record({ journal: entryArbitrary, mood: entryArbitrary }),
  );
  const filterArbitrary = fc.oneof(
    fc.record({ localDate: fc.constantFrom(...dates) }),
    fc.constant({ tagId: tag.id }),
    fc.record({ searchTerms: fc.shuffledSubarray(['oak', 'birch', 'elm']) }),
  );

  function matchesFilter(group, { localDate, tagId, searchTerms }) {
    const entries = Object.values(group);
    if (localDate) return entries.some((entry) => entry.localDate === localDate);
    if (tagId) return entries.some((entry) => entry.tagIds.includes(tagId));
    return searchTerms.every((term) =>
      entries.some(({ text, tagIds }) => text.includes(term) || (term === 'elm' && tagIds.length)),
    );
  }

  async function checkHistory(groups, filter, limit) {
    const records = { tags: [tag], moodEntries: [], journalEntries: [] };
    const expectedIds = [];
    for (const group of groups) {
      const mood = group.mood && createMoodEntry({ ...group.mood, note: group.mood.text });
      const moodEntryId = mood?.id ?? null;
      const journal =
        group.journal &&
        createJournalEntry({ ...group.journal, body: group.journal.text, moodEntryId });
      if (mood) records.moodEntries.push(mood);
      if (journal) records.journalEntries.push(journal);
      if (matchesFilter(group, filter)) expectedIds.push((journal ?? mood).id);
    }
    const rows = await listAllRows(await createDatabase(records), filter, limit);
    const instants = rows.map((row) => row.createdAt);
    expect(rows.map((row) => row.id).sort()).toEqual(expectedIds.sort());
    expect(instants).toEqual([...instants].sort((a, b) => b - a));
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(groupArbitrary, { maxLength: 25, size: 'max' }),
      filterArbitrary,
      fc.integer({ min: 1, max: 8 }),
      checkHistory,
    ),
    { seed: 11, numRuns: 150 },
  );
});

test.each([{}, { localDate: TODAY_DATE }, { tagId: 'tag' }, { searchTerms: ['walk', 'oak'] }])(
  'a page for the filter %j is read from indexes, without a sort',
  async (filter) => {
    const connection = await createDatabase({ tags: [createTag('Walk')] });
    let lastStatement;
    connection.onStatement = (sql, parameters) => (lastStatement = { sql, parameters });
    await listAllRows(connection, filter);
    const { sql, parameters } = lastStatement;
    const plan = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    expect(
      plan.filter(({ detail }) => /TEMP B-TREE|SCAN (journal|mood|link)/.test(detail)),
    ).toEqual([]);
  },
);
