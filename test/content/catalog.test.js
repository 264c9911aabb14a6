import captions from '../../frontend/content/captions.json';
import {
  AFFIRMATIONS,
  PROMPTS,
  RESET_SESSION_ID,
  SESSIONS,
  TIMERS,
} from '../../frontend/content/catalog';
import { FOCUSES } from '../../frontend/domain/focus';

const selectKind = (kind) => SESSIONS.filter((session) => session.kind === kind);
const listFocuses = (items) => [...new Set(items.map((item) => item.focus))].sort();
const listSentences = ({ id }) => captions[id].map((caption) => caption.text);
const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

const ALL_FOCUSES = [...FOCUSES].sort();
const GUIDED_SESSIONS = [...selectKind('meditation'), ...selectKind('hypnosis')];

test.each([
  ['sessions and timers', [...SESSIONS, ...TIMERS]],
  ['prompts', PROMPTS],
  ['affirmations', AFFIRMATIONS],
])('the ids of %s are unique', (_, items) => {
  expect(findDuplicates(items.map((item) => item.id))).toEqual([]);
});

describe('sessions', () => {
  test('Reset is first and lasts 300 s', () => {
    expect(SESSIONS[0]).toMatchObject({ id: RESET_SESSION_ID, durationSec: 300 });
  });

  test.each(SESSIONS)('$id has exactly the fields of its kind', (session) => {
    expect(session).toEqual({
      id: expect.stringMatching(/^[a-z-]+$/),
      kind: expect.stringMatching(/^(meditation|hypnosis|subliminal)$/),
      title: expect.any(String),
      description: expect.stringMatching(/^[^.]+\.$/),
      focus: expect.any(String),
      durationSec: expect.any(Number),
      audioFile: `${session.id}.m4a`,
      voiceFile: session.kind === 'subliminal' ? `${session.id}-voice.m4a` : undefined,
      level: expect.stringMatching(/^(any|beginner|experienced)$/),
    });
  });

  test.each([
    ['meditation', 13],
    ['hypnosis', 8],
    ['subliminal', 5],
  ])('the kind %s has at least %i sessions and covers every focus', (kind, minCount) => {
    expect(selectKind(kind).length).toBeGreaterThanOrEqual(minCount);
    expect(listFocuses(selectKind(kind))).toEqual(ALL_FOCUSES);
  });

  test('every focus has a meditation for beginners', () => {
    const sessions = selectKind('meditation').filter(({ level }) => level === 'beginner');

    expect(listFocuses(sessions)).toEqual(ALL_FOCUSES);
  });

  test.each(selectKind('hypnosis'))('$id lasts 8 to 10 minutes', ({ durationSec }) => {
    expect(durationSec).toBeGreaterThanOrEqual(480);
    expect(durationSec).toBeLessThanOrEqual(600);
  });
});

describe('scripts', () => {
  test('no sentence of more than six words appears in two sessions', () => {
    const sentences = SESSIONS.flatMap((session) => [...new Set(listSentences(session))]);

    expect(findDuplicates(sentences.filter((text) => text.split(' ').length > 6))).toEqual([]);
  });

  test.each(selectKind('hypnosis'))(
    'rule 28: $id warns against driving at its start',
    (session) => {
      expect(listSentences(session).slice(0, 2).join(' ')).toMatch(/(never|don't).* while driving/);
    },
  );

  test.each(GUIDED_SESSIONS.filter(({ focus }) => focus === 'sleep'))(
    '$id never asks the listener to wake up',
    (session) => {
      expect(listSentences(session).join(' ')).not.toMatch(/open your eyes|eyes open|wide awake/i);
    },
  );
});

test('rule 28: no text uses the vocabulary of a medical claim', () => {
  const texts = [
    ...SESSIONS.flatMap((session) => [session.title, session.description]),
    ...SESSIONS.flatMap(listSentences),
    ...[...PROMPTS, ...AFFIRMATIONS].map((item) => item.text),
  ];
  const medicalPattern =
    /\b(cure|heals?\b|treat|therap|diagnos|symptom|disorder|clinical|insomnia|depressi|anxiety)/i;

  expect(texts.filter((text) => medicalPattern.test(text))).toEqual([]);
});

describe('prompts and affirmations', () => {
  test('there are at least 60 prompts', () => {
    expect(PROMPTS.length).toBeGreaterThanOrEqual(60);
  });

  test.each(['gratitude', 'checkin', 'reflection'])('%s prompts cover every focus', (kind) => {
    expect(listFocuses(PROMPTS.filter((prompt) => prompt.kind === kind))).toEqual(ALL_FOCUSES);
  });

  test.each(FOCUSES)('the focus %s has at least 20 affirmations', (focus) => {
    expect(AFFIRMATIONS.filter((item) => item.focus === focus).length).toBeGreaterThanOrEqual(20);
  });

  test('no text appears twice', () => {
    expect(findDuplicates([...PROMPTS, ...AFFIRMATIONS].map((item) => item.text))).toEqual([]);
  });
});
