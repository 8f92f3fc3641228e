import type { ChangeFields, Production, QuickChange } from '../production/schema';

export function getNextCueOrder(production: Production): number {
  return (production.changes.at(-1)?.cueOrder ?? 0) + 1;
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
