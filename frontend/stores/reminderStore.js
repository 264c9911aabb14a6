import { createStore } from 'zustand';

export function createReminderStore() {
  return createStore(() => ({}));
}
