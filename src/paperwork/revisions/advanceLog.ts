import { lruMemoize } from 'reselect';
import { truncateText } from '../../format/text';
import type { Production } from '../../production/schema';
import { listParts } from '../parts/listParts';
import { createChangeRow, getRowName, getRowText, type SheetRow } from '../parts/sheetRows';
import { getSheetScope } from '../sheetScope';
import { TRACK_SHEET_TYPES, type SheetType } from '../sheetTypes';
import { updateChangeHistory } from './changeAspects';
import { hashContent, hashKey } from './hashText';
import { updateListHistory, type RowSnapshot } from './listHistory';
import { getLogKey } from './logKeys';
import { FIRST_REVISION, type RevisionLog } from './revisionLog';

const MAX_ROW_NAME_LENGTH = 110;

/** Every other sheet prints a selection of the rows of these. */
const LOGGED_SHEET_TYPES: readonly SheetType[] = ['plot', 'presets', ...TRACK_SHEET_TYPES];

function updateHeaderHistory(
  previous: RevisionLog['header'],
  { title, venue }: Production,
  revision: number,
): RevisionLog['header'] {
  const hash = hashContent(JSON.stringify([title, venue]));
  if (!previous) return { hash, changedIn: FIRST_REVISION };
  return previous.hash === hash ? previous : { hash, changedIn: revision };
}

function buildNextLog(previous: RevisionLog | null, production: Production): RevisionLog {
  const revision = previous ? previous.revision + 1 : FIRST_REVISION;
  const log: RevisionLog = {
    revision,
    header: updateHeaderHistory(previous?.header, production, revision),
    changes: {},
    lists: {},
    names: { ...previous?.names },
    issuesByCopy: previous?.issuesByCopy ?? {},
    defaultIssue: previous?.defaultIssue ?? { baseline: revision, issued: revision },
  };
  for (const change of production.changes) {
    const key = getLogKey(createChangeRow(change));
    log.changes[key] = updateChangeHistory(previous?.changes[key], production, change, revision);
  }

  function recordRow(row: SheetRow): RowSnapshot {
    const key = getLogKey(row);
    const text = getRowText(row);
    log.names[key] = truncateText(getRowName(production, row), MAX_ROW_NAME_LENGTH);
    return { key, hash: text && hashContent(text) };
  }

  const scope = getSheetScope(production, null);
  for (const part of LOGGED_SHEET_TYPES.flatMap((type) => listParts(production, scope, type))) {
    const key = hashKey(part.listKey);
    const rows = part.groups.flatMap((group) => group.rows.map(recordRow));
    const previousList = previous?.lists[key];
    if (previousList || rows.length > 0) log.lists[key] = updateListHistory(previousList, rows, revision);
  }
  return log;
}

function hasDifferences({ revision, header, changes, lists }: RevisionLog): boolean {
  return (
    header?.changedIn === revision ||
    Object.values(changes).some(([, revisions]) => Object.values(revisions).includes(revision)) ||
    Object.values(lists).some(
      ({ rows, removals }) =>
        rows.some(([, , , changedIn]) => changedIn === revision) ||
        removals.some(([, removedIn]) => removedIn === revision),
    )
  );
}

/** Returns the log that an export of `production` would have: `stored` itself if no sheet would differ. */
export const advanceLog = lruMemoize((stored: RevisionLog | null, production: Production): RevisionLog => {
  const next = buildNextLog(stored, production);
  return stored && !hasDifferences(next) ? stored : next;
});
