import { countDistinct, isMostly } from './chartCells';
import { findChartTerm } from './headingTerms';
import { isActName } from './sceneNames';

/** Rows of equal length, with no empty row or column. */
export type Grid = string[][];

export type SheetRows = readonly (readonly string[])[];

/** One table of a sheet. `section` is the act named above it, if any. */
export type Block = { grid: Grid; headerRowIndex: number; section: string };

const MAX_TITLE_ROW_COUNT = 30;
/** Includes blank rows. */
const MAX_HEADER_ROW_NUMBER = 200;
/** A header row fills at least this fraction of the columns that the fullest row does. */
const MIN_HEADER_FILL_FRACTION = 0.6;

function countFilled(row: readonly string[]): number {
  return row.filter(Boolean).length;
}

export function getColumn(grid: Grid, columnIndex: number): string[] {
  return grid.map((row) => row[columnIndex] ?? '');
}

export function transposeGrid(grid: Grid): Grid {
  return grid[0].map((_, columnIndex) => getColumn(grid, columnIndex));
}

function createGrid(rows: SheetRows): Grid {
  const usedIndexes = new Set<number>();
  for (const row of rows) row.forEach((cell, index) => cell && usedIndexes.add(index));
  const indexes = [...usedIndexes].sort((first, second) => first - second);
  return rows.map((row) => indexes.map((index) => row[index] ?? ''));
}

/** Returns the act that `row` names if it holds nothing else, or an empty string. */
export function getActHeading(row: readonly string[]): string {
  const text = row.find(Boolean) ?? '';
  return isActName(text) && countDistinct(row) === 1 ? text : '';
}

/** Returns -1 if none of the first rows can be a header. */
function findHeaderRowIndex(rows: SheetRows): number {
  const topRows = rows.slice(0, MAX_TITLE_ROW_COUNT);
  const minFilledCount = Math.max(...topRows.map(countFilled)) * MIN_HEADER_FILL_FRACTION;
  return topRows.findIndex(
    (row) =>
      countDistinct(row) >= 2 &&
      (countFilled(row) >= minFilledCount || row.filter(Boolean).every(findChartTerm)),
  );
}

/** True for a sparse row above the header that belongs to it: merged acts, or merged actors. */
function isUpperHeaderRow(row: readonly string[], headerRow: readonly string[]): boolean {
  const cornerCell = row[headerRow.findIndex(Boolean)] ?? '';
  if (cornerCell === '') return countDistinct(row) >= 2 || isMostly(row, isActName);
  return countDistinct(row) >= 2 && (findChartTerm(cornerCell) !== undefined || isMostly(row, isActName));
}

function findBlockStart(rows: SheetRows, headerRowIndex: number): number {
  let startIndex = headerRowIndex;
  while (startIndex > 0 && isUpperHeaderRow(rows[startIndex - 1], rows[headerRowIndex])) startIndex -= 1;
  return startIndex;
}

/** Returns the header row of the first table of a sheet, without reading the rest. */
export function findHeaderRow(sheetRows: SheetRows): readonly string[] | undefined {
  const rows = sheetRows.slice(0, MAX_HEADER_ROW_NUMBER).filter((row) => row.some(Boolean));
  return rows[findHeaderRowIndex(rows)];
}

/** Drops titles and blank lines, and starts a new block wherever the first heading is repeated. */
export function splitBlocks(sheetRows: SheetRows): Block[] {
  const rows = sheetRows.filter((row) => row.some(Boolean));
  const firstHeaderIndex = findHeaderRowIndex(rows);
  if (firstHeaderIndex < 0) return [];
  const cornerIndex = rows[firstHeaderIndex].findIndex(Boolean);
  const cornerCell = rows[firstHeaderIndex][cornerIndex];
  const canRepeat = findChartTerm(cornerCell) !== undefined;
  const isRepeatedHeader = (index: number): boolean =>
    canRepeat && rows[index][cornerIndex] === cornerCell && rows[index - 1][cornerIndex] !== cornerCell;
  const headerIndexes = [...rows.keys()].filter(
    (index) => index === firstHeaderIndex || (index > firstHeaderIndex && isRepeatedHeader(index)),
  );
  const startIndexes = headerIndexes.map((index) =>
    index === firstHeaderIndex ? findBlockStart(rows, index) : index,
  );
  return startIndexes.map((startIndex, blockIndex) => ({
    grid: createGrid(rows.slice(startIndex, startIndexes[blockIndex + 1])),
    headerRowIndex: headerIndexes[blockIndex] - startIndex,
    section: getActHeading(rows[startIndex - 1] ?? []),
  }));
}
