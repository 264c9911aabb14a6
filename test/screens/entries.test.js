import { screen } from '@testing-library/react-native';
import { launchOnboardedApp, openTab, pressControl } from '../support/app';
import { listRowLabels } from '../support/journal';
import { createJournalEntry, createMoodEntry, createTag } from '../support/records';

async function openFromInsights(controlName, records) {
  await launchOnboardedApp(records);
  await openTab('Insights');
  await pressControl(controlName);
}

test('a day in the calendar opens only the entries of that day', async () => {
  await openFromInsights(/^Saturday,? 9 January/, {
    moodEntries: [createMoodEntry({ localDate: '2027-01-09', note: 'Then' }), createMoodEntry()],
  });
  expect(listRowLabels()).toEqual([expect.stringContaining('Then')]);
});

test('a pair is listed on the day of its backdated mood', async () => {
  const moodEntry = createMoodEntry({ localDate: '2027-01-09', localTime: '22:15' });
  await openFromInsights(/^Saturday,? 9 January/, {
    moodEntries: [moodEntry],
    journalEntries: [createJournalEntry({ title: 'River', moodEntryId: moodEntry.id })],
  });
  expect(listRowLabels()).toEqual([expect.stringMatching(/^River.*22:15 · Written 11 Jan$/)]);
});

test('deleting the only entry of a day shows the empty state', async () => {
  await openFromInsights(/^Saturday,? 9 January/, {
    moodEntries: [createMoodEntry({ localDate: '2027-01-09' })],
  });
  await pressControl(/^Mood check-in/);
  await pressControl('Delete mood');
  await pressControl('Delete');
  expect(screen.getByText('No entries here')).toBeOnTheScreen();
});

test('a tag opens its entries, with a pair as one row', async () => {
  const tag = createTag('Walk');
  const tagIds = [tag.id];
  const taggedMoods = Array.from({ length: 3 }, () => createMoodEntry({ mood: 5, tagIds }));
  await openFromInsights(/^Walk[,:]/, {
    tags: [tag],
    moodEntries: [...taggedMoods, ...Array.from({ length: 7 }, () => createMoodEntry())],
    journalEntries: [createJournalEntry({ tagIds, moodEntryId: taggedMoods[0].id })],
  });
  expect(listRowLabels()).toEqual(Array(3).fill(expect.stringContaining('Walk')));
});
