import type { Fix } from '../../planning/fix';
import { findBulkSelfChangeFix } from '../../planning/staffingFixes';
import type { Production } from '../../production/schema';
import type { BoardItem, BoardSection } from '../../schedule/conflictBoard';
import { STAFFING_LABELS } from '../../schedule/staffing';

export type BoardRow =
  | BoardItem
  | { type: 'verdict' | 'timeline' }
  | { type: 'heading'; title: string }
  | { type: 'bulkFix'; fix: Fix };

/** With `isVerdictStale`, the conflict sections keep their rows but not the headings that the old verdict gave them. */
export function listSectionRows(
  production: Production,
  section: BoardSection,
  isVerdictStale: boolean,
): BoardRow[] {
  const bulkFix =
    section.category === STAFFING_LABELS.noDresser ? findBulkSelfChangeFix(production) : undefined;
  const heading: BoardRow = { type: 'heading', title: isVerdictStale ? section.category : section.title };
  return bulkFix
    ? [heading, { type: 'bulkFix', fix: bulkFix }, ...section.items]
    : [heading, ...section.items];
}
