import type { Interval } from '../schedule/intervals';
import type { Booking } from '../schedule/schedule';

/** The interval inside which the steps of a change run, whatever turn it is given. */
export type TurnRange = Interval & { booking: Booking; totalSec: number };

export function getTurnRange(booking: Booking): TurnRange {
  const { walkInSec, walkOutSec, totalSec } = booking.timing;
  const startSec = booking.window.startSec + (walkInSec ?? 0);
  // A change that overruns cannot wait, so its range is as long as its steps.
  const endSec = Math.max(startSec + totalSec, booking.window.endSec - (walkOutSec ?? 0));
  return { startSec, endSec, booking, totalSec };
}

/** Keeps `findPeakWorkload` linear. The workload of a subset is still a lower bound. */
const MAX_NEIGHBOR_COUNT = 24;

/** `ranges` all lie inside the interval, and are sorted by end. */
type Workload = Interval & { ranges: TurnRange[]; score: number };

/**
 * Finds the interval with the highest positive `getScore` among those that enclose neighboring `ranges`.
 * `workSec` is the weighted sum of their totals, which no order of turns moves out of the interval.
 */
export function findPeakWorkload(
  ranges: readonly TurnRange[],
  getWeight: (range: TurnRange) => number,
  getScore: (workSec: number, lengthSec: number) => number,
): Workload | null {
  const byStart = [...ranges].sort((first, second) => first.startSec - second.startSec);
  let peak: Workload | null = null;
  byStart.forEach(({ startSec }, firstIndex) => {
    const byEnd = byStart
      .slice(firstIndex, firstIndex + MAX_NEIGHBOR_COUNT)
      .sort((first, second) => first.endSec - second.endSec);
    let workSec = 0;
    byEnd.forEach((range, index) => {
      workSec += getWeight(range) * range.totalSec;
      const score = getScore(workSec, range.endSec - startSec);
      if (score > (peak?.score ?? 0))
        peak = { startSec, endSec: range.endSec, ranges: byEnd.slice(0, index + 1), score };
    });
  });
  return peak;
}
