import { deleteDraft, saveDraft } from '../database/draftRepository';

const DRAFT_DELAY_MS = 400;

/**
 * Persists form input at most DRAFT_DELAY_MS after a change, even during continuous typing, and
 * immediately when the app leaves the foreground.
 */
export function createDraftWriter({ database, events }) {
  const pendingDrafts = new Map();
  let timer = null;

  async function writeDrafts() {
    clearTimeout(timer);
    timer = null;
    if (pendingDrafts.size === 0) return;
    const writtenDrafts = [];
    await database.write(async (connection) => {
      for (const [id, content] of pendingDrafts) {
        await (content === null ? deleteDraft(connection, id) : saveDraft(connection, id, content));
        writtenDrafts.push([id, content]);
      }
    });
    for (const [id, content] of writtenDrafts) {
      if (pendingDrafts.get(id) === content) pendingDrafts.delete(id);
    }
  }

  /** Never rejects. After a failure the drafts stay pending for the next flush. */
  function flushDrafts() {
    return writeDrafts().catch(() => {});
  }

  events.subscribe('appBackgrounded', flushDrafts);
  events.subscribe('dataDeleting', () => pendingDrafts.clear());

  return {
    flushDrafts,

    /** Like flushDrafts, but rejects on failure, for callers that tell the user a draft is kept. */
    writeDrafts,

    /** A content of null deletes the draft. */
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
