import { uniqBy } from 'es-toolkit/array';
import { splitParts } from '../format/text';
import { memoizeByLists } from '../production/memoize';
import type { Look, QuickChange } from '../production/schema';
import { isStationMove } from './walks';

export function listPieces(look: Look | undefined): string[] {
  return splitParts(look?.garmentNotes ?? '', '\n');
}

/** Lists each performer's first change. Its from-look is what they wear at the top of the show. */
export function listFirstChanges(changes: readonly QuickChange[]): QuickChange[] {
  return uniqBy(
    changes.filter((change) => change.performerId !== null),
    (change) => change.performerId,
  );
}

/** A look starts the show at the station of `use`, the change that first puts it on. */
export type Preset = { lookId: string; use: QuickChange };

/** In the cue order of `use`. A look that is worn at the top has no preset. */
export const listPresets = memoizeByLists(['changes'], ({ changes }): Preset[] => {
  const placedLookIds = new Set(listFirstChanges(changes).map((change) => change.fromLookId));
  const presets: Preset[] = [];
  for (const use of changes) {
    if (use.toLookId === null || placedLookIds.has(use.toLookId)) continue;
    placedLookIds.add(use.toLookId);
    presets.push({ lookId: use.toLookId, use });
  }
  return presets;
});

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
