import { Linking } from 'react-native';

export function createLinks() {
  return {
    openUrl: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),

    /** listener receives the URL that launched the app, if any, and every later one. */
    subscribe(listener) {
      Linking.getInitialURL().then((url) => url && listener(url));
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
