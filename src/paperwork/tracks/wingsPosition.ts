import * as v from 'valibot';
import { findChange } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import type { ResourceType } from '../../schedule/schedule';
import { getDueSec } from './trackOrder';

/** `cueOrder` and `dueSec` locate the position once its change has left the track. */
const anchorSchema = v.object({ changeId: v.string(), cueOrder: v.number(), dueSec: v.nullable(v.number()) });
type Anchor = v.InferOutput<typeof anchorSchema>;

/** Format 1 stored only the id of the change. */
export const wingsPositionSchema = v.union([anchorSchema, v.string()]);
type WingsPosition = v.InferOutput<typeof wingsPositionSchema>;

export function createWingsPosition(production: Production, change: QuickChange, type: ResourceType): Anchor {
  return { changeId: change.id, cueOrder: change.cueOrder, dueSec: getDueSec(production, change, type) };
}

function resolveAnchor(
  production: Production,
  position: WingsPosition | undefined,
  type: ResourceType,
): Anchor | undefined {
  if (typeof position !== 'string') return position;
  const change = findChange(production, position);
  return change && createWingsPosition(production, change, type);
}

function isAtOrAfter(candidate: Anchor, anchor: Anchor): boolean {
  if (candidate.dueSec === null || anchor.dueSec === null || candidate.dueSec === anchor.dueSec)
    return candidate.cueOrder >= anchor.cueOrder;
  return candidate.dueSec > anchor.dueSec;
}

/** Returns the index of `position` in `trackChanges`, or else of the change that now follows it. */
export function findWingsIndex(
  production: Production,
  trackChanges: readonly QuickChange[],
  position: WingsPosition | undefined,
  type: ResourceType,
): number {
  const anchor = resolveAnchor(production, position, type);
  if (!anchor) return 0;
  const ownIndex = trackChanges.findIndex((change) => change.id === anchor.changeId);
  if (ownIndex !== -1) return ownIndex;
  const nextIndex = trackChanges.findIndex((change) =>
    isAtOrAfter(createWingsPosition(production, change, type), anchor),
  );
  return nextIndex === -1 ? Math.max(0, trackChanges.length - 1) : nextIndex;
}
