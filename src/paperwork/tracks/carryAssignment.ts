import { memoize } from 'es-toolkit/function';
import { lruMemoize } from 'reselect';
import { listPresentDressers } from '../../production/records';
import type { Production } from '../../production/schema';
import { listCarries, type Carry } from '../../schedule/costumes';
import {
  getTimedBooking,
  listFreeSlots,
  reserveWalk,
  type FreeSlot,
  type ReservedWalk,
  type Route,
} from './freeSlots';

const MAX_LOOKS_PER_TRIP = 3;

/** One walk of a dresser with `lookCount` looks. */
type Trip = ReservedWalk & { dresserId: string; lookCount: number };

/** `trip` is null when nobody has time, or when `isTimed` is false and so nobody is known to. */
export type AssignedCarry = Carry & { trip: Trip | null; isTimed: boolean };

type DresserAgenda = { dresserId: string; slots: FreeSlot[]; trips: Trip[] };

/** A look can travel from the end of the change that takes it off to the start of the one that puts it on. */
function getCarryRoute(production: Production, { removal, use }: Carry): Route | null {
  const removalBooking = getTimedBooking(production, removal);
  const useBooking = getTimedBooking(production, use);
  if (!removalBooking || !useBooking) return null;
  return {
    startSec: removalBooking.releaseSec,
    endSec: useBooking.startSec,
    origin: removal,
    destination: use,
  };
}

function canJoinTrip(trip: Trip, route: Route): boolean {
  return (
    trip.lookCount < MAX_LOOKS_PER_TRIP &&
    trip.startSec >= route.startSec &&
    trip.endSec <= route.endSec &&
    trip.origin.stationId === route.origin.stationId &&
    trip.destination.stationId === route.destination.stationId
  );
}

/** Adds a look to a trip that `agenda` has along `route`, or else to a new one. */
function reserveTrip(production: Production, agenda: DresserAgenda, route: Route): Trip | null {
  const sharedTrip = agenda.trips.find((trip) => canJoinTrip(trip, route));
  if (sharedTrip) {
    sharedTrip.lookCount += 1;
    return sharedTrip;
  }
  const walk = reserveWalk(production, agenda.slots, route);
  if (!walk) return null;
  const trip = { ...walk, dresserId: agenda.dresserId, lookCount: 1 };
  agenda.trips.push(trip);
  return trip;
}

/** Gives each carry to the first with time for it: who took the look off, who puts it on, then anyone. */
export const assignCarries = lruMemoize((production: Production): AssignedCarry[] => {
  const presentIds = listPresentDressers(production).map((dresser) => dresser.id);
  const getAgenda = memoize((dresserId: string): DresserAgenda => ({
    dresserId,
    slots: listFreeSlots(production, dresserId),
    trips: [],
  }));

  function findTrip({ removal, use }: Carry, route: Route): Trip | null {
    if (route.startSec > route.endSec) return null;
    for (const dresserId of new Set([...removal.dresserIds, ...use.dresserIds, ...presentIds])) {
      const trip = reserveTrip(production, getAgenda(dresserId), route);
      if (trip) return trip;
    }
    return null;
  }

  return listCarries(production).map((carry) => {
    const route = getCarryRoute(production, carry);
    return { ...carry, trip: route && findTrip(carry, route), isTimed: route !== null };
  });
});
