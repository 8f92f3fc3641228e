import { isEqual } from 'es-toolkit/predicate';
import { catchValidationError } from '../../production/validationError';
import { joinCharts, type Chart } from './chart';
import { getFilledFraction } from './chartCells';
import { readCostumePlot } from './costumePlotReader';
import { findHeaderRow, splitBlocks, type Block, type SheetRows } from './grid';
import { isPlotHeading, isStagingHeading } from './headingTerms';
import { createListTable } from './listTable';
import { readMatrix } from './matrixReader';
import { readRunningOrder } from './runningOrderReader';
import { isNumberedScene } from './sceneNames';

/** A chart may have a stray "Dresser" column. */
const MAX_PLOT_HEADING_FRACTION = 0.2;

function isPlotHeader(headerRow: readonly string[]): boolean {
  return (
    getFilledFraction(headerRow, isPlotHeading) > MAX_PLOT_HEADING_FRACTION &&
    getFilledFraction(headerRow, isNumberedScene) < 0.5
  );
}

/** Merges `blocks` into one if they have the same header, which was only repeated for each page or group. */
function mergeRepeatedBlocks(blocks: readonly Block[]): Block | null {
  const [first, ...others] = blocks;
  if (!others.every((block) => isEqual(block.grid[0], first.grid[first.headerRowIndex]))) return null;
  return { ...first, grid: [...first.grid, ...others.flatMap((block) => block.grid.slice(1))] };
}

function readList(block: Block): Chart | null {
  const table = createListTable(block);
  return readRunningOrder(table) ?? readCostumePlot(table);
}

function readChart(rows: SheetRows): Chart | null {
  const headerRow = findHeaderRow(rows);
  if (!headerRow) return null;
  const isPlot = isPlotHeader(headerRow);
  const changeHeadings = headerRow.filter((heading) => isPlotHeading(heading) && !isStagingHeading(heading));
  if (isPlot && changeHeadings.length > 1) return null;

  const blocks = splitBlocks(rows);
  const merged = mergeRepeatedBlocks(blocks);
  const listChart = merged && readList(merged);
  if (listChart || isPlot) return listChart;
  // Under an act heading, the same scene numbers are other scenes.
  const isOneMatrix = merged && blocks.slice(1).every((block) => block.section === '');
  const charts = (isOneMatrix ? [merged] : blocks).map(readMatrix);
  if (!charts.every((chart) => chart !== null)) return null;
  const chart = joinCharts(charts);
  const usedSceneCount = new Set(chart.appearances.map((appearance) => appearance.sceneIndex)).size;
  return usedSceneCount > 1 ? chart : null;
}

/** Reads `rows`, the trimmed cells of one sheet, as a chart. Returns null for any other sheet, such as a list of changes. */
export function recognizeChart(rows: SheetRows): Chart | null {
  const result = catchValidationError(() => readChart(rows));
  if (result.ok) return result.value;
  return {
    type: 'marks',
    scenes: [],
    appearances: [],
    hasAmbiguousNames: false,
    problems: [],
    limitMessage: result.message,
  };
}
