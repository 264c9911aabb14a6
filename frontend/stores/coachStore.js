import { createStore } from 'zustand';

export function createCoachStore() {
  return createStore(() => ({}));
}
