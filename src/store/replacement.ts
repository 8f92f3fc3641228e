import { isEqual } from 'es-toolkit/predicate';
import { upperFirst } from 'es-toolkit/string';
import { matchIds, replaceIds } from '../edits/idMapping';
import { diffProductions, type Difference } from '../edits/productionDiff';
import { isTitleTaken } from '../edits/productions';
import type { RevisionLog } from '../paperwork/revisions/revisionLog';
import type { Production } from '../production/schema';
import type { RunThrough } from '../rehearsal/runThrough';
import type { Backup } from './backupFile';
import { getWorkspaceLabel, listDifferingFields, type Workspace } from './workspace';

type Version = { production: Production; workspace: Workspace };

/** What a local production becomes if a backup of the same show replaces it. */
export type Replacement = Version & {
  differences: Difference[];
  /** "newer": edited after the backup was. "unshared": older, but edited since it was last in a backup. */
  localEdits: 'newer' | 'unshared' | null;
  /** Set if the backup has a different run-through, so that the user can keep this one instead. */
  localRun: { runThrough: RunThrough; isNewer: boolean } | null;
};

function classifyLocalEdits(local: Production, backup: Production): Replacement['localEdits'] {
  const isEditedAfter = (timestamp: string): boolean => Date.parse(local.updatedAt) > Date.parse(timestamp);
  if (isEditedAfter(backup.updatedAt)) return 'newer';
  return local.updatedAt !== backup.updatedAt && isEditedAfter(local.lastBackupAt ?? local.createdAt)
    ? 'unshared'
    : null;
}

function compareRuns(local: RunThrough | null, next: RunThrough | null): Replacement['localRun'] {
  if (!local || !next || isEqual(local, next)) return null;
  return { runThrough: local, isNewer: local.lastTapAtMs > next.lastTapAtMs };
}

/** An older backup must not rewind the log, because the crew still holds the later revision. */
function pickLaterLog(localLog: RevisionLog | null, backupLog: RevisionLog | null): RevisionLog | null {
  if (!localLog || !backupLog) return localLog ?? backupLog;
  return localLog.revision > backupLog.revision ? localLog : backupLog;
}

function diffWorkspaces(previous: Workspace, next: Workspace): Difference[] {
  return listDifferingFields(previous, next).map((field) => {
    const name = upperFirst(getWorkspaceLabel(field));
    if (next[field] === null) return { type: 'removed', name, lines: [] };
    return { type: previous[field] === null ? 'added' : 'changed', name, lines: [] };
  });
}

/**
 * The result keeps the local id, and every workspace field that the backup does not carry.
 * It keeps the local title too if the backup's is among `existingTitles`.
 */
export function planReplacement(
  local: Version,
  backup: Backup,
  existingTitles: readonly string[],
): Replacement {
  const { title } = isTitleTaken(backup.production.title, existingTitles)
    ? local.production
    : backup.production;
  const production = { ...backup.production, id: local.production.id, title };
  const idMap = matchIds(local.production, production);
  const localWorkspace = replaceIds(local.workspace, idMap);
  // The revision log holds hashes of ids, which cannot be replaced, so it is void if every id differs.
  const localLog = [...idMap].some(([id, newId]) => id === newId) ? localWorkspace.revisionLog : null;
  const revisionLog = pickLaterLog(localLog, backup.workspace.revisionLog ?? null);
  const workspace = { ...localWorkspace, ...backup.workspace, revisionLog };
  const documentDifferences = diffProductions(local.production, production);
  return {
    production,
    workspace,
    differences: [...documentDifferences, ...diffWorkspaces(localWorkspace, workspace)],
    localEdits: documentDifferences.length > 0 ? classifyLocalEdits(local.production, production) : null,
    localRun: compareRuns(localWorkspace.runThrough, workspace.runThrough),
  };
}
