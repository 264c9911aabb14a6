import { insertMissingRows } from './batchWrite';

export function listFavorites(connection) {
  return connection.getAllAsync(
    `SELECT id, target_type AS targetType, target_id AS targetId, created_at AS createdAt
     FROM favorites ORDER BY created_at, id`,
  );
}

/** A target that is already a favorite keeps its existing row. */
export function insertFavorites(connection, favorites) {
  const rows = favorites.map(({ id, targetType, targetId, createdAt }) => ({
    id,
    target_type: targetType,
    target_id: targetId,
    created_at: createdAt,
  }));
  return insertMissingRows(connection, 'favorites', rows);
}

/** Resolves to whether the target was a favorite. */
export async function deleteFavorite(connection, targetType, targetId) {
  const { changes } = await connection.runAsync(
    'DELETE FROM favorites WHERE target_type = ? AND target_id = ?',
    [targetType, targetId],
  );
  return changes > 0;
}
