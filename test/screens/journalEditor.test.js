import { fireEvent, screen } from '@testing-library/react-native';
import { PROMPTS } from '../../frontend/content/catalog';
import { advanceTimers, pressControl, typeText } from '../support/app';
import { listRowLabels, openJournal, startEntry } from '../support/journal';
import {
  createJournalEntry,
  createMoodEntry,
  createTag,
  readAllTables,
  readTable,
} from '../support/records';

function createEntries(entryCount) {
  return Array.from({ length: entryCount }, () => createJournalEntry());
}

async function openSavedEntry(fields, records) {
  const journalEntry = createJournalEntry({ title: 'River', localDate: '2027-01-05', ...fields });
  const services = await openJournal({ ...records, journalEntries: [journalEntry] });
  await pressControl(/^River/);
  return services;
}

function openSavedPair({ tags = [] } = {}) {
  const tagIds = tags.map((tag) => tag.id);
  const moodEntry = createMoodEntry({ mood: 4, localDate: '2027-01-05', tagIds });
  return openSavedEntry({ moodEntryId: moodEntry.id, tagIds }, { tags, moodEntries: [moodEntry] });
}

test('a saved entry appears in the timeline with its title, mood and tag', async () => {
  await startEntry('By the water', { tags: [createTag('Walk')] });
  typeText('Title', 'River');
  await pressControl('Great', 'radio');
  await pressControl('Walk', 'checkbox');
  await pressControl('Save');
  expect(listRowLabels()).toEqual(['River. Great, score 80. By the water. 19:40 · Walk']);
});

test('Save is disabled while the entry is blank', async () => {
  await startEntry('  \n');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an edit keeps the date of the entry', async () => {
  const services = await openSavedEntry();
  typeText('Entry text', 'Rewritten');
  await pressControl('Save');
  expect(await readTable(services.connection, 'journal_entries')).toMatchObject([
    { body: 'Rewritten', local_date: '2027-01-05', updated_at: Date.parse('2027-01-11T19:40Z') },
  ]);
});

test('a canceled deletion keeps the entry', async () => {
  const services = await openSavedEntry();
  await pressControl('Delete entry');
  await pressControl('Cancel');
  expect(await readTable(services.connection, 'journal_entries')).toHaveLength(1);
});

test('deleting the entry of a pair leaves its mood in the timeline', async () => {
  await openSavedPair();
  await pressControl('Delete entry');
  await pressControl('Delete');
  expect(listRowLabels()).toEqual([expect.stringMatching(/^Mood check-in/)]);
});

describe('prompts', () => {
  test.each([
    ['Gratitude prompt', 'gratitude'],
    ['Check-in prompt', 'checkin'],
    ['Reflection prompt', 'reflection'],
  ])('one tap on "%s" attaches a prompt of that kind', async (label, kind) => {
    const services = await startEntry('An answer');
    await pressControl(label);
    const shownPrompt = PROMPTS.find((prompt) => screen.queryByText(prompt.text));
    await pressControl('Save');
    expect(shownPrompt.kind).toBe(kind);
    expect(await readTable(services.connection, 'journal_entries')).toMatchObject([
      { prompt_id: shownPrompt.id },
    ]);
  });

  test('a prompt can be removed', async () => {
    await openSavedEntry({ promptId: PROMPTS[0].id });
    await pressControl('Remove prompt');
    expect(screen.queryByText(PROMPTS[0].text)).toBeNull();
  });
});

describe('linked mood', () => {
  test('a logged mood can be linked', async () => {
    await startEntry('About that', { moodEntries: [createMoodEntry({ mood: 2 })] });
    await pressControl('Link a logged mood');
    await pressControl(/^Link mood: Low/);
    await pressControl('Save');
    expect(listRowLabels()).toEqual(['Journal entry. Low, score 20. About that. 19:40']);
  });

  test('a mood that is linked to another entry is not offered', async () => {
    const moodEntry = createMoodEntry();
    const journalEntries = [createJournalEntry({ moodEntryId: moodEntry.id })];
    await startEntry('Second', { moodEntries: [moodEntry], journalEntries });
    await pressControl('Link a logged mood');
    expect(screen.getByText(/no unlinked mood/)).toBeOnTheScreen();
  });

  test('an unlinked mood gets its own row', async () => {
    await openSavedPair();
    await pressControl('Unlink mood');
    await pressControl('Save');
    expect(listRowLabels()).toHaveLength(2);
  });

  test('a new mood on a past entry has the date of that entry', async () => {
    const services = await openSavedEntry();
    await pressControl('Good', 'radio');
    await pressControl('Save');
    expect(await readTable(services.connection, 'mood_entries')).toMatchObject([
      { mood: 4, score: 60, local_date: '2027-01-05', local_time: '09:00' },
    ]);
  });

  test('a tag removed in the editor leaves the row of the pair', async () => {
    await openSavedPair({ tags: [createTag('Work')] });
    await pressControl('Work', 'checkbox');
    await pressControl('Save');
    expect(listRowLabels()).toEqual([expect.not.stringContaining('Work')]);
  });

  test('deleting the mood while the editor is open keeps the text', async () => {
    await openSavedPair();
    typeText('Entry text', 'Rewritten');
    await pressControl(/^Edit mood/);
    await pressControl('Delete mood');
    await pressControl('Delete');
    expect(screen.getByRole('radio', { name: 'Good' })).not.toBeChecked();
    await pressControl('Save');
    expect(listRowLabels()).toEqual(['River. Rewritten. 09:00']);
  });
});

