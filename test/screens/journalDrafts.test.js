import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { PROMPTS } from '../../frontend/content/catalog';
import { advanceTimers, openTab, pressControl, setAppState, typeText } from '../support/app';
import { listRowLabels, openJournal, restartIntoJournal, startEntry } from '../support/journal';
import {
  createJournalEntry,
  createMoodEntry,
  createTag,
  failStatements,
  readTable,
} from '../support/records';

const KEYSTROKE_INTERVAL_MS = 125;

async function keepDraft() {
  await pressControl('Close');
  await pressControl('Keep draft');
}

async function openPromptFromLibrary(prompt) {
  await openTab('Library');
  await pressControl('Prompts', 'tab');
  await pressControl(prompt.text);
}

test.each([9, 10, 11, 12, 13, 40])(
  'rule 12: a kill after %i continuous keystrokes keeps every keystroke older than 1 s',
  async (keystrokeCount) => {
    const text = 'The quick brown fox jumps over the lazy dog';
    const services = await startEntry('');
    for (let length = 1; length <= keystrokeCount; length += 1) {
      await advanceTimers(KEYSTROKE_INTERVAL_MS);
      typeText('Entry text', text.slice(0, length));
    }
    await restartIntoJournal(services);
    await pressControl(/^Continue draft/);
    const expectedPrefix = text.slice(0, keystrokeCount - 1000 / KEYSTROKE_INTERVAL_MS);
    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue(
      new RegExp(`^${expectedPrefix}`),
    );
  },
);

test('rule 12: backgrounding stores every field of the draft at once', async () => {
  const services = await startEntry('By the water', { tags: [createTag('Walk')] });
  await pressControl('Great', 'radio');
  await pressControl('Walk', 'checkbox');
  typeText('Title', 'River');
  await setAppState(services, 'background');
  await restartIntoJournal(services);
  await pressControl('Continue draft: River');
  await pressControl('Save');
  expect(listRowLabels()).toEqual(['River. Great, score 80. By the water. 19:40 · Walk']);
});

test('rule 12: unsaved changes to a saved entry return when it is opened', async () => {
  const services = await openJournal({ journalEntries: [createJournalEntry({ title: 'River' })] });
  await pressControl(/^River\. /);
  typeText('Entry text', 'Rewritten');
  await advanceTimers(1000);
  await restartIntoJournal(services);
  await pressControl(/^River\. /);
  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Rewritten');
});

test('rule 15: a draft past the limit survives a kill uncut', async () => {
  const body = 'a'.repeat(25_000);
  const services = await startEntry(body);
  await advanceTimers(1000);
  await restartIntoJournal(services);
  await pressControl(/^Continue draft/);
  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue(body);
});

test('rule 12: Android Back asks before leaving unsaved input', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await startEntry('Half a thought');
  act(() => void addListener.mock.calls.findLast(([, handleBack]) => handleBack()));
  await advanceTimers();
  await pressControl('Keep writing');
  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Half a thought');
});

test('an editor with only a prompt closes without a question or a draft', async () => {
  const services = await startEntry('');
  await pressControl('Gratitude prompt');
  await pressControl('Close');
  await advanceTimers(1000);
  expect(screen.getByText('Write your first entry')).toBeOnTheScreen();
  expect(await readTable(services.connection, 'drafts')).toEqual([]);
});

test('erasing all text removes the draft', async () => {
  const services = await startEntry('Never mind');
  await advanceTimers(1000);
  typeText('Entry text', '');
  await advanceTimers(1000);
  expect(await readTable(services.connection, 'drafts')).toEqual([]);
});

test('a discarded draft does not return', async () => {
  const services = await startEntry('Never mind');
  await advanceTimers(1000);
  typeText('Entry text', 'Never mind that');
  await pressControl('Close');
  await pressControl('Discard changes');
  await advanceTimers(1000);
  expect(await readTable(services.connection, 'drafts')).toEqual([]);
});

test('a save leaves no draft, also when a keystroke was pending', async () => {
  const services = await startEntry('Nearly');
  await advanceTimers(1000);
  typeText('Entry text', 'Nearly done');
  await pressControl('Save');
  await advanceTimers(1000);
  expect(await readTable(services.connection, 'drafts')).toEqual([]);
});

test('rule 13: the editor stays open when the draft cannot be stored', async () => {
  const services = await startEntry('Half a thought');
  failStatements(services.connection, /INSERT INTO drafts/);
  await keepDraft();
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  await pressControl('Keep writing');
  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Half a thought');
});

test('writing on a prompt does not overwrite another draft', async () => {
  await startEntry('First');
  await keepDraft();
  await openPromptFromLibrary(PROMPTS[0]);
  typeText('Entry text', 'Second');
  await keepDraft();
  await openTab('Journal');
  expect(screen.getByRole('button', { name: 'Continue draft: First' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue draft: Second' })).toBeOnTheScreen();
});

test('opening a prompt again resumes its draft', async () => {
  await openJournal();
  await openPromptFromLibrary(PROMPTS[0]);
  typeText('Entry text', 'Half an answer');
  await keepDraft();
  await pressControl(PROMPTS[0].text);
  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Half an answer');
});

test('a draft drops its link to a mood that another entry has taken', async () => {
  async function linkLoggedMood() {
    await pressControl('Link a logged mood');
    await pressControl(/^Link mood/);
  }
  await startEntry('First', { moodEntries: [createMoodEntry()] });
  await linkLoggedMood();
  await keepDraft();
  await pressControl('Write');
  typeText('Entry text', 'Second');
  await linkLoggedMood();
  await pressControl('Save');

  await pressControl('Continue draft: First');
  await pressControl('Save');
  expect(listRowLabels().sort()).toEqual([
    'Journal entry. First. 19:40',
    'Journal entry. Okay, score 40. Second. 19:40',
  ]);
});
