import { createStore } from 'zustand';

export function createPlayerStore() {
  return createStore(() => ({}));
}
