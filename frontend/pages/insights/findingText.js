/** The wording of findings. They describe what occurs together and never claim a cause. */
import { MOOD_LABELS } from '../../domain/mood';
import {
  MIN_PERIOD_GROUP_ENTRY_COUNT,
  MIN_WEEKDAY_TOTAL_DAY_COUNT,
} from '../../domain/scorePatterns';
import { MIN_TAG_USE_COUNT } from '../../domain/tagImpact';
import { formatCount } from '../../domain/text';

export function formatSigned(value, fractionDigitCount) {
  const magnitude = Math.abs(value).toFixed(fractionDigitCount);
  if (Number(magnitude) === 0) return magnitude;
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

export function formatMood(mood) {
  return `${MOOD_LABELS[Math.round(mood)]} (${mood.toFixed(1)})`;
}

export function describeSample({ summary, loggedDayCount }) {
  return `${formatCount(summary.entryCount, 'mood')} on ${formatCount(loggedDayCount, 'day')}`;
}

/** Compares the values as displayed, so that the text never reads "3.5, up from 3.5". */
export function describeTrend(value, previousValue, fractionDigitCount) {
  const text = value.toFixed(fractionDigitCount);
  if (previousValue === undefined) return text;
  const previousText = previousValue.toFixed(fractionDigitCount);
  if (text === previousText) return `${text}, holding steady`;
  return `${text}, ${value > previousValue ? 'up' : 'down'} from ${previousText}`;
}

export function describeMissingMoods(missingEntryCount) {
  return `Log ${formatCount(missingEntryCount, 'more mood')} to see patterns`;
}

/** A chart's text alternative: every point that has a value. */
export function describePoints(chartName, points) {
  const sentences = points
    .filter((point) => point.value !== null)
    .map((point) => `${point.title}: ${point.detail}.`);
  return [`${chartName}.`, ...sentences].join(' ');
}

/** The text alternative for a chart of days, which can have too many points to read out. */
export function describeExtremes(chartName, points) {
  const sortedPoints = points
    .filter((point) => point.value !== null)
    .sort((a, b) => b.value - a.value);
  if (sortedPoints.length <= 7) return describePoints(chartName, points);
  const [highest, lowest] = [sortedPoints[0], sortedPoints.at(-1)];
  return describePoints(chartName, [
    { ...highest, title: `Highest on ${highest.title}` },
    { ...lowest, title: `Lowest on ${lowest.title}` },
  ]);
}

function describeMissingPracticeDays({ missingPracticeDayCount, missingRestDayCount }) {
  const parts = [
    missingPracticeDayCount > 0 &&
      `${formatCount(missingPracticeDayCount, 'more day')} of practice`,
    missingRestDayCount > 0 && `${formatCount(missingRestDayCount, 'more day')} of rest`,
  ];
  return `Needs moods from ${parts.filter(Boolean).join(' and ')}.`;
}

/** Lists what each finding below its minimum sample still needs. */
export function listPendingFindings({ range, tags, practice, weekdays, dayPeriods, emotions }) {
  return [
    // Below the minimum entry count, the tag card itself says what is missing.
    tags.missingEntryCount === 0 &&
      !tags.hasResult && {
        icon: 'tag-outline',
        title: 'Tags',
        message: `Add the same tag to ${MIN_TAG_USE_COUNT} moods.`,
      },
    !practice.hasResult && {
      icon: 'meditation',
      title: 'Practice days',
      message: describeMissingPracticeDays(practice),
    },
    !weekdays.hasResult && {
      icon: 'calendar-week',
      title: 'Weekdays',
      message:
        range.dayCount < MIN_WEEKDAY_TOTAL_DAY_COUNT
          ? `Needs ${MIN_WEEKDAY_TOTAL_DAY_COUNT} days of moods. Choose a longer range.`
          : `Log a mood on ${formatCount(weekdays.missingDayCount, 'more day')}.`,
    },
    !dayPeriods.hasResult && {
      icon: 'weather-sunset',
      title: 'Time of day',
      message: `Log ${MIN_PERIOD_GROUP_ENTRY_COUNT} moods in each of two parts of the day.`,
    },
    !emotions.hasResult && {
      icon: 'emoticon-outline',
      title: 'Emotions',
      message: `Add emotions to ${formatCount(emotions.missingEntryCount, 'more mood')}.`,
    },
  ].filter(Boolean);
}
