import fc from 'fast-check';
import { createMoment } from '../../frontend/domain/localDay';
import { computeScore, EMOTIONS, MOODS, orderEmotionsForMood } from '../../frontend/domain/mood';
import { convertFormToMoodEntry, createMoodForm } from '../../frontend/domain/moodForm';

test.each([
  [1, 0, 0],
  [2, 2, 40],
  [3, 1, 50],
  [4, 2, 80],
  [5, 3, 100],
])('mood %i with %i gratitude lines scores %i', (mood, lineCount, expectedScore) => {
  expect(computeScore(mood, Array(lineCount).fill('Tea'))).toBe(expectedScore);
});

test('rule 17: blank gratitude lines do not count', () => {
  expect(computeScore(4, ['', ' \n', 'Tea'])).toBe(70);
});

test('a score is always between 0 and 100', () => {
  const property = fc.property(
    fc.constantFrom(...MOODS),
    fc.array(fc.string(), { maxLength: 3 }),
    (mood, gratitude) => {
      expect(computeScore(mood, gratitude)).toBeGreaterThanOrEqual(0);
      expect(computeScore(mood, gratitude)).toBeLessThanOrEqual(100);
    },
  );
  fc.assert(property, { seed: 1 });
});

test.each([null, ...MOODS])('every emotion is offered for mood %s', (mood) => {
  expect([...orderEmotionsForMood(mood)].sort()).toEqual([...EMOTIONS].sort());
});

test('rule 1: an entry saved at UTC+13 keeps its day and instant when edited at UTC−8', () => {
  const savedAt = createMoment(Date.parse('2027-01-10T19:00:30Z'), 'Pacific/Auckland');
  const storedEntry = convertFormToMoodEntry({
    id: '1',
    form: createMoodForm({ mood: 4 }),
    storedEntry: null,
    now: savedAt,
  });
  const editedEntry = convertFormToMoodEntry({
    id: '1',
    form: { ...createMoodForm(storedEntry), mood: 2 },
    storedEntry,
    now: createMoment(Date.parse('2027-01-10T22:00:00Z'), 'America/Los_Angeles'),
  });
  expect(editedEntry).toMatchObject({
    localDate: '2027-01-11',
    localTime: '08:00',
    createdAt: savedAt.instant,
  });
});
