import { memoizeByLists } from '../production/memoize';
import type { QuickChange } from '../production/schema';
import { isStationMove } from './walks';

/** A look comes off at the station of `removal` and next goes on at the different station of `use`. */
export type Carry = { lookId: string; removal: QuickChange; use: QuickChange };

/** In the cue order of `use`. */
export const listCarries = memoizeByLists(['changes'], ({ changes }): Carry[] => {
  const removalsByLookId = new Map<string, QuickChange>();
  const carries: Carry[] = [];
  for (const change of changes) {
    if (change.toLookId !== null) {
      const removal = removalsByLookId.get(change.toLookId);
      if (removal && isStationMove(removal, change))
        carries.push({ lookId: change.toLookId, removal, use: change });
      removalsByLookId.delete(change.toLookId);
    }
    if (change.fromLookId !== null) removalsByLookId.set(change.fromLookId, change);
  }
  return carries;
});

/** Lists each two consecutive changes of a performer in which the from-look is not the previous to-look. */
export function listBrokenChains(changes: readonly QuickChange[]): [QuickChange, QuickChange][] {
  const previousByPerformerId = new Map<string | null, QuickChange>();
  const brokenChains: [QuickChange, QuickChange][] = [];
  for (const change of changes) {
    const previous = previousByPerformerId.get(change.performerId);
    if (previous?.toLookId && change.fromLookId && previous.toLookId !== change.fromLookId)
      brokenChains.push([previous, change]);
    previousByPerformerId.set(change.performerId, change);
  }
  return brokenChains;
}
