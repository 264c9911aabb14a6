import { createMoment } from '../../frontend/domain/localDay';

/** Stands still until a test moves it. Starts on a Monday evening in London. */
export function createFakeClock(
  isoTime = '2027-01-11T19:40:00Z',
  initialTimeZone = 'Europe/London',
) {
  let instant = Date.parse(isoTime);
  let timeZone = initialTimeZone;
  return {
    getMoment: () => createMoment(instant, timeZone),
    setTime(newIsoTime) {
      instant = Date.parse(newIsoTime);
    },
    advanceTime(durationMs) {
      instant += durationMs;
    },
    setTimeZone(newTimeZone) {
      timeZone = newTimeZone;
    },
  };
}
