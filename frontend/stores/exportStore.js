import { createStore } from 'zustand';

export function createExportStore() {
  return createStore(() => ({}));
}
