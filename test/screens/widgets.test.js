import { screen } from '@testing-library/react-native';
import { findSession } from '../../frontend/content/catalog';
import { findSnapshotDay } from '../../frontend/domain/widgetSnapshot';
import { launchApp, launchOnboardedApp, openTab, pressControl, setAppState } from '../support/app';
import { createJournalEntry, createMoodEntry, createSessionLog } from '../support/records';

function getStreakAt({ widgets }, isoTime) {
  return findSnapshotDay(widgets.snapshot, Date.parse(isoTime)).streak;
}

test('the snapshot has the session and affirmation that Today shows', async () => {
  const { widgets } = await launchOnboardedApp();
  const { sessionId, sessionTitle, days } = widgets.snapshot;
  expect(findSession(sessionId).title).toBe(sessionTitle);
  expect(screen.getByText(sessionTitle)).toBeOnTheScreen();
  expect(screen.getByText(days[0].affirmation)).toBeOnTheScreen();
});

test('the first snapshot is written when onboarding ends', async () => {
  const { widgets } = await launchApp();
  expect(widgets.snapshot).toBeNull();
  await pressControl('Sleep', 'radio');
  await pressControl('Continue');
  expect(widgets.snapshot.focus).toBe('sleep');
});

test('the snapshot is written on each log', async () => {
  const { widgets } = await launchOnboardedApp();
  const writeSnapshot = jest.spyOn(widgets, 'writeSnapshot');
  await pressControl('Good');
  await pressControl('Save');
  expect(writeSnapshot).toHaveBeenCalledTimes(1);
});

test('a failed write is repeated on the next open', async () => {
  const services = await launchOnboardedApp();
  services.widgets.snapshot = null;
  jest.spyOn(services.widgets, 'writeSnapshot').mockRejectedValueOnce(new Error('ENOSPC'));
  await setAppState(services, 'active');
  await setAppState(services, 'active');
  expect(services.widgets.snapshot).not.toBeNull();
});

test('rule 2: a Monday session shows until Tuesday ends while the app is closed', async () => {
  const services = await launchOnboardedApp({ sessionLogs: [createSessionLog()] });
  expect(getStreakAt(services, '2027-01-12T23:59:59Z')).toBe(1);
  expect(getStreakAt(services, '2027-01-13T00:00:00Z')).toBe(0);
  expect(getStreakAt(services, '2028-01-01T00:00:00Z')).toBe(0);
});

test('a streak from yesterday lapses at the end of today', async () => {
  const services = await launchOnboardedApp({
    sessionLogs: [createSessionLog({ localDate: '2027-01-10' })],
  });
  expect(getStreakAt(services, '2027-01-11T23:59:59Z')).toBe(1);
  expect(getStreakAt(services, '2027-01-12T00:00:00Z')).toBe(0);
});

test('rule 4: the snapshot’s days start at local midnight across a 23-hour day', async () => {
  const services = await launchOnboardedApp();
  services.clock.setTime('2027-03-28T00:30:00Z');
  await setAppState(services, 'active');
  const [today, tomorrow] = services.widgets.snapshot.days;
  expect(today.startsAt).toBe(Date.parse('2027-03-28T00:00:00Z'));
  expect(tomorrow.startsAt).toBe(Date.parse('2027-03-28T23:00:00Z'));
});

test('rule 26: the snapshot has no journal or mood text', async () => {
  const { widgets } = await launchOnboardedApp({
    journalEntries: [createJournalEntry({ title: 'MARKER', body: 'MARKER' })],
    moodEntries: [createMoodEntry({ mood: 1, note: 'MARKER', emotions: ['anxious'] })],
  });
  expect(Object.keys(widgets.snapshot)).toEqual(['focus', 'sessionId', 'sessionTitle', 'days']);
  expect(JSON.stringify(widgets.snapshot)).not.toMatch(/MARKER|anxious/);
});

test('rule 27: deleting all data clears the snapshot', async () => {
  const { widgets } = await launchOnboardedApp();
  await openTab('Profile');
  await pressControl('Delete all my data');
  await pressControl('Continue');
  await pressControl('Delete everything');
  expect(widgets.snapshot).toBeNull();
});

test('the help screen pictures the user’s own widget', async () => {
  await launchOnboardedApp({ sessionLogs: [createSessionLog()] });
  await openTab('Profile');
  await pressControl('Widgets');
  expect(screen.getByRole('img', { name: /widget.*1-day streak/ })).toBeOnTheScreen();
});
