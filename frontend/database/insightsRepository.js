/** Every query reads a bounded index range, so its cost does not grow with the history. */
import {
  MOOD_AFTER_WINDOW_MS,
  MOOD_BEFORE_WINDOW_MS,
  SUMMARIZED_LOG_LIMIT,
} from '../domain/sessionEffects';
import { buildTagIdsSql } from './entryTags';

/** The fields that statistics use, without the entries' text. Both bounds are inclusive. */
export async function listMoodSamplesBetween(connection, startDate, endDate) {
  const rows = await connection.getAllAsync(
    `SELECT local_date, local_time, mood, score, emotions,
       ${buildTagIdsSql('mood_entry_tags', 'mood_entries.id')} AS tag_ids
     FROM mood_entries WHERE local_date BETWEEN ? AND ?`,
    [startDate, endDate],
  );
  return rows.map((row) => ({
    localDate: row.local_date,
    localTime: row.local_time,
    mood: row.mood,
    score: row.score,
    emotions: JSON.parse(row.emotions),
    tagIds: JSON.parse(row.tag_ids),
  }));
}

export function summarizeMoodsBetween(connection, startDate, endDate) {
  return connection.getFirstAsync(
    `SELECT count(*) AS entryCount, avg(mood) AS mood, avg(score) AS score
     FROM mood_entries WHERE local_date BETWEEN ? AND ?`,
    [startDate, endDate],
  );
}

/** Each date with an entry, and its mean mood: null if it has only journal entries. */
export function listEntryDaysBetween(connection, startDate, endDate) {
  return connection.getAllAsync(
    `SELECT local_date AS localDate, avg(mood) AS mood FROM (
       SELECT local_date, mood FROM mood_entries WHERE local_date BETWEEN ? AND ?
       UNION ALL
       SELECT local_date, NULL FROM journal_entries WHERE local_date BETWEEN ? AND ?
     ) GROUP BY local_date`,
    [startDate, endDate, startDate, endDate],
  );
}

/** Returns null when there are no entries. */
export async function findFirstEntryDate(connection) {
  const { firstDate } = await connection.getFirstAsync(
    `SELECT min(local_date) AS firstDate FROM (
       SELECT min(local_date) AS local_date FROM mood_entries
       UNION ALL
       SELECT min(local_date) FROM journal_entries
     )`,
  );
  return firstDate;
}

/** Returns the latest mood between two instants, or null. */
export async function findLatestMood(connection, startInstant, endInstant) {
  const row = await connection.getFirstAsync(
    `SELECT mood FROM mood_entries WHERE created_at BETWEEN ? AND ?
     ORDER BY created_at DESC LIMIT 1`,
    [startInstant, endInstant],
  );
  return row?.mood ?? null;
}

/** @returns {Promise<import('../domain/sessionEffects').SessionSummary[]>} */
export function listSessionSummaries(connection) {
  return connection.getAllAsync(
    `SELECT session_id AS sessionId, count(*) AS playCount, max(local_date) AS lastPlayedDate,
       count(mood_change) AS pairCount, avg(mood_change) AS averageMoodChange
     FROM (
       SELECT session_id, local_date,
         (SELECT mood FROM mood_entries WHERE created_at BETWEEN ended_at AND ended_at + ?
          ORDER BY created_at LIMIT 1)
         - (SELECT mood FROM mood_entries WHERE created_at BETWEEN started_at - ? AND started_at
            ORDER BY created_at DESC LIMIT 1) AS mood_change
       FROM session_logs ORDER BY local_date DESC, started_at DESC LIMIT ?
     ) GROUP BY session_id`,
    [MOOD_AFTER_WINDOW_MS, MOOD_BEFORE_WINDOW_MS, SUMMARIZED_LOG_LIMIT],
  );
}
