import { differenceBy } from 'es-toolkit/array';
import { memoizeByIdentity } from '../production/memoize';
import type { Production, QuickChange } from '../production/schema';
import { createPair, getConflicts, type ConflictGroup, type ConflictPair, type Conflicts } from './conflicts';
import { countAtMost, isOverlapping, type Interval } from './intervals';
import { getSchedule } from './schedule';
import { getWarnings, type Warning } from './warnings';

export const MAX_LISTED_PAIR_COUNT = 200;

/** `pairs` holds at most MAX_LISTED_PAIR_COUNT of the `pairCount` conflicts. */
export type NewConflicts = { pairs: ConflictPair[]; pairCount: number };
export type NewProblems = NewConflicts & {
  overruns: QuickChange[];
  understaffed: QuickChange[];
  warnings: Warning[];
};

const indexClaims = memoizeByIdentity(
  ({ claims }: ConflictGroup) => new Map(claims.map((claim) => [claim.booking.change.id, claim])),
);

/** Returns the claims that the changes of `group` had on its resource in `previous`. */
function listPreviousClaims(group: ConflictGroup, previous: Conflicts): Interval[] {
  return group.claims.map(({ booking: { change } }, index) => {
    const previousGroup = previous.groupsByChangeId
      .get(change.id)
      ?.find(({ resourceId }) => resourceId === group.resourceId);
    // A change that had no claim gets a unique negative interval, which overlaps nothing.
    return (
      (previousGroup && indexClaims(previousGroup).get(change.id)) ?? { startSec: -index - 1, endSec: -index }
    );
  });
}

function insertSorted(values: number[], value: number): void {
  values.splice(countAtMost(values, value), 0, value);
}

function removeSorted(values: number[], value: number): void {
  values.splice(countAtMost(values, value) - 1, 1);
}

/** Sweeps the claims in start order, and counts the open ones whose previous claim missed that of each. */
function collectNewPairs(
  group: ConflictGroup,
  previousClaims: readonly Interval[],
  result: NewConflicts,
): void {
  const { claims } = group;
  const indexesByEnd = [...claims.keys()].sort(
    (first, second) => claims[first].endSec - claims[second].endSec,
  );
  const openStartsSec: number[] = [];
  const openEndsSec: number[] = [];
  let closedCount = 0;
  claims.forEach((claim, index) => {
    for (; claims[indexesByEnd[closedCount]].endSec <= claim.startSec; closedCount += 1) {
      const closed = previousClaims[indexesByEnd[closedCount]];
      removeSorted(openStartsSec, closed.startSec);
      removeSorted(openEndsSec, closed.endSec);
    }
    const previous = previousClaims[index];
    const oldPairCount =
      countAtMost(openStartsSec, previous.endSec - 1) - countAtMost(openEndsSec, previous.startSec);
    result.pairCount += openStartsSec.length - oldPairCount;
    const listedCount = Math.min(result.pairCount, MAX_LISTED_PAIR_COUNT);
    for (let otherIndex = 0; result.pairs.length < listedCount; otherIndex += 1) {
      if (isOverlapping(claim, claims[otherIndex]) && !isOverlapping(previous, previousClaims[otherIndex]))
        result.pairs.push(createPair(group, claim.booking, claims[otherIndex].booking));
    }
    insertSorted(openStartsSec, previous.startSec);
    insertSorted(openEndsSec, previous.endSec);
  });
}

export function findNewConflicts(previous: Production, next: Production): NewConflicts {
  const previousConflicts = getConflicts(previous);
  const previousGroups = new Set(previousConflicts.groups);
  const result: NewConflicts = { pairs: [], pairCount: 0 };
  for (const group of getConflicts(next).groups) {
    if (!previousGroups.has(group))
      collectNewPairs(group, listPreviousClaims(group, previousConflicts), result);
  }
  return result;
}

export function findNewOverruns(previous: Production, next: Production): QuickChange[] {
  return differenceBy(getSchedule(next).overruns, getSchedule(previous).overruns, (change) => change.id);
}

function getWarningKey(warning: Warning): string {
  const dresserId = warning.type === 'shortTravel' ? warning.dresserId : '';
  const resourceId = warning.type === 'overrunDelay' ? warning.resourceId : dresserId;
  return [warning.type, resourceId, ...warning.changes.map((change) => change.id).sort()].join(' ');
}

/** Finds the problems of `next` that `previous` lacks. Swap the arguments for resolved ones. */
export function findNewProblems(previous: Production, next: Production): NewProblems {
  const previousTeamSizes = new Map(
    getSchedule(previous).understaffed.map((change) => [change.id, change.dresserIds.length]),
  );
  return {
    ...findNewConflicts(previous, next),
    overruns: findNewOverruns(previous, next),
    understaffed: getSchedule(next).understaffed.filter(
      (change) => change.dresserIds.length < (previousTeamSizes.get(change.id) ?? Infinity),
    ),
    warnings: differenceBy(getWarnings(next), getWarnings(previous), getWarningKey),
  };
}
