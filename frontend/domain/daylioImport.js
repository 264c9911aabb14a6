/** Turns parsed Daylio entries into Stillmere's records. */
import { joinParagraphs } from './daylio';
import { resolveInstant } from './localDay';
import { buildMoodEntry, MAX_NOTE_LENGTH } from './mood';
import { getTagKey, MAX_TAG_NAME_LENGTH } from './tag';
import { countCharacters, foldCase } from './text';

const DEFAULT_MOODS_BY_LABEL = new Map([
  ['rad', 5],
  ['good', 4],
  ['meh', 3],
  ['bad', 2],
  ['awful', 1],
]);

/** Lists {key, label, entryCount, mood}, with the unknown labels, whose mood is null, first. */
export function listMoodLabels(entries) {
  const labelsByKey = new Map();
  for (const { moodLabel } of entries) {
    const key = foldCase(moodLabel);
    if (!labelsByKey.has(key)) {
      const mood = DEFAULT_MOODS_BY_LABEL.get(key) ?? null;
      labelsByKey.set(key, { key, label: moodLabel, entryCount: 0, mood });
    }
    labelsByKey.get(key).entryCount += 1;
  }
  return [...labelsByKey.values()].sort(
    (first, second) =>
      (first.mood ?? 0) - (second.mood ?? 0) || second.entryCount - first.entryCount,
  );
}

/** Returns getMood(entry) for moodLabels in which every mood is set. */
export function createMoodLookup(moodLabels) {
  const moodsByKey = new Map(moodLabels.map(({ key, mood }) => [key, mood]));
  return (entry) => moodsByKey.get(foldCase(entry.moodLabel));
}

export function listActivities(entries) {
  return [...new Set(entries.flatMap((entry) => entry.tagNames))];
}

const isTooLongForTag = (activity) => countCharacters(activity) > MAX_TAG_NAME_LENGTH;

function shortenActivity(activity, usedKeys) {
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? '…' : `… ${number}`;
    const characters = [...activity].slice(0, MAX_TAG_NAME_LENGTH - suffix.length);
    const tagName = characters.join('').trimEnd() + suffix;
    if (!usedKeys.has(getTagKey(tagName))) return tagName;
  }
}

/** Maps each activity to a tag name that fits. Different activities never share a name. */
export function mapActivitiesToTagNames(entries) {
  const activities = listActivities(entries);
  const usedKeys = new Set(activities.map(getTagKey));
  const tagNamesByKey = new Map();
  // Sorting makes the numbering independent of the order of the rows.
  for (const activity of activities.filter(isTooLongForTag).sort()) {
    if (tagNamesByKey.has(getTagKey(activity))) continue;
    const tagName = shortenActivity(activity, usedKeys);
    usedKeys.add(getTagKey(tagName));
    tagNamesByKey.set(getTagKey(activity), tagName);
  }
  return new Map(
    activities.map((activity) => [activity, tagNamesByKey.get(getTagKey(activity)) ?? activity]),
  );
}

/** The note to store. It names in full each activity whose tag is shortened. */
function composeNote({ title, note, tagNames }) {
  const longActivities = tagNames.filter(isTooLongForTag);
  const activityList = longActivities.length > 0 && `Activities: ${longActivities.join(', ')}`;
  return joinParagraphs([title, note, activityList]);
}

function isTooLongForNote(text) {
  return countCharacters(text) > MAX_NOTE_LENGTH;
}

/** Splits text into parts that each fit an entry, at whitespace where there is some. */
function splitNote(text) {
  if (!isTooLongForNote(text)) return [text];
  const characters = [...text];
  const parts = [];
  for (let start = 0; start < characters.length;) {
    const part = characters.slice(start, start + MAX_NOTE_LENGTH);
    const isLastPart = start + part.length === characters.length;
    const wordEnd = isLastPart ? 0 : part.findLastIndex((character) => /\s/.test(character)) + 1;
    const length = wordEnd > MAX_NOTE_LENGTH / 2 ? wordEnd : part.length;
    parts.push(part.slice(0, length).join(''));
    start += length;
  }
  return parts;
}

/** Builds the mood entry for a row, and a journal entry for each further part of a long note. */
export function buildImportedRecords(entry, { id, mood, tagIds, timeZone }) {
  const { localDate, localTime, importKey } = entry;
  const createdAt = resolveInstant(localDate, localTime, timeZone);
  // updatedAt is not the time of the import, so that any edit is newer when backups are merged.
  const sharedFields = { createdAt, updatedAt: createdAt, localDate, localTime, tagIds };
  const [note, ...furtherParts] = splitNote(composeNote(entry));
  return {
    moodEntry: buildMoodEntry({ ...sharedFields, id, mood, note, importKey, healthSynced: true }),
    journalEntries: furtherParts.map((body, index) => ({
      ...sharedFields,
      // The id is the same on every phone that imports this row, so backups merge it.
      id: `${importKey}/part ${index + 2}`,
      title: `Daylio note, part ${index + 2} of ${furtherParts.length + 1}`,
      body,
      promptId: null,
      moodEntryId: null,
    })),
  };
}

/** What the preview shows about the entries that an import would add. */
export function summarizeEntries(entries) {
  const dates = entries.map((entry) => entry.localDate).sort();
  const activities = listActivities(entries);
  return {
    firstDate: dates[0],
    lastDate: dates.at(-1),
    shortenedActivities: activities.filter(isTooLongForTag),
    longNoteCount: entries.filter((entry) => isTooLongForNote(composeNote(entry))).length,
  };
}
