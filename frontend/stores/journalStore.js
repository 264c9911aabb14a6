import { createStore } from 'zustand';
import { listJournalDrafts } from '../database/draftRepository';
import { parseSearchTerms } from '../domain/timeline';
import { createStoreHook } from './context';
import { createTimelineSlice } from './timelineSlice';

export const useJournalStore = createStoreHook('journal');

export function createJournalStore(context) {
  const { database, events, draftWriter } = context;

  const store = createStore((set, get) => ({
    ...createTimelineSlice(context, { searchTerms: [] }, set, get),
    query: '',
    drafts: [],
    draftsError: null,

    /** A blank query lists every entry. */
    searchEntries(query) {
      set({ query });
      return get().loadFirstPage({ searchTerms: parseSearchTerms(query) });
    },

    async loadDrafts() {
      await draftWriter.flushDrafts();
      try {
        set({ drafts: await database.read(listJournalDrafts), draftsError: null });
      } catch (draftsError) {
        set({ draftsError });
      }
    },

    /** Creates an independent timeline store for a {localDate} or {tagId} filter. */
    createFilteredTimeline: (filter) =>
      createStore((setTimeline, getTimeline) =>
        createTimelineSlice(context, filter, setTimeline, getTimeline),
      ),
  }));

  events.subscribe('dataDeleting', () => {
    store.getState().resetTimeline();
    store.setState({ query: '', drafts: [], draftsError: null });
  });
  return store;
}
