import { memoizeByLists } from '../production/memoize';
import type { QuickChange } from '../production/schema';
import { listBrokenChains } from './costumes';
import { appendToGroup } from './grouping';
import { findFirstStartIndex, findOverlapGroups } from './intervals';
import {
  getCapacity,
  getSchedule,
  SCHEDULE_LISTS,
  type Booking,
  type Schedule,
  type ScheduleInput,
} from './schedule';
import { getDresserWalkSec, getLongestDresserWalkSec, isStationMove } from './walks';

export type Warning = { changes: QuickChange[] } & (
  | { type: 'performerOverlap'; performerId: string }
  | { type: 'overrunDelay'; resourceType: 'station' | 'dresser'; resourceId: string; delaySec: number }
  | { type: 'shortTravel'; dresserId: string; gapSec: number; walkSec: number }
  | { type: 'brokenChain' }
  | { type: 'cueOrder' }
);

function findPerformerOverlaps({ byResource }: Schedule): Warning[] {
  const warnings: Warning[] = [];
  for (const [performerId, bookings] of byResource.performer) {
    for (const group of findOverlapGroups(bookings)) {
      warnings.push({
        type: 'performerOverlap',
        performerId,
        changes: group.items.map(({ change }) => change),
      });
    }
  }
  return warnings;
}

function countActiveBookings(bookings: readonly Booking[], timeSec: number): number {
  return bookings.filter(({ startSec, releaseSec }) => startSec <= timeSec && timeSec < releaseSec).length;
}

function findOverrunDelays(production: ScheduleInput, resourceType: 'station' | 'dresser'): Warning[] {
  const warnings: Warning[] = [];
  for (const [resourceId, bookings] of getSchedule(production).byResource[resourceType]) {
    const capacity = getCapacity(production, resourceType, resourceId);
    for (const { change, endSec, releaseSec } of bookings) {
      if (releaseSec === endSec) continue;
      const next = bookings.at(findFirstStartIndex(bookings, endSec));
      if (!next) continue;
      const delaySec = releaseSec - next.startSec;
      if (delaySec > 0 && (capacity === 1 || countActiveBookings(bookings, next.startSec) > capacity))
        warnings.push({
          type: 'overrunDelay',
          resourceType,
          resourceId,
          delaySec,
          changes: [change, next.change],
        });
    }
  }
  return warnings;
}

function findShortTravels(production: ScheduleInput): Warning[] {
  const longestWalkSec = getLongestDresserWalkSec(production);
  const warnings: Warning[] = [];
  for (const [dresserId, bookings] of getSchedule(production).byResource.dresser) {
    bookings.forEach(({ change, releaseSec }, ownIndex) => {
      const horizonSec = releaseSec + longestWalkSec;
      if (ownIndex === bookings.length - 1 || bookings[ownIndex + 1].startSec >= horizonSec) return;
      for (
        let index = findFirstStartIndex(bookings, releaseSec);
        bookings[index]?.startSec < horizonSec;
        index += 1
      ) {
        const next = bookings[index];
        if (!isStationMove(change, next.change)) continue;
        const gapSec = next.startSec - releaseSec;
        const walkSec = getDresserWalkSec(production, change.stationId, next.change.stationId);
        if (gapSec >= walkSec) continue;
        warnings.push({ type: 'shortTravel', dresserId, gapSec, walkSec, changes: [change, next.change] });
        break;
      }
    });
  }
  return warnings;
}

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
  ...findPerformerOverlaps(getSchedule(production)),
  ...findOverrunDelays(production, 'dresser'),
  ...findOverrunDelays(production, 'station'),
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
