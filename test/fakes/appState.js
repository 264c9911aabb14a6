export function createFakeAppState() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setAppState(appState) {
      listeners.forEach((listener) => listener(appState));
    },
  };
}
