import { getDayNumber } from './localDay';

/** Cycles through the focus's affirmations, one per day, so none repeats until all were shown. */
export function selectDailyAffirmation(affirmations, focus, localDate) {
  const candidates = affirmations.filter((affirmation) => affirmation.focus === focus);
  return candidates[getDayNumber(localDate) % candidates.length];
}
