import { parseTimeText } from '../import/timeText';
import { countDistinct, isAbsence, isMostly, isNumberMark, isTick } from './chartCells';
import type { Grid } from './grid';
import { findChartTerm, isPersonTerm, isPlotHeading, type ChartTerm } from './headingTerms';
import { isActName } from './sceneNames';

/**
 * What a row holds when scenes run across. A `part` row has marks or looks, and the others describe the scenes.
 * A `person` row is headed "Actor" or "Character", so its other cells name the scenes, as may an `unheaded` one.
 */
export type RowType = Exclude<ChartTerm, 'performer' | 'character'> | 'part' | 'unheaded' | 'plot';

export type MatrixRow = { type: RowType; heading: string; cells: string[] };

/** A row of pages is nearly full, unlike the row of a character called Page. */
const MIN_PAGE_FILL_FRACTION = 0.7;

/** Splits `cells` into the leading blanks and headings, and the values after them. */
function splitHeadings(cells: readonly string[]): { headings: string[]; values: string[] } {
  const valueIndex = cells.findIndex((cell) => cell !== '' && findChartTerm(cell) === undefined);
  const headingCount = valueIndex < 0 ? cells.length : valueIndex;
  return { headings: cells.slice(0, headingCount).filter(Boolean), values: cells.slice(headingCount) };
}

function isTime(cell: string): boolean {
  return /\d/.test(cell) && parseTimeText(cell, null) !== null;
}

function hasTicks(values: readonly string[]): boolean {
  const filled = values.filter((value) => !isAbsence(value));
  const otherValues = filled.filter((value) => !isTick(value));
  // One value may be the name of the actor.
  return otherValues.length < Math.min(2, filled.length) && !otherValues.some(isNumberMark);
}

/** True when `heading` is a name that happens to be a term, like Time, Page or Count. */
function isPartRow(heading: string, term: ChartTerm, values: readonly string[]): boolean {
  if (['scene', 'act', 'number', 'total'].includes(term)) return false;
  if (/^(page|min)$/i.test(heading) && !isMostly(values, (value) => /\d/.test(value))) return true;
  if (term === 'page' && values.filter(Boolean).length < values.length * MIN_PAGE_FILL_FRACTION) return true;
  return hasTicks(values);
}

/** Of "Scene" and "Actor" in one row, the first heads the row and the second a column. */
function chooseHeading(headings: readonly string[], isFirstRow: boolean): string {
  const rowHeading = headings.find((heading) => {
    const term = findChartTerm(heading) ?? '';
    return isFirstRow ? ['scene', 'title', 'act', 'page'].includes(term) : !isPersonTerm(term);
  });
  return rowHeading ?? headings[0] ?? '';
}

function classifyRow(cells: string[], previousTypes: ReadonlySet<RowType>): MatrixRow {
  const { headings, values } = splitHeadings(cells);
  const isFirstRow = [...previousTypes].every((type) => type === 'act');
  const heading = chooseHeading(headings, isFirstRow);
  const term = findChartTerm(heading);
  const createRow = (type: RowType): MatrixRow => ({ type, heading: heading || cells[0], cells });

  const isGrouping = countDistinct(values) < values.length;
  // After the parts, "Scenes" counts how many each is in.
  if (term === 'scene' && previousTypes.has('part')) return createRow('total');
  if (term === 'act') return createRow(isGrouping ? 'act' : 'title');
  if (isFirstRow && isGrouping && isMostly(values, isActName)) return createRow('act');
  if (term && (isFirstRow || !isPartRow(heading, term, values)))
    return createRow(term === 'performer' || term === 'character' ? 'person' : term);
  if (isFirstRow) return createRow('unheaded');
  if (isPlotHeading(cells[0]) && !hasTicks(cells.slice(1))) return createRow('plot');
  if (isMostly(cells.slice(1), isTime)) return createRow('length');
  const isUnheadedHeader = cells[0] === '' && !previousTypes.has('part');
  return createRow(isUnheadedHeader && values.filter(Boolean).every(isNumberMark) ? 'page' : 'part');
}

export function classifyRows(grid: Grid): MatrixRow[] {
  const previousTypes = new Set<RowType>();
  return grid.map((cells) => {
    const row = classifyRow(cells, previousTypes);
    previousTypes.add(row.type);
    return row;
  });
}
