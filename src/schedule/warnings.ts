import { memoizeByLists } from '../production/memoize';
import type { QuickChange } from '../production/schema';
import { listBrokenChains } from './costumes';
import { appendToGroup } from './grouping';
import { countAtMost, findFirstStartIndex, findOverlapGroups } from './intervals';
import { memoizeByResource } from './memoizeByResource';
import { SCHEDULE_LISTS } from './schedule';
import { getDresserWalkSec, getLongestDresserWalkSec, isStationMove } from './walks';

export type Warning = { changes: QuickChange[] } & (
  | { type: 'performerOverlap'; performerId: string }
  | { type: 'overrunDelay'; resourceType: 'station' | 'dresser'; resourceId: string; delaySec: number }
  | { type: 'shortTravel'; dresserId: string; gapSec: number; walkSec: number }
  | { type: 'brokenChain' }
  | { type: 'cueOrder' }
);

const findPerformerOverlaps = memoizeByResource(['performer'], ({ resourceId, bookings }) =>
  findOverlapGroups(bookings).map(({ items }): Warning => ({
    type: 'performerOverlap',
    performerId: resourceId,
    changes: items.map(({ change }) => change),
  })),
);

const findOverrunDelays = memoizeByResource(
  ['dresser', 'station'],
  ({ resourceType, resourceId, capacity, bookings }) => {
    const releasesSec = bookings.map((booking) => booking.releaseSec).sort((first, second) => first - second);
    const countActiveBookings = (timeSec: number): number =>
      findFirstStartIndex(bookings, timeSec + 1) - countAtMost(releasesSec, timeSec);
    const warnings: Warning[] = [];
    for (const { change, endSec, releaseSec } of bookings) {
      const next = releaseSec > endSec ? bookings.at(findFirstStartIndex(bookings, endSec)) : undefined;
      if (!next || next.startSec >= releaseSec || countActiveBookings(next.startSec) <= capacity) continue;
      warnings.push({
        type: 'overrunDelay',
        resourceType,
        resourceId,
        delaySec: releaseSec - next.startSec,
        changes: [change, next.change],
      });
    }
    return warnings;
  },
);

const findShortTravels = memoizeByResource(['dresser'], ({ resourceId: dresserId, bookings }, venue) => {
  const longestWalkSec = getLongestDresserWalkSec(venue);
  const warnings: Warning[] = [];
  for (const { change, releaseSec } of bookings) {
    const horizonSec = releaseSec + longestWalkSec;
    for (
      let index = findFirstStartIndex(bookings, releaseSec);
      bookings[index]?.startSec < horizonSec;
      index += 1
    ) {
      const next = bookings[index];
      if (!isStationMove(change, next.change)) continue;
      const gapSec = next.startSec - releaseSec;
      const walkSec = getDresserWalkSec(venue, change.stationId, next.change.stationId);
      if (gapSec >= walkSec) continue;
      warnings.push({ type: 'shortTravel', dresserId, gapSec, walkSec, changes: [change, next.change] });
      break;
    }
  }
  return warnings;
});

function findCueOrderInversions(changes: readonly QuickChange[]): Warning[] {
  const warnings: Warning[] = [];
  let previous: { change: QuickChange; startSec: number } | undefined;
  for (const change of changes) {
    if (change.windowStartSec === null) continue;
    if (previous && change.windowStartSec < previous.startSec)
      warnings.push({ type: 'cueOrder', changes: [previous.change, change] });
    previous = { change, startSec: change.windowStartSec };
  }
  return warnings;
}

/** Warnings are not conflict pairs and never block approval. */
export const getWarnings = memoizeByLists(SCHEDULE_LISTS, (production): Warning[] => [
  ...findPerformerOverlaps(production),
  ...findOverrunDelays(production),
  ...findShortTravels(production),
  ...listBrokenChains(production.changes).map((changes): Warning => ({ type: 'brokenChain', changes })),
  ...findCueOrderInversions(production.changes),
]);

export const indexWarningsByChangeId = memoizeByLists(SCHEDULE_LISTS, (production) => {
  const warningsByChangeId = new Map<string, Warning[]>();
  for (const warning of getWarnings(production)) {
    for (const change of warning.changes) appendToGroup(warningsByChangeId, change.id, warning);
  }
  return warningsByChangeId;
});
