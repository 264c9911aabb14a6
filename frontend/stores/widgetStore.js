import { createStore } from 'zustand';

export function createWidgetStore() {
  return createStore(() => ({}));
}
