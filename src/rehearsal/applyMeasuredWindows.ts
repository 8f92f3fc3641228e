import { partition, sortBy } from 'es-toolkit/array';
import { patchChanges, saveChange } from '../edits/changes';
import { findAdjacentChanges, findImpliedCueOrder } from '../edits/cueOrder';
import type { EditContext } from '../edits/edit';
import type { Production, QuickChange } from '../production/schema';
import type { MeasuredWindow } from './measuredWindows';

/** Splits `changes` into runs of consecutive changes with one cue label. */
function groupByCue(changes: readonly QuickChange[]): QuickChange[][] {
  const groups: QuickChange[][] = [];
  for (const change of changes) {
    const group = groups.at(-1);
    if (group?.[0].cueLabel === change.cueLabel) group.push(change);
    else groups.push([change]);
  }
  return groups;
}

/** The order of untimed changes within one cue is arbitrary, so their first measured starts decide it. */
function sortNewlyTimedCues(production: Production, newlyTimedIds: ReadonlySet<string>): Production {
  if (newlyTimedIds.size === 0) return production;
  const changes = groupByCue(production.changes).flatMap((group) => {
    const sorted = sortBy(
      group.filter(({ id }) => newlyTimedIds.has(id)),
      ['windowStartSec', 'cueOrder'],
    );
    return group.map((change) => {
      const replacement = newlyTimedIds.has(change.id) ? sorted.shift() : undefined;
      return replacement ? { ...replacement, cueOrder: change.cueOrder } : change;
    });
  });
  return { ...production, changes };
}

function insertUnplannedChange(
  production: Production,
  { measuredChange, startSec }: MeasuredWindow,
  context: EditContext,
): Production {
  const cueOrder = findImpliedCueOrder(production, startSec);
  const section = findAdjacentChanges(production, cueOrder).previous?.section ?? '';
  return saveChange(production, { ...measuredChange, cueOrder, section }, context);
}

/** Writes `windows` into the plan, and creates a draft for each unplanned one. Turns are kept. */
export function applyMeasuredWindows(
  production: Production,
  windows: readonly MeasuredWindow[],
  context: EditContext,
): Production {
  const [unplanned, planned] = partition(windows, ({ isUnplanned }) => isUnplanned);
  const patches = planned.map(({ measuredChange: { id, windowStartSec, windowLengthSec } }) => ({
    id,
    windowStartSec,
    windowLengthSec,
  }));
  const newlyTimedIds = new Set(
    planned.filter(({ change }) => change.windowStartSec === null).map(({ change }) => change.id),
  );
  const patched = sortNewlyTimedCues(patchChanges(production, patches, context), newlyTimedIds);
  return unplanned.reduce((current, measured) => insertUnplannedChange(current, measured, context), patched);
}
