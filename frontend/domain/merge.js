/** Rules for adding records from a file to those on the phone. */
import { getTagKey } from './tag';

/** Lists the incoming renames of stored tags whose old name another incoming tag now has. */
function listRequiredRenames(storedTags, incomingTags) {
  const storedKeysById = new Map(storedTags.map((tag) => [tag.id, getTagKey(tag.name)]));
  const storedKeys = new Set(storedKeysById.values());
  const incomingKeys = new Set(incomingTags.map((tag) => getTagKey(tag.name)));
  return incomingTags.filter(
    (tag) => incomingKeys.has(storedKeysById.get(tag.id)) && !storedKeys.has(getTagKey(tag.name)),
  );
}

/**
 * Matches each incoming tag to a stored one by id, which survives a rename, or else by name.
 * Returns the tags to save, and a map from each incoming id to the id that entries must use.
 */
export function mergeTags(storedTags, incomingTags) {
  const tagsToSave = listRequiredRenames(storedTags, incomingTags);
  const tagsById = new Map([...storedTags, ...tagsToSave].map((tag) => [tag.id, tag]));
  const idsByKey = new Map([...tagsById.values()].map((tag) => [getTagKey(tag.name), tag.id]));
  const tagIdMap = new Map();
  for (const tag of incomingTags) {
    const key = getTagKey(tag.name);
    const matchingId = tagsById.has(tag.id) ? tag.id : idsByKey.get(key);
    if (!matchingId) {
      tagsToSave.push(tag);
      idsByKey.set(key, tag.id);
    }
    tagIdMap.set(tag.id, matchingId ?? tag.id);
  }
  return { tagsToSave, tagIdMap };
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
