import type { ChangePatch } from '../edits/changes';
import { getRecords } from '../production/records';
import type { NamedRecord, Production, QuickChange } from '../production/schema';
import type { ConflictPair } from '../schedule/conflicts';
import { getOverlapSec, isOverlapping, type Interval } from '../schedule/intervals';
import { getSchedule, getWindow, type ResourceType } from '../schedule/schedule';

/** Maps the id of each resource that is booked during `interval` to the first change that books it. */
export function findBusyResources(
  production: Production,
  type: ResourceType,
  interval: Interval | null,
  excludedChangeId: string,
): Map<string, QuickChange> {
  const changesByResourceId = new Map<string, QuickChange>();
  if (!interval) return changesByResourceId;
  for (const [resourceId, bookings] of getSchedule(production).byResource[type]) {
    const booking = bookings.find(
      (other) => isOverlapping(other, interval) && other.change.id !== excludedChangeId,
    );
    if (booking) changesByResourceId.set(resourceId, booking.change);
  }
  return changesByResourceId;
}

/** Returns the resource that is free during `interval` with the largest gap to its nearest booking. */
function findFreeResource(
  production: Production,
  type: ResourceType,
  interval: Interval,
): NamedRecord | undefined {
  const bookingsByResourceId = getSchedule(production).byResource[type];
  let best: { record: NamedRecord; gapSec: number } | undefined;
  for (const record of getRecords(production, type)) {
    let gapSec = Infinity;
    for (const booking of bookingsByResourceId.get(record.id) ?? []) {
      gapSec = Math.min(gapSec, -getOverlapSec(booking, interval));
      if (gapSec < 0 || booking.startSec >= interval.endSec) break;
    }
    if (gapSec >= 0 && (!best || gapSec > best.gapSec)) best = { record, gapSec };
  }
  return best?.record;
}

/** `label` is imperative, for the button. `description` is in the past tense, for the undo history. */
export type ConflictFix = { label: string; description: string; patch: ChangePatch };

/** Proposes a reassignment that removes `pair` and creates no conflict. The later cue is tried first. */
export function findConflictFix(production: Production, pair: ConflictPair): ConflictFix | null {
  for (const change of [pair.changeB, pair.changeA]) {
    const interval = getWindow(change);
    const substitute = interval && findFreeResource(production, pair.resourceType, interval);
    if (!substitute) continue;
    const target = `${change.cueLabel} to ${substitute.name}`;
    if (pair.resourceType === 'station') {
      return {
        label: `Move ${target}`,
        description: `Moved ${target}`,
        patch: { id: change.id, stationId: substitute.id },
      };
    }
    const dresserIds = change.dresserIds.map((id) => (id === pair.resourceId ? substitute.id : id));
    return { label: `Give ${target}`, description: `Gave ${target}`, patch: { id: change.id, dresserIds } };
  }
  return null;
}
