import type { Fix } from '../../planning/fixes/fix';
import { findBulkSelfChangeFix } from '../../planning/fixes/staffingFixes';
import type { Production } from '../../production/schema';
import type { BoardItem, BoardSection } from '../../schedule/conflictBoard';
import type { ConflictPair } from '../../schedule/conflicts';
import { STAFFING_LABELS } from '../../schedule/staffing';

export type BoardRow =
  | BoardItem
  | { type: 'timeline' }
  | { type: 'heading'; section: BoardSection }
  | { type: 'bulkFix'; fix: Fix };

export function listSectionRows(production: Production, section: BoardSection): BoardRow[] {
  const bulkFix =
    section.category === STAFFING_LABELS.noDresser ? findBulkSelfChangeFix(production) : undefined;
  const heading: BoardRow = { type: 'heading', section };
  return bulkFix
    ? [heading, { type: 'bulkFix', fix: bulkFix }, ...section.items]
    : [heading, ...section.items];
}

function getPairKey({ resourceId, changeA, changeB }: ConflictPair): string {
  return `${resourceId} ${changeA.id} ${changeB.id}`;
}

/** A row with fixes keeps its key when the rows are reordered, so a press never ends on another row's fix. */
export function getRowKey(row: BoardRow, index: number): string {
  if (row.type === 'pair') return getPairKey(row.pair);
  if (row.type === 'group') return `group ${getPairKey(row.firstPair)}`;
  return row.type === 'staffing' ? row.change.id : `${row.type} ${index}`;
}
