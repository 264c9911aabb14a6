import { findCaptionText, formatTrackTime } from '../../frontend/domain/captions';

const CAPTIONS = [
  { startSec: 5, endSec: 8, text: 'Breathe in.' },
  { startSec: 9, endSec: 11, text: 'Breathe out.' },
];

test.each([
  ['before the first sentence', 4, null],
  ['during a sentence', 5, 'Breathe in.'],
  ['when the next sentence starts', 9, 'Breathe out.'],
  ['just after a sentence', 12, 'Breathe out.'],
  ['in a long silence', 30, null],
])('the caption %s', (_, positionSec, expectedText) => {
  expect(findCaptionText(CAPTIONS, positionSec)).toBe(expectedText);
});

test('track time pads the seconds only', () => {
  expect([0, 62, 1800].map(formatTrackTime)).toEqual(['0:00', '1:02', '30:00']);
});
