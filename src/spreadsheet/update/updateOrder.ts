import { takeWhile } from 'es-toolkit/array';
import { indexChangesById } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
/** A change of the updated production that has a row in the sheet. `cueOrder` is that row's number, if it applies. */
export type SheetRow = { id: string; isAdded: boolean; cueOrder: number | undefined };

function startsBefore(first: QuickChange, second: QuickChange): boolean {
  return (
    first.windowStartSec !== null &&
    second.windowStartSec !== null &&
    first.windowStartSec < second.windowStartSec
  );
}

/** Puts each added change after the row above it, and after any earlier change that the sheet lacks. */
function insertAddedChanges(
  kept: readonly QuickChange[],
  rows: readonly SheetRow[],
  changesById: ReadonlyMap<string, QuickChange>,
): QuickChange[] {
  const leading: QuickChange[] = [];
  const followersById = new Map<string, QuickChange[]>();
  let followers = leading;
  for (const { id, isAdded } of rows) {
    const change = changesById.get(id);
    if (isAdded && change) followers.push(change);
    else followersById.set(id, (followers = []));
  }

  const ordered: QuickChange[] = [];
  let pending = leading;
  for (const change of kept) {
    const nextFollowers = followersById.get(change.id);
    const due = nextFollowers ? pending : takeWhile(pending, (added) => !startsBefore(change, added));
    ordered.push(...due, change);
    pending = nextFollowers ?? pending.slice(due.length);
  }
  return [...ordered, ...pending];
}

/** Permutes the changes that have a row into row order. Each takes over the cue number of its new index. */
function sortByRows(
  kept: readonly QuickChange[],
  rows: readonly SheetRow[],
  changesById: ReadonlyMap<string, QuickChange>,
): QuickChange[] {
  const sorted = rows.flatMap(({ id, isAdded }) => (isAdded ? [] : (changesById.get(id) ?? [])));
  const sortedChanges = new Set(sorted);
  const replacements = new Map(
    kept.filter((change) => sortedChanges.has(change)).map((change, index) => [change, sorted[index]]),
  );
  return kept.map((change) => setCueOrder(replacements.get(change) ?? change, change.cueOrder));
}

function setCueOrder(change: QuickChange, cueOrder: number): QuickChange {
  return change.cueOrder === cueOrder ? change : { ...change, cueOrder };
}

/**
 * Moves the added changes of `production`, which are last, to where `rows` has them.
 * `followsRows` also reorders the others. `keepsNumbers` raises cue numbers only as far as needed, instead of counting from 1.
 */
export function arrangeChanges(
  production: Production,
  rows: readonly SheetRow[],
  { followsRows, keepsNumbers }: { followsRows: boolean; keepsNumbers: boolean },
): Production {
  const changesById = indexChangesById(production);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const kept = production.changes.filter((change) => !rowsById.get(change.id)?.isAdded);
  const ordered = insertAddedChanges(
    followsRows ? sortByRows(kept, rows, changesById) : kept,
    rows,
    changesById,
  );
  let cueOrder = 0;
  const changes = ordered.map((change) => {
    const row = rowsById.get(change.id);
    const ownCueOrder = keepsNumbers && !row?.isAdded ? change.cueOrder : 0;
    cueOrder = Math.max(cueOrder + 1, row?.cueOrder ?? ownCueOrder);
    return setCueOrder(change, cueOrder);
  });
  return changes.every((change, index) => change === production.changes[index])
    ? production
    : { ...production, changes };
}
