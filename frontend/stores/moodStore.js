import { createStore } from 'zustand';
import { findDraft } from '../database/draftRepository';
import { deleteMoodEntry, findMoodEntry, saveMoodEntries } from '../database/moodRepository';
import { UserFacingError } from '../domain/errors';
import { convertFormToMoodEntry } from '../domain/moodForm';
import { createStoreHook } from './context';
import { unlockBadges } from './progress';

export const useMoodStore = createStoreHook('mood');

function getDraftId(moodEntryId) {
  return `mood:${moodEntryId ?? 'new'}`;
}

/** In each action, moodEntryId is undefined for a new entry. */
export function createMoodStore({ database, services, events, draftWriter }) {
  return createStore(() => ({
    /** Resolves to the stored entry and the unsaved form, each null if there is none. */
    async loadMood(moodEntryId) {
      await draftWriter.flushDrafts();
      return database.read(async (connection) => {
        const entry = moodEntryId ? await findMoodEntry(connection, moodEntryId) : null;
        if (moodEntryId && !entry) throw new UserFacingError('This mood has been deleted.');
        return { entry, draft: await findDraft(connection, getDraftId(moodEntryId)) };
      });
    },

    scheduleMoodDraft: (moodEntryId, form) =>
      draftWriter.scheduleDraft(getDraftId(moodEntryId), form),

    discardMoodDraft: (moodEntryId) => draftWriter.finishDraft(getDraftId(moodEntryId)),

    /** Resolves to {entry, newBadgeCodes}. */
    async saveMood(moodEntryId, form) {
      const result = await draftWriter.finishDraft(getDraftId(moodEntryId), async (connection) => {
        const entry = convertFormToMoodEntry({
          id: moodEntryId ?? services.createId(),
          form,
          storedEntry: moodEntryId ? await findMoodEntry(connection, moodEntryId) : null,
          now: services.clock.getMoment(),
        });
        await saveMoodEntries(connection, [entry]);
        return { entry, newBadgeCodes: await unlockBadges(connection, services) };
      });
      await events.emit('recordsChanged');
      return result;
    },

    async removeMood(moodEntryId) {
      await draftWriter.finishDraft(getDraftId(moodEntryId), (connection) =>
        deleteMoodEntry(connection, moodEntryId),
      );
      await events.emit('recordsChanged');
    },
  }));
}
