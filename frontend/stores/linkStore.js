import { createStore } from 'zustand';
import { parseAppLink, TODAY_URL } from '../domain/appLink';
import { MINUTE_MS } from '../domain/localDay';
import { createStoreHook } from './context';

export const useLinkStore = createStoreHook('link');

/** Holds the latest widget or reminder tap until the navigator can follow it. */
export function createLinkStore({ services, events }) {
  let receivedAt = 0;
  const store = createStore((set) => ({
    /** A result of parseAppLink. */
    pendingLink: null,
    clearPendingLink: () => set({ pendingLink: null }),
  }));

  function receiveUrl(url) {
    const link = parseAppLink(url);
    if (!link) return;
    receivedAt = services.clock.getMoment().instant;
    store.setState({ pendingLink: link });
  }

  // A link that was abandoned at the app lock must not start audio on a later open.
  events.subscribe('appOpened', () => {
    const ageMs = services.clock.getMoment().instant - receivedAt;
    if (ageMs > MINUTE_MS) store.getState().clearPendingLink();
  });
  services.reminders.subscribeToTaps(() => receiveUrl(TODAY_URL));
  services.links.subscribe(receiveUrl);
  return store;
}
