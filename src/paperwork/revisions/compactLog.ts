import { mapValues, pick } from 'es-toolkit/object';
import { countUtf8Bytes } from '../../format/text';
import { MAX_DOCUMENT_BYTES } from '../../production/limits';
import type { RevisionLog } from './revisionLog';

/** Leaves room under the limit of one stored value for the confirmations that follow an export. */
const MAX_LOG_BYTES = MAX_DOCUMENT_BYTES - 100_000;

/** Keeps the lists `listKeys`, their removals after the revision `baseline`, and the names that those need. */
function pruneLog(log: RevisionLog, listKeys: readonly string[], baseline: number): RevisionLog {
  const lists = mapValues(pick(log.lists, listKeys), ({ rows, removals }) => ({
    rows,
    removals: removals.filter(([, removedIn]) => removedIn > baseline),
  }));
  const rowKeys = Object.values(lists).flatMap(({ rows, removals }) =>
    [...rows, ...removals].map(([key]) => key),
  );
  return { ...log, lists, names: pick(log.names, rowKeys) };
}

function isOversized(log: RevisionLog): boolean {
  return countUtf8Bytes(JSON.stringify(log)) > MAX_LOG_BYTES;
}

/**
 * Drops the removals that no copy needs. A log that is still too large to store loses its older removals,
 * and then whole lists, whose rows are all marked as new at the next export.
 */
export function compactLog(log: RevisionLog): RevisionLog {
  let listKeys = Object.keys(log.lists);
  let baseline = Object.values(log.issuesByCopy).reduce(
    (oldest, issue) => Math.min(oldest, issue.baseline),
    log.defaultIssue.baseline,
  );
  let compacted = pruneLog(log, listKeys, baseline);
  while (listKeys.length > 0 && isOversized(compacted)) {
    if (baseline < log.revision - 1) baseline = Math.floor((baseline + log.revision) / 2);
    else listKeys = listKeys.slice(0, Math.floor(listKeys.length / 2));
    compacted = pruneLog(log, listKeys, baseline);
  }
  return compacted;
}
