import type { Production, QuickChange } from '../production/schema';
import type { TurnOutcome } from '../schedule/conflictBoard';
import { getConflicts } from '../schedule/conflicts';
import { isOverlapping, type Interval } from '../schedule/intervals';
import { findNewConflicts } from '../schedule/problemDiff';
import { getTiming } from '../schedule/schedule';
import { tryPlan } from './planTrial';

/** What taking turns does for a production's conflicts. */
export type Verdict = TurnOutcome & {
  /** The production with the turns, which must not be stored. */
  planned: Production;
  clearedCount: number;
  /** Counts the changes that a new wait would leave tight. */
  tightCount: number;
};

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

/** Plans turns only. A conflict that the plan replaces with another does not count as cleared. */
export function* searchVerdict(production: Production): Generator<number, Verdict> {
  const planned = yield* tryPlan(production, { keepsTeams: true });
  const newPairs = findNewConflicts(production, planned).pairs;
  yield 1;
  const regressedIds = new Set(newPairs.flatMap(({ changeA, changeB }) => [changeA.id, changeB.id]));
  const remainingClaims = indexClaims(planned);
  return {
    planned,
    clearedCount: Math.max(0, getConflicts(production).pairCount - getConflicts(planned).pairCount),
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
