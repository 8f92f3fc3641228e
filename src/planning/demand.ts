import { memoizeByLists } from '../production/memoize';
import type { Interval } from '../schedule/intervals';
import { getSchedule, SCHEDULE_LISTS } from '../schedule/schedule';

type DemandSegment = Interval & { dresserCount: number };

/** The number of dressers needed over time. `peak` is the earliest segment with the highest count. */
type DresserDemand = { segments: DemandSegment[]; peak: DemandSegment | null };

export const getDresserDemand = memoizeByLists(SCHEDULE_LISTS, (production): DresserDemand => {
  const deltasByTime = new Map<number, number>();
  for (const { change, startSec, endSec } of getSchedule(production).bookings) {
    // A change with an empty team still needs one dresser to be approved.
    const teamSize = Math.max(1, change.dresserIds.length);
    deltasByTime.set(startSec, (deltasByTime.get(startSec) ?? 0) + teamSize);
    deltasByTime.set(endSec, (deltasByTime.get(endSec) ?? 0) - teamSize);
  }
  const events = [...deltasByTime].sort((first, second) => first[0] - second[0]);
  const demand: DresserDemand = { segments: [], peak: null };
  let dresserCount = 0;
  events.forEach(([startSec, delta], index) => {
    dresserCount += delta;
    if (dresserCount === 0) return;
    const segment = { startSec, endSec: events[index + 1][0], dresserCount };
    demand.segments.push(segment);
    if (dresserCount > (demand.peak?.dresserCount ?? 0)) demand.peak = segment;
  });
  return demand;
});
