import { formatList } from '../format/text';
import { getChangeName } from './changeNames';
import type { ChangeFields, Production, QuickChange } from './schema';

function listMissingItems(change: ChangeFields): string[] {
  const missingItems: string[] = [];
  if (change.performerId === null) missingItems.push('a performer');
  if (change.stationId === null) missingItems.push('a station');
  if (change.dresserIds.length === 0 && !change.isSelfChange) missingItems.push('at least one dresser');
  if (change.steps.length === 0) missingItems.push('at least one step');
  return missingItems;
}

export function isApprovable(change: ChangeFields): boolean {
  return listMissingItems(change).length === 0;
}

export function describeApprovalBlock(
  production: Pick<Production, 'performers'>,
  change: ChangeFields,
): string {
  return `${getChangeName(production, change)} needs ${formatList(listMissingItems(change))}.`;
}

export function listApprovableDrafts(changes: readonly QuickChange[]): QuickChange[] {
  return changes.filter((change) => change.status === 'draft' && isApprovable(change));
}
