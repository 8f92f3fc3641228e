import { windowed } from 'es-toolkit/array';
import { isBackstageLocation } from '../import/cellText';
import { countDistinct, hasLookPairs, isMark, isMostly } from './chartCells';
import { groupPlotRows, type CostumePlotColumns, type CostumePlotRow } from './costumePlotRows';
import { isPlotHeading } from './headingTerms';
import type { ListColumn, ListTable } from './listTable';
import { hasSongLengths } from './sceneLengths';
import { isNumberedScene } from './sceneNames';

function isPlotColumn({ heading, term, cells }: ListColumn): boolean {
  const canHoldStations = term === undefined || /location|place/i.test(heading);
  return isPlotHeading(heading) || (canHoldStations && isMostly(cells, isBackstageLocation));
}

/** Unlike a window, the length of a scene is the same for everybody in it. */
function hasSceneLengths(heading: string, sceneRows: readonly CostumePlotRow[][]): boolean {
  return (
    /scene|run/i.test(heading) ||
    (sceneRows.some((rows) => rows.length > 1) &&
      sceneRows.every((rows) => countDistinct(rows.map((row) => row.length)) <= 1))
  );
}

/** A list of changes can have the same three columns, but it never has one look in consecutive rows. */
export function isListOfChanges(
  table: ListTable,
  columns: CostumePlotColumns,
  rows: readonly CostumePlotRow[],
): boolean {
  const pairs = [...groupPlotRows(rows, 'performer').values()]
    .flatMap((group) => windowed(group, 2))
    .filter(([previous, next]) => previous.scene !== next.scene);
  const repeatCount = pairs.filter(
    ([previous, next]) => previous.look === next.look && previous.character === next.character,
  ).length;
  const plotColumns = table.columns.filter(isPlotColumn);
  const hasWindows =
    columns.length !== undefined &&
    !(columns.scene.term === 'title' && !columns.look && hasSongLengths(columns.length.cells)) &&
    !hasSceneLengths(columns.length.heading, [...groupPlotRows(rows, 'scene').values()]);
  if (table.columns.some(({ term, cells }) => (term === 'look' || !term) && hasLookPairs(cells))) return true;
  if (!columns.look)
    return (
      plotColumns.length > 0 ||
      hasWindows ||
      (columns.character !== undefined && repeatCount === pairs.length)
    );
  if (repeatCount > 0) return plotColumns.length > (hasWindows ? 0 : 1);
  if (columns.scene.term === 'page' && columns.pieces.length === 0) return true;
  const hasTimedPlotColumn = plotColumns.some(({ cells }) => isMostly(cells, (cell) => /\d/.test(cell)));
  return hasWindows || hasTimedPlotColumn || plotColumns.length > Math.min(1, columns.pieces.length);
}

/** True when most headings are scenes, or several head columns of marks. A costume plot may have check boxes. */
export function isMatrix(table: ListTable, columns: CostumePlotColumns): boolean {
  if (columns.look && columns.scene.term === 'scene') return false;
  const markColumns = table.columns.filter(({ term, cells }) => !term && isMostly(cells, isMark));
  return (
    markColumns.length > 1 ||
    isMostly(
      table.columns.map((column) => column.heading),
      isNumberedScene,
    )
  );
}
