import { createStore } from 'zustand';

export function createFavoriteStore() {
  return createStore(() => ({}));
}
