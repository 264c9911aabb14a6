import { screen } from '@testing-library/react-native';
import { SESSIONS } from '../../frontend/content/catalog';
import { launchOnboardedApp, openTab, pressControl, typeText } from '../support/app';
import { createJournalEntry, createMoodEntry, createTag, readTable } from '../support/records';

async function openProfile(records) {
  const services = await launchOnboardedApp(records);
  await openTab('Profile');
  return services;
}

test('changing the focus changes the suggestion on Today', async () => {
  await openProfile();
  await pressControl('Your focus');
  await pressControl('Gratitude', 'radio');
  await openTab('Today');
  const shownSessions = SESSIONS.filter((session) => screen.queryByText(session.title));
  expect(shownSessions.map((session) => session.focus)).toEqual(['gratitude']);
});

test('the date of the last backup is shown', async () => {
  await openProfile({ settings: { lastBackupAt: Date.parse('2026-12-24T10:00:00Z') } });
  expect(screen.getByText('Last backup: 24 December 2026')).toBeOnTheScreen();
});

test('About says that the scripts are AI-written and the voice is synthetic', async () => {
  await openProfile();
  await pressControl('About');
  expect(screen.getByText(/AI-written, and the voice is synthetic/)).toBeOnTheScreen();
});

describe('text export', () => {
  test('shares every entry, oldest first', async () => {
    const tag = createTag('Walk');
    const { files } = await openProfile({
      tags: [tag],
      journalEntries: [createJournalEntry({ title: 'Café', body: 'Line one\nLine two' })],
      moodEntries: [
        createMoodEntry({
          localDate: '2027-01-10',
          mood: 4,
          emotions: ['calm'],
          gratitude: ['Tea'],
          note: 'Slow day',
          tagIds: [tag.id],
        }),
      ],
    });
    await pressControl('Export as text');
    expect(files.sharedFiles[0].content).toBe(`Stillmere journal


10 January 2027
===============

09:00
Mood: Good (score 70)
Emotions: Calm
Grateful for: Tea
Tags: Walk
Slow day


11 January 2027
===============

09:00
Café
Line one
Line two
`);
  });

  test('explains an empty journal', async () => {
    await openProfile();
    await pressControl('Export as text');
    expect(screen.getByText(/nothing to export yet/)).toBeOnTheScreen();
  });
});

describe('tags', () => {
  async function openTags() {
    const tag = createTag('Work');
    const tagIds = [tag.id];
    const linkedMood = createMoodEntry({ tagIds });
    const services = await openProfile({
      tags: [tag],
      moodEntries: [linkedMood, createMoodEntry({ tagIds })],
      journalEntries: [createJournalEntry({ tagIds, moodEntryId: linkedMood.id })],
    });
    await pressControl('Tags');
    return services;
  }

  test('a tag can be renamed to another case of its own name', async () => {
    await openTags();
    await pressControl('Rename Work');
    typeText('Tag name', 'WORK');
    await pressControl('Rename');
    expect(screen.getByText('WORK')).toBeOnTheScreen();
  });

  test('the delete confirmation counts a linked pair as one entry', async () => {
    await openTags();
    await pressControl('Delete Work');
    expect(screen.getByText(/removed from 2 entries/)).toBeOnTheScreen();
  });

  test('deleting a tag removes it from entries and keeps them', async () => {
    const { connection } = await openTags();
    await pressControl('Delete Work');
    await pressControl('Delete tag');
    expect(await readTable(connection, 'mood_entry_tags')).toEqual([]);
    expect(await readTable(connection, 'mood_entries')).toHaveLength(2);
  });
});
