import { maxBy } from 'es-toolkit/array';
import { memoizeByLists } from '../production/memoize';
import type { Interval } from '../schedule/intervals';
import { getSchedule, SCHEDULE_LISTS } from '../schedule/schedule';
import { findPeakWorkload, getTurnRange, type TurnRange } from './turnRange';

export type DemandSegment = Interval & { dresserCount: number };

/** A number of dressers over time. `peak` is the first segment with the highest count. */
type Demand = { segments: DemandSegment[]; peak: DemandSegment | undefined };

/** Sums overlapping `parts` into disjoint segments, in time order. */
function sumSegments(parts: readonly DemandSegment[]): DemandSegment[] {
  const deltasByTime = new Map<number, number>();
  for (const { startSec, endSec, dresserCount } of parts) {
    if (startSec >= endSec) continue;
    deltasByTime.set(startSec, (deltasByTime.get(startSec) ?? 0) + dresserCount);
    deltasByTime.set(endSec, (deltasByTime.get(endSec) ?? 0) - dresserCount);
  }
  const events = [...deltasByTime].sort((first, second) => first[0] - second[0]);
  const segments: DemandSegment[] = [];
  let dresserCount = 0;
  events.forEach(([startSec, delta], index) => {
    dresserCount += delta;
    if (dresserCount > 0) segments.push({ startSec, endSec: events[index + 1][0], dresserCount });
  });
  return segments;
}

function createDemand(segments: DemandSegment[]): Demand {
  return { segments, peak: maxBy(segments, (segment) => segment.dresserCount) };
}

/** Counts the dressers booked. One who is booked twice at once counts twice. */
export const getBookedDemand = memoizeByLists(SCHEDULE_LISTS, (production): Demand => {
  const parts = getSchedule(production).bookings.map(({ startSec, endSec, change }) => ({
    startSec,
    endSec,
    dresserCount: change.dresserIds.length,
  }));
  return createDemand(sumSegments(parts));
});

function getTeamSize({ booking }: TurnRange): number {
  return booking.change.teamSize;
}

/** A lower bound on the dressers that fill every planned team, which holds for every order of turns. */
export const getUnavoidableDemand = memoizeByLists(SCHEDULE_LISTS, (production): Demand => {
  const ranges = getSchedule(production)
    .bookings.map(getTurnRange)
    .filter((range) => getTeamSize(range) > 0 && range.totalSec > 0);
  // The steps are running from their latest start to their earliest end, whatever the turn.
  const compulsoryParts = ranges.map((range) => ({
    startSec: range.endSec - range.totalSec,
    endSec: range.startSec + range.totalSec,
    dresserCount: getTeamSize(range),
  }));
  const demand = createDemand(sumSegments(compulsoryParts));
  const workload = findPeakWorkload(ranges, getTeamSize, (workSec, lengthSec) =>
    Math.ceil(workSec / lengthSec),
  );
  if (!workload || workload.score <= (demand.peak?.dresserCount ?? 0)) return demand;
  const { startSec, endSec, score } = workload;
  return createDemand([...demand.segments, { startSec, endSec, dresserCount: score }]);
});
