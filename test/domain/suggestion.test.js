import { createMoment } from '../../frontend/domain/localDay';
import { suggestSession } from '../../frontend/domain/suggestion';

const SESSIONS = [
  { id: 'meditation', kind: 'meditation', focus: 'stress', level: 'any' },
  { id: 'advanced', kind: 'meditation', focus: 'stress', level: 'experienced' },
  { id: 'hypnosis', kind: 'hypnosis', focus: 'stress', level: 'any' },
  { id: 'other-focus', kind: 'hypnosis', focus: 'sleep', level: 'any' },
];

function createSummary(sessionId, fields) {
  const defaults = { playCount: 3, lastPlayedDate: '2027-01-01', pairCount: 0 };
  return { sessionId, ...defaults, averageMoodChange: null, ...fields };
}

function getSuggestion(localTime, inputs) {
  const { session, reason } = suggestSession({
    sessions: SESSIONS,
    focus: 'stress',
    moment: createMoment(Date.parse(`2027-01-11T${localTime}Z`), 'UTC'),
    latestMood: null,
    sessionSummaries: [],
    ...inputs,
  });
  return { id: session.id, reason };
}

test('the morning suggests a meditation that suits a beginner', () => {
  expect(getSuggestion('08:00')).toEqual({ id: 'meditation', reason: 'To start your day' });
});

test('the evening suggests winding down', () => {
  expect(getSuggestion('21:00')).toEqual({ id: 'hypnosis', reason: 'To wind down' });
});

test('a low mood outweighs the time of day', () => {
  expect(getSuggestion('21:00', { latestMood: 2 })).toEqual({
    id: 'meditation',
    reason: 'Gentle on a hard day',
  });
});

test('a session that goes with a better mood outweighs the time of day', () => {
  const sessionSummaries = [createSummary('hypnosis', { pairCount: 3, averageMoodChange: 1 })];
  expect(getSuggestion('08:00', { sessionSummaries })).toEqual({
    id: 'hypnosis',
    reason: 'Goes with better moods',
  });
});

test('a mood change from two pairs is ignored', () => {
  const sessionSummaries = [createSummary('hypnosis', { pairCount: 2, averageMoodChange: 2 })];
  expect(getSuggestion('08:00', { sessionSummaries }).id).toBe('meditation');
});

test('a session that goes with a lower mood is avoided', () => {
  const sessionSummaries = [createSummary('meditation', { pairCount: 3, averageMoodChange: -1 })];
  expect(getSuggestion('08:00', { sessionSummaries }).id).toBe('hypnosis');
});

test('a session played today gives way to another', () => {
  const sessionSummaries = [
    createSummary('meditation', {
      lastPlayedDate: '2027-01-11',
      pairCount: 3,
      averageMoodChange: 2,
    }),
  ];
  expect(getSuggestion('08:00', { sessionSummaries })).toEqual({
    id: 'hypnosis',
    reason: 'For a change',
  });
});

test('an experienced session is suggested after ten plays', () => {
  const sessionSummaries = [createSummary('meditation', { playCount: 10 })];
  expect(getSuggestion('08:00', { sessionSummaries }).id).toBe('advanced');
});

test('a helpful session of another focus is not suggested', () => {
  const sessionSummaries = [createSummary('other-focus', { pairCount: 9, averageMoodChange: 3 })];
  expect(getSuggestion('21:00', { sessionSummaries }).id).toBe('hypnosis');
});
