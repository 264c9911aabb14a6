import { createStore } from 'zustand';

export function createDaylioStore() {
  return createStore(() => ({}));
}
