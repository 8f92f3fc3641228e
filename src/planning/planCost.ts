import { sumBy } from 'es-toolkit/math';
import { findChange, listPresentDressers } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import type { Interval } from '../schedule/intervals';
import { getCapacity, getHeldInterval, getSchedule, getTiming } from '../schedule/schedule';
import { MIN_SPARE_BUFFER_SEC } from '../schedule/timing';

/** What a plan pays for each of the things that `PlanEvaluation` lists. */
export const PLAN_COSTS = { unstaffed: 100, madeLate: 50, unfilled: 20, crowded: 10, madeTight: 3, moved: 1 };

/** The changes are those of the planned production. */
export type PlanEvaluation = {
  /** Planned with a dresser, and left with none. */
  unstaffed: QuickChange[];
  /** Overrun only because they are short-handed. */
  madeLate: QuickChange[];
  /** Empty places in teams. */
  unfilledCount: number;
  /** The fewest that would have to leave their stations for the rest to fit. */
  crowded: QuickChange[];
  /** Wait, and are left with less than MIN_SPARE_BUFFER_SEC. */
  madeTight: QuickChange[];
  /** Present dressers taken off a change that they had. */
  movedCount: number;
  cost: number;
};

/** Lists the fewest of `intervals` whose removal leaves at most `capacity` at any time. */
export function findExcessIntervals<Item extends Interval>(
  intervals: readonly Item[],
  capacity: number,
): Item[] {
  const excess: Item[] = [];
  let open: Item[] = [];
  for (const interval of [...intervals].sort((first, second) => first.startSec - second.startSec)) {
    open = [...open.filter(({ endSec }) => endSec > interval.startSec), interval];
    if (open.length <= capacity) continue;
    const lastToEnd = open.reduce((latest, other) => (other.endSec >= latest.endSec ? other : latest));
    open.splice(open.indexOf(lastToEnd), 1);
    excess.push(lastToEnd);
  }
  return excess;
}

function listCrowdedChanges(production: Production): QuickChange[] {
  return [...getSchedule(production).byResource.station].flatMap(([stationId, bookings]) =>
    findExcessIntervals(
      bookings.map((booking) => ({ ...getHeldInterval(booking), change: booking.change })),
      getCapacity(production, 'station', stationId),
    ).map(({ change }) => change),
  );
}

/** Scores `next`, which is `previous` with a plan applied. */
export function evaluatePlan(previous: Production, next: Production): PlanEvaluation {
  const getPrevious = (change: QuickChange): QuickChange => findChange(previous, change.id) ?? change;
  const presentIds = new Set(listPresentDressers(next).map((dresser) => dresser.id));
  const incomplete = next.changes.filter((change) => change.dresserIds.length < change.teamSize);
  const unstaffed = incomplete.filter((change) => change.dresserIds.length === 0);
  const madeLate = incomplete.filter(
    (change) => getTiming(next, change).isOverrun && !getTiming(previous, getPrevious(change)).isOverrun,
  );
  const unfilledCount = sumBy(incomplete, (change) => change.teamSize - change.dresserIds.length);
  const crowded = listCrowdedChanges(next);
  const madeTight = next.changes.filter(
    (change) => change.waitSec && (getTiming(next, change).bufferSec ?? Infinity) < MIN_SPARE_BUFFER_SEC,
  );
  const movedCount = sumBy(
    next.changes,
    (change) =>
      getPrevious(change).dresserIds.filter((id) => presentIds.has(id) && !change.dresserIds.includes(id))
        .length,
  );
  const cost =
    PLAN_COSTS.unstaffed * unstaffed.length +
    PLAN_COSTS.madeLate * madeLate.length +
    PLAN_COSTS.unfilled * unfilledCount +
    PLAN_COSTS.crowded * crowded.length +
    PLAN_COSTS.madeTight * madeTight.length +
    PLAN_COSTS.moved * movedCount;
  return { unstaffed, madeLate, unfilledCount, crowded, madeTight, movedCount, cost };
}
