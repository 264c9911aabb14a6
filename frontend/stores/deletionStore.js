import { createStore } from 'zustand';
import { deleteAllRecords, purgeDeletedBytes } from '../database/erasure';
import { UserFacingError } from '../domain/errors';
import { createStoreHook } from './context';

export const useDeletionStore = createStoreHook('deletion');

export function createDeletionStore({ database, services, events, stores }) {
  return createStore(() => ({
    /** Every step can be repeated, so a failure is reported before onboarding replaces the screen. */
    async deleteAllData() {
      await events.emit('dataDeleting');
      try {
        await services.files.deleteCachedFiles();
        await deleteAllRecords(database);
        await purgeDeletedBytes(database);
      } catch (cause) {
        // The stores have dropped their state, and must load whatever remains.
        await events.emit('recordsChanged');
        throw new UserFacingError('We couldn’t delete everything. Please try again.', { cause });
      }
      await stores.settings.getState().loadSettings();
      await events.emit('recordsChanged');
    },
  }));
}
