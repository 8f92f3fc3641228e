import { MAX_STATION_CAPACITY } from '../../production/limits';
import { findRecord } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import type { ConflictGroup, ConflictPair } from '../../schedule/conflicts';
import { countAtMost, isOverlapping, type Interval } from '../../schedule/intervals';
import { getCapacity, getSchedule } from '../../schedule/schedule';
import type { Fix } from './fix';
import { findTurnOrder } from './turnOrder';

/** Returns the most changes that are at the station `stationId` at once during `interval`. */
function getPeakOccupancy(production: Production, stationId: string, interval: Interval): number {
  const bookings = (getSchedule(production).byResource.station.get(stationId) ?? []).filter((booking) =>
    isOverlapping(booking, interval),
  );
  const endsSec = bookings.map(({ endSec }) => endSec).sort((first, second) => first - second);
  return Math.max(...bookings.map((booking, index) => index + 1 - countAtMost(endsSec, booking.startSec)));
}

/** `turns` are changes with the new `waitSec` that `capacity` relies on. */
function createCapacityFix(
  production: Production,
  stationId: string,
  capacity: number,
  turns: readonly QuickChange[] = [],
): Fix | undefined {
  const station = findRecord(production, 'station', stationId);
  if (!station || capacity > MAX_STATION_CAPACITY) return undefined;
  const label = `${station.name} holds ${capacity}${turns.length > 0 ? ', with turns' : ''}`;
  const patches = turns.map(({ id, waitSec }) => ({ id, waitSec }));
  return { label, description: label, patches, station: { ...station, capacity } };
}

/** Raises the capacity by 1 where turns make that enough, and otherwise to the peak occupancy. */
export function findPairCapacityFix(production: Production, pair: ConflictPair): Fix | undefined {
  const { resourceId, startSec, overlapSec } = pair;
  const peakCount = getPeakOccupancy(production, resourceId, { startSec, endSec: startSec + overlapSec });
  const nextCapacity = getCapacity(production, 'station', resourceId) + 1;
  const order = peakCount > nextCapacity ? findTurnOrder(production, pair, nextCapacity) : undefined;
  return createCapacityFix(production, resourceId, order ? nextCapacity : peakCount, order);
}

/** Raises the capacity to the peak occupancy, which clears the whole of `group`. */
export function findGroupCapacityFix(production: Production, group: ConflictGroup): Fix | undefined {
  return createCapacityFix(
    production,
    group.resourceId,
    getPeakOccupancy(production, group.resourceId, group),
  );
}
