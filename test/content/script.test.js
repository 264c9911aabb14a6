import { parseScript } from '../../tools/audio/script.mjs';
import { toSpeechText } from '../../tools/audio/speech/festival.mjs';
import { layOutSentences } from '../../tools/audio/timeline.mjs';

describe('parseScript', () => {
  const options = { fileName: 'calm.txt', defaultPauseSec: 2 };

  test.each([
    ['Rest.', 2, false],
    ['Rest. [1.5]', 1.5, false],
    ['Rest. [~10]', 10, true],
  ])('reads the pause of "%s"', (line, pauseSec, isPauseFlexible) => {
    expect(parseScript(line, options)).toEqual([{ text: 'Rest.', pauseSec, isPauseFlexible }]);
  });

  test('ignores comments and blank lines', () => {
    expect(parseScript('# Technique\n\nRest.\n', options)).toHaveLength(1);
  });

  test.each(['Rest', 'Rest. [ten]', 'Rest [4] now.', '[4]'])('names the line of "%s"', (line) => {
    expect(() => parseScript(`Begin.\n${line}`, options)).toThrow('calm.txt:2:');
  });

  test('rejects a script without a sentence', () => {
    expect(() => parseScript('# Technique', options)).toThrow('calm.txt contains no sentence.');
  });
});

describe('layOutSentences', () => {
  const sentences = [
    { text: 'One.', speechSec: 1, pauseSec: 2, isPauseFlexible: false },
    { text: 'Two.', speechSec: 1, pauseSec: 10, isPauseFlexible: true },
    { text: 'Three.', speechSec: 1, pauseSec: 99, isPauseFlexible: false },
  ];

  test('stretches only the flexible pauses, so that the last sentence ends at endSec', () => {
    expect(layOutSentences(sentences, { startSec: 5, endSec: 25 }).captions).toEqual([
      { startSec: 5, endSec: 6, text: 'One.' },
      { startSec: 8, endSec: 9, text: 'Two.' },
      { startSec: 24, endSec: 25, text: 'Three.' },
    ]);
  });

  test.each([
    ['long', 9],
    ['short', 26],
  ])('rejects a script that is too %s for its duration', (_, endSec) => {
    expect(() => layOutSentences(sentences, { startSec: 0, endSec })).toThrow(
      'Change the script or durationSec.',
    );
  });
});

describe('toSpeechText', () => {
  test('straightens curly apostrophes', () => {
    expect(toSpeechText('You’re here.')).toBe("You're here.");
  });

  test('stresses "in" only at the end of a phrase', () => {
    expect(toSpeechText('Breathe in, in time.')).toBe('Breathe inn, in time.');
  });

  test('names a character that the voice cannot read', () => {
    expect(() => toSpeechText('A café.')).toThrow('cannot read "é"');
  });
});
