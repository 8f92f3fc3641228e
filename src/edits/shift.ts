import { formatClock, formatClockRange } from '../format/showClock';
import { isInRange, WINDOW_START_RANGE } from '../production/limits';
import type { Production } from '../production/schema';
import { ValidationError } from '../production/validationError';
import { patchChanges, type ChangePatch } from './changes';
import type { EditContext } from './edit';

/**
 * Adds `offsetSec` to the window start of each change in `changeIds` that has one.
 * Throws ValidationError, and shifts nothing, if any start would leave WINDOW_START_RANGE.
 */
export function shiftWindows(
  production: Production,
  changeIds: readonly string[],
  offsetSec: number,
  context: EditContext,
): Production {
  const shiftedIds = new Set(changeIds);
  const patches: ChangePatch[] = [];
  for (const change of production.changes) {
    if (!shiftedIds.has(change.id) || change.windowStartSec === null) continue;
    const windowStartSec = change.windowStartSec + offsetSec;
    if (!isInRange(windowStartSec, WINDOW_START_RANGE)) {
      const range = formatClockRange(WINDOW_START_RANGE.minSec, WINDOW_START_RANGE.maxSec);
      throw new ValidationError(
        `${change.cueLabel} would start at ${formatClock(windowStartSec)}, outside ${range}, so nothing can be shifted.`,
      );
    }
    patches.push({ id: change.id, windowStartSec });
  }
  return patchChanges(production, patches, context);
}
