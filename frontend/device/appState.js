import { AppState } from 'react-native';

export function createAppState() {
  return {
    /** listener receives "active", "inactive" (iOS only) or "background". */
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}
