import { createStore } from 'zustand';
import { AFFIRMATIONS } from '../content/catalog';
import { listSessionLogsBetween } from '../database/sessionLogRepository';
import { selectDailyAffirmation } from '../domain/affirmation';
import { sumMindfulMinutes } from '../domain/practice';
import { createStoreHook } from './context';
import { loadStreak } from './progress';
import { loadSuggestion } from './suggestion';

export const useTodayStore = createStoreHook('today');

async function loadSummary(connection, focus, moment) {
  const { localDate } = moment;
  const sessionLogs = await listSessionLogsBetween(connection, localDate, localDate);
  return {
    focus,
    localDate,
    hasPracticedToday: sessionLogs.length > 0,
    minutesToday: sumMindfulMinutes(sessionLogs),
    streak: await loadStreak(connection, localDate),
    suggestion: await loadSuggestion(connection, focus, moment),
    affirmation: selectDailyAffirmation(AFFIRMATIONS, focus, localDate),
  };
}

export function createTodayStore({ database, services, events, stores }) {
  const store = createStore((set) => ({
    moment: services.clock.getMoment(),
    /** null until a focus is chosen and the first load has finished. */
    summary: null,
    error: null,

    async refreshToday() {
      const moment = services.clock.getMoment();
      const { focus } = stores.settings.getState().settings;
      try {
        const summary =
          focus && (await database.read((connection) => loadSummary(connection, focus, moment)));
        set({ moment, summary, error: null });
      } catch (error) {
        set({ moment, error });
      }
    },
  }));

  const { refreshToday } = store.getState();
  events.subscribe('appOpened', refreshToday);
  events.subscribe('recordsChanged', refreshToday);
  stores.settings.subscribe((state, previousState) => {
    if (state.settings.focus !== previousState.settings.focus) refreshToday();
  });
  return store;
}
