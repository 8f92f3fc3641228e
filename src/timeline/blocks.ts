import { formatClock, formatClockRange } from '../format/showClock';
import { joinParts } from '../format/text';
import { getChangeName } from '../production/changeNames';
import type { Production } from '../production/schema';
import type { Interval } from '../schedule/intervals';
import type { Booking } from '../schedule/schedule';

/** A change in a lane. Its interval covers its window, the dresser's walk to it and any overrun. */
export type Block = Interval & { booking: Booking; dresserWalkSec: number; isConflicted: boolean };

/** When the performer is back at the entrance, or the end of the window if that is later. */
export function getBlockEndSec({ window, timing }: Booking): number {
  return window.endSec - Math.min(0, timing.bufferSec ?? 0);
}

export function createBlock(booking: Booking, dresserWalkSec: number, isConflicted: boolean): Block {
  const startSec = Math.min(booking.window.startSec, booking.startSec - dresserWalkSec);
  return { startSec, endSec: getBlockEndSec(booking), booking, dresserWalkSec, isConflicted };
}

/** Lists the performer's walks to and from the station, and the dresser's walk to it. */
export function listWalks({ booking, dresserWalkSec }: Block): Interval[] {
  const { startSec, window, work, timing } = booking;
  return [
    { startSec: window.startSec, endSec: window.startSec + (timing.walkInSec ?? 0) },
    { startSec: work.endSec, endSec: work.endSec + (timing.walkOutSec ?? 0) },
    { startSec: startSec - dresserWalkSec, endSec: startSec },
  ].filter((walk) => walk.startSec < walk.endSec);
}

export function describeBlock(production: Production, block: Block): string {
  const { change, window, work } = block.booking;
  return joinParts(
    [
      getChangeName(production, change),
      formatClockRange(window.startSec, window.endSec),
      change.waitSec !== null && `turn from ${formatClockRange(work.startSec, work.endSec)}`,
      block.dresserWalkSec > 0 && `after a walk of ${block.dresserWalkSec} s`,
      block.isConflicted && 'overlaps another change',
      block.endSec > window.endSec && `overruns by ${formatClock(block.endSec - window.endSec)}`,
    ],
    ', ',
  );
}
