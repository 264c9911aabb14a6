import { insertMissingRows } from './batchWrite';

export function listBadges(connection) {
  return connection.getAllAsync(
    'SELECT id, code, unlocked_at AS unlockedAt FROM badges ORDER BY unlocked_at, code',
  );
}

/** A code that is already unlocked keeps its existing row. */
export function insertBadges(connection, badges) {
  const rows = badges.map(({ id, code, unlockedAt }) => ({ id, code, unlocked_at: unlockedAt }));
  return insertMissingRows(connection, 'badges', rows);
}

/** Each count stops at limit, so the cost does not grow with the history. */
export function countBadgeEntries(connection, limit) {
  return connection.getFirstAsync(
    `SELECT
       (SELECT count(*) FROM (SELECT 1 FROM journal_entries LIMIT ?)) AS journalEntryCount,
       (SELECT count(*) FROM (SELECT 1 FROM mood_entries WHERE gratitude <> '[]' LIMIT ?))
         AS gratitudeEntryCount`,
    [limit, limit],
  );
}
