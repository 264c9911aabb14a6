import { normalizeForSearch } from '../domain/text';
import { upsertRows } from './batchWrite';
import { buildTagIdsSql, replaceEntryTags } from './entryTags';

/** Selects the rows that parseJournalEntryRow reads. Append WHERE and ORDER BY clauses. */
export const SELECT_JOURNAL_ENTRIES = `
  SELECT id, created_at, updated_at, local_date, local_time, prompt_id, mood_entry_id, title, body,
    ${buildTagIdsSql('journal_entry_tags', 'journal_entries.id')} AS tag_ids
  FROM journal_entries`;

export function parseJournalEntryRow(row) {
  return {
    id: row.id,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    localDate: row.local_date,
    localTime: row.local_time,
    title: row.title,
    body: row.body,
    promptId: row.prompt_id,
    tagIds: JSON.parse(row.tag_ids),
    moodEntryId: row.mood_entry_id,
  };
}

/** Inserts or updates entries. A mood entry can be linked to at most one journal entry. */
export async function saveJournalEntries(connection, entries) {
  const rows = entries.map((entry) => ({
    id: entry.id,
    created_at: entry.createdAt,
    updated_at: entry.updatedAt,
    local_date: entry.localDate,
    local_time: entry.localTime,
    prompt_id: entry.promptId,
    mood_entry_id: entry.moodEntryId,
    title: entry.title,
    search_text: normalizeForSearch([entry.title, entry.body].join('\n')),
    body: entry.body,
  }));
  await upsertRows(connection, 'journal_entries', rows);
  await replaceEntryTags(connection, 'journal_entry_tags', entries);
}

export async function findJournalEntry(connection, id) {
  const row = await connection.getFirstAsync(`${SELECT_JOURNAL_ENTRIES} WHERE id = ?`, [id]);
  return row && parseJournalEntryRow(row);
}

export async function deleteJournalEntry(connection, id) {
  await connection.runAsync('DELETE FROM journal_entries WHERE id = ?', [id]);
}
