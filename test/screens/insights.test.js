import { fireEvent, screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { findSession } from '../../frontend/content/catalog';
import { listDatesEndingOn } from '../../frontend/domain/localDay';
import { launchApp, launchOnboardedApp, openTab, pressControl } from '../support/app';
import { createPairedSessions } from '../support/pairedSessions';
import {
  createJournalEntry,
  createMoodEntry,
  createSessionLog,
  createTag,
  failStatements,
} from '../support/records';

const TODAY = '2027-01-11';
const WALK_TAG = createTag('Walk');

async function openInsights(records) {
  const services = await launchOnboardedApp(records);
  await openTab('Insights');
  return services;
}

function createMoodEntries(entryCount, fields) {
  return Array.from({ length: entryCount }, () => createMoodEntry(fields));
}

function getMoodChart() {
  return screen.getByRole('img', { name: /^Mood by day/ });
}

function getTagSection(name) {
  return within(screen.getByLabelText(name));
}

describe('empty and error states', () => {
  test('acceptance check 1: after onboarding, Insights shows its empty state', async () => {
    await launchApp();
    await pressControl('Sleep', 'radio');
    await pressControl('Continue');
    await openTab('Insights');
    expect(screen.getByText('Log 10 more moods to see patterns')).toBeOnTheScreen();
    expect(screen.queryByRole('img')).toBeNull();
  });

  test('a finding below its minimum sample says what is missing', async () => {
    await openInsights({ moodEntries: [createMoodEntry()] });
    expect(screen.getByText('Log a mood on 13 more days.')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const { connection } = await launchOnboardedApp({ moodEntries: [createMoodEntry()] });
    const restoreStatements = failStatements(connection, /FROM mood_entries/);
    await openTab('Insights');
    restoreStatements();
    await pressControl('Try again');
    expect(getMoodChart()).toBeOnTheScreen();
  });
});

describe('charts', () => {
  test('rule 18: charts appear from the first mood entry', async () => {
    await openInsights({ moodEntries: [createMoodEntry({ mood: 4 })] });
    expect(getMoodChart()).toHaveAccessibleName(/11 January: Good \(4\.0\)/);
    expect(screen.getByRole('img', { name: /^Score by day.*Score 60/ })).toBeOnTheScreen();
  });

  test('rule 20: the mood line breaks at a day without entries', async () => {
    const dates = ['2027-01-06', '2027-01-07', '2027-01-10', '2027-01-11'];
    await openInsights({ moodEntries: dates.map((localDate) => createMoodEntry({ localDate })) });
    const linePath = within(getMoodChart().parent.parent)
      .UNSAFE_getAllByType(Path)
      .find((path) => path.props.fill === 'none');
    expect(linePath.props.d.match(/M/g)).toHaveLength(2);
  });

  test('a tap on a gap shows the nearest day that has a mood', async () => {
    await openInsights({ moodEntries: [createMoodEntry({ localDate: '2027-01-05', mood: 2 })] });
    fireEvent(getMoodChart(), 'responderRelease', { nativeEvent: { locationX: 0 } });
    expect(screen.getByText('Low (2.0) · 1 mood')).toBeOnTheScreen();
  });

  test('the range selector changes the entries that count', async () => {
    await openInsights({
      moodEntries: [
        ...createMoodEntries(3, { mood: 5 }),
        ...createMoodEntries(3, { mood: 2, localDate: '2027-01-04' }),
      ],
    });
    expect(screen.getByText('You averaged 3.5')).toBeOnTheScreen();
    await pressControl('7 days', 'tab');
    expect(screen.getByText('You averaged 5.0, up from 2.0')).toBeOnTheScreen();
  });

  test('mindful minutes are charted without any mood', async () => {
    await openInsights({ sessionLogs: [createSessionLog()] });
    expect(screen.getByText('5 minutes this week')).toBeOnTheScreen();
  });

  test('rule 20: the practice finding says "goes with" and shows its sample sizes', async () => {
    const dates = listDatesEndingOn(TODAY, 7);
    await openInsights({
      moodEntries: dates.map((localDate, index) =>
        createMoodEntry({ localDate, mood: index < 3 ? 4 : 3 }),
      ),
      sessionLogs: dates.slice(0, 3).map((localDate) => createSessionLog({ localDate })),
    });
    expect(screen.getByText('Practice goes with higher scores')).toBeOnTheScreen();
    expect(screen.getByLabelText('Practice, score 60, 3 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rest, score 40, 4 days')).toBeOnTheScreen();
  });
});

describe('tags', () => {
  test('rule 19: a tag on every entry is listed under "No clear effect"', async () => {
    const moodEntries = createMoodEntries(10, { tagIds: [WALK_TAG.id] });
    await openInsights({ tags: [WALK_TAG], moodEntries });
    expect(getTagSection('No clear effect').getByText('Walk · 10 moods')).toBeOnTheScreen();
  });

  test('ten moods without a frequent tag say what the tag lists need', async () => {
    await openInsights({ moodEntries: createMoodEntries(10) });
    expect(screen.getByText('Add the same tag to 3 moods.')).toBeOnTheScreen();
  });
});

describe('What helps you', () => {
  const { title } = findSession('slow-body-scan');

  test('two pairs show progress and no change yet', async () => {
    await openInsights(createPairedSessions('slow-body-scan', [1, 2]));
    expect(screen.getByRole('button', { name: `${title}, 2 of 3 comparisons` })).toBeOnTheScreen();
  });

  test('three pairs show the average change', async () => {
    await openInsights(createPairedSessions('slow-body-scan', [1, 2, 1]));
    expect(screen.getByLabelText(`${title}, mood +1.3, 3 comparisons`)).toBeOnTheScreen();
  });

  test('a session that goes with a lower mood is not called a lift', async () => {
    await openInsights(createPairedSessions('slow-body-scan', [-1, -1, 0]));
    expect(screen.getByText('No session stands out yet')).toBeOnTheScreen();
  });

  test('a session that is not in the catalog is left out', async () => {
    await openInsights(createPairedSessions('removed-session', [1, 1, 1]));
    expect(screen.getByText('Find out which sessions suit you best')).toBeOnTheScreen();
  });
});

describe('calendar', () => {
  test('paging stops at the month of the first entry', async () => {
    await openInsights({ moodEntries: [createMoodEntry({ localDate: '2026-12-31', mood: 5 })] });
    await pressControl('Previous month');
    expect(screen.getByRole('button', { name: /31 December, Great/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  test('choosing a year jumps back through the history', async () => {
    await openInsights({ journalEntries: [createJournalEntry({ localDate: '2017-03-09' })] });
    await pressControl('January 2027, choose a year');
    await pressControl('2017', 'radio');
    expect(screen.getByRole('button', { name: /9 March, journal entry/ })).toBeOnTheScreen();
  });
});

describe('badges', () => {
  test('a locked badge shows its progress', async () => {
    await openInsights({ sessionLogs: [createSessionLog({ listenedSec: 600 })] });
    expect(screen.getByLabelText('100 mindful minutes, 10 of 100')).toBeOnTheScreen();
  });

  test('a badge opens a sheet that says how to earn it', async () => {
    await openInsights();
    await pressControl('7-day streak, 0 of 7');
    expect(screen.getByText('Practice seven days in a row')).toBeOnTheScreen();
  });
});
