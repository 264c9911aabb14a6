import { UserFacingError } from './errors';
import { countCharacters, foldCase } from './text';

export const MAX_TAG_NAME_LENGTH = 24;

export function cleanTagName(name) {
  return name.trim().replace(/\s+/g, ' ').normalize('NFC');
}

/** Two names with equal keys are the same tag. */
export function getTagKey(name) {
  return foldCase(cleanTagName(name));
}

/** Returns the cleaned name, or throws a UserFacingError that says why it cannot be used. */
export function validateTagName(name, otherTags) {
  const cleanedName = cleanTagName(name);
  if (cleanedName === '') throw new UserFacingError('Give your tag a name.');
  if (countCharacters(cleanedName) > MAX_TAG_NAME_LENGTH) {
    throw new UserFacingError(`Keep it to ${MAX_TAG_NAME_LENGTH} characters or fewer.`);
  }
  const key = getTagKey(cleanedName);
  const duplicateTag = otherTags.find((tag) => getTagKey(tag.name) === key);
  if (duplicateTag)
    throw new UserFacingError(`You already have a tag called “${duplicateTag.name}”.`);
  return cleanedName;
}
