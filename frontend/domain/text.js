// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, and the emoji style selector.
const COMBINING_ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670\ufe0f]/g;
// Unicode does not decompose these.
const UNSTROKED_LETTERS = { ł: 'l', ø: 'o', đ: 'd' };

/** Unicode case folding. The uppercase step maps "ß" to "ss"; final sigma is position-dependent. */
export function foldCase(text) {
  return text.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase().replaceAll('ς', 'σ');
}

/** Applied to both stored text and queries, because SQLite folds ASCII only. */
export function normalizeForSearch(text) {
  return foldCase(text)
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .normalize('NFC')
    .replace(/[łøđ]/g, (letter) => UNSTROKED_LETTERS[letter])
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Counts code points, as SQLite's length() does, so that an emoji is not two characters. */
export function countCharacters(text) {
  const surrogatePairCount = text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0;
  return text.length - surrogatePairCount;
}

/** Returns 0 for text within maxLength, which needs no scan if its UTF-16 length already fits. */
export function countExcessCharacters(text, maxLength) {
  return text.length <= maxLength ? 0 : Math.max(0, countCharacters(text) - maxLength);
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}
