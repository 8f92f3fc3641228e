import { sumBy } from 'es-toolkit/math';
import { previewEdit } from '../../edits/edit';
import { findChange } from '../../production/records';
import type { Production } from '../../production/schema';
import type { GroupItem } from '../../schedule/conflictBoard';
import { getConflicts } from '../../schedule/conflicts';
import { findNewProblems } from '../../schedule/problemDiff';
import { findGroupCapacityFix } from './capacityFixes';
import { findDresserFix } from './conflictFixes';
import { applyFix, type Fix } from './fix';

function countResourcePairs(production: Production, resourceId: string): number {
  return sumBy(getConflicts(production).groups, (group) =>
    group.resourceId === resourceId ? group.pairCount : 0,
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
  const added = findNewProblems(production, preview.value);
  const addedCount = added.pairCount + added.overruns.length + added.warnings.length;
  return clearedCount >= pairCount && addedCount === 0 ? fix : undefined;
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
