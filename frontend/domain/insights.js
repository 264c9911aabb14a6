import { DAYS_PER_WEEK, listWeekStarts } from './calendar';
import { addDays, listDatesEndingOn } from './localDay';
import { MOODS } from './mood';
import { sumMindfulMinutes } from './practice';
import { compareByDayPeriod, compareByPractice, compareByWeekday } from './scorePatterns';
import { computeMean, groupItems } from './statistics';
import { rankTags } from './tagImpact';

export const RANGE_DAY_COUNTS = [7, 30, 90];
/** Entries in the range, and also in the one before it, for their means to be compared. */
const MIN_TREND_ENTRY_COUNT = 3;
const MIN_EMOTION_ENTRY_COUNT = 5;
const LISTED_EMOTION_COUNT = 5;
/** The 7-day range overlaps at most two weeks, which are too few bars to show a trend. */
const MIN_CHARTED_WEEK_COUNT = 4;

/**
 * The dayCount dates that end on todayDate, the equally long range before them, and the whole
 * weeks that cover them. All dates are inclusive.
 */
export function createRange(todayDate, dayCount, firstWeekday) {
  const startDate = addDays(todayDate, 1 - dayCount);
  const minWeekDayCount = (MIN_CHARTED_WEEK_COUNT - 1) * DAYS_PER_WEEK + 1;
  const weeksStartDate = addDays(todayDate, 1 - Math.max(dayCount, minWeekDayCount));
  return {
    dayCount,
    firstWeekday,
    startDate,
    endDate: todayDate,
    previousStartDate: addDays(startDate, -dayCount),
    previousEndDate: addDays(startDate, -1),
    weekStartDates: listWeekStarts(weeksStartDate, todayDate, firstWeekday),
  };
}

/** mood and score are means, and null when there are no entries. */
export function summarizeMoodEntries(moodEntries) {
  return {
    entryCount: moodEntries.length,
    mood: computeMean(moodEntries.map((entry) => entry.mood)),
    score: computeMean(moodEntries.map((entry) => entry.score)),
  };
}

function summarizeDays(moodEntries, { endDate, dayCount }) {
  const entriesByDate = groupItems(moodEntries, (entry) => entry.localDate);
  return listDatesEndingOn(endDate, dayCount).map((localDate) => ({
    localDate,
    ...summarizeMoodEntries(entriesByDate.get(localDate) ?? []),
  }));
}

function summarizeWeeks(sessionLogs, weekStartDates) {
  return weekStartDates.map((startDate) => {
    const endDate = addDays(startDate, DAYS_PER_WEEK - 1);
    const logs = sessionLogs.filter(
      (log) => log.localDate >= startDate && log.localDate <= endDate,
    );
    return { startDate, endDate, sessionCount: logs.length, minutes: sumMindfulMinutes(logs) };
  });
}

function countMoods(moodEntries) {
  const entriesByMood = groupItems(moodEntries, (entry) => entry.mood);
  return MOODS.map((mood) => ({ mood, entryCount: entriesByMood.get(mood)?.length ?? 0 }));
}

function rankEmotions(moodEntries) {
  const entries = moodEntries.filter((entry) => entry.emotions.length > 0);
  const uses = entries.flatMap(({ emotions, mood }) =>
    emotions.map((emotion) => ({ emotion, mood })),
  );
  const ranked = [...groupItems(uses, (use) => use.emotion)]
    .map(([emotion, emotionUses]) => ({
      emotion,
      entryCount: emotionUses.length,
      mood: computeMean(emotionUses.map((use) => use.mood)),
    }))
    .sort((a, b) => b.entryCount - a.entryCount || (a.emotion < b.emotion ? -1 : 1));
  const missingEntryCount = Math.max(0, MIN_EMOTION_ENTRY_COUNT - entries.length);
  return {
    ranked: ranked.slice(0, LISTED_EMOTION_COUNT),
    entryCount: entries.length,
    hasResult: missingEntryCount === 0,
    missingEntryCount,
  };
}

/**
 * Computes every statistic that depends on the range. moodEntries are those in the range,
 * previousSummary is summarizeMoodEntries of the range before it, and sessionLogs cover
 * range.weekStartDates. A finding with hasResult false is below its minimum sample.
 */
export function computeInsights({ range, moodEntries, previousSummary, sessionLogs, tags }) {
  const days = summarizeDays(moodEntries, range);
  const loggedDays = days.filter((day) => day.entryCount > 0);
  const hasTrend =
    Math.min(moodEntries.length, previousSummary.entryCount) >= MIN_TREND_ENTRY_COUNT;
  return {
    range,
    days,
    loggedDayCount: loggedDays.length,
    summary: summarizeMoodEntries(moodEntries),
    previousSummary: hasTrend ? previousSummary : null,
    moodCounts: countMoods(moodEntries),
    weeks: summarizeWeeks(sessionLogs, range.weekStartDates),
    tags: rankTags(moodEntries, tags),
    practice: compareByPractice(loggedDays, sessionLogs),
    weekdays: compareByWeekday(loggedDays, range.firstWeekday),
    dayPeriods: compareByDayPeriod(moodEntries),
    emotions: rankEmotions(moodEntries),
  };
}
