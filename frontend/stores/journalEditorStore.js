import { createStore } from 'zustand';
import { findPrompt } from '../content/catalog';
import { findDraft, getJournalDraftId, listJournalDrafts } from '../database/draftRepository';
import { createStoreHook } from './context';
import { createJournalFormStore, loadJournalForm } from './journalFormStore';

export const useJournalEditorStore = createStoreHook('journalEditor');

async function findPromptDraftEntryId(connection, promptId) {
  if (!promptId) return undefined;
  const drafts = await listJournalDrafts(connection);
  return drafts.find((draft) => draft.promptId === promptId && !draft.isEdit)?.journalEntryId;
}

export function createJournalEditorStore(context) {
  const { database, services, events, draftWriter } = context;
  let latestFormStore = null;
  events.subscribe('dataDeleting', () => {
    latestFormStore?.getState().closeForm();
    latestFormStore = null;
  });

  return createStore(() => ({
    /**
     * Resolves to the form store of one editor. journalEntryId names a saved entry, a draft or
     * both. Without it the entry is new, unless an unsaved entry already answers promptId.
     */
    async openEditor({ journalEntryId, promptId } = {}) {
      await draftWriter.flushDrafts();
      const initialState = await database.read(async (connection) => {
        const entryId =
          journalEntryId ??
          (await findPromptDraftEntryId(connection, promptId)) ??
          services.createId();
        const draft = await findDraft(connection, getJournalDraftId(entryId));
        const state = await loadJournalForm(connection, entryId, draft?.form);
        if (findPrompt(promptId)) state.form.promptId = promptId;
        return { ...state, entryId, isDraftRestored: draft !== null };
      });
      latestFormStore = createJournalFormStore(context, initialState);
      return latestFormStore;
    },
  }));
}
