import { deleteDraft, saveDraft } from '../database/draftRepository';

const DRAFT_DELAY_MS = 400;

/**
 * Persists form input at most DRAFT_DELAY_MS after a change, even during continuous typing, and
 * immediately when the app leaves the foreground.
 */
export function createDraftWriter({ database, events }) {
  const pendingDrafts = new Map();
  let timer = null;

  async function flushDrafts() {
    clearTimeout(timer);
    timer = null;
    if (pendingDrafts.size === 0) return;
    const writtenDrafts = [];
    try {
      await database.write(async (connection) => {
        for (const [id, content] of pendingDrafts) {
          await saveDraft(connection, id, content);
          writtenDrafts.push([id, content]);
        }
      });
    } catch {
      // The drafts stay pending for the next flush. Save reports a storage failure to the user.
      return;
    }
    for (const [id, content] of writtenDrafts) {
      if (pendingDrafts.get(id) === content) pendingDrafts.delete(id);
    }
  }

  events.subscribe('appBackgrounded', flushDrafts);
  events.subscribe('dataDeleting', () => pendingDrafts.clear());

  return {
    flushDrafts,

    scheduleDraft(id, content) {
      pendingDrafts.set(id, content);
      timer ??= setTimeout(flushDrafts, DRAFT_DELAY_MS);
    },

    /** Runs saveRecord, if given, and deletes the draft in the same transaction. */
    async finishDraft(id, saveRecord) {
      const result = await database.write(async (connection) => {
        await deleteDraft(connection, id);
        return saveRecord?.(connection);
      });
      pendingDrafts.delete(id);
      return result;
    },
  };
}
