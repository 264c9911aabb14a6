import { getTagKey } from '../domain/tag';
import { normalizeForSearch } from '../domain/text';
import { upsertRows } from './batchWrite';

export function listTags(connection) {
  return connection.getAllAsync(
    'SELECT id, name, created_at AS createdAt FROM tags ORDER BY search_text, id',
  );
}

/** Inserts or renames tags. */
export function saveTags(connection, tags) {
  const rows = tags.map((tag) => ({
    id: tag.id,
    name: tag.name,
    name_key: getTagKey(tag.name),
    search_text: normalizeForSearch(tag.name),
    created_at: tag.createdAt,
  }));
  return upsertRows(connection, 'tags', rows);
}

/** Also removes the tag from every entry. */
export async function deleteTag(connection, id) {
  await connection.runAsync('DELETE FROM tags WHERE id = ?', [id]);
}

/** Counts timeline rows: a journal entry and its linked mood entry are one. */
export async function countEntriesWithTag(connection, id) {
  const { entryCount } = await connection.getFirstAsync(
    `SELECT count(*) AS entryCount FROM (
       SELECT entry_id FROM mood_entry_tags WHERE tag_id = ?
       UNION
       SELECT coalesce(mood_entry_id, id)
       FROM journal_entry_tags JOIN journal_entries ON id = entry_id WHERE tag_id = ?
     )`,
    [id, id],
  );
  return entryCount;
}
