import type { Production, QuickChange } from '../production/schema';
import type { TurnOutcome } from '../schedule/conflictBoard';
import { getConflicts } from '../schedule/conflicts';
import { isOverlapping, type Interval } from '../schedule/intervals';
import { findNewProblems } from '../schedule/problemDiff';
import { getTiming } from '../schedule/schedule';
import { tryPlan } from './planTrial';

/** What taking turns does for a production's conflicts. `tightCount` changes would be left tight by a new wait. */
export type Verdict = TurnOutcome & { clearedCount: number; tightCount: number };

function getClaimKey(resourceId: string, change: QuickChange): string {
  return `${resourceId} ${change.id}`;
}

function indexClaims(production: Production): Map<string, Interval> {
  const claimsByKey = new Map<string, Interval>();
  for (const { resourceId, claims } of getConflicts(production).groups) {
    for (const claim of claims) claimsByKey.set(getClaimKey(resourceId, claim.booking.change), claim);
  }
  return claimsByKey;
}

function countNewlyTight(previous: Production, next: Production): number {
  const isTight = (change: QuickChange): boolean => getTiming(next, change).band === 'tight';
  return next.changes.filter((change, index) => isTight(change) && !isTight(previous.changes[index])).length;
}

/** Plans turns only. A conflict that the plan replaces with another conflict or a warning does not count as cleared. */
export function* searchVerdict(production: Production): Generator<number, Verdict> {
  const planned = yield* tryPlan(production, { keepsTeams: true });
  const { pairs: newPairs, warnings: newWarnings } = findNewProblems(production, planned);
  yield 1;
  const regressedChanges = [
    ...newPairs.flatMap((pair) => [pair.changeA, pair.changeB]),
    ...newWarnings.flatMap((warning) => warning.changes),
  ];
  const regressedIds = new Set(regressedChanges.map((change) => change.id));
  const remainingClaims = indexClaims(planned);
  const remainingCount = getConflicts(planned).pairCount + newWarnings.length;
  return {
    clearedCount: Math.max(0, getConflicts(production).pairCount - remainingCount),
    tightCount: countNewlyTight(production, planned),
    isPairCleared({ resourceId, changeA, changeB }) {
      const [first, second] = [changeA, changeB].map((change) =>
        remainingClaims.get(getClaimKey(resourceId, change)),
      );
      const remains = first !== undefined && second !== undefined && isOverlapping(first, second);
      return !remains && !regressedIds.has(changeA.id) && !regressedIds.has(changeB.id);
    },
    isGroupCleared: ({ resourceId, claims }) =>
      claims.every(
        ({ booking: { change } }) =>
          !remainingClaims.has(getClaimKey(resourceId, change)) && !regressedIds.has(change.id),
      ),
  };
}
