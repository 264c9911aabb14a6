export const MIN_TAG_IMPACT_ENTRY_COUNT = 10;
export const MIN_TAG_USE_COUNT = 3;
const LISTED_TAG_COUNT = 3;

/**
 * Returns each tag with at least MIN_TAG_USE_COUNT uses, with its entryCount and its impact: the
 * mean score with the tag minus the mean score without it. A tag on every entry has impact null.
 */
function computeTagImpacts(moodEntries, tags) {
  const totalsByTagId = new Map(tags.map((tag) => [tag.id, { entryCount: 0, scoreSum: 0 }]));
  let overallScoreSum = 0;
  for (const { score, tagIds } of moodEntries) {
    overallScoreSum += score;
    for (const tagId of tagIds) {
      const totals = totalsByTagId.get(tagId);
      totals.entryCount += 1;
      totals.scoreSum += score;
    }
  }
  return tags.flatMap(({ id, name }) => {
    const { entryCount, scoreSum } = totalsByTagId.get(id);
    if (entryCount < MIN_TAG_USE_COUNT) return [];
    const otherEntryCount = moodEntries.length - entryCount;
    const impact =
      otherEntryCount === 0
        ? null
        : scoreSum / entryCount - (overallScoreSum - scoreSum) / otherEntryCount;
    return { id, name, entryCount, impact };
  });
}

/** The lists are empty while missingEntryCount is above 0. Each starts with its strongest tag. */
export function rankTags(moodEntries, tags) {
  const missingEntryCount = Math.max(0, MIN_TAG_IMPACT_ENTRY_COUNT - moodEntries.length);
  const impacts = missingEntryCount > 0 ? [] : computeTagImpacts(moodEntries, tags);
  impacts.sort((a, b) => Math.abs(b.impact) - Math.abs(a.impact) || b.entryCount - a.entryCount);
  return {
    missingEntryCount,
    hasResult: impacts.length > 0,
    lifting: impacts.filter(({ impact }) => impact > 0).slice(0, LISTED_TAG_COUNT),
    lowering: impacts.filter(({ impact }) => impact < 0).slice(0, LISTED_TAG_COUNT),
    neutral: impacts.filter(({ impact }) => impact === 0 || impact === null),
  };
}
