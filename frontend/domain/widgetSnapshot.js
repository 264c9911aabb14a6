import { selectDailyAffirmation } from './affirmation';
import { addDays, getStartOfDay } from './localDay';

/** The last day stays on the widget indefinitely, so its streak must be 0: at least 3 days. */
const SNAPSHOT_DAY_COUNT = 7;

/**
 * Builds what the widgets show today and on each following day, if the app stays closed.
 * summary is Today's. The result holds bundled text and the streak, never a journal or mood.
 */
export function buildWidgetSnapshot({ summary, affirmations, timeZone }) {
  const { focus, localDate, streak, hasPracticedToday, suggestion } = summary;
  const lastStreakDate = hasPracticedToday ? addDays(localDate, 1) : localDate;
  return {
    focus,
    sessionId: suggestion.session.id,
    sessionTitle: suggestion.session.title,
    days: Array.from({ length: SNAPSHOT_DAY_COUNT }, (_, index) => {
      const date = addDays(localDate, index);
      return {
        startsAt: getStartOfDay(date, timeZone),
        streak: date <= lastStreakDate ? streak : 0,
        affirmation: selectDailyAffirmation(affirmations, focus, date).text,
      };
    }),
  };
}

export function findSnapshotDay({ days }, instant) {
  return days.findLast((day) => day.startsAt <= instant) ?? days[0];
}
