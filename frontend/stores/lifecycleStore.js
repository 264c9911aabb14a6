import { createStore } from 'zustand';
import { addDays, getStartOfDay } from '../domain/localDay';
import { createStoreHook } from './context';

export const useLifecycleStore = createStoreHook('lifecycle');

export function createLifecycleStore({ services, events }) {
  let midnightTimer;

  function scheduleMidnightRefresh() {
    const { instant, localDate, timeZone } = services.clock.getMoment();
    const delayMs = getStartOfDay(addDays(localDate, 1), timeZone) - instant;
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(handleOpen, delayMs);
  }

  function handleOpen() {
    scheduleMidnightRefresh();
    events.emit('appOpened');
  }

  const store = createStore(() => ({
    /** Increments whenever loaded data may be stale. Screens reload when it changes. */
    dataRevision: 0,

    /** Emits lifecycle events until the returned function is called. */
    watchAppState() {
      scheduleMidnightRefresh();
      const unsubscribe = services.appState.subscribe((appState) => {
        if (appState === 'active') handleOpen();
        else events.emit('appBackgrounded');
      });
      return () => {
        clearTimeout(midnightTimer);
        unsubscribe();
      };
    },
  }));

  const incrementRevision = () =>
    store.setState((state) => ({ dataRevision: state.dataRevision + 1 }));
  events.subscribe('appOpened', incrementRevision);
  events.subscribe('recordsChanged', incrementRevision);
  return store;
}
