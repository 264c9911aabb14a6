import { createStore } from 'zustand';

export function createInsightsStore() {
  return createStore(() => ({}));
}
