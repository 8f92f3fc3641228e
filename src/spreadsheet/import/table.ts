import type { MergeRange } from 'hucre';

export type StruckText = { rowIndex: number; columnIndex: number; text: string };

/** One sheet of a spreadsheet as trimmed text. */
export type Table = {
  name: string;
  /** `rows[i]` is the row that the user sees as number i + 1. Rows can differ in length. */
  rows: string[][];
  isHidden?: boolean;
  hiddenRowIndexes?: ReadonlySet<number>;
  hiddenColumnIndexes?: ReadonlySet<number>;
  /** By row index, the columns whose text is copied from a merged cell above. */
  mergedIndexesByRow?: ReadonlyMap<number, number[]>;
  /** The merged cells that span columns. `rows` has their text only in the first column. */
  wideMerges?: MergeRange[];
  /** Struck-through text, which `rows` does not contain. */
  struckTexts?: StruckText[];
  /** What the file format prevents the reader from seeing. */
  warning?: string;
  /** True for a sheet that exceeds a size limit. Its `rows` are empty. */
  isTooLarge?: boolean;
};

export const MAX_ROW_COUNT = 100_000;
/** The largest production, with a row for each step and heading, has 52,000. */
export const MAX_FILLED_ROW_COUNT = 60_000;
export const MAX_COLUMN_COUNT = 500;
export const MAX_CELL_COUNT = 400_000;
export const TOO_LARGE_MESSAGE =
  'A sheet can have at most 500 columns and 100,000 rows, 60,000 of them filled, and a workbook 400,000 filled cells.';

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

/** Formats a zero-based column index as A to Z, then AA. */
export function formatColumnLetter(columnIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
  return columnIndex < 26 ? letter : formatColumnLetter(Math.floor(columnIndex / 26) - 1) + letter;
}
