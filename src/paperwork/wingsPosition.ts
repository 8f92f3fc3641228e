import { sortBy } from 'es-toolkit/array';
import type { QuickChange } from '../production/schema';
import type { SheetScope } from './sheetScope';

type WingsPosition = {
  current: QuickChange | undefined;
  previous: QuickChange | undefined;
  next: QuickChange | undefined;
  /** The index of `current` among `count` changes, or -1 if it is not on the filtered dresser's track. */
  index: number;
  count: number;
};

/** Locates `remembered` in `scope`, or else the first change after it. */
export function findWingsPosition(scope: SheetScope, remembered: QuickChange | undefined): WingsPosition {
  // Stepping through one dresser's track never leads to a change that is not theirs.
  const sequence =
    scope.filter?.type === 'dresser'
      ? scope.approved
      : sortBy([...scope.approved, ...scope.unstaffed], ['cueOrder']);
  const current =
    scope.unstaffed.find((change) => change === remembered) ??
    sequence.find((change) => change.cueOrder >= (remembered?.cueOrder ?? 0)) ??
    sequence.at(-1) ??
    scope.unstaffed.at(0);
  const cueOrder = current?.cueOrder ?? 0;
  return {
    current,
    previous: sequence.filter((change) => change.cueOrder < cueOrder).at(-1),
    next: sequence.find((change) => change.cueOrder > cueOrder),
    index: sequence.findIndex((change) => change === current),
    count: sequence.length,
  };
}
