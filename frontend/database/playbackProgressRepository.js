import { upsertRows } from './batchWrite';
import { parseSessionLogRow } from './sessionLogRepository';

/** Stores the log that the session would have if the process were killed now. */
export function savePlaybackProgress(connection, sessionLog) {
  return upsertRows(connection, 'playback_progress', [
    {
      id: sessionLog.id,
      session_id: sessionLog.sessionId,
      started_at: sessionLog.startedAt,
      ended_at: sessionLog.endedAt,
      local_date: sessionLog.localDate,
      listened_sec: sessionLog.listenedSec,
    },
  ]);
}

/** Returns session logs that are neither completed nor synced. Oldest first. */
export async function listPlaybackProgress(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM playback_progress ORDER BY started_at');
  return rows.map(parseSessionLogRow);
}

export async function deletePlaybackProgress(connection, id) {
  await connection.runAsync('DELETE FROM playback_progress WHERE id = ?', [id]);
}
