import { memoizeByLists } from '../../production/memoize';
import type { Production, QuickChange } from '../../production/schema';
import { appendToGroup } from '../../schedule/grouping';
import { getBooking, getResourceIds, type ResourceType } from '../../schedule/schedule';

/** The dresser, performer or station whose night a track is. */
export type TrackOwner = { type: ResourceType; id: string };

/** Returns when a resource of `type` is due at `change`, or null if its start is not timed. */
export function getDueSec(production: Production, change: QuickChange, type: ResourceType): number | null {
  if (type === 'performer') return change.windowStartSec;
  return getBooking(production, change)?.startSec ?? change.windowStartSec;
}

/** Sorts `changes`, given in cue order, by when they are worked. One with no start keeps its index. */
export function sortInWorkingOrder(
  production: Production,
  changes: readonly QuickChange[],
  type: ResourceType,
): QuickChange[] {
  const timed = changes
    .flatMap((change) => {
      const dueSec = getDueSec(production, change, type);
      return dueSec === null ? [] : { change, dueSec };
    })
    .sort((first, second) => first.dueSec - second.dueSec || first.change.cueOrder - second.change.cueOrder);
  let timedIndex = -1;
  return changes.map((change) => {
    if (change.windowStartSec === null) return change;
    timedIndex += 1;
    return timed[timedIndex].change;
  });
}

const indexChangesByOwnerId = memoizeByLists(['changes'], ({ changes }) => {
  const changesByOwnerId = new Map<string, QuickChange[]>();
  for (const change of changes) {
    for (const type of ['dresser', 'performer', 'station'] as const) {
      for (const id of getResourceIds(change, type)) appendToGroup(changesByOwnerId, id, change);
    }
  }
  return changesByOwnerId;
});

/** Lists every change of a dresser, performer or station in cue order, drafts included. */
export function listOwnChanges(production: Production, ownerId: string): QuickChange[] {
  return indexChangesByOwnerId(production).get(ownerId) ?? [];
}

export function listTrackChanges(production: Production, { type, id }: TrackOwner): QuickChange[] {
  return sortInWorkingOrder(production, listOwnChanges(production, id), type);
}
