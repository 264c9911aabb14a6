/** A logistic regression over words, word pairs and pattern groups. See docs/crisis-notice.md. */

const EXPLICIT_FEATURE_VALUE = 0.5;
// A long message has many alarming words by chance, so past this count each one weighs less.
const FULL_WEIGHT_TERM_COUNT = 40;

/** Converts a result of analyzeMessage to an array of [name, value]. */
export function extractFeatures({ words, isExplicit, riskSignNames, contextNames }) {
  const wordPairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  const terms = [...new Set([...words, ...wordPairs])];
  const value = Math.sqrt(Math.min(1, FULL_WEIGHT_TERM_COUNT / terms.length) / terms.length);
  return [
    ['#bias', 1],
    // In training, this keeps explicit messages from lending weight to their other words.
    ['#explicit', isExplicit ? EXPLICIT_FEATURE_VALUE : 0],
    ['#riskSignCount', riskSignNames.length * value],
    ...[...riskSignNames, ...contextNames].map((name) => [`#${name}`, value]),
    ...terms.map((term) => [term, value]),
  ];
}

/** weights is a Map from feature name to weight. */
export function computeProbability(features, weights) {
  const logit = features.reduce((sum, [name, value]) => sum + (weights.get(name) ?? 0) * value, 0);
  return 1 / (1 + Math.exp(-logit));
}
