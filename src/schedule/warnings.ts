import { formatOptionalClock } from '../format/showClock';
import { formatList } from '../format/text';
import { getRecordName, memoizeByChanges } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import {
  appendToGroup,
  findFirstStartIndex,
  getSchedule,
  groupOverlappingBookings,
  type Schedule,
} from './schedule';
import { getTiming } from './timing';

const MIN_TRAVEL_SEC = 10;

export type Warning = { changes: QuickChange[] } & (
  | { type: 'performerOverlap'; performerId: string }
  | { type: 'overrunDelay'; resourceType: 'station' | 'dresser'; resourceId: string; delaySec: number }
  | { type: 'shortTravel'; dresserId: string; gapSec: number }
  | { type: 'cueOrder' }
);

export const WARNING_TITLES: Record<Warning['type'], string> = {
  performerOverlap: 'Performer in two places',
  overrunDelay: 'Overrun holds up the next change',
  shortTravel: 'No time to cross',
  cueOrder: 'Cue order and clock disagree',
};

function findPerformerOverlaps({ byResource }: Schedule): Warning[] {
  const warnings: Warning[] = [];
  for (const [performerId, bookings] of byResource.performer) {
    for (const group of groupOverlappingBookings(bookings)) {
      if (group.bookings.length < 2) continue;
      warnings.push({
        type: 'performerOverlap',
        performerId,
        changes: group.bookings.map(({ change }) => change),
      });
    }
  }
  return warnings;
}

function findOverrunDelays({ byResource }: Schedule, resourceType: 'station' | 'dresser'): Warning[] {
  const warnings: Warning[] = [];
  for (const [resourceId, bookings] of byResource[resourceType]) {
    for (const { change, startSec, endSec } of bookings) {
      const { isOverrun, totalSec } = getTiming(change);
      if (!isOverrun) continue;
      const next = bookings.at(findFirstStartIndex(bookings, endSec));
      if (!next) continue;
      const delaySec = startSec + totalSec - next.startSec;
      if (delaySec > 0)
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

/** An unknown station is not a move. */
export function isStationMove(from: QuickChange, to: QuickChange): boolean {
  return from.stationId !== null && to.stationId !== null && from.stationId !== to.stationId;
}

function findShortTravels({ byResource }: Schedule): Warning[] {
  const warnings: Warning[] = [];
  for (const [dresserId, bookings] of byResource.dresser) {
    for (const { change, endSec } of bookings) {
      for (let index = findFirstStartIndex(bookings, endSec); index < bookings.length; index += 1) {
        const next = bookings[index];
        const gapSec = next.startSec - endSec;
        if (gapSec >= MIN_TRAVEL_SEC) break;
        if (!isStationMove(change, next.change)) continue;
        warnings.push({ type: 'shortTravel', dresserId, gapSec, changes: [change, next.change] });
        break;
      }
    }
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
export const getWarnings = memoizeByChanges((changes): Warning[] => {
  const schedule = getSchedule({ changes });
  return [
    ...findPerformerOverlaps(schedule),
    ...findOverrunDelays(schedule, 'dresser'),
    ...findOverrunDelays(schedule, 'station'),
    ...findShortTravels(schedule),
    ...findCueOrderInversions(changes),
  ];
});

export const indexWarningsByChangeId = memoizeByChanges((changes) => {
  const warningsByChangeId = new Map<string, Warning[]>();
  for (const warning of getWarnings({ changes })) {
    for (const change of warning.changes) appendToGroup(warningsByChangeId, change.id, warning);
  }
  return warningsByChangeId;
});

export function describeWarning(production: Production, warning: Warning): string {
  const [first, second] = warning.changes;
  switch (warning.type) {
    case 'performerOverlap': {
      const performer = getRecordName(production, 'performer', warning.performerId);
      return `${performer} is in ${formatList(warning.changes, (change) => change.cueLabel)}, which overlap`;
    }
    case 'overrunDelay': {
      const resource = getRecordName(production, warning.resourceType, warning.resourceId);
      return `${first.cueLabel} overruns and keeps ${resource} ${warning.delaySec} s into ${second.cueLabel}`;
    }
    case 'shortTravel': {
      const dresser = getRecordName(production, 'dresser', warning.dresserId);
      const [from, to] = warning.changes.map(
        (change) => `${getRecordName(production, 'station', change.stationId)} (${change.cueLabel})`,
      );
      return `${dresser} has ${warning.gapSec} s to get from ${from} to ${to}`;
    }
    case 'cueOrder': {
      const [earlier, later] = warning.changes.map(
        (change) => `${change.cueLabel} (${formatOptionalClock(change.windowStartSec)})`,
      );
      return `${later} is cued after ${earlier} but starts before it`;
    }
  }
}
