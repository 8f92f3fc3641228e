import type { Production, QuickChange } from '../../production/schema';
import { findFirstStartIndex, type Interval } from '../../schedule/intervals';
import { getBooking, type Booking } from '../../schedule/schedule';
import { getDresserWalkSec } from '../../schedule/walks';
import { listTrackChanges } from './trackOrder';
import { isTurnUntimed } from './transition';

/** An interval that starts at the station of `origin` and ends at that of `destination`. Null is anywhere. */
export type Route = Interval & { origin: QuickChange | null; destination: QuickChange | null };

/** Time in which a dresser has no work. `stopIndex` is the change of their track before it, or -1. */
export type FreeSlot = Route & { stopIndex: number };

/** Returns null when it is not known when `change` is worked. */
export function getTimedBooking(production: Production, change: QuickChange): Booking | null {
  return isTurnUntimed(production, change) ? null : getBooking(production, change);
}

/** In time order. Time next to an untimed change is not known to be free, so it is no slot. */
export function listFreeSlots(production: Production, dresserId: string): FreeSlot[] {
  const changes = listTrackChanges(production, { type: 'dresser', id: dresserId });
  const bookings = changes.map((change) => getTimedBooking(production, change));
  const slots: FreeSlot[] = [];
  let lastReleased: Booking | undefined;
  for (let stopIndex = -1; stopIndex < bookings.length; stopIndex += 1) {
    const previous: Booking | null | undefined = bookings[stopIndex];
    const next = bookings.at(stopIndex + 1);
    if (previous && previous.releaseSec >= (lastReleased?.releaseSec ?? 0)) lastReleased = previous;
    if (previous === null || next === null) continue;
    const startSec = lastReleased?.releaseSec ?? 0;
    const endSec = next?.startSec ?? Infinity;
    if (startSec > endSec) continue;
    slots.push({
      startSec,
      endSec,
      origin: lastReleased?.change ?? null,
      destination: next?.change ?? null,
      stopIndex,
    });
  }
  return slots;
}

/**
 * Removes from `slots` the earliest walk along `request` that lies inside its interval and leaves time
 * to reach its origin and to go on to the next work. Returns that walk, or null if there is none.
 */
export function reserveWalk(production: Production, slots: FreeSlot[], request: Route): FreeSlot | null {
  const getLegSec = (from: QuickChange | null, to: QuickChange | null): number =>
    from && to ? getDresserWalkSec(production, from.stationId, to.stationId) : 0;
  const { origin, destination } = request;
  const walkSec = getLegSec(origin, destination);
  const firstIndex = Math.max(0, findFirstStartIndex(slots, request.startSec) - 1);
  for (let index = firstIndex; index < slots.length && slots[index].startSec <= request.endSec; index += 1) {
    const slot = slots[index];
    const startSec = Math.max(request.startSec, slot.startSec + getLegSec(slot.origin, origin));
    const endSec = startSec + walkSec;
    if (endSec > request.endSec || endSec + getLegSec(destination, slot.destination) > slot.endSec) continue;
    slots.splice(
      index,
      1,
      { ...slot, endSec: startSec, destination: origin },
      { ...slot, startSec: endSec, origin: destination },
    );
    return { startSec, endSec, origin, destination, stopIndex: slot.stopIndex };
  }
  return null;
}
