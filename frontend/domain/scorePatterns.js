/**
 * Compares the happiness score between groups of days or of entries. A group is
 * {key, sampleSize, averageScore}; averageScore is null when sampleSize is 0.
 */
import { DAYS_PER_WEEK } from './calendar';
import { getDayPeriod, getWeekday } from './localDay';
import { computeMean, groupItems } from './statistics';

/** Days with practice, and also days without. */
const MIN_PRACTICE_GROUP_DAY_COUNT = 3;
export const MIN_WEEKDAY_TOTAL_DAY_COUNT = 14;
const MIN_WEEKDAY_GROUP_DAY_COUNT = 2;
/** Entries in each of two periods of the day. */
export const MIN_PERIOD_GROUP_ENTRY_COUNT = 3;
/** A group that leads the lowest one by fewer points is not reported as the highest. */
const MIN_CLEAR_SCORE_DIFFERENCE = 3;

const DAY_PERIODS = ['morning', 'afternoon', 'evening', 'night'];

function buildGroups(keys, samples, getKey) {
  const samplesByKey = groupItems(samples, getKey);
  return keys.map((key) => {
    const scores = (samplesByKey.get(key) ?? []).map((sample) => sample.score);
    return { key, sampleSize: scores.length, averageScore: computeMean(scores) };
  });
}

/** Lists the groups that share the highest rounded score, or none if the difference is unclear. */
function findHighestGroups(groups, minSampleSize) {
  const eligibleGroups = groups.filter((group) => group.sampleSize >= minSampleSize);
  const scores = eligibleGroups.map((group) => Math.round(group.averageScore));
  const highestScore = Math.max(...scores);
  if (highestScore - Math.min(...scores) < MIN_CLEAR_SCORE_DIFFERENCE) return [];
  return eligibleGroups.filter((_, index) => scores[index] === highestScore);
}

/** loggedDays are the days with a mood, as {localDate, score}. */
export function compareByPractice(loggedDays, sessionLogs) {
  const practiceDates = new Set(sessionLogs.map((log) => log.localDate));
  const groups = buildGroups(['practice', 'rest'], loggedDays, (day) =>
    practiceDates.has(day.localDate) ? 'practice' : 'rest',
  );
  const [missingPracticeDayCount, missingRestDayCount] = groups.map((group) =>
    Math.max(0, MIN_PRACTICE_GROUP_DAY_COUNT - group.sampleSize),
  );
  return {
    groups,
    highestGroups: findHighestGroups(groups, MIN_PRACTICE_GROUP_DAY_COUNT),
    hasResult: missingPracticeDayCount === 0 && missingRestDayCount === 0,
    missingPracticeDayCount,
    missingRestDayCount,
  };
}

export function compareByWeekday(loggedDays, firstWeekday) {
  const weekdays = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
  const groups = buildGroups(weekdays, loggedDays, (day) => getWeekday(day.localDate));
  const missingDayCount = Math.max(0, MIN_WEEKDAY_TOTAL_DAY_COUNT - loggedDays.length);
  return {
    groups,
    highestGroups: findHighestGroups(groups, MIN_WEEKDAY_GROUP_DAY_COUNT),
    hasResult: missingDayCount === 0,
    missingDayCount,
  };
}

export function compareByDayPeriod(moodEntries) {
  const groups = buildGroups(DAY_PERIODS, moodEntries, (entry) => getDayPeriod(entry.localTime));
  const eligibleGroups = groups.filter((group) => group.sampleSize >= MIN_PERIOD_GROUP_ENTRY_COUNT);
  return {
    groups,
    highestGroups: findHighestGroups(groups, MIN_PERIOD_GROUP_ENTRY_COUNT),
    hasResult: eligibleGroups.length >= 2,
  };
}