describe('badge', () => {
  test('the tenth journal entry shows the new badge', async () => {
    await startEntry('Tenth', { journalEntries: createEntries(9) });
    await pressControl('Save');
    expect(screen.getByText('New badge')).toBeOnTheScreen();
    await pressControl('Done');
    expect(screen.queryByLabelText('Entry text')).toBeNull();
  });

  test('rule 11: mood entries do not count toward ten journal entries', async () => {
    const records = { journalEntries: createEntries(8), moodEntries: [createMoodEntry()] };
    const services = await startEntry('Ninth', records);
    await pressControl('Save');
    expect(await readTable(services.connection, 'badges')).toEqual([]);
  });
});

test('rule 13: a double tap on Save writes one entry and one mood', async () => {
  const services = await startEntry('Once');
  await pressControl('Good', 'radio');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTimers();
  expect(await readTable(services.connection, 'journal_entries')).toHaveLength(1);
  expect(await readTable(services.connection, 'mood_entries')).toHaveLength(1);
});

test('rule 13: a failure at each statement of a save changes nothing and keeps the text', async () => {
  const records = { tags: [createTag('Walk')], journalEntries: createEntries(9) };
  const { connection } = await startEntry('Do not lose this', records);
  await pressControl('Good', 'radio');
  await pressControl('Walk', 'checkbox');
  await advanceTimers(1000);
  const expectedTables = await readAllTables(connection);

  const failedStatements = [];
  while (failedStatements.at(-1) !== 'COMMIT') {
    const failingIndex = failedStatements.length;
    let statementIndex = 0;
    connection.onStatement = (sql) => {
      if (statementIndex++ !== failingIndex) return;
      failedStatements.push(sql);
      throw new Error('disk I/O error');
    };
    await pressControl('Save');
    connection.onStatement = null;

    expect(await readAllTables(connection)).toEqual(expectedTables);
    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Do not lose this');
    expect(screen.getByRole('alert')).toHaveTextContent(/try again/);
  }
  expect(failedStatements).toContainEqual(expect.stringContaining('INSERT INTO badges'));

  await pressControl('Save');
  expect(await readTable(connection, 'journal_entries')).toHaveLength(10);
});

test('rule 15: text past 20,000 characters is kept, shows the excess and blocks Save', async () => {
  const body = 'a'.repeat(20_123);
  await startEntry(body);
  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue(body);
  expect(screen.getByRole('alert')).toHaveTextContent(/123 characters over the limit/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('rule 15: 20,000 emoji fit', async () => {
  const body = '🌙'.repeat(20_000);
  const services = await startEntry(body);
  await pressControl('Save');
  expect(await readTable(services.connection, 'journal_entries')).toMatchObject([{ body }]);
});

test('a title past 200 characters blocks Save', async () => {
  await startEntry('Body');
  typeText('Title', 'a'.repeat(201));
  expect(screen.getByRole('alert')).toHaveTextContent(/title is 1 character over the limit/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a keystroke in a long entry renders only the field and its counter', async () => {
  await startEntry('a'.repeat(19_999), { tags: [createTag('Walk')] });
  const listHostElements = () => screen.root.findAll((node) => typeof node.type === 'string');
  const previousProps = new Set(listHostElements().map((element) => element.props));
  typeText('Entry text', 'a'.repeat(20_000));
  expect(listHostElements().filter((element) => !previousProps.has(element.props))).toEqual([
    screen.getByLabelText('Entry text'),
    screen.getByText('20,000 / 20,000'),
  ]);
});

test('saving an entry with a new mood shows its happiness score', async () => {
  await startEntry('A good day.');
  await pressControl('Good', 'radio');
  await pressControl('Save');
  expect(screen.getByText('Entry saved · Happiness score 60')).toBeOnTheScreen();
});
