/** Returns null for no values, so that missing data is never mistaken for zero. */
export function computeMean(values) {
  if (values.length === 0) return null;
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns a Map from each key to its items, in order of first appearance. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/**
 * Centered moving average of values, in which null is a gap. A position stays null unless there is
 * a value at it, or within radius on both of its sides.
 */
export function computeMovingAverage(values, radius) {
  const listValues = (start, end) =>
    values.slice(Math.max(0, start), end).filter((value) => value !== null);
  return values.map((_, index) => {
    const [start, end] = [index - radius, index + radius + 1];
    const isEnclosed = listValues(start, index + 1).length > 0 && listValues(index, end).length > 0;
    return isEnclosed ? computeMean(listValues(start, end)) : null;
  });
}
