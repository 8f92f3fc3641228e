import { joinParts } from '../../format/text';
import { memoizeByIdentity } from '../../production/memoize';
import type { Production } from '../../production/schema';
import { EVERYONE_KEY } from '../paperworkState';
import { createChangeRow, getRowName, type SheetRow } from '../parts/sheetRows';
import type { SheetScope } from '../sheetScope';
import type { SheetType } from '../sheetTypes';
import { APPROVAL_LABEL, listChangedAspects } from './changeAspects';
import { hashKey } from './hashText';
import { getBaseline } from './issues';
import { getLogKey, isChangeKey } from './logKeys';
import type { ListHistory, RevisionLog } from './revisionLog';

/** `aspects` names what differs about a changed row, where that is known. */
export type RevisionMark = { status: 'New' | 'Changed'; aspects: string[] };

/** How one part differs from the revision `baseline`. */
export type PartComparison = {
  baseline: number;
  getMark: (row: SheetRow) => RevisionMark | null;
  removedNames: string[];
  isHeaderChanged: boolean;
};

const NEW_MARK: RevisionMark = { status: 'New', aspects: [] };
const EMPTY_LIST: ListHistory = { rows: [], removals: [] };

const indexRows = memoizeByIdentity(
  ({ rows }: ListHistory) =>
    new Map(rows.map(([key, , addedIn, changedIn]) => [key, { addedIn, changedIn }])),
);

type PartContext = {
  production: Production;
  scope: SheetScope;
  type: SheetType;
  listKey: string;
  copyKey: string;
};

/** `log` must have been advanced to `production`. */
export function comparePart(
  log: RevisionLog,
  { production, scope, type, listKey, copyKey }: PartContext,
): PartComparison {
  const baseline = getBaseline(log, copyKey);
  const list = log.lists[hashKey(listKey)] ?? EMPTY_LIST;
  // One person's Run Sheet or plot has the changes of their track, but not its order, gaps or tasks.
  const isInCueOrder = type === 'run' || type === 'plot';
  const orderedList = isInCueOrder ? (log.lists[hashKey(EVERYONE_KEY)] ?? EMPTY_LIST) : list;
  const listAspects = (key: string): string[] =>
    key in log.changes ? listChangedAspects(log.changes[key], baseline, type) : [];

  function getMark(row: SheetRow): RevisionMark | null {
    const key = getLogKey(row);
    const aspects = listAspects(key);
    const isAdded = (indexRows(list).get(key)?.addedIn ?? baseline) > baseline;
    if (isAdded || (type === 'run' && aspects.includes(APPROVAL_LABEL))) return NEW_MARK;
    const isAltered = (indexRows(orderedList).get(key)?.changedIn ?? baseline) > baseline;
    if (isAltered && row.kind === 'change')
      aspects.push(listKey === EVERYONE_KEY || isInCueOrder ? 'Order' : 'What comes next');
    return isAltered || aspects.length > 0 ? { status: 'Changed', aspects } : null;
  }

  const removedNames = list.removals
    .filter(([key, removedIn]) => removedIn > baseline && (!isInCueOrder || isChangeKey(key)))
    .map(([key]) => log.names[key]);
  const withdrawnNames = (type === 'run' ? scope.drafts : [])
    .map(createChangeRow)
    .filter((row) => listAspects(getLogKey(row)).includes(APPROVAL_LABEL))
    .map((row) => `${getRowName(production, row)}, back in draft`);
  return {
    baseline,
    getMark,
    removedNames: [...removedNames, ...withdrawnNames],
    isHeaderChanged: (log.header?.changedIn ?? baseline) > baseline,
  };
}

/** Formats "New" or "Changed: Start, Dressers". */
export function describeRevisionMark({ status, aspects }: RevisionMark): string {
  return joinParts([status, aspects.join(', ')], ': ');
}
