import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function createNetwork() {
  // By default NetInfo polls a Google address. With that off, isInternetReachable is always false
  // on iOS, so only isConnected is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls listener with isOnline, now and on each change. An unknown state counts as online. */
    subscribe(listener) {
      const unsubscribe = NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false),
      );
      // iOS does not report a change that happened while the app was in the background.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
