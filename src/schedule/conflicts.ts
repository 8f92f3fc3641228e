import { formatClock } from '../format/showClock';
import { formatList } from '../format/text';
import { getRecordName, memoizeByChanges } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import {
  appendToGroup,
  findFirstStartIndex,
  getOverlapSec,
  getSchedule,
  getWindow,
  groupOverlappingBookings,
  isOverlapping,
  type Booking,
  type OverlapGroup,
} from './schedule';
import { hasMissingTime } from './timing';

export type ConflictResource = { resourceType: 'station' | 'dresser'; resourceId: string };

/** `changeA` has the lower cue order. `startSec` is when the overlap begins. */
export type ConflictPair = ConflictResource & {
  changeA: QuickChange;
  changeB: QuickChange;
  startSec: number;
  overlapSec: number;
};

/**
 * Transitively overlapping bookings of one resource. Pairs are counted here and enumerated on
 * demand, because 1,000 mutually overlapping changes make 499,500 pairs.
 */
export type ConflictGroup = ConflictResource & OverlapGroup & { pairCount: number };

type Conflicts = {
  groups: ConflictGroup[];
  pairCount: number;
  groupsByChangeId: Map<string, ConflictGroup[]>;
};

function countPairs(bookings: readonly Booking[]): number {
  return bookings.reduce(
    (count, booking, index) => count + findFirstStartIndex(bookings, booking.endSec) - index - 1,
    0,
  );
}

export const getConflicts = memoizeByChanges((changes): Conflicts => {
  const { byResource } = getSchedule({ changes });
  const conflicts: Conflicts = { groups: [], pairCount: 0, groupsByChangeId: new Map() };
  for (const resourceType of ['station', 'dresser'] as const) {
    for (const [resourceId, resourceBookings] of byResource[resourceType]) {
      for (const { startSec, endSec, bookings } of groupOverlappingBookings(resourceBookings)) {
        if (bookings.length < 2) continue;
        const group = {
          resourceType,
          resourceId,
          startSec,
          endSec,
          bookings,
          pairCount: countPairs(bookings),
        };
        conflicts.groups.push(group);
        conflicts.pairCount += group.pairCount;
        for (const { change } of bookings) appendToGroup(conflicts.groupsByChangeId, change.id, group);
      }
    }
  }
  conflicts.groups.sort((first, second) => first.startSec - second.startSec);
  return conflicts;
});

export function createPair(
  { resourceType, resourceId }: ConflictResource,
  first: Booking,
  second: Booking,
): ConflictPair {
  const isInCueOrder = first.change.cueOrder < second.change.cueOrder;
  return {
    resourceType,
    resourceId,
    changeA: isInCueOrder ? first.change : second.change,
    changeB: isInCueOrder ? second.change : first.change,
    startSec: Math.max(first.startSec, second.startSec),
    overlapSec: getOverlapSec(first, second),
  };
}

/** Enumerates the first `maxCount` pairs of `groups`. */
export function listPairs(groups: readonly ConflictGroup[], maxCount = Infinity): ConflictPair[] {
  const pairs: ConflictPair[] = [];
  for (const group of groups) {
    const { bookings } = group;
    for (let index = 0; index < bookings.length; index += 1) {
      const endIndex = findFirstStartIndex(bookings, bookings[index].endSec);
      for (let otherIndex = index + 1; otherIndex < endIndex; otherIndex += 1) {
        if (pairs.length >= maxCount) return pairs;
        pairs.push(createPair(group, bookings[index], bookings[otherIndex]));
      }
    }
  }
  return pairs;
}

/** False when a missing time, station or dresser could hide a conflict or an overrun. */
export function isFullyChecked(change: QuickChange): boolean {
  return !hasMissingTime(change) && change.stationId !== null && change.dresserIds.length > 0;
}

export function describeResource(
  production: Production,
  { resourceType, resourceId }: ConflictResource,
): string {
  return `${resourceType === 'station' ? 'Station' : 'Dresser'}: ${getRecordName(production, resourceType, resourceId)}`;
}

/** Returns one sentence for each resource that `change` shares with an overlapping change. */
export function describeChangeConflicts(production: Production, change: QuickChange): string[] {
  const interval = getWindow(change);
  const groups = getConflicts(production).groupsByChangeId.get(change.id);
  if (!interval || !groups) return [];
  return groups.map(({ resourceType, resourceId, bookings }) => {
    const others = bookings.filter(
      (booking) => booking.change !== change && isOverlapping(booking, interval),
    );
    const cues = formatList(
      others,
      (other) => `${other.change.cueLabel} for ${formatClock(getOverlapSec(other, interval))}`,
    );
    return `Conflict: ${resourceType} ${getRecordName(production, resourceType, resourceId)} is shared with ${cues}`;
  });
}

export function describeCues({ changeA, changeB }: ConflictPair): string {
  return `${changeA.cueLabel} and ${changeB.cueLabel}`;
}
