import { indexChangesById } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import { createPair, getConflicts, type ConflictGroup, type ConflictPair } from './conflicts';
import { getResourceIds, getWindow, isOverlapping, type Interval } from './schedule';
import { getTiming } from './timing';

const MAX_LISTED_PAIR_COUNT = 200;

/** `pairs` holds at most MAX_LISTED_PAIR_COUNT of the `pairCount` conflicts. */
type NewProblems = { overruns: QuickChange[]; pairs: ConflictPair[]; pairCount: number };

/** Returns the interval for which `change` held the resource of `group`, or null if it did not. */
function getHeldInterval(change: QuickChange | undefined, group: ConflictGroup): Interval | null {
  return change && getResourceIds(change, group.resourceType).includes(group.resourceId)
    ? getWindow(change)
    : null;
}

function collectNewPairs(
  group: ConflictGroup,
  previousChanges: Map<string, QuickChange>,
  problems: NewProblems,
): void {
  const { bookings } = group;
  if (bookings.every(({ change }) => previousChanges.get(change.id) === change)) return;
  const previousIntervals = bookings.map(({ change }) =>
    getHeldInterval(previousChanges.get(change.id), group),
  );
  const isModified = bookings.map(
    ({ startSec, endSec }, index) =>
      previousIntervals[index]?.startSec !== startSec || previousIntervals[index]?.endSec !== endSec,
  );
  bookings.forEach((booking, index) => {
    if (!isModified[index]) return;
    const previous = previousIntervals[index];
    for (let otherIndex = 0; otherIndex < bookings.length; otherIndex += 1) {
      // A pair of two modified bookings is visited once, from its lower index.
      if (otherIndex <= index && isModified[otherIndex]) continue;
      const otherPrevious = previousIntervals[otherIndex];
      if (previous && otherPrevious && isOverlapping(previous, otherPrevious)) continue;
      if (!isOverlapping(booking, bookings[otherIndex])) continue;
      problems.pairCount += 1;
      if (problems.pairCount <= MAX_LISTED_PAIR_COUNT)
        problems.pairs.push(createPair(group, booking, bookings[otherIndex]));
    }
  });
}

/** Finds the overruns and conflicts of `next` that `previous` lacks. Swap the arguments for resolved ones. */
export function findNewProblems(previous: Production, next: Production): NewProblems {
  const previousChanges = indexChangesById(previous);
  const overruns = next.changes.filter((change) => {
    const previousChange = previousChanges.get(change.id);
    if (previousChange === change || !getTiming(change).isOverrun) return false;
    return !previousChange || !getTiming(previousChange).isOverrun;
  });
  const problems: NewProblems = { overruns, pairs: [], pairCount: 0 };
  for (const group of getConflicts(next).groups) collectNewPairs(group, previousChanges, problems);
  return problems;
}
