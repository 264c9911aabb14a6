import { screen, within } from '@testing-library/react-native';
import { findSession } from '../../frontend/content/catalog';
import { launchOnboardedApp, openTab, pressControl, typeText } from '../support/app';
import { createPairedSessions } from '../support/pairedSessions';
import { createMoodEntry, createTag } from '../support/records';

const WALK_TAG = createTag('Walk');

/** Two good moods tagged Walk and seven low ones without a tag. */
function createNineMoodEntries() {
  const createWalk = () => createMoodEntry({ mood: 4, tagIds: [WALK_TAG.id] });
  const otherEntries = Array.from({ length: 7 }, () => createMoodEntry({ mood: 2 }));
  return [createWalk(), createWalk(), ...otherEntries];
}

async function saveMood() {
  await pressControl('Save');
  await pressControl('Done');
}

function getChart(name) {
  return screen.getByRole('img', { name });
}

test('acceptance check 4: editing a mood from 4 to 2 gives score 40 and changes the charts', async () => {
  await launchOnboardedApp();
  await pressControl('Good');
  typeText('Gratitude 1', 'Sunshine');
  typeText('Gratitude 2', 'Soup');
  await saveMood();
  await openTab('Insights');
  expect(getChart(/^Score by day/)).toHaveAccessibleName(/Score 80/);

  await openTab('Journal');
  await pressControl(/^Mood check-in/);
  await pressControl('Low', 'radio');
  await pressControl('Save');
  expect(screen.getByLabelText('Happiness score 40 out of 100')).toBeOnTheScreen();
  await pressControl('Done');

  await openTab('Insights');
  expect(getChart(/^Score by day/)).toHaveAccessibleName(/Score 40/);
  expect(getChart(/^Mood by day/)).toHaveAccessibleName(/Low \(2\.0\)/);
});

test('acceptance check 6: the tenth mood replaces "Log 1 more mood" with the tag lists', async () => {
  await launchOnboardedApp({ tags: [WALK_TAG], moodEntries: createNineMoodEntries() });
  await openTab('Insights');
  expect(screen.getByText('Log 1 more mood to see patterns')).toBeOnTheScreen();

  await pressControl('Log a mood');
  await pressControl('Good', 'radio');
  await pressControl('Walk', 'checkbox');
  await saveMood();

  const liftingSection = within(screen.getByLabelText('Lifting'));
  expect(liftingSection.getByLabelText('Walk, +40 points, 3 moods')).toBeOnTheScreen();
  expect(screen.queryByText(/to see patterns/)).toBeNull();
});

test('a tag opens its entries', async () => {
  const walkEntry = createMoodEntry({ mood: 4, tagIds: [WALK_TAG.id] });
  const moodEntries = [...createNineMoodEntries(), walkEntry];
  await launchOnboardedApp({ tags: [WALK_TAG], moodEntries });
  await openTab('Insights');
  await pressControl(/^Walk, /);
  expect(screen.getAllByRole('button', { name: /^Mood check-in/ })).toHaveLength(3);
});

test('a calendar day opens its entries', async () => {
  await launchOnboardedApp({
    moodEntries: [
      createMoodEntry({ localDate: '2027-01-05', note: 'Snow at last' }),
      createMoodEntry({ note: 'Back at work' }),
    ],
  });
  await openTab('Insights');
  await pressControl(/ 5 January, Okay/);
  expect(screen.getByText(/Snow at last/)).toBeOnTheScreen();
  expect(screen.queryByText(/Back at work/)).toBeNull();
});

test('a session under "What helps you" opens the Player', async () => {
  const { title } = findSession('slow-body-scan');
  await launchOnboardedApp(createPairedSessions('slow-body-scan', [1, 1, 1]));
  await openTab('Insights');
  await pressControl(`${title}, mood +1.0, 3 comparisons`);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Close player' })).toBeOnTheScreen();
});
