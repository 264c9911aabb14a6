import { createStore } from 'zustand';

export function createJournalStore() {
  return createStore(() => ({}));
}
