import { selectNextPrompt, shouldCopyTagsToMood } from '../../frontend/domain/journalEntry';
import { splitByMatches } from '../../frontend/domain/timeline';

describe('selectNextPrompt', () => {
  const prompts = [
    { id: 'first', kind: 'gratitude' },
    { id: 'other', kind: 'checkin' },
    { id: 'second', kind: 'gratitude' },
  ];

  test.each([
    ['starts with the prompt of an even day', null, 10, 'first'],
    ['starts with the prompt of an odd day', null, 11, 'second'],
    ['advances within the kind', 'first', 10, 'second'],
    ['wraps around', 'second', 11, 'first'],
  ])('%s', (_description, currentId, dayNumber, expectedId) => {
    const prompt = selectNextPrompt(prompts, { kind: 'gratitude', currentId, dayNumber });
    expect(prompt.id).toBe(expectedId);
  });
});

test('a linked mood with tags of its own keeps them', () => {
  const moodEntry = { id: 'mood', tagIds: ['work'] };
  const savedEntry = { moodEntryId: 'mood', tagIds: ['walk'] };
  expect(shouldCopyTagsToMood({ entry: { tagIds: [] }, savedEntry, moodEntry })).toBe(false);
});

test.each([
  ['At the Café today', 'cafe', 'At the [Café] today'],
  ['今日は散歩した', '散歩', '今日は[散歩]した'],
  ['Die Hauptstraße', 'strasse', 'Die [Hauptstraße]'],
])('splitByMatches marks "%s" for the term "%s"', (text, term, expectedText) => {
  const segments = splitByMatches(text, [term]);
  const markedTexts = segments.map((part) => (part.isMatch ? `[${part.text}]` : part.text));
  expect(markedTexts.join('')).toBe(expectedText);
});
