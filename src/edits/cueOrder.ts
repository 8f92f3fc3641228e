import type { ChangeFields, Production, QuickChange } from '../production/schema';

export function getNextCueOrder(production: Production): number {
  return (production.changes.at(-1)?.cueOrder ?? 0) + 1;
}

/**
 * Returns the cue order that `startSec` implies for a new change: the last position that leaves the fewest
 * changes on the wrong side of it. The number is a free one where there is a gap.
 */
export function findImpliedCueOrder(production: Production, startSec: number | null): number {
  if (startSec === null) return getNextCueOrder(production);
  let score = 0;
  let best = { score, cueOrder: 1 };
  for (const { windowStartSec, cueOrder } of production.changes) {
    score += Math.sign(startSec - (windowStartSec ?? startSec));
    if (score >= best.score) best = { score, cueOrder: cueOrder + 1 };
  }
  return best.cueOrder;
}

/** Returns the changes between which a new change with `cueOrder` is inserted. */
export function findAdjacentChanges(
  { changes }: Production,
  cueOrder: number,
): { previous?: QuickChange; next?: QuickChange } {
  const index = changes.filter((change) => change.cueOrder < cueOrder).length;
  return { previous: changes[index - 1], next: changes[index] };
}

/** Returns the other change that already has `fields.cueOrder`. */
export function findCueOrderDuplicate(
  changes: readonly QuickChange[],
  fields: ChangeFields,
): QuickChange | undefined {
  return changes.find((change) => change.cueOrder === fields.cueOrder && change.id !== fields.id);
}

/** Inserts or replaces `inserted`. If its cue order is taken, every other cue at or after it goes up by 1. */
export function insertInCueOrder(changes: readonly QuickChange[], inserted: QuickChange): QuickChange[] {
  const others = changes.filter((change) => change.id !== inserted.id);
  const earlier = others.filter((change) => change.cueOrder < inserted.cueOrder);
  const later = others.slice(earlier.length);
  const isTaken = later[0]?.cueOrder === inserted.cueOrder;
  return earlier.concat(
    inserted,
    isTaken ? later.map((change) => ({ ...change, cueOrder: change.cueOrder + 1 })) : later,
  );
}

/** Moves a change and reassigns the existing cue numbers by index. Times and statuses are unaffected. */
export function moveChange(production: Production, fromIndex: number, toIndex: number): Production {
  if (fromIndex === toIndex || !production.changes[fromIndex] || !production.changes[toIndex])
    return production;
  const reordered = [...production.changes];
  const [moved] = reordered.splice(fromIndex, 1);
  reordered.splice(toIndex, 0, moved);
  const changes = reordered.map((change, index) => {
    const { cueOrder } = production.changes[index];
    return change.cueOrder === cueOrder ? change : { ...change, cueOrder };
  });
  return { ...production, changes };
}
