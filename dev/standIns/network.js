/** Follows the browser's online state, which its developer tools can switch off. */
export function createPreviewNetwork() {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const notifyListener = () => listener(navigator.onLine);
      window.addEventListener('online', notifyListener, { signal: controller.signal });
      window.addEventListener('offline', notifyListener, { signal: controller.signal });
      notifyListener();
      return () => controller.abort();
    },
  };
}
