import { memoizeByIdentity, memoizeByLists } from '../production/memoize';
import type { QuickChange } from '../production/schema';
import { appendToGroup } from './grouping';
import {
  countAtMost,
  findFirstStartIndex,
  findOverlapGroups,
  findOverloads,
  getOverlapSec,
  type Interval,
} from './intervals';
import { memoizeByResource } from './memoizeByResource';
import { SCHEDULE_LISTS, type Booking } from './schedule';

export type ConflictResource = { resourceType: 'station' | 'dresser'; resourceId: string };

/** `changeA` has the lower cue order. `startSec` is when the overlap of the two bookings begins. */
export type ConflictPair = ConflictResource & {
  changeA: QuickChange;
  changeB: QuickChange;
  startSec: number;
  overlapSec: number;
};

/** The part of a booking in which it competes for its resource. Two bookings conflict when their claims overlap. */
export type Claim = Interval & { booking: Booking };

/**
 * Transitively overlapping claims on one resource, sorted by start. Pairs are counted here and
 * enumerated on demand, because 1,000 mutually overlapping changes make 499,500 pairs.
 */
export type ConflictGroup = ConflictResource & Interval & { claims: Claim[]; pairCount: number };

export type Conflicts = {
  groups: ConflictGroup[];
  pairCount: number;
  groupsByChangeId: Map<string, ConflictGroup[]>;
};

/** Where a resource takes several changes, a booking claims only from its first overloaded second to its last. */
function listClaims(bookings: readonly Booking[], capacity: number): Claim[] {
  if (capacity === 1)
    return bookings.map((booking) => ({ startSec: booking.startSec, endSec: booking.endSec, booking }));
  const overloads = findOverloads(bookings, capacity);
  const claims: Claim[] = [];
  let firstIndex = 0;
  for (const booking of bookings) {
    while (firstIndex < overloads.length && overloads[firstIndex].endSec <= booking.startSec) firstIndex += 1;
    const lastIndex = findFirstStartIndex(overloads, booking.endSec) - 1;
    if (lastIndex < firstIndex) continue;
    claims.push({
      startSec: Math.max(booking.startSec, overloads[firstIndex].startSec),
      endSec: Math.min(booking.endSec, overloads[lastIndex].endSec),
      booking,
    });
  }
  return claims;
}

function countPairs(claims: readonly Claim[]): number {
  return claims.reduce(
    (count, claim, index) => count + findFirstStartIndex(claims, claim.endSec) - index - 1,
    0,
  );
}

const findGroups = memoizeByResource(
  ['station', 'dresser'],
  ({ resourceType, resourceId, capacity, bookings }) =>
    findOverlapGroups(listClaims(bookings, capacity)).map(
      ({ startSec, endSec, items: claims }): ConflictGroup => ({
        resourceType,
        resourceId,
        startSec,
        endSec,
        claims,
        pairCount: countPairs(claims),
      }),
    ),
);

export const getConflicts = memoizeByLists(SCHEDULE_LISTS, (production): Conflicts => {
  const conflicts: Conflicts = { groups: findGroups(production), pairCount: 0, groupsByChangeId: new Map() };
  for (const group of conflicts.groups) {
    conflicts.pairCount += group.pairCount;
    for (const { booking } of group.claims)
      appendToGroup(conflicts.groupsByChangeId, booking.change.id, group);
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
    const { claims } = group;
    for (let index = 0; index < claims.length; index += 1) {
      const endIndex = findFirstStartIndex(claims, claims[index].endSec);
      for (let otherIndex = index + 1; otherIndex < endIndex; otherIndex += 1) {
        if (pairs.length >= maxCount) return pairs;
        pairs.push(createPair(group, claims[index].booking, claims[otherIndex].booking));
      }
    }
  }
  return pairs;
}

const indexGroup = memoizeByIdentity(({ claims }: ConflictGroup) => ({
  indexesByChangeId: new Map(claims.map(({ booking }, index) => [booking.change.id, index])),
  sortedEndsSec: claims.map((claim) => claim.endSec).sort((first, second) => first - second),
}));

/** `bookings` holds some or all of the `count` bookings that conflict with `own`, in start order. */
type ConflictingBookings = { own: Booking; bookings: Booking[]; count: number };

/** Finds what the change `changeId` conflicts with in `group`, listing at most `maxCount` bookings. */
export function findConflictingBookings(
  group: ConflictGroup,
  changeId: string,
  maxCount: number,
): ConflictingBookings {
  const { claims } = group;
  const { indexesByChangeId, sortedEndsSec } = indexGroup(group);
  const ownIndex = indexesByChangeId.get(changeId);
  if (ownIndex === undefined) throw new Error(`changeId ${changeId} has no claim in the conflict group`);
  const own = claims[ownIndex];
  const earlierCount = ownIndex - countAtMost(sortedEndsSec, own.startSec);
  const laterCount = findFirstStartIndex(claims, own.endSec) - ownIndex - 1;
  const earlier: Claim[] = [];
  for (let index = ownIndex - 1; earlier.length < Math.min(earlierCount, maxCount); index -= 1) {
    if (claims[index].endSec > own.startSec) earlier.unshift(claims[index]);
  }
  const later = claims.slice(ownIndex + 1, ownIndex + 1 + Math.min(laterCount, maxCount - earlier.length));
  return {
    own: own.booking,
    bookings: [...earlier, ...later].map((claim) => claim.booking),
    count: earlierCount + laterCount,
  };
}
