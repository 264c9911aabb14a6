import { FOCUSES } from './focus';

/** Lists the first item of each focus, then the second, so that the top of a list has them all. */
export function interleaveByFocus(items) {
  const groups = FOCUSES.map((focus) => items.filter((item) => item.focus === focus));
  const roundCount = Math.max(...groups.map((group) => group.length));
  return Array.from({ length: roundCount }, (_, index) =>
    groups.flatMap((group) => group[index] ?? []),
  ).flat();
}
