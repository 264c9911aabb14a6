import fc from 'fast-check';
import { AFFIRMATIONS } from '../../frontend/content/catalog';
import { selectDailyAffirmation } from '../../frontend/domain/affirmation';
import { FOCUSES } from '../../frontend/domain/focus';
import { addDays, listDatesEndingOn } from '../../frontend/domain/localDay';
import {
  computeMindfulMinutes,
  computeStreak,
  isCountedSession,
} from '../../frontend/domain/practice';

const MONDAY = '2027-01-11';
const dates = fc.integer({ min: -2000, max: 2000 }).map((offset) => addDays(MONDAY, offset));

test('a session counts from 60 seconds', () => {
  expect([59, 60].map(isCountedSession)).toEqual([false, true]);
});

test('mindful minutes round down', () => {
  expect([70, 119, 300].map(computeMindfulMinutes)).toEqual([1, 1, 5]);
});

test.each([
  ['2027-01-11', 1],
  ['2027-01-12', 1],
  ['2027-01-13', 0],
])('rule 2: a Monday session gives, on %s, streak %i', (todayDate, expectedStreak) => {
  expect(computeStreak([MONDAY], todayDate)).toBe(expectedStreak);
});

test('the streak is the length of the latest run, whatever precedes the gap', () => {
  const property = fc.property(
    dates,
    fc.integer({ min: 1, max: 400 }),
    fc.array(fc.nat(50)),
    (todayDate, runLength, olderOffsets) => {
      const olderDates = olderOffsets.map((offset) => addDays(todayDate, -runLength - 1 - offset));
      expect(
        computeStreak([...olderDates, ...listDatesEndingOn(todayDate, runLength)], todayDate),
      ).toBe(runLength);
    },
  );
  fc.assert(property, { seed: 2 });
});

test('no affirmation repeats until its focus’s set is used up', () => {
  const property = fc.property(dates, fc.constantFrom(...FOCUSES), (endDate, focus) => {
    const expected = AFFIRMATIONS.filter((affirmation) => affirmation.focus === focus);
    const shown = listDatesEndingOn(endDate, expected.length).map((date) =>
      selectDailyAffirmation(AFFIRMATIONS, focus, date),
    );
    expect(new Set(shown)).toEqual(new Set(expected));
  });
  fc.assert(property, { seed: 3 });
});
