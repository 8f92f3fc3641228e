/** The half-open interval [startSec, endSec): a dresser free at 11:00 can start at 11:00. */
export type Interval = { startSec: number; endSec: number };

/** Positive when the intervals overlap; otherwise the negated gap between them. */
export function getOverlapSec(first: Interval, second: Interval): number {
  return Math.min(first.endSec, second.endSec) - Math.max(first.startSec, second.startSec);
}

export function isOverlapping(first: Interval, second: Interval): boolean {
  return first.startSec < second.endSec && second.startSec < first.endSec;
}

/** A connected component of the overlap graph, with the interval that it spans. */
export type OverlapGroup<Item> = Interval & { items: Item[] };

/** Finds the components of two or more among `items`, which must be sorted by start. */
export function findOverlapGroups<Item extends Interval>(items: readonly Item[]): OverlapGroup<Item>[] {
  const groups: OverlapGroup<Item>[] = [];
  let firstIndex = 0;
  while (firstIndex < items.length) {
    let { endSec } = items[firstIndex];
    let endIndex = firstIndex + 1;
    for (; endIndex < items.length && items[endIndex].startSec < endSec; endIndex += 1)
      endSec = Math.max(endSec, items[endIndex].endSec);
    if (endIndex - firstIndex > 1)
      groups.push({ startSec: items[firstIndex].startSec, endSec, items: items.slice(firstIndex, endIndex) });
    firstIndex = endIndex;
  }
  return groups;
}

/** Binary search for the index of the first of `intervals` that starts at or after `timeSec`. */
export function findFirstStartIndex(intervals: readonly Interval[], timeSec: number): number {
  let low = 0;
  let high = intervals.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (intervals[middle].startSec < timeSec) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Lists, in order, the times covered by more than `capacity` of `intervals`, which must be sorted by start. */
export function findOverloads(intervals: readonly Interval[], capacity: number): Interval[] {
  const endsSec = Int32Array.from(intervals, (interval) => interval.endSec).sort();
  const overloads: Interval[] = [];
  for (let index = capacity; index < intervals.length; index += 1) {
    // Once `index + 1` intervals have started, all but `capacity` of them must end for the rest to fit.
    const { startSec } = intervals[index];
    const endSec = endsSec[index - capacity];
    if (startSec >= endSec) continue;
    const previous = overloads.at(-1);
    if (previous && startSec <= previous.endSec) previous.endSec = endSec;
    else overloads.push({ startSec, endSec });
  }
  return overloads;
}

/** Counts the members of `sortedValues` that do not exceed `limit`, by binary search. */
export function countAtMost(sortedValues: readonly number[], limit: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedValues[middle] <= limit) low = middle + 1;
    else high = middle;
  }
  return low;
}
