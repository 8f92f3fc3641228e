import type { Production, QuickChange } from '../production/schema';
import { findOverloads, isOverlapping, type Interval } from '../schedule/intervals';
import { getCapacity, getSchedule, type ResourceType } from '../schedule/schedule';

/** Maps the id of each resource that has no room at some time in `interval` to the first change that holds it. */
export function findBusyResources(
  production: Production,
  type: ResourceType,
  interval: Interval | null,
  excludedChangeId: string,
): Map<string, QuickChange> {
  const changesByResourceId = new Map<string, QuickChange>();
  if (!interval) return changesByResourceId;
  for (const [resourceId, bookings] of getSchedule(production).byResource[type]) {
    const holders = bookings
      .map(({ startSec, releaseSec, change }) => ({ startSec, endSec: releaseSec, change }))
      .filter((holder) => isOverlapping(holder, interval) && holder.change.id !== excludedChangeId);
    if (findOverloads(holders, getCapacity(production, type, resourceId) - 1).length > 0)
      changesByResourceId.set(resourceId, holders[0].change);
  }
  return changesByResourceId;
}
