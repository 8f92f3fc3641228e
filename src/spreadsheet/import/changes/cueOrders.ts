import { sortBy } from 'es-toolkit/array';
import type { ImportLog } from '../importLog';
import type { ProposedChange } from './changeReader';

/** Sorts and numbers `changes`. One with no cue order follows the row above it. */
export function assignCueOrders(changes: readonly ProposedChange[], log: ImportLog): ProposedChange[] {
  const statedOrders = changes.flatMap((change) => change.cueOrder ?? []);
  if (new Set(statedOrders).size < statedOrders.length) {
    log.reportProblem({ message: 'Some changes have the same cue order, so all are numbered in row order.' });
    return changes.map((change, index) => ({ ...change, cueOrder: index + 1 }));
  }
  let sortKey = 0;
  const entries = changes.map((change, index) => {
    sortKey = change.cueOrder ?? sortKey;
    return { change, sortKey, index };
  });
  let cueOrder = 0;
  return sortBy(entries, ['sortKey', 'index']).map(({ change }) => {
    cueOrder = Math.max(cueOrder + 1, change.cueOrder ?? 0);
    return { ...change, cueOrder };
  });
}
