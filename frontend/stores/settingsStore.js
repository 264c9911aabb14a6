import { createStore } from 'zustand';
import { findSettings, saveSettings } from '../database/settingsRepository';
import { createStoreHook } from './context';

export const useSettingsStore = createStoreHook('settings');

function createDefaultSettings(installId) {
  return {
    installId,
    onboarded: false,
    focus: null,
    healthSync: false,
    reminderTime: null,
    appLock: false,
    lastBackupAt: null,
  };
}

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
