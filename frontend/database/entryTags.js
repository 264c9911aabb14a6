/** Shared by mood_entry_tags and journal_entry_tags, which have the same columns. */

/** An SQL expression for the JSON array of an entry's tag ids. */
export function buildTagIdsSql(linkTable, entryIdColumn) {
  return `(SELECT json_group_array(tag_id) FROM ${linkTable} WHERE entry_id = ${entryIdColumn})`;
}

/** Replaces the links of each entry with its tagIds. Ids of deleted tags are ignored. */
export async function replaceEntryTags(connection, linkTable, entries) {
  await connection.runAsync(
    `DELETE FROM ${linkTable} WHERE entry_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(entries.map((entry) => entry.id))],
  );
  const links = entries.flatMap((entry) =>
    entry.tagIds.map((tagId) => [entry.id, tagId, entry.localDate, entry.createdAt]),
  );
  if (links.length === 0) return;
  await connection.runAsync(
    `INSERT OR IGNORE INTO ${linkTable} (entry_id, tag_id, entry_date, entry_instant)
     SELECT link.value ->> 0, tags.id, link.value ->> 2, link.value ->> 3
     FROM json_each(?) AS link CROSS JOIN tags ON tags.id = link.value ->> 1`,
    [JSON.stringify(links)],
  );
}
