import { createStore } from 'zustand';
import { deleteFavorite, insertFavorites, listFavorites } from '../database/favoriteRepository';
import { createStoreHook } from './context';

export const useFavoriteStore = createStoreHook('favorites');

async function loadFavoriteIds(connection) {
  const favoriteIds = { session: new Set(), prompt: new Set() };
  for (const { targetType, targetId } of await listFavorites(connection)) {
    favoriteIds[targetType].add(targetId);
  }
  return favoriteIds;
}

export function createFavoriteStore({ database, services, events }) {
  const store = createStore((set) => ({
    /** A set of target ids for each target type, or null until the first load has finished. */
    favoriteIds: null,
    error: null,

    async loadFavorites() {
      try {
        set({ favoriteIds: await database.read(loadFavoriteIds), error: null });
      } catch (error) {
        set({ error });
      }
    },

    /** @param {'session' | 'prompt'} targetType */
    async toggleFavorite(targetType, targetId) {
      const favoriteIds = await database.write(async (connection) => {
        if (!(await deleteFavorite(connection, targetType, targetId))) {
          const createdAt = services.clock.getMoment().instant;
          await insertFavorites(connection, [
            { id: services.createId(), targetType, targetId, createdAt },
          ]);
        }
        return loadFavoriteIds(connection);
      });
      set({ favoriteIds, error: null });
    },
  }));

  events.subscribe('dataDeleting', () => store.setState({ favoriteIds: null }));
  return store;
}
