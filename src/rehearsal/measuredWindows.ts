import { patchChanges } from '../edits/changes';
import type { EditContext } from '../edits/edit';
import { isInRange, WINDOW_LENGTH_RANGE, WINDOW_START_RANGE } from '../production/limits';
import { findChange } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import type { MarkType, RunThrough } from './runThrough';
import { roundToSeconds } from './stopwatch';

type MarkTimes = Partial<Record<MarkType, number>>;
function indexMarkTimes(run: RunThrough): Map<string, MarkTimes> {
  const timesByChangeId = new Map<string, MarkTimes>();
  for (const { changeId, type, showMs } of run.marks)
    timesByChangeId.set(changeId, { ...timesByChangeId.get(changeId), [type]: showMs });
  return timesByChangeId;
}

/** `exitMs` is set while the change is open. */
export type PendingChange = { change: QuickChange; exitMs: number | undefined };

/** Lists the open and upcoming changes in cue order. */
export function listPendingChanges(production: Production, run: RunThrough): PendingChange[] {
  const timesByChangeId = indexMarkTimes(run);
  const firstCueOrder = findChange(production, run.firstChangeId)?.cueOrder ?? 0;
  const pendingChanges: PendingChange[] = [];
  for (const change of production.changes) {
    const times = timesByChangeId.get(change.id);
    const isPending = times
      ? times.entrance === undefined && times.skip === undefined
      : change.cueOrder >= firstCueOrder;
    if (isPending) pendingChanges.push({ change, exitMs: times?.exit });
  }
  return pendingChanges;
}

/** `lengthSec` is null when no entrance was tapped. */
export type MeasuredWindow = {
  change: QuickChange;
  startSec: number;
  lengthSec: number | null;
  isApplicable: boolean;
};

export function listMeasuredWindows(production: Production, run: RunThrough): MeasuredWindow[] {
  const timesByChangeId = indexMarkTimes(run);
  return production.changes.flatMap((change) => {
    const { exit, entrance, skip } = timesByChangeId.get(change.id) ?? {};
    if (exit === undefined || skip !== undefined) return [];
    const startSec = roundToSeconds(exit);
    // Rounding both ends, not the difference, cannot make two consecutive windows overlap.
    const lengthSec = entrance === undefined ? null : roundToSeconds(entrance) - startSec;
    const isApplicable =
      isInRange(startSec, WINDOW_START_RANGE) &&
      (lengthSec === null || isInRange(lengthSec, WINDOW_LENGTH_RANGE));
    return [{ change, startSec, lengthSec, isApplicable }];
  });
}

export function applyMeasuredWindows(
  production: Production,
  windows: readonly MeasuredWindow[],
  context: EditContext,
): Production {
  const patches = windows
    .filter(({ isApplicable }) => isApplicable)
    .map(({ change, startSec, lengthSec }) => ({
      id: change.id,
      windowStartSec: startSec,
      windowLengthSec: lengthSec ?? change.windowLengthSec,
    }));
  return patchChanges(production, patches, context);
}

export function isAlreadyPlanned({ change, startSec, lengthSec }: MeasuredWindow): boolean {
  return startSec === change.windowStartSec && (lengthSec === null || lengthSec === change.windowLengthSec);
}
