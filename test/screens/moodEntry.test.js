import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTimers,
  launchOnboardedApp,
  pressControl,
  restartApp,
  typeText,
} from '../support/app';
import { createTag, failStatements, readTable } from '../support/records';

async function openMoodEntry(moodLabel = 'Good', records = {}) {
  const services = await launchOnboardedApp(records);
  await pressControl(moodLabel);
  return services;
}

async function addTag(name) {
  await pressControl('New tag');
  typeText('Tag name', name);
  await pressControl('Add tag');
}

async function pickWallClock(controlName, confirmLabel, isoTime) {
  await pressControl(controlName);
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(isoTime));
  await pressControl(confirmLabel);
}

test('acceptance check 3: a mood of 4 with 2 gratitude lines scores 80', async () => {
  await openMoodEntry('Good');
  typeText('Gratitude 1', 'Sunshine');
  typeText('Gratitude 2', 'Soup');
  await pressControl('Save');
  expect(screen.getByText('80')).toBeOnTheScreen();
});

test('the score counts up to its value when motion is allowed', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  await openMoodEntry('Good');
  await pressControl('Save');
  expect(screen.queryByText('60')).not.toBeOnTheScreen();
  await advanceTimers(1000);
  expect(screen.getByText('60')).toBeOnTheScreen();
});

test('Done returns to the previous screen', async () => {
  await openMoodEntry();
  await pressControl('Save');
  await pressControl('Done');
  expect(screen.getByRole('button', { name: 'Reset' })).toBeOnTheScreen();
});

test('Save is disabled until a mood is chosen', async () => {
  await openMoodEntry('Log mood');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('emotions, the note and gratitude are stored', async () => {
  const { connection } = await openMoodEntry();
  await pressControl('Calm', 'checkbox');
  typeText('Note', 'A slow day');
  typeText('Gratitude 3', 'Tea');
  await pressControl('Save');
  expect(await readTable(connection, 'mood_entries')).toMatchObject([
    { mood: 4, emotions: '["calm"]', note: 'A slow day', gratitude: '["Tea"]' },
  ]);
});

test('a sixth emotion cannot be selected', async () => {
  await openMoodEntry();
  for (const label of ['Calm', 'Grateful', 'Hopeful', 'Proud', 'Content'])
    await pressControl(label, 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Happy' })).toBeDisabled();
});

test('the first gratitude unlocks its badge', async () => {
  await openMoodEntry();
  typeText('Gratitude 1', 'Tea');
  await pressControl('Save');
  expect(screen.getByText('First gratitude')).toBeOnTheScreen();
});

test('acceptance check 5: "work" is rejected as a duplicate of "Work"', async () => {
  const { connection } = await openMoodEntry('Good', { tags: [createTag('Work')] });
  await addTag('work');
  expect(screen.getByText('You already have a tag called “Work”.')).toBeOnTheScreen();
  expect(await readTable(connection, 'tags')).toHaveLength(1);
});

test('a new tag is attached to the entry', async () => {
  const { connection } = await openMoodEntry();
  await addTag('Walk');
  await pressControl('Save');
  expect(await readTable(connection, 'mood_entry_tags')).toHaveLength(1);
});

test('rule 11: a mood can be backdated', async () => {
  const { connection } = await openMoodEntry();
  await pickWallClock('Today', 'Set date', '2027-01-03T12:00:00Z');
  await pressControl('Save');
  expect(await readTable(connection, 'mood_entries')).toMatchObject([
    { local_date: '2027-01-03', created_at: Date.parse('2027-01-03T19:40:00Z') },
  ]);
});

test('a time in the future is rejected', async () => {
  await openMoodEntry();
  await pickWallClock('19:40', 'Set time', '2000-01-01T23:00:00Z');
  await pressControl('Save');
  expect(screen.getByText(/hasn’t come yet/)).toBeOnTheScreen();
});

test('rule 12: a mood draft survives a process kill', async () => {
  const services = await openMoodEntry();
  typeText('Note', 'Half a thought');
  await advanceTimers(1000);
  await restartApp(services);
  await pressControl('Log mood');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
});

test('rule 12: closing a changed mood asks first', async () => {
  await openMoodEntry();
  typeText('Note', 'Half a thought');
  await pressControl('Close');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('a discarded mood draft does not return', async () => {
  await openMoodEntry();
  typeText('Note', 'Half a thought');
  await pressControl('Close');
  await pressControl('Discard');
  await advanceTimers(1000);
  await pressControl('Log mood');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('rule 13: a failed mood save keeps the input and can be retried', async () => {
  const { connection } = await openMoodEntry();
  typeText('Note', 'Keep me');
  const stopFailing = failStatements(connection, /COMMIT/);
  await pressControl('Save');
  expect(screen.getByText(/Please try again/)).toBeOnTheScreen();
  stopFailing();
  await pressControl('Save');
  expect(await readTable(connection, 'mood_entries')).toMatchObject([{ note: 'Keep me' }]);
});

test('rule 13: a double tap on Save writes one mood entry', async () => {
  const { connection } = await openMoodEntry();
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await pressControl('Save');
  expect(await readTable(connection, 'mood_entries')).toHaveLength(1);
});

test('rule 15: an oversized note shows the excess and blocks Save', async () => {
  await openMoodEntry();
  typeText('Note', 'a'.repeat(20_003));
  expect(screen.getByText('3 characters over the limit')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a text change that arrives after Save leaves no draft', async () => {
  const { connection } = await openMoodEntry();
  await pressControl('Save');
  fireEvent.changeText(
    screen.getByLabelText('Note', { includeHiddenElements: true }),
    'Autocorrected',
  );
  await advanceTimers(1000);
  expect(await readTable(connection, 'drafts')).toEqual([]);
});
