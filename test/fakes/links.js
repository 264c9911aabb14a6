/** openSettings is recorded in openedUrls as "app-settings:", its URL on iOS. */
export function createFakeLinks({ initialUrl } = {}) {
  const listeners = new Set();
  const openedUrls = [];
  return {
    openedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    openSettings: async () => void openedUrls.push('app-settings:'),
    subscribe(listener) {
      listeners.add(listener);
      if (initialUrl) listener(initialUrl);
      return () => listeners.delete(listener);
    },
    receiveUrl(url) {
      listeners.forEach((listener) => listener(url));
    },
  };
}
