import type { ListHistory, Removal, RowHistory } from './revisionLog';

export type RowSnapshot = { key: string; hash: string };

/** Finds the rows on both sides of each point where `rows` breaks the order of `previousRows`. */
function findReorderedKeys(previousRows: readonly RowHistory[], rows: readonly RowSnapshot[]): Set<string> {
  const previousIndexes = new Map(previousRows.map(([key], index) => [key, index]));
  const reorderedKeys = new Set<string>();
  let preceding: { key: string; index: number } | undefined;
  for (const { key } of rows) {
    const index = previousIndexes.get(key);
    if (index === undefined) continue;
    if (preceding && preceding.index > index) reorderedKeys.add(preceding.key).add(key);
    preceding = { key, index };
  }
  return reorderedKeys;
}

/** Stamps `revision` on each row that is new, altered, reordered or removed. */
export function updateListHistory(
  previous: ListHistory | undefined,
  rows: readonly RowSnapshot[],
  revision: number,
): ListHistory {
  const { rows: previousRows = [], removals = [] } = previous ?? {};
  const previousByKey = new Map(previousRows.map((row) => [row[0], row]));
  const reorderedKeys = findReorderedKeys(previousRows, rows);
  const keys = new Set(rows.map((row) => row.key));
  return {
    rows: rows.map(({ key, hash }): RowHistory => {
      const previousRow = previousByKey.get(key);
      if (!previousRow) return [key, hash, revision, revision];
      const [, previousHash, addedIn] = previousRow;
      return hash === previousHash && !reorderedKeys.has(key) ? previousRow : [key, hash, addedIn, revision];
    }),
    removals: [...removals, ...previousRows.map(([key]): Removal => [key, revision])].filter(
      ([key]) => !keys.has(key),
    ),
  };
}
