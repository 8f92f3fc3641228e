import { memoizeByChanges } from '../production/records';
import type { QuickChange } from '../production/schema';

/** The half-open interval [startSec, endSec): a dresser free at 11:00 can start at 11:00. */
export type Interval = { startSec: number; endSec: number };
/** The window of a change whose start and length are both known. */
export type Booking = Interval & { change: QuickChange };
export type ResourceType = 'station' | 'dresser' | 'performer';
export type Schedule = {
  /** Sorted by start, then cue order, as is every list in `byResource`. */
  bookings: Booking[];
  byResource: Record<ResourceType, Map<string, Booking[]>>;
};

export function getWindow(change: Pick<QuickChange, 'windowStartSec' | 'windowLengthSec'>): Interval | null {
  if (change.windowStartSec === null || change.windowLengthSec === null) return null;
  return { startSec: change.windowStartSec, endSec: change.windowStartSec + change.windowLengthSec };
}

/** Positive when the intervals overlap; otherwise the negated gap between them. */
export function getOverlapSec(first: Interval, second: Interval): number {
  return Math.min(first.endSec, second.endSec) - Math.max(first.startSec, second.startSec);
}

export function isOverlapping(first: Interval, second: Interval): boolean {
  return first.startSec < second.endSec && second.startSec < first.endSec;
}

export function getResourceIds(change: QuickChange, type: ResourceType): readonly string[] {
  if (type === 'dresser') return change.dresserIds;
  const id = type === 'station' ? change.stationId : change.performerId;
  return id === null ? [] : [id];
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

function groupByResource(bookings: readonly Booking[], type: ResourceType): Map<string, Booking[]> {
  const groups = new Map<string, Booking[]>();
  for (const booking of bookings) {
    for (const id of getResourceIds(booking.change, type)) appendToGroup(groups, id, booking);
  }
  return groups;
}

export const getSchedule = memoizeByChanges((changes): Schedule => {
  const bookings: Booking[] = [];
  for (const change of changes) {
    const interval = getWindow(change);
    if (interval) bookings.push({ startSec: interval.startSec, endSec: interval.endSec, change });
  }
  bookings.sort(
    (first, second) => first.startSec - second.startSec || first.change.cueOrder - second.change.cueOrder,
  );
  return {
    bookings,
    byResource: {
      station: groupByResource(bookings, 'station'),
      dresser: groupByResource(bookings, 'dresser'),
      performer: groupByResource(bookings, 'performer'),
    },
  };
});

/** A connected component of the overlap graph, with the interval that it spans. */
export type OverlapGroup = Interval & { bookings: Booking[] };

/** Partitions `bookings`, which must be sorted by start, into connected components. */
export function groupOverlappingBookings(bookings: readonly Booking[]): OverlapGroup[] {
  const groups: OverlapGroup[] = [];
  let current: OverlapGroup | undefined;
  for (const booking of bookings) {
    if (current && booking.startSec < current.endSec) {
      current.bookings.push(booking);
      current.endSec = Math.max(current.endSec, booking.endSec);
    } else {
      current = { startSec: booking.startSec, endSec: booking.endSec, bookings: [booking] };
      groups.push(current);
    }
  }
  return groups;
}

/** Binary search for the index of the first booking that starts at or after `timeSec`. */
export function findFirstStartIndex(bookings: readonly Booking[], timeSec: number): number {
  let low = 0;
  let high = bookings.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (bookings[middle].startSec < timeSec) low = middle + 1;
    else high = middle;
  }
  return low;
}
