import { compact, uniq } from 'es-toolkit/array';
import type { Production, QuickChange } from '../../production/schema';
import { findFirstStartIndex, type Interval } from '../../schedule/intervals';
import { getBooking, type Booking } from '../../schedule/schedule';
import { getDresserWalkSec } from '../../schedule/walks';
import { listTrackChanges } from './trackOrder';
import { isTurnUntimed } from './transition';

/** An interval in which to get from the station of `origin` to that of `destination`. */
export type Route = Interval & { origin: QuickChange; destination: QuickChange };

/** `stopIndex` is the change of the dresser's track that the walk follows, or -1. */
export type ReservedWalk = Route & { stopIndex: number };

/** Time in which a dresser has no work. */
export type FreeSlot = Interval & {
  /** The work that they may be coming from. There are two when an earlier change outlasts the previous one. */
  releases: Pick<Booking, 'change' | 'releaseSec'>[];
  /** Where they must be at `endSec`. Null after their last work. */
  destination: QuickChange | null;
  stopIndex: number;
};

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
    const releases = uniq(compact([previous, lastReleased]));
    slots.push({ startSec, endSec, releases, destination: next?.change ?? null, stopIndex });
  }
  return slots;
}

/**
 * Removes from `slots` the earliest walk along `route` that leaves time to reach its origin and to go on
 * to the next work. Returns that walk, or null if there is none.
 */
export function reserveWalk(production: Production, slots: FreeSlot[], route: Route): ReservedWalk | null {
  const getLegSec = (from: QuickChange, to: QuickChange | null): number =>
    to ? getDresserWalkSec(production, from.stationId, to.stationId) : 0;
  const { origin, destination } = route;
  const walkSec = getLegSec(origin, destination);
  const firstIndex = Math.max(0, findFirstStartIndex(slots, route.startSec) - 1);
  for (let index = firstIndex; index < slots.length && slots[index].startSec <= route.endSec; index += 1) {
    const slot = slots[index];
    const arrivalsSec = slot.releases.map(({ change, releaseSec }) => releaseSec + getLegSec(change, origin));
    const startSec = Math.max(route.startSec, ...arrivalsSec);
    const endSec = startSec + walkSec;
    if (endSec > route.endSec || endSec + getLegSec(destination, slot.destination) > slot.endSec) continue;
    const slotBefore = { ...slot, endSec: startSec, destination: origin };
    const slotAfter = { ...slot, startSec: endSec, releases: [{ change: destination, releaseSec: endSec }] };
    slots.splice(index, 1, slotBefore, slotAfter);
    return { startSec, endSec, origin, destination, stopIndex: slot.stopIndex };
  }
  return null;
}
