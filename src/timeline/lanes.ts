import { getRecords } from '../production/records';
import type { Production } from '../production/schema';
import type { Interval } from '../schedule/intervals';
import { getResourceIds, getSchedule, type Booking, type ResourceType } from '../schedule/schedule';

/** `isOverlapping` is true when the block's window overlaps another in its lane. */
export type Block = Booking & { actualEndSec: number; rowIndex: number; isOverlapping: boolean };
/** `id` is empty for the lane of changes that have no resource of the lane type. */
export type Lane = { id: string; name: string; blocks: Block[] };

/** When the steps end: after the window if the change overruns. */
export function getActualEndSec({ releaseSec }: Booking): number {
  return releaseSec;
}

function stackBookings(bookings: readonly Booking[], isSharedResource: boolean): Block[] {
  const rowEndsSec: number[] = [];
  let latestEndSec = 0;
  return bookings.map((booking, index) => {
    const { startSec, endSec } = booking;
    const freeRowIndex = rowEndsSec.findIndex((rowEndSec) => rowEndSec <= startSec);
    const rowIndex = freeRowIndex === -1 ? rowEndsSec.length : freeRowIndex;
    const isOverlapping =
      isSharedResource &&
      (startSec < latestEndSec || endSec > (bookings.at(index + 1)?.startSec ?? Infinity));
    rowEndsSec[rowIndex] = getActualEndSec(booking);
    latestEndSec = Math.max(latestEndSec, endSec);
    return { ...booking, actualEndSec: rowEndsSec[rowIndex], rowIndex, isOverlapping };
  });
}

export function buildLanes(production: Production, type: ResourceType): Lane[] {
  const { bookings, byResource } = getSchedule(production);
  const lanes = getRecords(production, type).map(({ id, name }) => ({
    id,
    name,
    blocks: stackBookings(byResource[type].get(id) ?? [], true),
  }));
  const unassigned = bookings.filter(({ change }) => getResourceIds(change, type).length === 0);
  return unassigned.length > 0
    ? [...lanes, { id: '', name: `No ${type}`, blocks: stackBookings(unassigned, false) }]
    : lanes;
}

/** Keeps only the blocks inside `viewport`. Above `maxIdleLaneCount` lanes, those left empty are dropped. */
export function clipLanes(lanes: readonly Lane[], viewport: Interval, maxIdleLaneCount: number): Lane[] {
  const clipped = lanes.map((lane) => ({
    ...lane,
    blocks: lane.blocks.filter(
      (block) => block.startSec < viewport.endSec && block.actualEndSec > viewport.startSec,
    ),
  }));
  return clipped.length > maxIdleLaneCount ? clipped.filter((lane) => lane.blocks.length > 0) : clipped;
}
