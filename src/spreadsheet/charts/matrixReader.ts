import type { Chart } from './chart';
import { MAX_SCENE_COUNT } from './chartLimits';
import { describeUnusedHeadings } from './chartProblems';
import { transposeGrid, type Block } from './grid';
import { findChartTerm, isPersonTerm, type ChartTerm } from './headingTerms';
import { readMatrixAppearances } from './matrixAppearances';
import { findMatrixLayout, type MatrixColumn, type MatrixLayout } from './matrixLayout';
import { findNameColumns } from './matrixParts';
import type { MatrixRow, RowType } from './matrixRows';
import { scoreMatrixLayout } from './matrixScore';
import { buildSceneList } from './sceneList';

/** The corner cell usually heads the column below it. That outweighs only the weakest features. */
const CORNER_SCORE = 2.5;
/** With a smaller lead over the other orientation, the user is asked. */
const MIN_DECISIVE_LEAD = 3;

function readLayout(layout: MatrixLayout, section: string): Chart | null {
  const { rows, nameRow, sceneColumns, otherColumns } = layout;
  const findRow = (type: RowType): MatrixRow | undefined =>
    rows.find((row) => row !== nameRow && row.type === type);
  const findColumn = (term: ChartTerm): MatrixColumn | undefined =>
    otherColumns.find((column) => findChartTerm(column.heading) === term);
  const [actRow, pageRow, lengthRow] = [
    findRow('act'),
    findRow('page'),
    findRow('length') ?? findRow('start'),
  ];
  const partColumns = {
    names: findNameColumns(layout),
    look: findColumn('look'),
    pieces: findColumn('pieces'),
  };
  if (partColumns.names.length === 0) return null;

  const { scenes, sceneIndexes, problems } = buildSceneList(
    sceneColumns.map(({ index, heading, cells }) => ({
      name: heading,
      act: actRow?.cells[index] ?? '',
      page: pageRow?.cells[index] ?? '',
      length: lengthRow?.cells[index] ?? '',
      isUsed: cells.some(Boolean),
    })),
    lengthRow?.heading ?? '',
    section,
  );
  const usedColumns = Object.values(partColumns).flat();
  const unusedLines = [
    ...otherColumns.filter((column) => !usedColumns.includes(column)),
    ...rows.filter((row) => row.type === 'other' || row.type === 'plot'),
  ];
  return {
    ...readMatrixAppearances(layout, partColumns, sceneIndexes),
    scenes,
    problems: [...problems, ...describeUnusedHeadings(unusedLines.map((line) => line.heading))],
  };
}

/** Returns the term of the corner cell, skipping a column of running numbers. */
function findCornerTerm({ grid, headerRowIndex }: Block): ChartTerm | undefined {
  const [firstTerm, secondTerm] = grid[headerRowIndex].slice(0, 2).map(findChartTerm);
  return firstTerm === 'number' ? (secondTerm ?? firstTerm) : firstTerm;
}

/** Reads performers or characters by scenes, either way round, with looks or marks in the cells. */
export function readMatrix(block: Block): Chart | null {
  if (Math.max(block.grid.length, block.grid[0].length) > MAX_SCENE_COUNT) return null;
  const cornerTerm = findCornerTerm(block);
  const [across, down] = [false, true].map((isTransposed) => {
    const layout = findMatrixLayout(isTransposed ? transposeGrid(block.grid) : block.grid);
    const score = layout && scoreMatrixLayout(layout, isTransposed);
    if (!layout || score === null) return null;
    const chart = readLayout(layout, block.section);
    const matchesCorner = cornerTerm !== undefined && isPersonTerm(cornerTerm) !== isTransposed;
    return chart && { chart, score: score + (matchesCorner ? CORNER_SCORE : 0) };
  });
  if (!across || !down) return (across ?? down)?.chart ?? null;
  const [best, other] = down.score > across.score ? [down, across] : [across, down];
  return best.score - other.score < MIN_DECISIVE_LEAD
    ? { ...best.chart, transposed: other.chart }
    : best.chart;
}
