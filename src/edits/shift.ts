import { formatClock, formatClockRange } from '../format/showClock';
import { getChangeName } from '../production/changeNames';
import { isInRange, WINDOW_LENGTH_RANGE, WINDOW_START_RANGE } from '../production/limits';
import type { Production, QuickChange } from '../production/schema';
import { ValidationError } from '../production/validationError';
import { patchChanges, type ChangePatch } from './changes';
import type { EditContext } from './edit';

/** A positive `offsetSec` adds time at `pointSec`. A negative one cuts the time that follows `pointSec`. */
export type ClockShift = { pointSec: number; offsetSec: number };
export type StartedChange = QuickChange & { windowStartSec: number };

export function hasStartTime(change: QuickChange): change is StartedChange {
  return change.windowStartSec !== null;
}

/** Throws ValidationError if the window is outside WINDOW_START_RANGE or WINDOW_LENGTH_RANGE. */
function createWindowPatch(
  production: Production,
  change: QuickChange,
  windowStartSec: number,
  windowLengthSec: number | null,
): ChangePatch {
  const createError = (reason: string): ValidationError =>
    new ValidationError(`${getChangeName(production, change)} would ${reason}, so nothing can be shifted.`);
  if (!isInRange(windowStartSec, WINDOW_START_RANGE)) {
    const range = formatClockRange(WINDOW_START_RANGE.minSec, WINDOW_START_RANGE.maxSec);
    throw createError(`start at ${formatClock(windowStartSec)}, outside ${range}`);
  }
  if (windowLengthSec !== null && !isInRange(windowLengthSec, WINDOW_LENGTH_RANGE)) {
    const limit = formatClock(WINDOW_LENGTH_RANGE.maxSec);
    throw createError(`last ${formatClock(windowLengthSec)}, over the limit of ${limit} for a window`);
  }
  return { id: change.id, windowStartSec, windowLengthSec };
}

/** Adds `offsetSec` to the window start of each change in `changeIds` that has one. Lengths stay. */
export function shiftWindows(
  production: Production,
  changeIds: readonly string[],
  offsetSec: number,
  context: EditContext,
): Production {
  const shiftedIds = new Set(changeIds);
  const patches = production.changes
    .filter(hasStartTime)
    .filter((change) => shiftedIds.has(change.id))
    .map((change) =>
      createWindowPatch(production, change, change.windowStartSec + offsetSec, change.windowLengthSec),
    );
  return patchChanges(production, patches, context);
}

/**
 * Cuts or adds time, moving every exit and entrance after the point. Turns stay as stored.
 * A window that lies wholly inside a cut starts where the cut begins, with no length and no turn.
 */
export function shiftClock(
  production: Production,
  { pointSec, offsetSec }: ClockShift,
  context: EditContext,
): Production {
  const shiftTime = (timeSec: number): number => Math.max(pointSec, timeSec + offsetSec);
  const patches = production.changes.filter(hasStartTime).map((change): ChangePatch => {
    const { windowStartSec, windowLengthSec } = change;
    // A window excludes its end, so an exit at the point comes after it and an entrance at the point before it.
    const exitSec = windowStartSec >= pointSec ? shiftTime(windowStartSec) : windowStartSec;
    if (windowLengthSec === null) return createWindowPatch(production, change, exitSec, null);
    const windowEndSec = windowStartSec + windowLengthSec;
    const entranceSec = windowEndSec > pointSec ? shiftTime(windowEndSec) : windowEndSec;
    return entranceSec > exitSec
      ? createWindowPatch(production, change, exitSec, entranceSec - exitSec)
      : { ...createWindowPatch(production, change, exitSec, null), waitSec: null };
  });
  return patchChanges(production, patches, context);
}
