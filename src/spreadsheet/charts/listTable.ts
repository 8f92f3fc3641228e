import { findCellType } from '../import/columns/cellTypes';
import { isMostly } from './chartCells';
import { describeUnusedHeadings } from './chartProblems';
import { getColumn, type Block, type Grid } from './grid';
import { findChartTerm, isPlotHeading, type ChartTerm } from './headingTerms';
import { hasSongLengths } from './sceneLengths';
import { isActName, isNumberedScene, isUntitledScene } from './sceneNames';

const SAMPLE_CELL_COUNT = 30;

/** `cells` has one entry for each row below the header. */
export type ListColumn = { heading: string; term: ChartTerm | undefined; cells: string[] };

/** A block read as a list with one heading for each column. */
export type ListTable = { rows: Grid; columns: ListColumn[]; section: string };

function isSceneNumber(cell: string): boolean {
  return isUntitledScene(cell) && !cell.includes(':');
}

/** Settles the headings that mean one thing in a running order and another in a costume plot. */
function findColumnTerm(
  heading: string,
  cells: readonly string[],
  hasSceneColumn: boolean,
): ChartTerm | undefined {
  if (/^(piece|items?)$/i.test(heading)) return hasSceneColumn ? 'pieces' : 'title';
  if (/^(when|entrance)$/i.test(heading) && !hasSceneColumn && isMostly(cells, isSceneNumber)) return 'scene';
  // "Dancer 1" and "Dancer 2" are two columns of dancers.
  const term = isNumberedScene(heading) ? undefined : findChartTerm(heading.replace(/ ?#?\d{1,2}$/, ''));
  const holdsTitles =
    (term === 'number' || term === 'act') &&
    !hasSceneColumn &&
    isMostly(cells, (cell) => !isUntitledScene(cell) && !isActName(cell));
  return holdsTitles ? 'title' : term;
}

export function createListTable({ grid, headerRowIndex, section }: Block): ListTable {
  const headings = grid[headerRowIndex];
  const rows = grid.slice(headerRowIndex + 1);
  const hasSceneColumn = headings.some((heading) => findChartTerm(heading) === 'scene');
  const columns = headings.map((heading, index) => {
    const cells = getColumn(rows, index);
    return { heading, term: findColumnTerm(heading, cells, hasSceneColumn), cells };
  });
  const hasNames = columns.some(({ term }) => term === 'scene' || term === 'title');
  const fallbackTitle = columns.find(({ heading }) => /^(class|music|set|entry)$/i.test(heading));
  if (
    fallbackTitle &&
    !hasNames &&
    hasSongLengths(columns.find(({ term }) => term === 'length')?.cells ?? [])
  )
    fallbackTitle.term = 'title';
  return { rows, columns, section };
}

/** Returns the first filled column of the first of `terms` that has one. */
export function findColumn({ columns }: ListTable, ...terms: ChartTerm[]): ListColumn | undefined {
  return terms.flatMap((term) =>
    columns.filter((column) => column.term === term && column.cells.some(Boolean)),
  )[0];
}

export function describeUnusedColumns(
  { columns }: ListTable,
  usedColumns: readonly (ListColumn | undefined)[],
): string[] {
  return describeUnusedHeadings(
    columns
      .filter((column) => !usedColumns.includes(column) && column.cells.some(Boolean))
      .map((column) => column.heading),
  );
}

/** Beside a "Length" column, one headed just "Time" holds the time of day. */
export function findLengthColumn(table: ListTable): ListColumn | undefined {
  const specific = table.columns.find(({ term, heading }) => term === 'length' && !/^time$/i.test(heading));
  const isUnheadedLength = ({ term, heading, cells }: ListColumn): boolean =>
    !term &&
    !isPlotHeading(heading) &&
    findCellType(cells.filter(Boolean).slice(0, SAMPLE_CELL_COUNT)) === 'duration';
  return specific ?? findColumn(table, 'length', 'start') ?? table.columns.find(isUnheadedLength);
}
