import { createStore } from 'zustand';
import { createStoreHook } from './context';
import { syncToHealth } from './healthSync';
import { createSerialTask } from './serialTask';

export const useHealthStore = createStoreHook('health');

export const HEALTH_DENIAL_MESSAGE = 'Allow access in Settings → Health';

const INITIAL_STATE = {
  /** The latest result of healthSink.getAccess, or null while sync has not run. */
  access: null,
  /** Why sync is off: "refused" when the user turned it on, "revoked" later, otherwise null. */
  denial: null,
};

function canWriteAnything({ canWriteSessions, canWriteMoods }) {
  return canWriteSessions || canWriteMoods;
}

export function createHealthStore({ database, services, events, stores }) {
  const { healthSink } = services;
  const { updateSettings } = stores.settings.getState();

  const syncTask = createSerialTask(async (signal) => {
    if (!stores.settings.getState().settings.healthSync || !healthSink.isAvailable()) return;
    const access = healthSink.getAccess();
    if (canWriteAnything(access)) {
      store.setState({ access });
      await syncToHealth({ database, healthSink, access, signal });
    } else {
      store.setState({ access, denial: 'revoked' });
      await updateSettings({ healthSync: false });
    }
  });

  /** Returns at once. What a failed sync leaves pending is sent on the next open or save. */
  function startSync() {
    syncTask.run();
  }

  const store = createStore((set) => ({
    ...INITIAL_STATE,

    async enableSync() {
      await healthSink.requestAccess();
      const access = healthSink.getAccess();
      const isPermitted = canWriteAnything(access);
      set({ access, denial: isPermitted ? null : 'refused' });
      if (!isPermitted) return;
      await updateSettings({ healthSync: true });
      startSync();
    },

    async disableSync() {
      await updateSettings({ healthSync: false });
      syncTask.abort();
    },
  }));

  events.subscribe('appOpened', startSync);
  events.subscribe('recordsChanged', startSync);
  events.subscribe('dataDeleting', () => {
    syncTask.abort();
    store.setState(INITIAL_STATE);
  });
  return store;
}
