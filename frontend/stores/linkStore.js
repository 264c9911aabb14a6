import { createStore } from 'zustand';
import { parseAppLink, TODAY_URL } from '../domain/appLink';
import { createStoreHook } from './context';

export const useLinkStore = createStoreHook('link');

/** Holds the latest widget or reminder tap until the navigator can follow it. */
export function createLinkStore({ services }) {
  const store = createStore((set) => ({
    /** A result of parseAppLink. */
    pendingLink: null,
    clearPendingLink: () => set({ pendingLink: null }),
  }));

  function receiveUrl(url) {
    const link = parseAppLink(url);
    if (link) store.setState({ pendingLink: link });
  }

  services.reminders.subscribeToTaps(() => receiveUrl(TODAY_URL));
  services.links.subscribe(receiveUrl);
  return store;
}
