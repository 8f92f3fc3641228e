import { maxBy } from 'es-toolkit/array';
import { lruMemoize } from 'reselect';
import { formatClock } from '../format/showClock';
import { joinParts } from '../format/text';
import { getPerformerLabel } from '../production/changeNames';
import type { ChangeFields, Production, QuickChange } from '../production/schema';
import { findFirstStartIndex } from './intervals';
import { getBooking, getCapacity, getResourceIds, getSchedule, type Booking } from './schedule';
import { getDresserWalkSec } from './walks';

/** Returns the booking that keeps the resource `id` from `waiting` after its performer has arrived. */
function findAwaitedBooking(
  production: Production,
  type: 'dresser' | 'station',
  id: string,
  waiting: Booking,
): Booking | undefined {
  const bookings = getSchedule(production).byResource[type].get(id) ?? [];
  const previous: Booking | undefined = bookings[findFirstStartIndex(bookings, waiting.startSec) - 1];
  if (!previous || previous.endSec > waiting.startSec) return undefined;
  // A room for several holds a change up only if the wait lasts until somebody leaves it.
  if (getCapacity(production, type, id) > 1 && previous.releaseSec !== waiting.startSec) return undefined;
  const walkSec =
    type === 'dresser'
      ? getDresserWalkSec(production, previous.change.stationId, waiting.change.stationId)
      : 0;
  const arrivalSec = waiting.startSec - (waiting.change.waitSec ?? 0);
  return previous.releaseSec + walkSec > arrivalSec ? previous : undefined;
}

/** Returns the change that has a dresser or the station of `change` while its performer waits. */
export function findAwaitedChange(production: Production, change: QuickChange): QuickChange | undefined {
  const booking = change.waitSec ? getBooking(production, change) : null;
  if (!booking) return undefined;
  const awaited = (['dresser', 'station'] as const).flatMap((type) =>
    getResourceIds(change, type).flatMap((id) => findAwaitedBooking(production, type, id, booking) ?? []),
  );
  return maxBy(awaited, ({ releaseSec }) => releaseSec)?.change;
}

/** Formats "Kit first, then Tom". */
export function describeTurnOrder(production: Production, first: QuickChange, second: QuickChange): string {
  return `${getPerformerLabel(production, first)} first, then ${getPerformerLabel(production, second)}`;
}

/** Formats "Tom waits 0:30". Returns an empty string for a change that does not wait. */
export function describeWait(production: Production, change: ChangeFields): string {
  return change.waitSec
    ? `${getPerformerLabel(production, change)} waits ${formatClock(change.waitSec)}`
    : '';
}

const indexTurnNeighbors = lruMemoize((production: Production) => {
  const previousById = new Map<string, QuickChange>();
  const nextById = new Map<string, QuickChange>();
  for (const { change } of getSchedule(production).bookings) {
    const awaited = findAwaitedChange(production, change);
    if (!awaited) continue;
    previousById.set(change.id, awaited);
    if (!nextById.has(awaited.id)) nextById.set(awaited.id, change);
  }
  return { previousById, nextById };
});

/** Formats "Kit first, then Tom, then Ada. Tom waits 0:30". Returns an empty string if nobody waits. */
export function describeTurn(production: Production, change: QuickChange): string {
  const { previousById, nextById } = indexTurnNeighbors(production);
  const previous = previousById.get(change.id);
  const next = nextById.get(change.id);
  const orderParts = previous
    ? [describeTurnOrder(production, previous, change), next && getPerformerLabel(production, next)]
    : [next && describeTurnOrder(production, change, next)];
  return joinParts([joinParts(orderParts, ', then '), describeWait(production, change)], '. ');
}
