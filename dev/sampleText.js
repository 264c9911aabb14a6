/** AI-written fragments from which sample entries are assembled. */

/** effect shifts the mood of the entries that have the tag. */
export const SAMPLE_TAGS = [
  { name: 'Walk', probability: 0.3, effect: 1 },
  { name: 'Friends', probability: 0.22, effect: 0.8 },
  { name: 'Reading', probability: 0.18, effect: 0.4 },
  { name: 'Family', probability: 0.15, effect: 0.3 },
  { name: 'Coffee', probability: 0.2, effect: 0 },
  { name: 'Work', probability: 0.3, effect: -0.3 },
  { name: 'Late night', probability: 0.14, effect: -0.7 },
  { name: 'Deadline', probability: 0.16, effect: -1.1 },
];

export const SAMPLE_TITLES = [
  'The long way home',
  'Slow morning',
  'After the meeting',
  'Small wins',
  'Rain all afternoon',
  'A call I kept putting off',
  'Notes before bed',
  null,
];

export const SAMPLE_SENTENCES = [
  'Took the path by the river and left my phone in my pocket.',
  'The meeting ran long, and I noticed how tight my shoulders were.',
  'Pancakes, a slow morning, and a call from my sister.',
  'Not much to report, and that is fine.',
  'I said no to one more task and nothing fell apart.',
  'Met Zoë at the café and we talked until they closed.',
  'Woke before the alarm and listened to the rain for a while.',
  'I keep replaying what I should have said.',
  'Finished the chapter I had been avoiding for a week.',
  'The train was late, so I watched the light change over the fields.',
  'Cooked something new and only burned the onions a little.',
  'Tomorrow I would like to start before I feel ready.',
  'There was too much on the list, so I picked two things.',
  'Ten slow breaths in the stairwell helped more than I expected.',
];

export const SAMPLE_GRATITUDE = [
  'Sun on the way home',
  'A message from an old friend',
  'Clean sheets',
  'Soup that was still warm',
  'Someone held the door',
  'An hour with nothing planned',
];
