import { upsertRows } from './batchWrite';
import { PREVIEW_LENGTH } from './timelineRepository';

const JOURNAL_DRAFT_PREFIX = 'journal:';

export async function findDraft(connection, id) {
  const row = await connection.getFirstAsync('SELECT content FROM drafts WHERE id = ?', [id]);
  return row && JSON.parse(row.content);
}

export function saveDraft(connection, id, content) {
  return upsertRows(connection, 'drafts', [{ id, content: JSON.stringify(content) }]);
}

export async function deleteDraft(connection, id) {
  await connection.runAsync('DELETE FROM drafts WHERE id = ?', [id]);
}

/** Each journal entry, saved or not, has its own draft, so one never overwrites another. */
export function getJournalDraftId(journalEntryId) {
  return JOURNAL_DRAFT_PREFIX + journalEntryId;
}

/** Lists a summary of each journal draft, most recently changed first. */
export async function listJournalDrafts(connection) {
  const rows = await connection.getAllAsync(
    `SELECT content ->> 'journalEntryId' AS journalEntryId, content ->> '$.form.promptId' AS promptId,
       substr(content ->> '$.form.title', 1, ${PREVIEW_LENGTH}) AS title,
       substr(content ->> '$.form.body', 1, ${PREVIEW_LENGTH}) AS preview,
       EXISTS (SELECT 1 FROM journal_entries WHERE id = content ->> 'journalEntryId') AS isEdit
     FROM drafts WHERE id GLOB '${JOURNAL_DRAFT_PREFIX}*' ORDER BY content ->> 'updatedAt' DESC`,
  );
  return rows.map((row) => ({ ...row, isEdit: Boolean(row.isEdit) }));
}

/**
 * Turns each draft whose entry has changed since the draft began into the draft of a new entry.
 * Saving it would otherwise overwrite the changed text.
 */
export async function detachOutdatedDrafts(connection, createId) {
  const rows = await connection.getAllAsync(
    `SELECT drafts.id, content FROM drafts
     CROSS JOIN journal_entries ON journal_entries.id = content ->> 'journalEntryId'
     WHERE updated_at > content ->> 'baseUpdatedAt'`,
  );
  for (const row of rows) {
    const { updatedAt, form } = JSON.parse(row.content);
    const journalEntryId = createId();
    await saveDraft(connection, getJournalDraftId(journalEntryId), {
      journalEntryId,
      updatedAt,
      form,
    });
    await deleteDraft(connection, row.id);
  }
}
