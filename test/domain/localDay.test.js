import fc from 'fast-check';
import { createDateFormatter } from '../../frontend/domain/dateFormatter';
import {
  addDays,
  createMoment,
  getDayNumber,
  getStartOfDay,
  HOUR_MS,
  listDatesEndingOn,
  MINUTE_MS,
  resolveInstant,
} from '../../frontend/domain/localDay';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };
// Includes a half-hour change, a change at midnight, a quarter-hour offset and both extremes.
const timeZones = fc.constantFrom(
  'Europe/London',
  'America/Los_Angeles',
  'Pacific/Auckland',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const instants = fc
  .integer({ min: Date.UTC(2017, 0) / MINUTE_MS, max: Date.UTC(2037, 0) / MINUTE_MS })
  .map((minuteCount) => minuteCount * MINUTE_MS);

test('midnight is 00:00 of the new day', () => {
  expect(createMoment(Date.parse('2027-01-11T11:00:00Z'), 'Pacific/Auckland')).toMatchObject({
    localDate: '2027-01-12',
    localTime: '00:00',
  });
});

test('a fixed offset is accepted as a time zone', () => {
  expect(createMoment(Date.parse('2027-01-11T02:00:00Z'), 'GMT-03:30')).toMatchObject({
    localDate: '2027-01-10',
    localTime: '22:30',
  });
});

test('resolveInstant returns an instant with the same wall clock', () => {
  const property = fc.property(instants, timeZones, (instant, timeZone) => {
    const { localDate, localTime } = createMoment(instant, timeZone);
    const resolvedInstant = resolveInstant(localDate, localTime, timeZone);
    expect(createMoment(resolvedInstant, timeZone)).toMatchObject({ localDate, localTime });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('every instant lies between the start of its day and the start of the next', () => {
  const property = fc.property(instants, timeZones, (instant, timeZone) => {
    const { localDate } = createMoment(instant, timeZone);
    expect(getStartOfDay(localDate, timeZone)).toBeLessThanOrEqual(instant);
    expect(getStartOfDay(addDays(localDate, 1), timeZone)).toBeGreaterThan(instant);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['Europe/London', '2027-03-28', 23],
  ['Europe/London', '2027-10-31', 25],
  ['America/Santiago', '2026-09-06', 23],
  ['Australia/Lord_Howe', '2027-04-04', 24.5],
])('in %s, %s lasts %d hours', (timeZone, localDate, expectedHours) => {
  const durationMs =
    getStartOfDay(addDays(localDate, 1), timeZone) - getStartOfDay(localDate, timeZone);
  expect(durationMs / HOUR_MS).toBe(expectedHours);
});

test.each([
  ['skipped', '2027-03-28', '2027-03-28T01:30:00Z'],
  ['repeated', '2027-10-31', '2027-10-31T00:30:00Z'],
])('the %s 01:30 of %s in London resolves to %s', (_kind, localDate, expectedTime) => {
  expect(resolveInstant(localDate, '01:30', 'Europe/London')).toBe(Date.parse(expectedTime));
});

test.each([
  ['2027-03-28T23:30:00Z', '2027-03-23'],
  ['2027-11-01T00:30:00Z', '2027-10-26'],
])(
  'rule 3: at %s, 00:30 after a clock change, 7 consecutive dates start on %s',
  (isoTime, firstDate) => {
    const { localDate } = createMoment(Date.parse(isoTime), 'Europe/London');
    const offsets = listDatesEndingOn(localDate, 7).map(
      (date) => getDayNumber(date) - getDayNumber(firstDate),
    );
    expect(offsets).toEqual([0, 1, 2, 3, 4, 5, 6]);
  },
);

test.each([
  ['en-US', false, /^7:40\sPM$/],
  ['en-US', true, /^19:40$/],
  ['de-DE', null, /^19:40$/],
])('rule 5: times follow %s with uses24HourClock %s', (languageTag, uses24HourClock, expected) => {
  expect(createDateFormatter({ languageTag, uses24HourClock }).formatTime('19:40')).toMatch(
    expected,
  );
});

test('rule 5: dates follow the locale', () => {
  const formatter = createDateFormatter({ languageTag: 'de-DE', uses24HourClock: true });
  expect(formatter.formatLongDate('2027-01-11')).toBe('Montag, 11. Januar');
});
