import { createStore } from 'zustand';
import { UserFacingError } from '../domain/errors';
import { createStoreHook } from './context';

export const useLockStore = createStoreHook('lock');

export function createLockStore({ services, stores }) {
  const { authentication } = services;
  const isLockEnabled = () => stores.settings.getState().settings.appLock;
  // The system prompt itself moves the app out of the foreground, which must not lock it again.
  let isAuthenticating = false;
  let isPromptDue = false;

  async function verifyUser(promptMessage) {
    // Removing the device passcode requires knowing it, and leaves nothing to verify against.
    if (!(await authentication.hasDeviceLock())) return true;
    isAuthenticating = true;
    try {
      return await authentication.authenticateUser(promptMessage);
    } finally {
      isAuthenticating = false;
    }
  }

  const store = createStore((set) => ({
    isLocked: isLockEnabled(),
    /** False until the first unlock. No private screen is mounted before then. */
    hasUnlocked: !isLockEnabled(),
    /** True while the lock is on and the app is not in the foreground. */
    isInactive: false,
    unlockError: null,

    /** Locks on leaving the foreground, until the returned function is called. */
    watchAppState: () => services.appState.subscribe(handleAppStateChange),

    async unlockApp() {
      if (isAuthenticating) return;
      try {
        if (await verifyUser('Unlock Stillmere')) {
          set({ isLocked: false, hasUnlocked: true, unlockError: null });
        }
      } catch (unlockError) {
        set({ unlockError });
      }
    },

    async setAppLock(appLock) {
      if (appLock && !(await authentication.hasDeviceLock())) {
        throw new UserFacingError('Set a passcode in your phone’s settings first.');
      }
      if (await verifyUser(appLock ? 'Turn on app lock' : 'Turn off app lock')) {
        await stores.settings.getState().updateSettings({ appLock });
      } else if (!appLock) {
        // The user may have left the app while the prompt suppressed locking.
        set({ isLocked: true });
      }
    },
  }));

  function handleAppStateChange(appState) {
    const shouldCover = appState !== 'active' && isLockEnabled() && !isAuthenticating;
    store.setState({ isInactive: shouldCover });
    if (shouldCover && appState === 'background') {
      store.setState({ isLocked: true });
      isPromptDue = true;
    } else if (appState === 'active' && isPromptDue) {
      isPromptDue = false;
      store.getState().unlockApp();
    }
  }

  stores.settings.subscribe(({ settings }, previousState) => {
    if (settings.appLock !== previousState.settings.appLock) {
      authentication.setAppSwitcherHidden(settings.appLock);
    }
  });
  if (isLockEnabled()) authentication.setAppSwitcherHidden(true);
  return store;
}
