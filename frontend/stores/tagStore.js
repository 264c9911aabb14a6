import { createStore } from 'zustand';
import { countEntriesWithTag, deleteTag, listTags, saveTags } from '../database/tagRepository';
import { validateTagName } from '../domain/tag';
import { createStoreHook } from './context';

export const useTagStore = createStoreHook('tags');

export function createTagStore({ database, services, events }) {
  async function saveTag(tag) {
    await database.write(async (connection) => {
      const otherTags = (await listTags(connection)).filter(({ id }) => id !== tag.id);
      await saveTags(connection, [{ ...tag, name: validateTagName(tag.name, otherTags) }]);
    });
    await events.emit('recordsChanged');
    return tag.id;
  }

  const store = createStore((set) => ({
    /** In alphabetical order. */
    tags: [],

    async loadTags() {
      set({ tags: await database.read(listTags) });
    },

    /** Resolves to the new tag's id. Rejects with a UserFacingError for an unusable name. */
    createTag: (name) =>
      saveTag({ id: services.createId(), name, createdAt: services.clock.getMoment().instant }),

    renameTag: (tag, name) => saveTag({ ...tag, name }),

    countTaggedEntries: (id) => database.read((connection) => countEntriesWithTag(connection, id)),

    async removeTag(id) {
      await database.write((connection) => deleteTag(connection, id));
      await events.emit('recordsChanged');
    },
  }));

  events.subscribe('recordsChanged', store.getState().loadTags);
  return store;
}
