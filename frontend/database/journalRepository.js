import { findPrompt } from '../content/catalog';
import { addDays } from '../domain/localDay';
import { normalizeForSearch } from '../domain/text';
import { upsertRows } from './batchWrite';
import { buildTagIdsSql, replaceEntryTags } from './entryTags';
import { parseMoodEntryRow, SELECT_MOOD_ENTRIES } from './moodRepository';

const LINKABLE_DAY_DISTANCE = 30;
const MAX_LINKABLE_MOOD_COUNT = 20;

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

/** The body comes first, because timeline excerpts use offsets in search_text. */
function buildSearchText({ body, title, promptId }) {
  return normalizeForSearch([body, title, findPrompt(promptId)?.text].join('\n'));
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
    search_text: buildSearchText(entry),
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

// The parameter is the id of the journal entry being edited, whose own link does not count.
const IS_LINKABLE_SQL = `NOT EXISTS (
  SELECT 1 FROM journal_entries
  WHERE mood_entry_id = mood_entries.id AND journal_entries.id <> ?)`;

/** Returns null if the mood entry is deleted or linked to another journal entry. */
export async function findLinkableMoodEntry(connection, moodEntryId, journalEntryId) {
  const row = await connection.getFirstAsync(
    `${SELECT_MOOD_ENTRIES} WHERE id = ? AND ${IS_LINKABLE_SQL}`,
    [moodEntryId, journalEntryId],
  );
  return row && parseMoodEntryRow(row);
}

/** Lists the mood entries that the journal entry can link to, nearest in time first. */
export async function listLinkableMoodEntries(connection, { id, localDate, createdAt }) {
  const rows = await connection.getAllAsync(
    `${SELECT_MOOD_ENTRIES} WHERE local_date BETWEEN ? AND ? AND ${IS_LINKABLE_SQL}
     ORDER BY abs(created_at - ?) LIMIT ?`,
    [
      addDays(localDate, -LINKABLE_DAY_DISTANCE),
      addDays(localDate, LINKABLE_DAY_DISTANCE),
      id,
      createdAt,
      MAX_LINKABLE_MOOD_COUNT,
    ],
  );
  return rows.map(parseMoodEntryRow);
}
