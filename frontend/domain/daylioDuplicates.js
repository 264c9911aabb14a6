/**
 * Recognizes Daylio rows that were imported before. An importKey is stored with the mood entry and
 * reads "daylio <date> <time> <note hash>/<mood and activities hash>/<occurrence>". It depends on
 * neither the time zone nor the chosen faces. Changing it would make old imports unrecognizable.
 */
import { foldCase } from './text';

/** 32-bit FNV-1a, ignoring whitespace. It only has to tell apart rows of the same minute. */
function hashContent(text) {
  const compactText = text.replace(/\s/g, '');
  let hash = 0x811c9dc5;
  for (let index = 0; index < compactText.length; index += 1) {
    hash = Math.imul(hash ^ compactText.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}

function addCount(counts, key, increment) {
  const count = (counts.get(key) ?? 0) + increment;
  counts.set(key, count);
  return count;
}

/** Returns addImportKey(entry), which numbers the identical rows of one file. */
export function createImportKeyAssigner() {
  const occurrenceCounts = new Map();
  return function addImportKey(entry) {
    const noteHash = hashContent(entry.title + entry.note);
    const labelHash = hashContent(foldCase([entry.moodLabel, ...entry.tagNames].join('|')));
    const rowKey = `daylio ${entry.localDate} ${entry.localTime} ${noteHash}/${labelHash}`;
    return { ...entry, importKey: `${rowKey}/${addCount(occurrenceCounts, rowKey, 1)}` };
  };
}

const getTimeAndNoteKey = (importKey) => importKey.slice(0, importKey.indexOf('/'));

/**
 * Each stored key accounts for one entry: an identical one, or else one with the same time and
 * note, because renaming a mood or an activity in Daylio changes all of its past rows.
 */
export function removeImportedEntries(entries, storedImportKeys) {
  const unmatchedKeys = new Set(storedImportKeys);
  const unmatchedEntries = entries.filter((entry) => !unmatchedKeys.delete(entry.importKey));
  const remainingCounts = new Map();
  for (const importKey of unmatchedKeys) addCount(remainingCounts, getTimeAndNoteKey(importKey), 1);
  return unmatchedEntries.filter(
    (entry) => addCount(remainingCounts, getTimeAndNoteKey(entry.importKey), -1) < 0,
  );
}
