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

/** Every badge, with unlockedAt (null while locked) and its progress toward target. */
async function loadBadges(connection, todayDate) {
  const unlockedBadges = await listBadges(connection);
  const hasLockedBadge = unlockedBadges.length < BADGES.length;
  const progress = hasLockedBadge ? await loadBadgeProgress(connection, todayDate) : null;
  return BADGES.map((badge) => {
    const unlockedAt = unlockedBadges.find(({ code }) => code === badge.code)?.unlockedAt ?? null;
    const value = unlockedAt === null ? progress[badge.metric] : badge.target;
    return { ...badge, unlockedAt, progress: Math.min(value, badge.target) };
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

  function createCurrentRange(dayCount) {
    const { firstWeekday } = services.locale.getPreferences();
    return createRange(services.clock.getMoment().localDate, dayCount, firstWeekday);
  }

  const store = createStore((set, get) => ({
    ...INITIAL_STATE,

    /** Loads everything on the Insights screen. A failure is stored in error. */
    loadInsights(dayCount = get().dayCount) {
      set({ dayCount });
      const range = createCurrentRange(dayCount);
      const month = get().selectedMonth ?? getMonth(range.endDate);
      return loadState(async (connection) => ({
        insights: await loadRangeInsights(connection, range),
        sessionEffects: rankSessionEffects(await listSessionSummaries(connection), findSession),
        calendar: await loadCalendar(connection, month),
        badges: await loadBadges(connection, range.endDate),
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
