import { saveJournalEntries } from '../../frontend/database/journalRepository';
import { addDays } from '../../frontend/domain/localDay';
import { createEvents } from '../../frontend/stores/events';
import { createJournalStore } from '../../frontend/stores/journalStore';
import { PAGE_SIZE } from '../../frontend/stores/timelineSlice';
import { createJournalEntry, seedDatabase } from '../support/records';
import { createTestServices } from '../support/services';

const ENTRIES = Array.from({ length: 3 * PAGE_SIZE }, (_, index) =>
  createJournalEntry({ body: `Entry ${index}.`, localDate: addDays('2027-01-11', -index) }),
);

async function createLoadedStore() {
  const services = createTestServices();
  const database = await seedDatabase(services.connection, { journalEntries: ENTRIES });
  const events = createEvents();
  const store = createJournalStore({ database, services, events });
  await store.getState().loadFirstPage();
  return { store, actions: store.getState(), database, events, connection: services.connection };
}

function listPreviews(store) {
  return store.getState().rows.map((row) => row.preview);
}

test('hasMore is false once the last full page is loaded', async () => {
  const { store, actions } = await createLoadedStore();
  await actions.loadNextPage();
  await actions.loadNextPage();
  expect(store.getState().hasMore).toBe(false);
  expect(listPreviews(store)).toEqual(ENTRIES.map((entry) => entry.body));
});

test('concurrent requests for the next page load it once', async () => {
  const { store, actions } = await createLoadedStore();
  await Promise.all([actions.loadNextPage(), actions.loadNextPage()]);
  expect(store.getState().rows).toHaveLength(2 * PAGE_SIZE);
});

test('the results of a search that is replaced while it runs are never shown', async () => {
  const { store, actions, connection } = await createLoadedStore();
  let laterSearch;
  connection.onStatement = () => (laterSearch ??= actions.searchEntries('42.'));
  const shownRowCounts = new Set();
  store.subscribe((state) => shownRowCounts.add(state.rows.length));
  await actions.searchEntries('4');
  await laterSearch;
  expect([...shownRowCounts]).toEqual([PAGE_SIZE, 1]);
});

test('a search that is replaced before it starts runs no statement', async () => {
  const { actions, connection } = await createLoadedStore();
  const parameters = [];
  connection.onStatement = (_sql, values) => parameters.push(...values);
  await Promise.all([actions.searchEntries('first'), actions.searchEntries('second')]);
  expect(parameters).toContain('second');
  expect(parameters).not.toContain('first');
});

test('a pending page is not appended to the results of a new search', async () => {
  const { store, actions } = await createLoadedStore();
  await Promise.all([actions.loadNextPage(), actions.searchEntries('42.'), actions.loadNextPage()]);
  expect(listPreviews(store)).toEqual(['Entry 42.']);
});

test('a reload keeps every loaded page and replaces only the changed row', async () => {
  const { store, actions, database } = await createLoadedStore();
  await actions.loadNextPage();
  const previousRows = store.getState().rows;
  await database.write((connection) =>
    saveJournalEntries(connection, [{ ...ENTRIES[45], body: 'Rewritten' }]),
  );
  await actions.reloadRows();
  const { rows } = store.getState();
  expect(rows).toHaveLength(2 * PAGE_SIZE);
  expect(rows.filter((row) => !previousRows.includes(row))).toMatchObject([
    { preview: 'Rewritten' },
  ]);
});

test('rule 27: deleting all data drops the loaded rows and the query', async () => {
  const { store, actions, events } = await createLoadedStore();
  await Promise.all([actions.searchEntries('entry'), events.emit('dataDeleting')]);
  expect(store.getState()).toMatchObject({ rows: null, query: '' });
});
