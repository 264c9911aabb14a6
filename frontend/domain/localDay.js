/**
 * The single definition of a local day.
 *
 * An instant is epoch milliseconds, a localDate is "YYYY-MM-DD" and a localTime is "HH:MM".
 * The time zone is always a parameter, because Hermes can cache the system zone until restart.
 * Date arithmetic runs in UTC, where every day has 24 hours.
 *
 * @typedef {{instant: number, localDate: string, localTime: string, timeZone: string}} Moment
 */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const formattersByTimeZone = new Map();

function getWallClockFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}

/** Android can report a fixed offset such as "GMT+08:00", which Intl rejects as a time zone. */
function readWallClock(instant, timeZone) {
  const offset = /^GMT([+-]\d\d:\d\d)$/.exec(timeZone)?.[1];
  if (!offset) return getWallClockFormatter(timeZone).format(instant);
  return getWallClockFormatter('UTC').format(instant - Date.parse(`1970-01-01T00:00:00${offset}`));
}

/** @returns {Moment} */
export function createMoment(instant, timeZone) {
  const [month, day, year, hour, minute] = readWallClock(instant, timeZone).match(/\d+/g);
  return {
    instant,
    localDate: `${year}-${month}-${day}`,
    localTime: `${hour}:${minute}`,
    timeZone,
  };
}

/** Interprets a wall-clock reading as if it were UTC. */
export function parseAsUtc(localDate, localTime = '00:00') {
  return Date.parse(`${localDate}T${localTime}:00Z`);
}

function getUtcOffsetMs(instant, timeZone) {
  const { localDate, localTime } = createMoment(instant, timeZone);
  return parseAsUtc(localDate, localTime) - instant;
}

/**
 * Converts a wall-clock reading to an instant. A repeated time resolves to its first occurrence,
 * and a skipped time moves forward by the length of the daylight-saving gap.
 */
export function resolveInstant(localDate, localTime, timeZone) {
  const wallClock = parseAsUtc(localDate, localTime);
  const offsetBefore = getUtcOffsetMs(wallClock - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMs(wallClock + DAY_MS, timeZone);
  const isValidOffset = (offset) => getUtcOffsetMs(wallClock - offset, timeZone) === offset;
  const isAfterTransition =
    offsetBefore !== offsetAfter && !isValidOffset(offsetBefore) && isValidOffset(offsetAfter);
  return wallClock - (isAfterTransition ? offsetAfter : offsetBefore);
}

export function addDays(localDate, dayCount) {
  return new Date(parseAsUtc(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Days since 1970-01-01. */
export function getDayNumber(localDate) {
  return parseAsUtc(localDate) / DAY_MS;
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(localDate) {
  return new Date(parseAsUtc(localDate)).getUTCDay();
}

/** Lists dayCount consecutive dates in ascending order, ending with endDate. */
export function listDatesEndingOn(endDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(endDate, index - dayCount + 1));
}

export function getStartOfDay(localDate, timeZone) {
  return resolveInstant(localDate, '00:00', timeZone);
}

/** @returns {'morning' | 'afternoon' | 'evening' | 'night'} */
export function getDayPeriod(localTime) {
  if (localTime < '05:00' || localTime >= '22:00') return 'night';
  if (localTime < '12:00') return 'morning';
  return localTime < '17:00' ? 'afternoon' : 'evening';
}
