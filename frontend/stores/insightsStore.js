import { createStore } from 'zustand';
import { findSession } from '../content/catalog';
import { listBadges } from '../database/badgeRepository';
import {
  findFirstEntryDate,
  listEntryDaysBetween,
  listMoodSamplesBetween,
  listSessionSummaries,
  summarizeMoodsBetween,
} from '../database/insightsRepository';
import { listSessionLogsBetween } from '../database/sessionLogRepository';
import { listTags } from '../database/tagRepository';
import { BADGES } from '../domain/badges';
import { getMonth, getMonthBounds } from '../domain/calendar';
import { computeInsights, createRange } from '../domain/insights';
import { createMoment } from '../domain/localDay';
import { rankSessionEffects } from '../domain/sessionEffects';
import { createStoreHook } from './context';
import { loadBadgeProgress } from './progress';

export const useInsightsStore = createStoreHook('insights');

const INITIAL_STATE = {
  dayCount: 30,
  /** The month that the user paged to, or null to follow the current month. */
  selectedMonth: null,
  /** These four are null until the first load has finished. */
  insights: null,
  sessionEffects: null,
  calendar: null,
  badges: null,
  error: null,
};

async function loadRangeInsights(connection, range) {
  const { startDate, endDate, previousStartDate, previousEndDate, weekStartDates } = range;
  return computeInsights({
    range,
    moodEntries: await listMoodSamplesBetween(connection, startDate, endDate),
    previousSummary: await summarizeMoodsBetween(connection, previousStartDate, previousEndDate),
    sessionLogs: await listSessionLogsBetween(connection, weekStartDates[0], endDate),
    tags: await listTags(connection),
  });
}

/** firstMonth is null when there are no entries. */
async function loadCalendar(connection, month) {
  const { startDate, endDate } = getMonthBounds(month);
  const firstDate = await findFirstEntryDate(connection);
  return {
    month,
    firstMonth: firstDate && getMonth(firstDate),
    days: await listEntryDaysBetween(connection, startDate, endDate),
  };
}

/** Every badge, with unlockedDate (null while locked) and its progress toward target. */
async function loadBadges(connection, { localDate, timeZone }) {
  const unlockedBadges = await listBadges(connection);
  const hasLockedBadge = unlockedBadges.length < BADGES.length;
  const progress = hasLockedBadge ? await loadBadgeProgress(connection, localDate) : null;
  return BADGES.map((badge) => {
    const unlockedBadge = unlockedBadges.find(({ code }) => code === badge.code);
    if (!unlockedBadge) {
      return {
        ...badge,
        unlockedDate: null,
        progress: Math.min(progress[badge.metric], badge.target),
      };
    }
    const unlockedDate = createMoment(unlockedBadge.unlockedAt, timeZone).localDate;
    return { ...badge, unlockedDate, progress: badge.target };
  });
}

export function createInsightsStore({ database, services, events }) {
  // Database tasks finish in the order of their calls, so the latest selection is applied last.
  async function loadState(task) {
    try {
      store.setState({ ...(await database.read(task)), error: null });
    } catch (error) {
      store.setState({ error });
    }
  }

  const store = createStore((set, get) => ({
    ...INITIAL_STATE,

    /** Loads everything on the Insights screen. A failure is stored in error. */
    loadInsights(dayCount = get().dayCount) {
      set({ dayCount });
      const moment = services.clock.getMoment();
      const { firstWeekday } = services.locale.getPreferences();
      const range = createRange(moment.localDate, dayCount, firstWeekday);
      const month = get().selectedMonth ?? getMonth(moment.localDate);
      return loadState(async (connection) => ({
        insights: await loadRangeInsights(connection, range),
        sessionEffects: rankSessionEffects(await listSessionSummaries(connection), findSession),
        calendar: await loadCalendar(connection, month),
        badges: await loadBadges(connection, moment),
      }));
    },

    selectMonth(month) {
      const isCurrentMonth = month === getMonth(services.clock.getMoment().localDate);
      set({ selectedMonth: isCurrentMonth ? null : month });
      return loadState(async (connection) => ({ calendar: await loadCalendar(connection, month) }));
    },
  }));

  events.subscribe('dataDeleting', () => store.setState(INITIAL_STATE));
  return store;
}
