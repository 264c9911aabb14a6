import { createStore } from 'zustand';

export function createMoodStore() {
  return createStore(() => ({}));
}
