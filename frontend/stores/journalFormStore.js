import { createStore } from 'zustand';
import { PROMPTS } from '../content/catalog';
import { getJournalDraftId } from '../database/draftRepository';
import {
  deleteJournalEntry,
  findJournalEntry,
  findLinkableMoodEntry,
  listLinkableMoodEntries,
  saveJournalEntries,
} from '../database/journalRepository';
import { saveMoodEntries } from '../database/moodRepository';
import { getNextUpdatedAt } from '../domain/entryVersion';
import {
  buildJournalEntry,
  buildLinkedMoodEntry,
  createJournalForm,
  hasUnsavedChanges,
  selectNextPrompt,
  shouldCopyTagsToMood,
  validateJournalForm,
} from '../domain/journalEntry';
import { getDayNumber } from '../domain/localDay';
import { unlockBadges } from './progress';

/**
 * Reads the saved entry, which is null for a new one, and the linked mood entry. unsavedForm
 * defaults to the saved values. Its link is dropped if the mood entry is no longer available.
 */
export async function loadJournalForm(connection, entryId, unsavedForm) {
  const savedEntry = await findJournalEntry(connection, entryId);
  const form = unsavedForm ?? createJournalForm(savedEntry);
  const moodEntry =
    form.moodEntryId && (await findLinkableMoodEntry(connection, form.moodEntryId, entryId));
  return { savedEntry, moodEntry, form: { ...form, moodEntryId: moodEntry?.id ?? null } };
}

/** Resolves to the codes of the badges that the entry unlocks. */
async function saveJournalForm(connection, services, entryId, unsavedForm) {
  validateJournalForm(unsavedForm);
  const { savedEntry, moodEntry, form } = await loadJournalForm(connection, entryId, unsavedForm);
  const moment = services.clock.getMoment();
  const entry = buildJournalEntry({ id: entryId, form, savedEntry, moment });
  if (form.newMood) {
    entry.moodEntryId = services.createId();
    const newMoodEntry = buildLinkedMoodEntry({ id: entry.moodEntryId, mood: form.newMood, entry });
    await saveMoodEntries(connection, [newMoodEntry]);
  } else if (moodEntry && shouldCopyTagsToMood({ entry, savedEntry, moodEntry })) {
    const updatedAt = getNextUpdatedAt(moodEntry, moment.instant);
    await saveMoodEntries(connection, [{ ...moodEntry, tagIds: entry.tagIds, updatedAt }]);
  }
  await saveJournalEntries(connection, [entry]);
  return unlockBadges(connection, services);
}

/** The state of one open editor. Every change to form is also written as a draft. */
export function createJournalFormStore({ database, services, events, draftWriter }, initialState) {
  const { entryId } = initialState;
  const draftId = getJournalDraftId(entryId);

  return createStore((set, get) => ({
    ...initialState,
    /** A closed form ignores input: iOS commits autocorrection on blur, which would leave a draft. */
    isClosed: false,

    closeForm: () => set({ isClosed: true }),

    updateForm(changes) {
      if (get().isClosed) return;
      const form = { ...get().form, ...changes };
      set({ form });
      const updatedAt = services.clock.getMoment().instant;
      const baseUpdatedAt = get().savedEntry?.updatedAt;
      const isChanged = hasUnsavedChanges(form, get().savedEntry);
      draftWriter.scheduleDraft(
        draftId,
        isChanged ? { journalEntryId: entryId, updatedAt, baseUpdatedAt, form } : null,
      );
    },

    /** Attaches a prompt of that kind, or the next one if such a prompt is attached. */
    showNextPrompt(kind) {
      const dayNumber = getDayNumber(services.clock.getMoment().localDate);
      const prompt = selectNextPrompt(PROMPTS, { kind, currentId: get().form.promptId, dayNumber });
      get().updateForm({ promptId: prompt.id });
    },

    listLinkableMoods() {
      const { instant, localDate } = services.clock.getMoment();
      const entry = get().savedEntry ?? { id: entryId, createdAt: instant, localDate };
      return database.read((connection) => listLinkableMoodEntries(connection, entry));
    },

    /** A moodEntry of null removes the link. */
    linkMood(moodEntry) {
      set({ moodEntry });
      get().updateForm({ moodEntryId: moodEntry?.id ?? null, newMood: null });
    },

    /** Picks up an edit or a deletion of the linked mood entry, and keeps all other input. */
    async reloadLinkedMood() {
      const { moodEntryId } = get().form;
      if (!moodEntryId) return;
      const { savedEntry, moodEntry } = await database.read((connection) =>
        loadJournalForm(connection, entryId, get().form),
      );
      if (get().form.moodEntryId !== moodEntryId) return;
      set({ savedEntry, moodEntry });
      if (!moodEntry) get().linkMood(null);
    },

    /** Resolves to the codes of new badges. On rejection the form and the database are unchanged. */
    async saveEntry() {
      const newBadgeCodes = await draftWriter.finishDraft(draftId, (connection) =>
        saveJournalForm(connection, services, entryId, get().form),
      );
      get().closeForm();
      await events.emit('recordsChanged');
      return newBadgeCodes;
    },

    async deleteEntry() {
      await draftWriter.finishDraft(draftId, (connection) =>
        deleteJournalEntry(connection, entryId),
      );
      get().closeForm();
      await events.emit('recordsChanged');
    },

    async keepDraft() {
      await draftWriter.writeDrafts();
      get().closeForm();
    },

    async discardDraft() {
      await draftWriter.finishDraft(draftId);
      get().closeForm();
    },
  }));
}
