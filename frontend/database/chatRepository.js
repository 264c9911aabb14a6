import { upsertRows } from './batchWrite';

export function parseChatMessageRow(row) {
  return {
    id: row.id,
    role: row.role,
    text: row.text,
    createdAt: row.created_at,
    suggestedSessionIds: JSON.parse(row.suggested_session_ids),
    status: row.status,
  };
}

async function listNewestMessages(connection, condition, parameters, limit) {
  const rows = await connection.getAllAsync(
    `SELECT * FROM chat_messages WHERE ${condition} ORDER BY created_at DESC, id DESC LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map(parseChatMessageRow);
}

/** Lists messages newest first. With beforeMessage, lists only those older than it. */
export function listChatMessages(connection, limit, beforeMessage) {
  if (!beforeMessage) return listNewestMessages(connection, 'TRUE', [], limit);
  const cursor = [beforeMessage.createdAt, beforeMessage.id];
  return listNewestMessages(connection, '(created_at, id) < (?, ?)', cursor, limit);
}

/** Lists the latest messages that were delivered, oldest first. */
export async function listChatHistory(connection, limit) {
  return (await listNewestMessages(connection, "status = 'sent'", [], limit)).reverse();
}

/** Inserts or updates messages. */
export function saveChatMessages(connection, messages) {
  const rows = messages.map((message) => ({
    id: message.id,
    role: message.role,
    text: message.text,
    created_at: message.createdAt,
    suggested_session_ids: JSON.stringify(message.suggestedSessionIds),
    status: message.status,
  }));
  return upsertRows(connection, 'chat_messages', rows);
}

/** Marks every pending message as failed, except activeMessageId, which may be null. */
export async function failInterruptedMessages(connection, activeMessageId) {
  await connection.runAsync(
    "UPDATE chat_messages SET status = 'failed' WHERE status = 'pending' AND id IS NOT ?",
    [activeMessageId],
  );
}
