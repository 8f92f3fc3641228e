import { sumBy } from 'es-toolkit/math';
import { previewEdit } from '../../edits/edit';
import { findChange } from '../../production/records';
import type { Production } from '../../production/schema';
import type { GroupItem } from '../../schedule/conflictBoard';
import { getConflicts } from '../../schedule/conflicts';
import { findNewProblems } from '../../schedule/problemDiff';
import { listAlteredChanges } from '../planDifferences';
import { findGroupCapacityFix } from './capacityFixes';
import { findDresserFix } from './conflictFixes';
import { getFit } from './fit';
import { applyFix, type Fix } from './fix';

function countResourcePairs(production: Production, resourceId: string): number {
  return sumBy(getConflicts(production).groups, (group) =>
    group.resourceId === resourceId ? group.pairCount : 0,
  );
}

/** True when `next` has a new problem, or moves a stored turn to another time at which it clashes. */
function isAnythingWorse(previous: Production, next: Production): boolean {
  const { pairCount, overruns, warnings } = findNewProblems(previous, next);
  const retimed = listAlteredChanges(previous, next).filter(
    ({ id }) => findChange(previous, id)?.waitSec !== null,
  );
  return (
    pairCount + overruns.length + warnings.length > 0 ||
    retimed.some((change) => getFit(next, change) !== 'free')
  );
}

/** Gives the changes of `item` their turns in `planned`, if those alone clear its conflicts and add no problem. */
function findGroupTurnFix(production: Production, item: GroupItem, planned: Production): Fix | undefined {
  const { changes, group, pairCount } = item;
  const fix = {
    label: 'Let them take turns',
    description: `Gave turns to ${changes.length} changes`,
    patches: changes.map(({ id }) => ({ id, waitSec: findChange(planned, id)?.waitSec ?? null })),
  };
  const preview = previewEdit(production, (current, context) => applyFix(current, fix, context));
  if (!preview.ok) return undefined;
  const clearedCount =
    countResourcePairs(production, group.resourceId) - countResourcePairs(preview.value, group.resourceId);
  return clearedCount >= pairCount && !isAnythingWorse(production, preview.value) ? fix : undefined;
}

/** Lists the fixes of a folded card. `planned` is `production` after a plan of turns only, once that is known. */
export function listGroupFixes(
  production: Production,
  item: GroupItem,
  planned: Production | undefined,
): Fix[] {
  const turnFix = planned && findGroupTurnFix(production, item, planned);
  const fixes =
    item.group.resourceType === 'station'
      ? [turnFix, findGroupCapacityFix(production, item.group)]
      : [turnFix ?? findDresserFix(production, item.firstPair)];
  return fixes.filter((fix) => fix !== undefined);
}
