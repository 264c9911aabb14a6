import { getNextUpdatedAt } from './entryVersion';
import { UserFacingError } from './errors';
import { createMoment, resolveInstant } from './localDay';
import { buildMoodEntry, MAX_GRATITUDE_COUNT, MAX_GRATITUDE_LENGTH, MAX_NOTE_LENGTH } from './mood';
import { countExcessCharacters, formatCount } from './text';

/** The editable fields of an entry. A null localDate and localTime mean the time of saving. */
export function createMoodForm({
  mood = null,
  emotions = [],
  tagIds = [],
  gratitude = [],
  note = null,
  localDate = null,
  localTime = null,
}) {
  const gratitudeLines = Array.from(
    { length: MAX_GRATITUDE_COUNT },
    (_, index) => gratitude[index] ?? '',
  );
  return {
    mood,
    emotions,
    tagIds,
    gratitude: gratitudeLines,
    note: note ?? '',
    localDate,
    localTime,
  };
}

function describeExcess(text, maxLength) {
  const excessCount = countExcessCharacters(text, maxLength);
  return excessCount > 0 ? `${formatCount(excessCount, 'character')} over the limit` : null;
}

/** Returns a message or null for the note and for each gratitude line. */
export function findMoodFormErrors(form) {
  return {
    note: describeExcess(form.note, MAX_NOTE_LENGTH),
    gratitude: form.gratitude.map((line) => describeExcess(line, MAX_GRATITUDE_LENGTH)),
  };
}

export function canSaveMoodForm(form) {
  const errors = findMoodFormErrors(form);
  return form.mood !== null && !errors.note && !errors.gratitude.some(Boolean);
}

/** An entry whose time was not edited keeps its instant, even in another time zone. */
function resolveEntryMoment({ localDate, localTime }, storedEntry, now) {
  if (localDate === null) return now;
  if (localDate === storedEntry?.localDate && localTime === storedEntry.localTime) {
    return { instant: storedEntry.createdAt, localDate, localTime };
  }
  const instant = resolveInstant(localDate, localTime, now.timeZone);
  if (instant > now.instant) {
    throw new UserFacingError('That time hasn’t come yet. Choose an earlier one.');
  }
  return createMoment(instant, now.timeZone);
}

/** storedEntry is null for a new entry. */
export function convertFormToMoodEntry({ id, form, storedEntry, now }) {
  const { instant, localDate, localTime } = resolveEntryMoment(form, storedEntry, now);
  return buildMoodEntry({
    ...form,
    id,
    createdAt: instant,
    updatedAt: getNextUpdatedAt(storedEntry, now.instant),
    localDate,
    localTime,
    importKey: storedEntry?.importKey,
  });
}
