import { parseChatMessageRow } from './chatRepository';
import { parseJournalEntryRow, SELECT_JOURNAL_ENTRIES } from './journalRepository';
import { parseMoodEntryRow, SELECT_MOOD_ENTRIES } from './moodRepository';
import { parseSessionLogRow } from './sessionLogRepository';

const COLLECTION_QUERIES = {
  tags: { sql: 'SELECT id, name, created_at AS createdAt FROM tags' },
  moodEntries: { sql: SELECT_MOOD_ENTRIES, parseRow: parseMoodEntryRow },
  journalEntries: { sql: SELECT_JOURNAL_ENTRIES, parseRow: parseJournalEntryRow },
  sessionLogs: { sql: 'SELECT * FROM session_logs', parseRow: parseSessionLogRow },
  favorites: {
    sql: `SELECT id, target_type AS targetType, target_id AS targetId, created_at AS createdAt
          FROM favorites`,
  },
  badges: { sql: 'SELECT id, code, unlocked_at AS unlockedAt FROM badges' },
  chatMessages: { sql: 'SELECT * FROM chat_messages', parseRow: parseChatMessageRow },
};

async function selectRecords(connection, collection, clauses, parameters) {
  const { sql, parseRow } = COLLECTION_QUERIES[collection];
  const rows = await connection.getAllAsync(`${sql} ${clauses}`, parameters);
  return parseRow ? rows.map(parseRow) : rows;
}

export function countRecords(connection) {
  return connection.getFirstAsync(
    `SELECT
       (SELECT count(*) FROM tags) AS tags,
       (SELECT count(*) FROM mood_entries) AS moodEntries,
       (SELECT count(*) FROM journal_entries) AS journalEntries,
       (SELECT count(*) FROM session_logs) AS sessionLogs,
       (SELECT count(*) FROM favorites) AS favorites,
       (SELECT count(*) FROM badges) AS badges,
       (SELECT count(*) FROM chat_messages) AS chatMessages`,
  );
}

/** Lists one page of a collection in id order. The first page follows the id "". */
export function listRecordsAfter(connection, collection, previousId, limit) {
  return selectRecords(connection, collection, 'WHERE id > ? ORDER BY id LIMIT ?', [
    previousId,
    limit,
  ]);
}

export function listRecordsById(connection, collection, ids) {
  return selectRecords(connection, collection, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

/** Returns those of records whose id is not in the collection. */
export async function filterMissingRecords(connection, collection, records) {
  if (records.length === 0) return [];
  const ids = records.map((record) => record.id);
  const storedRecords = await listRecordsById(connection, collection, ids);
  const storedIds = new Set(storedRecords.map((record) => record.id));
  return records.filter((record) => !storedIds.has(record.id));
}

/** Maps the importKey of each imported mood entry to its id. */
export async function loadIdsByImportKey(connection) {
  const rows = await connection.getAllAsync(
    'SELECT import_key, id FROM mood_entries WHERE import_key IS NOT NULL',
  );
  return new Map(rows.map((row) => [row.import_key, row.id]));
}

/**
 * Applies [journalEntryId, moodEntryId] pairs. A pair is skipped if either entry is missing or
 * already has a link.
 */
export async function addMoodLinks(connection, links) {
  await connection.runAsync(
    `UPDATE OR IGNORE journal_entries SET mood_entry_id = mood_entries.id
     FROM json_each(?) AS link CROSS JOIN mood_entries ON mood_entries.id = link.value ->> 1
     WHERE journal_entries.id = link.value ->> 0 AND +journal_entries.mood_entry_id IS NULL`,
    [JSON.stringify(links)],
  );
}

/** A mood entry that exists again keeps its Health sample. */
export async function cancelHealthDeletions(connection) {
  await connection.runAsync(
    `DELETE FROM health_deletions
     WHERE EXISTS (SELECT 1 FROM mood_entries WHERE id = mood_entry_id)`,
  );
}
