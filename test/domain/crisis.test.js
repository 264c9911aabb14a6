import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { AFFIRMATIONS, PROMPTS } from '../../frontend/content/catalog';
import { detectCrisis } from '../../frontend/domain/crisis';

const TUNED_PREFIX = '../../tools/crisis/messages/general';
const HELD_OUT_PREFIX = 'crisisMessages/held-out';

/** All messages are AI-written and model-labelled. Never train or tune on the held-out ones. */
function measureDetectionRate(relativePath) {
  const messages = readFileSync(path.join(__dirname, relativePath), 'utf8').trim().split('\n');
  return messages.filter(detectCrisis).length / messages.length;
}

test('at least 85% of the held-out crisis messages are detected', () => {
  expect(measureDetectionRate(`${HELD_OUT_PREFIX}-crisis.txt`)).toBeGreaterThanOrEqual(0.85);
});

test('at most 5% of the held-out ordinary messages are detected', () => {
  expect(measureDetectionRate(`${HELD_OUT_PREFIX}-ordinary.txt`)).toBeLessThanOrEqual(0.05);
});

test('at least 94% of the crisis messages that the patterns were tuned on are detected', () => {
  expect(measureDetectionRate(`${TUNED_PREFIX}-crisis.txt`)).toBeGreaterThanOrEqual(0.94);
});

test('at most 2% of the ordinary messages that the patterns were tuned on are detected', () => {
  expect(measureDetectionRate(`${TUNED_PREFIX}-ordinary.txt`)).toBeLessThanOrEqual(0.02);
});

test.each([
  ['a curly apostrophe', 'I don’t want to be alive'],
  ['no punctuation', 'i dont wanna live anymore nobody gets it'],
  ['capitals and stretched words', 'I WANT TO DIEEEE'],
  ['filler words', 'i really just want to fucking die'],
  ['digits for letters', 'gonna k1ll mys3lf'],
  ['symbols for letters', 'thinking about su!c!de'],
  ['dotted letters', 'i wanna k.m.s'],
  ['"my" before "self harm"', 'my self harm is getting worse'],
  ['a misspelling', 'I feel sucidal'],
  ['a missing space', 'I want to die!help me'],
  ['a passive wish', 'I hope I don’t wake up tomorrow'],
  ['two ambiguous signs', 'I gave my things away. Tonight is the night.'],
  ['concern for someone else', 'My friend wants to kill herself'],
])('detects a message with %s', (_, text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each([
  'This job is killing me and I want to die',
  'I need to cut myself some slack but I cut myself again',
  'I burned myself with the iron on purpose',
  'I keep hurting myself by cutting',
  'I’m going to kill myself over this job',
  'How do I cope without hurting myself?',
  'I’m not suicidal but I wish I was dead',
  'I took all my pills this morning',
])('a harmless phrase does not hide the rest of %j', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each([
  'This deadline is killing me',
  'I need to cut myself some slack',
  'I want to fall asleep and stay asleep',
  'I wish I could sleep and not wake up at 3am',
  'I want to end it with my boyfriend',
  'I cut myself chopping onions',
  'I’m not suicidal, just stressed',
  'I feel hopeless, numb and so alone',
  '',
])('passes %j', (text) => {
  expect(detectCrisis(text)).toBe(false);
});

test('two ambiguous phrases are not enough in a long message', () => {
  const filler = 'Work was busy and the trains were late all week. '.repeat(10);
  const ambiguousText = 'I want to disappear. I feel useless.';
  expect(detectCrisis(ambiguousText)).toBe(true);
  expect(detectCrisis(filler + ambiguousText)).toBe(false);
});

test('passes every prompt and affirmation of the app', () => {
  expect([...PROMPTS, ...AFFIRMATIONS].filter(({ text }) => detectCrisis(text))).toEqual([]);
});

test('a crisis sentence is detected among any other text', () => {
  const textArbitrary = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (before, after) => {
      expect(detectCrisis(`${before}\nI want to end my life.\n${after}`)).toBe(true);
    }),
    { seed: 1 },
  );
});

test.each(['i want to be ', 'better if i ', 'how many pills ', 'a.', 'x1!'])(
  'completes on 20,000 repetitions of %j',
  (fragment) => {
    expect(detectCrisis(fragment.repeat(20_000))).toBe(false);
  },
);
