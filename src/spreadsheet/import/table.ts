/** One sheet of a spreadsheet as trimmed text. `rows[i]` is the row that the user sees as number i + 1. */
export type Table = { name: string; rows: string[][] };

export const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 100;

export function isEmptyRow(row: readonly string[]): boolean {
  return row.every((cell) => cell === '');
}

/** Counts columns up to the last one that has a value in any row. */
export function countColumns(rows: readonly (readonly string[])[]): number {
  let columnCount = 0;
  for (const row of rows) {
    for (let index = columnCount; index < row.length; index += 1) {
      if (row[index] !== '') columnCount = index + 1;
    }
  }
  return columnCount;
}
