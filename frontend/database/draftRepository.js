import { upsertRows } from './batchWrite';

export async function findDraft(connection, id) {
  const row = await connection.getFirstAsync('SELECT content FROM drafts WHERE id = ?', [id]);
  return row && JSON.parse(row.content);
}

export function saveDraft(connection, id, content) {
  return upsertRows(connection, 'drafts', [{ id, content: JSON.stringify(content) }]);
}

export async function deleteDraft(connection, id) {
  await connection.runAsync('DELETE FROM drafts WHERE id = ?', [id]);
}
