import { getEmotionLabel } from './mood';
import { normalizeForSearch } from './text';

export const MAX_QUERY_LENGTH = 200;
const MAX_SEARCH_TERM_COUNT = 16;

/** The distinct normalized words of a query, longest first: the longest tends to be the rarest. */
export function parseSearchTerms(query) {
  const words = normalizeForSearch(query.slice(0, MAX_QUERY_LENGTH)).split(/\s+/).filter(Boolean);
  return [...new Set(words)].sort((a, b) => b.length - a.length).slice(0, MAX_SEARCH_TERM_COUNT);
}

export function formatEmotions(emotions) {
  return emotions.length === 0 ? '' : getEmotionLabel(emotions.join(', '));
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the first text that contains a search term, or else the first that is not blank. */
export function selectPreview(texts, searchTerms) {
  const previews = texts.map((text) => collapseWhitespace(text ?? '')).filter(Boolean);
  const matchingPreview = previews.find((preview) =>
    searchTerms.some((term) => normalizeForSearch(preview).includes(term)),
  );
  return matchingPreview ?? previews[0] ?? '';
}

function splitWordByMatch(word, searchTerms) {
  const normalizedWord = normalizeForSearch(word);
  const term = searchTerms.find((searchTerm) => normalizedWord.includes(searchTerm));
  if (!term) return [{ text: word, isMatch: false }];
  // Offsets are invalid when normalization changes the length, as for "ß" or a combining accent.
  if (normalizedWord.length !== word.length) return [{ text: word, isMatch: true }];
  const start = normalizedWord.indexOf(term);
  const end = start + term.length;
  return [
    { text: word.slice(0, start), isMatch: false },
    { text: word.slice(start, end), isMatch: true },
    { text: word.slice(end), isMatch: false },
  ];
}

/** Splits text into {text, isMatch} segments that concatenate to the original. */
export function splitByMatches(text, searchTerms) {
  return text
    .split(/(\s+)/)
    .flatMap((word) => splitWordByMatch(word, searchTerms))
    .filter((segment) => segment.text !== '');
}
