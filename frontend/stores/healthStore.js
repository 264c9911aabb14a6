import { createStore } from 'zustand';

export function createHealthStore() {
  return createStore(() => ({}));
}
