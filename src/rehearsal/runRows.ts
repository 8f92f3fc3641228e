import { takeWhile, uniqBy } from 'es-toolkit/array';
import { findChange } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import { getWindow } from '../schedule/schedule';
import { getChangeProgress, indexMarks, isPending } from './runMarks';
import type { RunThrough } from './runThrough';
import { createUnplannedDraft, listUnappliedChanges } from './unplannedChanges';

export type RunRow = { change: QuickChange; isUnplanned: boolean };

/** Lists the changes from the first cue of the run onward, and any earlier one that has a mark. */
function listPlannedChanges(production: Production, run: RunThrough): QuickChange[] {
  if (run.firstChangeId === null) return production.changes;
  const firstChange =
    findChange(production, run.firstChangeId) ??
    production.changes.find(
      ({ windowStartSec }) => windowStartSec !== null && windowStartSec >= run.startSec,
    );
  const marksByChangeId = indexMarks(run.marks);
  return production.changes.filter(
    (change) => change.cueOrder >= (firstChange?.cueOrder ?? 0) || marksByChangeId.has(change.id),
  );
}

/**
 * Lists the rows by planned entrance. A change with no start follows the one before it in cue order.
 * No mark affects the order, so no tap moves a row.
 */
export function listRunRows(production: Production, run: RunThrough): RunRow[] {
  let entranceSec = 0;
  const rows: RunRow[] = listPlannedChanges(production, run)
    .map((change) => {
      entranceSec = getWindow(change)?.endSec ?? change.windowStartSec ?? entranceSec;
      return { change, entranceSec, isUnplanned: false };
    })
    .sort(
      (first, second) =>
        first.entranceSec - second.entranceSec || first.change.cueOrder - second.change.cueOrder,
    );
  for (const unplanned of listUnappliedChanges(production, run))
    rows.splice(unplanned.rowIndex, 0, {
      change: createUnplannedDraft(production, unplanned),
      isUnplanned: true,
    });
  return rows;
}

function isSameExit(first: QuickChange, second: QuickChange): boolean {
  return (first.windowStartSec ?? first.cueLabel) === (second.windowStartSec ?? second.cueLabel);
}

/**
 * Lists the first change in cue order that has no mark, with those that exit together with it: at the
 * same planned time or, without times, on the same cue.
 */
export function listNextExitGroup(production: Production, run: RunThrough): QuickChange[] {
  const marksByChangeId = indexMarks(run.marks);
  const waiting = listPlannedChanges(production, run).filter((change) => !marksByChangeId.has(change.id));
  const group = takeWhile(waiting, (change) => isSameExit(change, waiting[0]));
  // Two changes of one performer in one scene are two exits.
  return uniqBy(group, (change) => change.performerId ?? change.id);
}

/** Returns the first index from `fromIndex` whose row awaits a tap, or else the last index. */
export function findPendingRowIndex(rows: readonly RunRow[], run: RunThrough, fromIndex = 0): number {
  const marksByChangeId = indexMarks(run.marks);
  let index = fromIndex;
  while (index < rows.length - 1 && !isPending(marksByChangeId.get(rows[index].change.id))) index += 1;
  return index;
}

/** Both ends are inclusive. */
export type IndexRange = { startIndex: number; endIndex: number };

/**
 * Returns the index to scroll to the top after the exit of `exitedIds`, or null if no row needs it.
 * The list advances only past completed rows, and only when an offstage row is below `visible`.
 */
export function findScrollTargetIndex(
  rows: readonly RunRow[],
  run: RunThrough,
  exitedIds: readonly string[],
  visible: IndexRange,
): number | null {
  const exitedIndex = rows.findIndex(({ change }) => exitedIds.includes(change.id));
  if (exitedIndex >= 0 && exitedIndex < visible.startIndex) return exitedIndex;
  const marksByChangeId = indexMarks(run.marks);
  const hasOffstageRowBelow = rows
    .slice(visible.endIndex + 1)
    .some(({ change }) => getChangeProgress(marksByChangeId.get(change.id)) === 'offstage');
  return hasOffstageRowBelow ? findPendingRowIndex(rows, run, visible.startIndex) : null;
}
