import { minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Production, QuickChange } from '../../production/schema';
import type { ConflictPair } from '../../schedule/conflicts';
import { getBooking } from '../../schedule/schedule';
import { getDresserWalkSec } from '../../schedule/walks';
import { getFit, type Fit } from './fit';
import { listTurns } from './placement';

/** The two changes of a conflict with their new turns. One that needs no new turn is the stored object. */
export type TurnOrder = [first: QuickChange, second: QuickChange];

type Requirements = { acceptedFits: readonly Fit[]; capacity?: number };

/** Returns when `second` can have the dressers and station that it shares with `first`. */
function getHandoverSec(production: Production, first: QuickChange, second: QuickChange): number {
  const sharesDresser = first.dresserIds.some((id) => second.dresserIds.includes(id));
  const walkSec = sharesDresser ? getDresserWalkSec(production, first.stationId, second.stationId) : 0;
  return (getBooking(production, first)?.releaseSec ?? Infinity) + walkSec;
}

function orderChanges(
  production: Production,
  [first, second]: TurnOrder,
  { acceptedFits, capacity }: Requirements,
): TurnOrder | undefined {
  const isAccepted = (candidate: QuickChange): boolean => {
    const ignoredId = candidate.id === first.id ? second.id : first.id;
    return acceptedFits.includes(getFit(production, candidate, { ignoredId, capacity }));
  };
  const isInOrder = (earlier: QuickChange, later: QuickChange): boolean =>
    getHandoverSec(production, earlier, later) <= (getBooking(production, later)?.startSec ?? 0);

  const earlier = [...listTurns(production, first, { ignoredId: second.id }), first].find(isAccepted);
  if (!earlier) return undefined;
  const notBeforeSec = getHandoverSec(production, earlier, second);
  const later = [second, ...listTurns(production, second, { ignoredId: first.id, notBeforeSec })].find(
    (candidate) => isInOrder(earlier, candidate) && isAccepted(candidate),
  );
  return later && [isInOrder(first, later) && isAccepted(first) ? first : earlier, later];
}

/**
 * Finds the order of the two changes of `pair` that clears it with the least waiting. Turns that also clear
 * their other conflicts are preferred. `capacity` replaces that of their station.
 */
export function findTurnOrder(
  production: Production,
  { changeA, changeB }: ConflictPair,
  capacity?: number,
): TurnOrder | undefined {
  // A performer is booked for the whole of both windows, whatever the turns.
  if (changeA.performerId !== null && changeA.performerId === changeB.performerId) return undefined;
  const findOrder = (acceptedFits: readonly Fit[]): TurnOrder | undefined => {
    const orders = [
      orderChanges(production, [changeA, changeB], { acceptedFits, capacity }),
      orderChanges(production, [changeB, changeA], { acceptedFits, capacity }),
    ].filter((order) => order !== undefined);
    return minBy(orders, (order) => sumBy(order, (change) => change.waitSec ?? 0));
  };
  return findOrder(['free']) ?? findOrder(['free', 'noWorse']);
}
