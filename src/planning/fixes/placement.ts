import { formatClock } from '../../format/showClock';
import { findChange } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import { getBooking, getResourceIds } from '../../schedule/schedule';
import { getDresserWalkSec } from '../../schedule/walks';
import { getTurnRange } from '../turnRange';
import { getFit, listHolders } from './fit';

/** Bounds the work for one card when hundreds of changes overlap. */
const MAX_TURN_COUNT = 12;

/** The change `ignoredId` is left out. No turn starts before the show time `notBeforeSec`. */
type TurnOptions = { ignoredId?: string; notBeforeSec?: number };

/**
 * Lists versions of `change` with a turn that starts at once, or as a dresser or the station comes free,
 * earliest first. No wait makes the buffer negative, so a change whose buffer is not known gets none.
 */
export function listTurns(
  production: Production,
  change: QuickChange,
  { ignoredId, notBeforeSec = 0 }: TurnOptions = {},
): QuickChange[] {
  const booking = getBooking(production, change);
  if (!booking?.timing.isFullyTimed) return [];
  const range = getTurnRange(booking);
  const earliestSec = Math.max(range.startSec, notBeforeSec);
  const startsSec = new Set([earliestSec]);
  for (const type of ['dresser', 'station'] as const) {
    for (const id of getResourceIds(change, type)) {
      for (const other of listHolders(production, type, id, range, [change.id, ignoredId])) {
        const walkSec =
          type === 'dresser' ? getDresserWalkSec(production, other.change.stationId, change.stationId) : 0;
        startsSec.add(Math.max(earliestSec, other.releaseSec + walkSec));
      }
    }
  }
  return [...startsSec]
    .filter((startSec) => startSec + range.totalSec <= range.endSec)
    .sort((first, second) => first - second)
    .slice(0, MAX_TURN_COUNT)
    .map((startSec) => ({ ...change, waitSec: startSec - range.startSec }));
}

/** Returns the first of `candidates` that adds no clash as it is, or else the first that adds none with a turn. */
export function findPlacement(
  production: Production,
  candidates: readonly QuickChange[],
  isAllowed: (candidate: QuickChange) => boolean = () => true,
): QuickChange | undefined {
  const isPlaceable = (candidate: QuickChange): boolean =>
    isAllowed(candidate) && getFit(production, candidate) !== 'worse';
  let placement = candidates.find(isPlaceable);
  for (const candidate of candidates) placement ??= listTurns(production, candidate).find(isPlaceable);
  return placement;
}

/** Returns the end of a fix's label, which says that it also sets a turn. Empty when the turn stays. */
export function describeNewTurn(production: Production, placement: QuickChange): string {
  if (placement.waitSec === findChange(production, placement.id)?.waitSec) return '';
  return placement.waitSec ? `, after a ${formatClock(placement.waitSec)} wait` : ', starting at once';
}
