import { intersection } from 'es-toolkit/array';
import { formatClock } from '../format/showClock';
import { formatCount } from '../format/text';
import { indexChangesById } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import { deleteChanges } from './changes';
import type { Edit } from './edit';
import { hasStartTime, shiftClock, shiftWindows } from './shift';
import { listPointChanges, type Shift } from './shiftForm';

export type WindowChange = { previous: QuickChange; next: QuickChange };

/** Each affected change is in exactly one of the lists. */
export type WindowDiff = {
  /** Same length, different start. */
  moved: WindowChange[];
  resized: WindowChange[];
  /** Left with no time, whether kept or deleted. These are the previous versions. */
  emptied: QuickChange[];
};

export function diffWindows(previousProduction: Production, nextProduction: Production): WindowDiff {
  const nextChanges = indexChangesById(nextProduction);
  const diff: WindowDiff = { moved: [], resized: [], emptied: [] };
  for (const previous of listPointChanges(previousProduction)) {
    const next = nextChanges.get(previous.id);
    if (!next || (next.windowLengthSec === null && previous.windowLengthSec !== null))
      diff.emptied.push(previous);
    else if (next.windowLengthSec !== previous.windowLengthSec) diff.resized.push({ previous, next });
    else if (next.windowStartSec !== previous.windowStartSec) diff.moved.push({ previous, next });
  }
  return diff;
}

export function countShiftedChanges(previous: Production, next: Production): number {
  return Object.values(diffWindows(previous, next)).flat().length;
}

/** Lists the changes that `shift` cannot place, because they have no start time. */
export function listSkippedChanges(production: Production, shift: Shift): QuickChange[] {
  const selectedIds = 'changeIds' in shift ? new Set(shift.changeIds) : null;
  return production.changes.filter(
    (change) => !hasStartTime(change) && (selectedIds?.has(change.id) ?? true),
  );
}

/** Of `deletedIds`, the edit deletes only the changes whose window it leaves with no time. */
export function createShiftEdit(shift: Shift, deletedIds: readonly string[]): Edit {
  return (production, context) => {
    if ('changeIds' in shift) return shiftWindows(production, shift.changeIds, shift.offsetSec, context);
    const shifted = shiftClock(production, shift, context);
    const emptiedIds = diffWindows(production, shifted).emptied.map((change) => change.id);
    return deleteChanges(shifted, intersection(emptiedIds, deletedIds));
  };
}

/** Names the edit for the toast and for Undo. */
export function describeShift(production: Production, shift: Shift): string {
  const amount = formatClock(Math.abs(shift.offsetSec));
  const isLater = shift.offsetSec > 0;
  if ('pointSec' in shift) return `${isLater ? 'Added' : 'Cut'} ${amount} at ${formatClock(shift.pointSec)}`;
  const changeCount = shift.changeIds.length - listSkippedChanges(production, shift).length;
  return `Shifted ${formatCount(changeCount, 'change')} ${amount} ${isLater ? 'later' : 'earlier'}`;
}
