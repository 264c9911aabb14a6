import { getNextUpdatedAt } from './entryVersion';
import { UserFacingError } from './errors';
import { buildMoodEntry } from './mood';
import { countExcessCharacters, formatCount } from './text';

/**
 * The editor's input. At most one of moodEntryId (an existing mood entry) and newMood (1 to 5, for
 * a mood entry that the save creates) is set.
 *
 * @typedef {{title: string, body: string, promptId: ?string, tagIds: string[],
 *   moodEntryId: ?string, newMood: ?number}} JournalForm
 */

export const MAX_BODY_LENGTH = 20_000;
const MAX_TITLE_LENGTH = 200;

/** Returns the JournalForm of a saved entry, or a blank one for null. */
export function createJournalForm(entry) {
  return {
    title: entry?.title ?? '',
    body: entry?.body ?? '',
    promptId: entry?.promptId ?? null,
    tagIds: entry?.tagIds ?? [],
    moodEntryId: entry?.moodEntryId ?? null,
    newMood: null,
  };
}

function haveSameItems(items, otherItems) {
  return items.length === otherItems.length && items.every((item) => otherItems.includes(item));
}

/** savedEntry is null for a new entry, in which a prompt alone is not input worth keeping. */
export function hasUnsavedChanges(form, savedEntry) {
  const savedForm = createJournalForm(savedEntry);
  return (
    ['title', 'body', 'moodEntryId', 'newMood'].some((field) => form[field] !== savedForm[field]) ||
    !haveSameItems(form.tagIds, savedForm.tagIds) ||
    (savedEntry !== null && form.promptId !== savedForm.promptId)
  );
}

/** Says which field is too long and by how much. Returns null if both fit. */
export function describeExcess({ title, body }) {
  const titleExcess = countExcessCharacters(title, MAX_TITLE_LENGTH);
  if (titleExcess > 0) {
    return `The title is ${formatCount(titleExcess, 'character')} over the limit.`;
  }
  const bodyExcess = countExcessCharacters(body, MAX_BODY_LENGTH);
  if (bodyExcess > 0) {
    return `${formatCount(bodyExcess, 'character')} over the limit. Trim it to save.`;
  }
  return null;
}

export function isFormBlank({ title, body }) {
  return !/\S/.test(title) && !/\S/.test(body);
}

/** Throws a UserFacingError that says why the form cannot be saved. */
export function validateJournalForm(form) {
  const excessMessage = describeExcess(form);
  if (excessMessage) throw new UserFacingError(excessMessage);
  if (isFormBlank(form)) throw new UserFacingError('Write a few words first.');
}

/** A new entry is dated at moment. An edited one keeps the date of savedEntry. */
export function buildJournalEntry({ id, form, savedEntry, moment }) {
  return {
    id,
    createdAt: savedEntry?.createdAt ?? moment.instant,
    updatedAt: getNextUpdatedAt(savedEntry, moment.instant),
    localDate: savedEntry?.localDate ?? moment.localDate,
    localTime: savedEntry?.localTime ?? moment.localTime,
    title: form.title.trim() || null,
    body: form.body,
    promptId: form.promptId,
    tagIds: form.tagIds,
    moodEntryId: form.moodEntryId,
  };
}

/** The mood entry shares the journal entry's time, and its tags so that they count in Insights. */
export function buildLinkedMoodEntry({ id, mood, entry }) {
  const { createdAt, updatedAt, localDate, localTime, tagIds } = entry;
  return buildMoodEntry({ id, mood, createdAt, updatedAt, localDate, localTime, tagIds });
}

/**
 * A linked mood entry follows the journal entry's tags for as long as the two sets are equal.
 * Otherwise a tag removed in the editor would stay on the pair's timeline row.
 */
export function shouldCopyTagsToMood({ entry, savedEntry, moodEntry }) {
  return (
    savedEntry?.moodEntryId === moodEntry.id &&
    haveSameItems(savedEntry.tagIds, moodEntry.tagIds) &&
    !haveSameItems(entry.tagIds, moodEntry.tagIds)
  );
}

/** Returns the prompt of that kind that follows currentId, or else the one for dayNumber. */
export function selectNextPrompt(prompts, { kind, currentId, dayNumber }) {
  const candidates = prompts.filter((prompt) => prompt.kind === kind);
  const currentIndex = candidates.findIndex((prompt) => prompt.id === currentId);
  return candidates[(currentIndex === -1 ? dayNumber : currentIndex + 1) % candidates.length];
}
