import { compactLog } from './compactLog';
import type { Issue, RevisionLog } from './revisionLog';

// A copy is one part of one sheet, such as Kim's track. Each has its own baseline, so exporting one
// never clears the marks of another.

function getIssue(log: RevisionLog, copyKey: string): Issue {
  return log.issuesByCopy[copyKey] ?? log.defaultIssue;
}

/** A reprint of the revision that went out has the same marks as the first print of it. */
function resolveBaseline(log: RevisionLog, { baseline, issued }: Issue): number {
  return issued === log.revision ? baseline : issued;
}

/** Returns the revision against which the copy is marked. */
export function getBaseline(log: RevisionLog, copyKey: string): number {
  return resolveBaseline(log, getIssue(log, copyKey));
}

/** True when the current revision is known to have gone out: of this copy or, if it was never exported, for everyone. */
export function isIssued(log: RevisionLog, copyKey: string): boolean {
  return getIssue(log, copyKey).issued === log.revision;
}

function updateIssues(
  log: RevisionLog,
  copyKeys: readonly string[],
  update: (issue: Issue) => Issue,
): RevisionLog {
  const entries = copyKeys.map((copyKey) => [copyKey, update(getIssue(log, copyKey))]);
  return { ...log, issuesByCopy: { ...log.issuesByCopy, ...Object.fromEntries(entries) } };
}

/** Pins the baseline of each copy. It does not advance, because the share may have been dismissed. */
export function recordExport(log: RevisionLog, copyKeys: readonly string[]): RevisionLog {
  const baseline = resolveBaseline(log, log.defaultIssue);
  const newCopyKeys = copyKeys.filter((copyKey) => !(copyKey in log.issuesByCopy));
  return compactLog(updateIssues(log, newCopyKeys, () => ({ baseline, issued: baseline })));
}

/** Records the user's word that the copies went out, so that the next revision drops their marks. */
export function confirmIssue(
  log: RevisionLog,
  copyKeys: readonly string[],
  isForEveryone: boolean,
): RevisionLog {
  const confirm = (issue: Issue): Issue => ({ baseline: resolveBaseline(log, issue), issued: log.revision });
  return {
    ...updateIssues(log, copyKeys, confirm),
    defaultIssue: isForEveryone ? confirm(log.defaultIssue) : log.defaultIssue,
  };
}
