import { normalizeForSearch } from '../domain/text';
import { upsertRows } from './batchWrite';
import { buildTagIdsSql, replaceEntryTags } from './entryTags';

/** Selects the rows that parseMoodEntryRow reads. Append WHERE and ORDER BY clauses. */
export const SELECT_MOOD_ENTRIES = `
  SELECT id, created_at, updated_at, local_date, local_time, mood, score, health_synced,
    import_key, emotions, gratitude, note,
    ${buildTagIdsSql('mood_entry_tags', 'mood_entries.id')} AS tag_ids
  FROM mood_entries`;

export function parseMoodEntryRow(row) {
  return {
    id: row.id,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    localDate: row.local_date,
    localTime: row.local_time,
    mood: row.mood,
    emotions: JSON.parse(row.emotions),
    tagIds: JSON.parse(row.tag_ids),
    note: row.note,
    gratitude: JSON.parse(row.gratitude),
    score: row.score,
    healthSynced: Boolean(row.health_synced),
    importKey: row.import_key,
  };
}

/** Inserts or updates entries made by buildMoodEntry. */
export async function saveMoodEntries(connection, entries) {
  const rows = entries.map((entry) => ({
    id: entry.id,
    created_at: entry.createdAt,
    updated_at: entry.updatedAt,
    local_date: entry.localDate,
    local_time: entry.localTime,
    mood: entry.mood,
    score: entry.score,
    health_synced: Number(entry.healthSynced),
    import_key: entry.importKey,
    emotions: JSON.stringify(entry.emotions),
    gratitude: JSON.stringify(entry.gratitude),
    search_text: normalizeForSearch([entry.note, ...entry.gratitude, ...entry.emotions].join('\n')),
    note: entry.note,
  }));
  await upsertRows(connection, 'mood_entries', rows);
  await replaceEntryTags(connection, 'mood_entry_tags', entries);
}

export async function findMoodEntry(connection, id) {
  const row = await connection.getFirstAsync(`${SELECT_MOOD_ENTRIES} WHERE id = ?`, [id]);
  return row && parseMoodEntryRow(row);
}

/** Unlinks the entry from its journal entry and queues the removal of its Health sample. */
export async function deleteMoodEntry(connection, id) {
  await connection.runAsync('DELETE FROM mood_entries WHERE id = ?', [id]);
  await connection.runAsync('INSERT OR IGNORE INTO health_deletions VALUES (?)', [id]);
}
