/** Rules for adding records from a file to those on the phone. */
import { getTagKey } from './tag';

/**
 * Matches each incoming tag to a stored one by id, which survives a rename, or else by name.
 * Returns the tags to insert, and a map from each incoming id to the id that entries must use.
 */
export function mergeTags(storedTags, incomingTags) {
  const storedIds = new Set(storedTags.map((tag) => tag.id));
  const idsByKey = new Map(storedTags.map((tag) => [getTagKey(tag.name), tag.id]));
  const newTags = [];
  const tagIdMap = new Map();
  for (const tag of incomingTags) {
    const key = getTagKey(tag.name);
    const matchingId = storedIds.has(tag.id) ? tag.id : idsByKey.get(key);
    if (!matchingId) {
      newTags.push(tag);
      idsByKey.set(key, tag.id);
    }
    tagIdMap.set(tag.id, matchingId ?? tag.id);
  }
  return { newTags, tagIdMap };
}

/**
 * Returns the mood or journal entry to save, or null if storedEntry needs no change. The newer
 * edit wins. Deleting a tag does not change updatedAt, so the same edit regains missing tags.
 */
export function mergeEntry(storedEntry, incomingEntry) {
  if (!storedEntry || incomingEntry.updatedAt > storedEntry.updatedAt) return incomingEntry;
  if (incomingEntry.updatedAt < storedEntry.updatedAt) return null;
  const tagIds = [...new Set([...storedEntry.tagIds, ...incomingEntry.tagIds])];
  return tagIds.length > storedEntry.tagIds.length ? { ...storedEntry, tagIds } : null;
}
