import { addDays } from './localDay';

export const MIN_COUNTED_SEC = 60;

export function isCountedSession(listenedSec) {
  return listenedSec >= MIN_COUNTED_SEC;
}

export function computeMindfulMinutes(listenedSec) {
  return Math.floor(listenedSec / 60);
}

/** Each session is rounded down separately, so a total equals the sum of the figures shown. */
export function sumMindfulMinutes(sessionLogs) {
  return sessionLogs.reduce((total, log) => total + computeMindfulMinutes(log.listenedSec), 0);
}

/** Counts the consecutive practice dates that end on todayDate or on the day before. */
export function computeStreak(practiceDates, todayDate) {
  const dateSet = new Set(practiceDates);
  let date = dateSet.has(todayDate) ? todayDate : addDays(todayDate, -1);
  let streak = 0;
  while (dateSet.has(date)) {
    streak += 1;
    date = addDays(date, -1);
  }
  return streak;
}
