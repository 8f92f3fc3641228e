import { deleteChanges } from '../../edits/changes';
import type { EditContext } from '../../edits/edit';
import { appendNamedChanges } from '../../edits/namedChanges';
import { applyNamedRecords } from '../../edits/namedRecords';
import type { Production } from '../../production/schema';
import { mergeChanges } from './mergeChanges';
import { selectRecords } from './recordUpdates';
import { getAddedKey, ORDER_KEY } from './updateItem';
import { arrangeChanges } from './updateOrder';
import { listMatches, type UpdatePlan } from './updatePlan';

/** Applies the items of `plan` whose keys are in `acceptedKeys`. `plan` must have been made for `production`. */
export function applyUpdate(
  production: Production,
  plan: UpdatePlan,
  acceptedKeys: ReadonlySet<string>,
  context: EditContext,
): Production {
  const { content, storedChanges, items } = plan;
  const deletedIds = items
    .filter((item) => item.type === 'missing' && acceptedKeys.has(item.key))
    .map((item) => item.key);
  const matches = listMatches(plan).filter((match) => acceptedKeys.has(match.stored.id));
  const additions = content.changes.filter((_, index) => acceptedKeys.has(getAddedKey(index)));

  const withRecords = applyNamedRecords(production, selectRecords(content.records, acceptedKeys), context);
  const merged = deleteChanges(mergeChanges(withRecords, matches, content, context), deletedIds);
  const appended = appendNamedChanges(merged, additions, context);

  const followsRows = acceptedKeys.has(ORDER_KEY) || !items.some((item) => item.key === ORDER_KEY);
  const usesRowNumbers = followsRows && content.providedFields.includes('cueOrder');
  const addedChanges = new Map(
    additions.map((named, index) => [named, appended.changes[merged.changes.length + index]]),
  );
  const rows = content.changes.flatMap((named, index) => {
    const change = storedChanges[index] ?? addedChanges.get(named);
    return change
      ? {
          id: change.id,
          isAdded: !storedChanges[index],
          cueOrder: usesRowNumbers ? named.cueOrder : undefined,
        }
      : [];
  });
  const hasCustomNumbers = production.changes.some((change, index) => change.cueOrder !== index + 1);
  return arrangeChanges(appended, rows, { followsRows, keepsNumbers: hasCustomNumbers });
}
