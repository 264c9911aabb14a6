import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/app';
import { createConversation, openCoach, sendMessage } from '../support/coach';
import { createJournalEntry, createMoodEntry, createTag } from '../support/records';

function createMoodRecords() {
  const [walk, work, old] = ['Walk', 'Work', 'Old'].map(createTag);
  return {
    settings: { installId: 'install-1', focus: 'sleep' },
    tags: [walk, work, old],
    moodEntries: [
      createMoodEntry({ localDate: '2027-01-11', mood: 5, tagIds: [walk.id, work.id] }),
      createMoodEntry({ localDate: '2026-12-29', mood: 2, tagIds: [work.id] }),
      createMoodEntry({ localDate: '2026-12-28', mood: 1, tagIds: [old.id] }),
    ],
  };
}

async function captureRequest(options) {
  const { coachClient } = await openCoach(options);
  await sendMessage('Hello');
  return coachClient.requests[0];
}

test('rule 21: the request has exactly the specified fields, with a summary of 14 days', async () => {
  const request = await captureRequest({
    records: createMoodRecords(),
    messages: createConversation(2),
  });
  expect(request).toStrictEqual({
    installId: 'install-1',
    text: 'Hello',
    history: [
      { role: 'user', text: 'Message 1' },
      { role: 'assistant', text: 'Message 2' },
    ],
    focus: 'sleep',
    summary: { moodAvg: 3.5, scoreAvg: 50, topTags: ['Work', 'Walk'] },
  });
});

test('the averages are null without mood entries', async () => {
  const { summary } = await captureRequest();
  expect(summary).toEqual({ moodAvg: null, scoreAvg: null, topTags: [] });
});

test('at most five tags are sent', async () => {
  const tags = [...'ABCDEFG'].map(createTag);
  const moodEntries = [createMoodEntry({ tagIds: tags.map((tag) => tag.id) })];
  const { summary } = await captureRequest({ records: { tags, moodEntries } });
  expect(summary.topTags).toEqual([...'ABCDE']);
});

test('the history is the last ten messages that were delivered', async () => {
  const messages = createConversation(15);
  messages[14].status = 'failed';
  const { history } = await captureRequest({ messages });
  expect(history.map(({ text }) => text)).toEqual(messages.slice(4, 14).map(({ text }) => text));
});

test('the history omits messages that the relay would refuse', async () => {
  const messages = createConversation(3);
  messages[0].text = ' ';
  messages[1].text = 'a'.repeat(2001);
  const { history } = await captureRequest({ messages });
  expect(history).toEqual([{ role: 'user', text: 'Message 3' }]);
});

test('rule 26: a marker in journal entries, mood notes and gratitude lines is in no request', async () => {
  const marker = 'MARKER-7f3a';
  const moodEntry = createMoodEntry({ note: marker, gratitude: [marker] });
  const journalEntry = createJournalEntry({
    title: marker,
    body: marker,
    moodEntryId: moodEntry.id,
  });
  const { coachClient } = await openCoach({
    records: { moodEntries: [moodEntry], journalEntries: [journalEntry] },
  });
  await pressControl('Reflect on my week');
  await sendMessage('What did I write in my journal?');
  expect(coachClient.requests).toHaveLength(2);
  expect(JSON.stringify(coachClient.requests)).not.toContain(marker);
});

test('before the first message, the screen shows the values that will be sent', async () => {
  await openCoach({ records: createMoodRecords() });
  expect(screen.getByText('Your focus: Sleep')).toBeOnTheScreen();
  expect(screen.getByText('14-day averages: mood 3.5 of 5, score 50')).toBeOnTheScreen();
  expect(screen.getByText('Top tags: Work, Walk')).toBeOnTheScreen();
});

test('after the first message, the privacy note opens the same list', async () => {
  await openCoach({ messages: createConversation(2) });
  await pressControl('Your journal is never sent to the coach.');
  expect(screen.getByText('What each message sends')).toBeOnTheScreen();
});
