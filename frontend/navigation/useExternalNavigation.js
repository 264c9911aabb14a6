import { useEffect } from 'react';
import { showToast } from '../components/ToastHost';
import { findSession } from '../content/catalog';
import { useLinkStore } from '../stores/linkStore';
import { useLockStore } from '../stores/lockStore';
import { useSettingsStore } from '../stores/settingsStore';

/** Screens with playback, input or an operation that opening Today would end. */
const PROTECTED_SCREENS = [
  'Player',
  'MoodEntry',
  'JournalEditor',
  'Backup',
  'Restore',
  'DaylioImport',
];

function openToday(navigation) {
  const { routes } = navigation.getRootState();
  if (routes.some((route) => PROTECTED_SCREENS.includes(route.name))) return;
  navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
}

function followLink(navigation, { screen, sessionId }) {
  if (screen === 'Today') {
    openToday(navigation);
  } else if (findSession(sessionId)) {
    // pop returns to a Player that is already open. An editor stays open below a new Player.
    navigation.navigate('Player', { sessionId }, { pop: true });
  } else {
    showToast('That session isn’t in the library.');
    openToday(navigation);
  }
}

/**
 * Follows widget and reminder taps. A link waits for the app lock, so that no audio starts behind
 * it, and is dropped before onboarding.
 */
export function useExternalNavigation(navigationRef, isReady) {
  const pendingLink = useLinkStore((state) => state.pendingLink);
  const clearPendingLink = useLinkStore((state) => state.clearPendingLink);
  const isLocked = useLockStore((state) => state.isLocked);
  const isOnboarded = useSettingsStore((state) => state.settings.onboarded);

  useEffect(() => {
    if (!pendingLink || !isReady || isLocked) return;
    clearPendingLink();
    if (isOnboarded) followLink(navigationRef, pendingLink);
  }, [pendingLink, isReady, isLocked, isOnboarded, clearPendingLink, navigationRef]);
}
