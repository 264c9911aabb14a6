import { createStore } from 'zustand';

export function createLockStore() {
  return createStore(() => ({}));
}
