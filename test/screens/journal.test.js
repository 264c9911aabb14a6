import { fireEvent, screen } from '@testing-library/react-native';
import { PROMPTS } from '../../frontend/content/catalog';
import { addDays } from '../../frontend/domain/localDay';
import { PAGE_SIZE } from '../../frontend/stores/timelineSlice';
import {
  advanceTimers,
  launchOnboardedApp,
  openTab,
  pressControl,
  setAppState,
  typeText,
} from '../support/app';
import { listRowLabels, openJournal } from '../support/journal';
import {
  createJournalEntry,
  createMoodEntry,
  createTag,
  failStatements,
  readTable,
} from '../support/records';
import { createTestServices } from '../support/services';

const TIMELINE_SQL = /UNION ALL/;

async function searchFor(query) {
  typeText('Search text and tags', query);
  await advanceTimers();
}

async function scrollToEnd() {
  fireEvent(screen.getByTestId('timeline'), 'endReached');
  await advanceTimers();
}

function createPair(moodFields) {
  const moodEntry = createMoodEntry({ mood: 4, ...moodFields });
  const journalEntry = createJournalEntry({ title: 'River', moodEntryId: moodEntry.id });
  return { moodEntries: [moodEntry], journalEntries: [journalEntry] };
}

function createDailyEntries(entryCount) {
  return Array.from({ length: entryCount }, (_, index) =>
    createJournalEntry({ title: `Entry ${index}`, localDate: addDays('2027-01-11', -index) }),
  );
}

test('acceptance check 1: a new journal shows its empty state', async () => {
  await openJournal();
  expect(screen.getByText('Write your first entry')).toBeOnTheScreen();
});

test('the empty state opens the editor', async () => {
  await openJournal();
  await pressControl('Start writing');
  expect(screen.getByLabelText('Entry text')).toBeOnTheScreen();
});

test('rule 11: journal entries and mood entries form one timeline, newest first', async () => {
  const tag = createTag('Work');
  await openJournal({
    tags: [tag],
    journalEntries: [createJournalEntry({ title: 'Morning', localTime: '08:00' })],
    moodEntries: [createMoodEntry({ mood: 2, emotions: ['anxious', 'tired'], tagIds: [tag.id] })],
  });
  expect(listRowLabels()).toEqual([
    'Mood check-in. Low, score 20. Anxious, tired. 09:00 · Work',
    'Morning. A quiet day.. 08:00',
  ]);
});

test('rule 11: a linked pair is one row', async () => {
  await openJournal(createPair());
  expect(listRowLabels()).toEqual([expect.stringContaining('River. Good, score 60')]);
});

test('a pair names the day of a mood that was backdated', async () => {
  await openJournal(createPair({ localDate: '2027-01-09' }));
  expect(screen.getByText('09:00 · Mood from 9 Jan')).toBeOnTheScreen();
});

test('an untitled entry is titled by its prompt', async () => {
  await openJournal({ journalEntries: [createJournalEntry({ promptId: PROMPTS[0].id })] });
  expect(screen.getByText(PROMPTS[0].text)).toBeOnTheScreen();
});

test('rule 11: a mood entry can be edited from the timeline', async () => {
  await openJournal({ moodEntries: [createMoodEntry({ mood: 4 })] });
  await pressControl(/^Mood check-in/);
  await pressControl('Low', 'radio');
  await pressControl('Save');
  await pressControl('Done');
  expect(listRowLabels()).toEqual([expect.stringContaining('Low, score 20')]);
});

test('rule 11: the mood of a pair can be deleted from the timeline, which unlinks it', async () => {
  const services = await openJournal(createPair());
  await pressControl(/^Edit mood/);
  await pressControl('Delete mood');
  await pressControl('Delete');
  expect(listRowLabels()).toEqual(['River. A quiet day.. 09:00']);
  expect(await readTable(services.connection, 'mood_entries')).toEqual([]);
});

test('each day has one heading', async () => {
  const localDates = ['2027-01-11', '2027-01-11', '2027-01-10', '2026-12-30'];
  await openJournal({ moodEntries: localDates.map((localDate) => createMoodEntry({ localDate })) });
  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Journal',
    'Today',
    'Yesterday',
    '30 December 2026',
  ]);
});

test('rule 1: a change from UTC+13 to UTC−8 moves no entry to another day', async () => {
  const services = createTestServices();
  services.clock.setTimeZone('Pacific/Auckland');
  await openJournal({}, services);
  await pressControl('Write');
  typeText('Entry text', 'Before the flight');
  await pressControl('Save');

  services.clock.setTimeZone('America/Los_Angeles');
  services.clock.setTime('2027-01-20T19:40:00Z');
  await setAppState(services, 'active');
  expect(screen.getByRole('heading', { name: /12 January/ })).toBeOnTheScreen();
  expect(screen.getByText('08:40')).toBeOnTheScreen();
});

test('rule 5: dates and times follow the locale and its clock format', async () => {
  const locale = { getPreferences: () => ({ languageTag: 'en-US', uses24HourClock: false }) };
  const moodEntries = [createMoodEntry({ localDate: '2027-01-05', localTime: '19:40' })];
  await openJournal({ moodEntries }, createTestServices({ locale }));
  expect(screen.getByRole('heading', { name: 'Tuesday, January 5' })).toBeOnTheScreen();
  expect(screen.getByText(/^7:40\sPM$/)).toBeOnTheScreen();
});

test('rule 16: typing in the search box filters the timeline', async () => {
  await openJournal({
    journalEntries: [createJournalEntry({ title: 'Café' }), createJournalEntry({ title: 'Park' })],
  });
  await searchFor('cafe');
  expect(listRowLabels()).toEqual([expect.stringContaining('Café')]);
});

test('a search without a match says so and can be cleared', async () => {
  await openJournal({ journalEntries: [createJournalEntry()] });
  await searchFor('zebra');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
  await pressControl('Clear search');
  expect(listRowLabels()).toHaveLength(1);
});

test('the end of the list loads the next page', async () => {
  await openJournal({ journalEntries: createDailyEntries(PAGE_SIZE + 5) });
  await scrollToEnd();
  expect(screen.getByTestId('timeline').props.data).toHaveLength(PAGE_SIZE + 5);
});

test('a failed next page can be retried', async () => {
  const services = await openJournal({ journalEntries: createDailyEntries(PAGE_SIZE + 5) });
  const stopFailing = failStatements(services.connection, TIMELINE_SQL);
  await scrollToEnd();
  stopFailing();
  await pressControl('Try again');
  expect(screen.getByTestId('timeline').props.data).toHaveLength(PAGE_SIZE + 5);
});

test('rule 14: a failed load shows an error with a retry, never an empty journal', async () => {
  const services = await launchOnboardedApp({ journalEntries: [createJournalEntry()] });
  const stopFailing = failStatements(services.connection, TIMELINE_SQL);
  await openTab('Journal');
  expect(screen.queryByText('Write your first entry')).toBeNull();
  stopFailing();
  await pressControl('Try again');
  expect(listRowLabels()).toHaveLength(1);
});
