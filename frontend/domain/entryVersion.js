/**
 * Returns the updatedAt of a save at instant. Restore and Health compare versions by updatedAt, so
 * it increases even if the clock was set back. storedEntry is null for a new entry.
 */
export function getNextUpdatedAt(storedEntry, instant) {
  return Math.max(instant, (storedEntry?.updatedAt ?? 0) + 1);
}
