import { createStore } from 'zustand';
import { findSettings, saveSettings } from '../database/settingsRepository';
import { createDefaultSettings } from '../domain/settings';
import { createStoreHook } from './context';

export const useSettingsStore = createStoreHook('settings');

export function createSettingsStore({ database, services }) {
  return createStore((set, get) => ({
    settings: null,

    /** Without a stored row, starts from defaults with a new installId, and writes nothing. */
    async loadSettings() {
      const storedSettings = await database.read(findSettings);
      set({ settings: storedSettings ?? createDefaultSettings(services.createId()) });
    },

    async updateSettings(changes) {
      const settings = await database.write(async (connection) => {
        const updatedSettings = {
          ...((await findSettings(connection)) ?? get().settings),
          ...changes,
        };
        await saveSettings(connection, updatedSettings);
        return updatedSettings;
      });
      set({ settings });
    },
  }));
}
