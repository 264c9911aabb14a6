/**
 * The events through which stores react to each other.
 *
 * - appOpened: at launch, on each return to the foreground and at local midnight.
 * - appBackgrounded: the app left the foreground and may be killed.
 * - recordsChanged: a transaction changed entries, logs, tags or badges.
 * - dataDeleting: all data is about to be deleted; cancel pending writes and reset state.
 *
 * @typedef {'appOpened' | 'appBackgrounded' | 'recordsChanged' | 'dataDeleting'} EventName
 */
export function createEvents() {
  const listeners = { appOpened: [], appBackgrounded: [], recordsChanged: [], dataDeleting: [] };

  return {
    /** @param {EventName} name */
    subscribe(name, listener) {
      listeners[name].push(listener);
    },

    /**
     * Resolves when every listener has settled, and never rejects: a failed refresh must not make
     * a committed save look failed. Each listener records its own failure in its store.
     * @param {EventName} name
     */
    async emit(name) {
      await Promise.allSettled(listeners[name].map(async (listener) => listener()));
    },
  };
}
