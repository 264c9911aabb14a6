import { createStore } from 'zustand';

export function createJournalEditorStore() {
  return createStore(() => ({}));
}
