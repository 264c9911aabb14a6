/** Lists start with the newest record, so that a long backlog never delays today's. */
import { parseSessionLogRow } from './sessionLogRepository';

export async function listUnsyncedSessionLogs(connection, limit) {
  const rows = await connection.getAllAsync(
    'SELECT * FROM session_logs WHERE health_synced = 0 ORDER BY started_at DESC LIMIT ?',
    [limit],
  );
  return rows.map(parseSessionLogRow);
}

export function markSessionLogsSynced(connection, sessionLogs) {
  return connection.runAsync(
    'UPDATE session_logs SET health_synced = 1 WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(sessionLogs.map((log) => log.id))],
  );
}

export async function listUnsyncedMoods(connection, limit) {
  const rows = await connection.getAllAsync(
    `SELECT id, created_at AS createdAt, updated_at AS updatedAt, mood, emotions
     FROM mood_entries WHERE health_synced = 0 ORDER BY created_at DESC LIMIT ?`,
    [limit],
  );
  return rows.map((row) => ({ ...row, emotions: JSON.parse(row.emotions) }));
}

/** An entry that was edited since it was listed stays unsynced. */
export function markMoodsSynced(connection, moods) {
  return connection.runAsync(
    `UPDATE mood_entries SET health_synced = 1
     FROM json_each(?) AS synced
     WHERE mood_entries.id = synced.key AND updated_at = synced.value`,
    [JSON.stringify(Object.fromEntries(moods.map((mood) => [mood.id, mood.updatedAt])))],
  );
}

export async function listHealthDeletions(connection, limit) {
  const rows = await connection.getAllAsync('SELECT mood_entry_id FROM health_deletions LIMIT ?', [
    limit,
  ]);
  return rows.map((row) => row.mood_entry_id);
}

export function removeHealthDeletions(connection, moodEntryIds) {
  return connection.runAsync(
    'DELETE FROM health_deletions WHERE mood_entry_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(moodEntryIds)],
  );
}
