import { createStore } from 'zustand';

export function createDeletionStore() {
  return createStore(() => ({}));
}
