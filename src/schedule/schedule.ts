import { memoizeByIdentity, memoizeByLists } from '../production/memoize';
import { findRecord } from '../production/records';
import type { ChangeFields, Production, QuickChange } from '../production/schema';
import { appendToGroup } from './grouping';
import type { Interval } from './intervals';
import { getStaffingProblem } from './staffing';
import { computeTiming, type Timing } from './timing';
import { getPerformerWalks, VENUE_LISTS, type Venue } from './walks';

export type ResourceType = 'station' | 'dresser' | 'performer';

/**
 * When a change with a known start and length holds a resource. Its dressers and station are booked
 * for `work` if it has a turn, and otherwise for `window`. Its performer is always booked for `window`.
 */
export type Booking = Interval & {
  change: QuickChange;
  timing: Timing;
  /** From the exit to the entrance. */
  window: Interval;
  /** From the start of the first step to the end of the last. */
  work: Interval;
  /** When the resource is really free: `endSec`, or later if the steps run past it. */
  releaseSec: number;
};

export type Schedule = {
  /** The bookings of dressers and stations. Sorted by start, then cue order, as is every list in `byResource`. */
  bookings: Booking[];
  byResource: Record<ResourceType, Map<string, Booking[]>>;
  /** In cue order, with or without a start. */
  overruns: QuickChange[];
  /** The changes that have no dresser or are short-handed, in cue order. */
  understaffed: QuickChange[];
  /** The changes in which a missing time, station or dresser could hide a conflict or an overrun. */
  unchecked: QuickChange[];
};

/** The lists that a schedule, and so anything derived from one, depends on. */
export const SCHEDULE_LISTS = ['changes', ...VENUE_LISTS] as const;
export type ScheduleInput = Pick<Production, (typeof SCHEDULE_LISTS)[number]>;

export function getWindow(change: Pick<ChangeFields, 'windowStartSec' | 'windowLengthSec'>): Interval | null {
  if (change.windowStartSec === null || change.windowLengthSec === null) return null;
  return { startSec: change.windowStartSec, endSec: change.windowStartSec + change.windowLengthSec };
}

/** The booking with any overrun, which counts as time worked. */
export function getHeldInterval({ startSec, releaseSec }: Booking): Interval {
  return { startSec, endSec: releaseSec };
}

export function getResourceIds(change: QuickChange, type: ResourceType): readonly string[] {
  if (type === 'dresser') return change.dresserIds;
  const id = type === 'station' ? change.stationId : change.performerId;
  return id === null ? [] : [id];
}

/** How many changes the resource takes at once. */
export function getCapacity(venue: Venue, type: ResourceType, id: string): number {
  return type === 'station' ? (findRecord(venue, 'station', id)?.capacity ?? 1) : 1;
}

type ResolvedChange = {
  timing: Timing;
  isUnderstaffed: boolean;
  isChecked: boolean;
  booking: Booking | null;
  performerBooking: Booking | null;
};

function resolveChange(venue: Venue, change: QuickChange): ResolvedChange {
  const { windowLengthSec, steps, waitSec } = change;
  const staffingProblem = getStaffingProblem(change);
  const isUnderstaffed = staffingProblem !== null;
  const timing = computeTiming({
    windowLengthSec,
    steps,
    waitSec,
    isUnderstaffed,
    ...getPerformerWalks(venue, change),
  });
  const window = getWindow(change);
  if (!window) return { timing, isUnderstaffed, isChecked: false, booking: null, performerBooking: null };
  const workStartSec = window.startSec + timing.leadSec;
  const work = { startSec: workStartSec, endSec: workStartSec + timing.totalSec };
  const createBooking = ({ startSec, endSec }: Interval): Booking => ({
    startSec,
    endSec,
    change,
    timing,
    window,
    work,
    releaseSec: Math.max(endSec, work.endSec),
  });
  const performerBooking = createBooking(window);
  const isChecked = timing.isFullyTimed && change.stationId !== null && staffingProblem !== 'noDresser';
  return {
    timing,
    isUnderstaffed,
    isChecked,
    booking: waitSec === null ? performerBooking : createBooking(work),
    performerBooking,
  };
}

const getResolver = memoizeByLists(VENUE_LISTS, (venue) =>
  memoizeByIdentity((change: QuickChange) => resolveChange(venue, change)),
);

/** `change` need not be a member of the production, so an unsaved or proposed one can be timed. */
export function getTiming(venue: Venue, change: QuickChange): Timing {
  return getResolver(venue)(change).timing;
}

/** Returns when `change` books its dressers and station, or null without a start and a length. */
export function getBooking(venue: Venue, change: QuickChange): Booking | null {
  return getResolver(venue)(change).booking;
}

function compareBookings(first: Booking, second: Booking): number {
  return first.startSec - second.startSec || first.change.cueOrder - second.change.cueOrder;
}

/** The list that each booking last began. A booking belongs to one venue and one version of its change. */
const listsByFirstBooking = new WeakMap<Booking, Map<string, Booking[]>>();

/** Keeps the identity of each list that an edit left alone, so that what is derived from it stays cached. */
function reuseUnchangedLists(listsById: Map<string, Booking[]>): void {
  for (const [id, bookings] of listsById) {
    const previousLists = listsByFirstBooking.get(bookings[0]) ?? new Map<string, Booking[]>();
    const previous = previousLists.get(id);
    if (
      previous?.length === bookings.length &&
      previous.every((booking, index) => booking === bookings[index])
    )
      listsById.set(id, previous);
    else listsByFirstBooking.set(bookings[0], previousLists.set(id, bookings));
  }
}

export const getSchedule = memoizeByLists(SCHEDULE_LISTS, (production): Schedule => {
  const resolve = getResolver(production);
  const byResource: Schedule['byResource'] = { station: new Map(), dresser: new Map(), performer: new Map() };
  const schedule: Schedule = { bookings: [], byResource, overruns: [], understaffed: [], unchecked: [] };
  for (const change of production.changes) {
    const { timing, isUnderstaffed, isChecked, booking, performerBooking } = resolve(change);
    if (timing.isOverrun) schedule.overruns.push(change);
    if (isUnderstaffed) schedule.understaffed.push(change);
    if (!isChecked) schedule.unchecked.push(change);
    if (booking) schedule.bookings.push(booking);
    if (performerBooking && change.performerId !== null)
      appendToGroup(byResource.performer, change.performerId, performerBooking);
  }
  for (const bookings of byResource.performer.values()) bookings.sort(compareBookings);
  for (const booking of schedule.bookings.sort(compareBookings)) {
    const { stationId, dresserIds } = booking.change;
    if (stationId !== null) appendToGroup(byResource.station, stationId, booking);
    for (const id of dresserIds) appendToGroup(byResource.dresser, id, booking);
  }
  Object.values(byResource).forEach(reuseUnchangedLists);
  return schedule;
});
