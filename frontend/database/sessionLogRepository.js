import { insertMissingRows } from './batchWrite';

export function parseSessionLogRow(row) {
  return {
    id: row.id,
    sessionId: row.session_id,
    startedAt: row.started_at,
    endedAt: row.ended_at,
    localDate: row.local_date,
    listenedSec: row.listened_sec,
    completed: Boolean(row.completed),
    healthSynced: Boolean(row.health_synced),
  };
}

/** Logs are immutable, so inserting an existing id has no effect. */
export function insertSessionLogs(connection, sessionLogs) {
  const rows = sessionLogs.map((log) => ({
    id: log.id,
    session_id: log.sessionId,
    started_at: log.startedAt,
    ended_at: log.endedAt,
    local_date: log.localDate,
    listened_sec: log.listenedSec,
    completed: Number(log.completed),
    health_synced: Number(log.healthSynced),
  }));
  return insertMissingRows(connection, 'session_logs', rows);
}

/** Both bounds are inclusive. Oldest first. */
export async function listSessionLogsBetween(connection, startDate, endDate) {
  const rows = await connection.getAllAsync(
    'SELECT * FROM session_logs WHERE local_date BETWEEN ? AND ? ORDER BY local_date, started_at',
    [startDate, endDate],
  );
  return rows.map(parseSessionLogRow);
}

export async function listLatestSessionLogs(connection, limit) {
  const rows = await connection.getAllAsync(
    'SELECT * FROM session_logs ORDER BY local_date DESC, started_at DESC LIMIT ?',
    [limit],
  );
  return rows.map(parseSessionLogRow);
}

/** Distinct dates with a session, newest first, up to and including endDate. */
export async function listPracticeDates(connection, endDate, limit) {
  const rows = await connection.getAllAsync(
    `SELECT DISTINCT local_date FROM session_logs
     WHERE local_date <= ? ORDER BY local_date DESC LIMIT ?`,
    [endDate, limit],
  );
  return rows.map((row) => row.local_date);
}
