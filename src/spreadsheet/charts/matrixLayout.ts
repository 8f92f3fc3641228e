import { countBy, maxBy, partition } from 'es-toolkit/array';
import { isAbsence, isContinuation, isMark, isMostly, isNumberMark, isSymbolMark } from './chartCells';
import { getColumn, type Grid } from './grid';
import { findChartTerm, isPersonTerm, isPlotHeading } from './headingTerms';
import { classifyRows, type MatrixRow, type RowType } from './matrixRows';
import { isIntervalName, isNumberedScene } from './sceneNames';

/** `cells` has one entry for each part. */
export type MatrixColumn = { index: number; heading: string; cells: string[] };

/** A grid read with its scenes across and its parts down. */
export type MatrixLayout = {
  rows: MatrixRow[];
  /** The row that names the scenes. */
  nameRow: MatrixRow;
  /** Their cells are empty where the part is not on. */
  sceneColumns: MatrixColumn[];
  otherColumns: MatrixColumn[];
  /** True when the cells say only who is on, and false when they name looks. */
  hasMarks: boolean;
};

/** The rows that can name the scenes, best first. */
const NAME_ROW_TYPES: RowType[] = ['scene', 'person', 'title', 'unheaded', 'number', 'page', 'act'];

export const MAX_NAME_COLUMN_COUNT = 2;

/** A row of totals is nearly full. */
const MIN_TOTAL_FILL_FRACTION = 0.7;

/** Empties the cells that put nobody on stage. A cross or a ring is one only where ticks or discs mark the others. */
function clearAbsences(columns: readonly MatrixColumn[]): MatrixColumn[] {
  const hasSolidMarks = columns.some((column) => column.cells.some((cell) => /^[✓✔☑✅●■]/.test(cell)));
  const isOff = (cell: string): boolean => isAbsence(cell) || (hasSolidMarks && /^[✗✘✕×❌○◯·]/.test(cell));
  return columns.map((column) => {
    const isInterval = isIntervalName(column.heading);
    return { ...column, cells: column.cells.map((cell) => (isInterval || isOff(cell) ? '' : cell)) };
  });
}

function listSceneCandidates(columns: readonly MatrixColumn[]): MatrixColumn[] {
  const terms = columns.map((column) => findChartTerm(column.heading));
  return columns.filter(({ index, heading, cells }) => {
    if (index === 0 || heading === '') return false;
    // Lettered scenes include P and Q, which also abbreviate page and cue.
    if (/^[a-z]$/i.test(heading) && index >= MAX_NAME_COLUMN_COUNT) return true;
    const term = terms[index];
    if (term === undefined) return !isPlotHeading(heading);
    // A number may be called "Dance", "Company" or "Time".
    const isTitle = term === 'title' || (isPersonTerm(term) && terms.indexOf(term) < index);
    return isMostly(cells, isSymbolMark) || (isTitle && terms.slice(1, index).includes(undefined));
  });
}

type CellType = 'symbol' | 'number' | 'text';

/** Returns the commonest type among the non-empty `cells`. */
function getCellType(cells: readonly string[]): CellType {
  if (!isMostly(cells, isMark)) return 'text';
  return isMostly(cells, isNumberMark) ? 'number' : 'symbol';
}

/** Each column has one vote, because a column of names is full where the scenes are sparse. */
function getChartCellType(columns: readonly MatrixColumn[]): CellType {
  const types = columns
    .map((column) => column.cells.filter((cell) => cell !== '' && !isContinuation(cell)))
    .filter((cells) => cells.length > 0)
    .map(getCellType);
  const counts = countBy(types, (type) => type);
  return maxBy<CellType>(['symbol', 'text', 'number'], (type) => counts[type] ?? 0);
}

/** True for a row or column of totals among marks or looks, or of notes among marks. */
function isOutlier(cells: readonly string[], chartCellType: CellType): boolean {
  const filled = cells.filter(Boolean);
  if (filled.length < 2) return false;
  if (!filled.some(isMark)) return chartCellType !== 'text';
  return (
    chartCellType !== 'number' &&
    filled.length >= cells.length * MIN_TOTAL_FILL_FRACTION &&
    filled.every(isNumberMark)
  );
}

function listColumns(rows: readonly MatrixRow[], nameRows: readonly MatrixRow[]): MatrixColumn[] {
  const partRows = rows.filter((row) => row.type === 'part').map((row) => row.cells);
  return rows[0].cells.map((_, index) => {
    const cells = getColumn(partRows, index);
    const headings = nameRows.map((row) => row.cells[index]);
    // "INTERVAL" is often written across the cells, with no heading.
    return { index, heading: headings.find(Boolean) ?? cells.find(isIntervalName) ?? '', cells };
  });
}

/** Returns null unless `grid` has a scene with somebody on. */
export function findMatrixLayout(grid: Grid): MatrixLayout | null {
  const headedRows = classifyRows(grid);
  const nameRows = NAME_ROW_TYPES.flatMap((type) => headedRows.find((row) => row.type === type) ?? []);
  if (nameRows.length === 0) return null;
  const candidates = listSceneCandidates(clearAbsences(listColumns(headedRows, nameRows)));
  const cellType = getChartCellType(candidates);
  const sceneIndexes = new Set(
    candidates
      .filter(({ heading, cells }) => isNumberedScene(heading) || !isOutlier(cells, cellType))
      .map((column) => column.index),
  );
  const rows = headedRows.map((row): MatrixRow => {
    const sceneCells = row.cells
      .filter((_, index) => sceneIndexes.has(index))
      .map((cell) => (isAbsence(cell) ? '' : cell));
    return row.type === 'part' && isOutlier(sceneCells, cellType) ? { ...row, type: 'other' } : row;
  });
  const [rawSceneColumns, otherColumns] = partition(listColumns(rows, nameRows), (column) =>
    sceneIndexes.has(column.index),
  );
  const sceneColumns = clearAbsences(rawSceneColumns);
  if (!sceneColumns.some((column) => column.cells.some(Boolean))) return null;
  return {
    rows,
    nameRow: nameRows[0],
    sceneColumns,
    otherColumns: otherColumns.filter((column) => column.cells.some(Boolean)),
    hasMarks: cellType !== 'text',
  };
}

/** Lists the cells of each part, in scene order. */
export function listPartCells({ sceneColumns }: MatrixLayout): string[][] {
  return sceneColumns[0].cells.map((_, partIndex) => sceneColumns.map((column) => column.cells[partIndex]));
}
