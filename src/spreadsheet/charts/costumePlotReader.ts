import { windowed } from 'es-toolkit/array';
import { normalizeName, splitParts } from '../../format/text';
import { appendToGroup } from '../../schedule/grouping';
import type { Chart } from './chart';
import { countDistinct, hasLookPairs, isMark, isMostly, splitCellLooks } from './chartCells';
import { createAppearanceCounter, MAX_SCENE_COUNT } from './chartLimits';
import {
  findCostumePlotColumns,
  readCostumePlotRows,
  type CostumePlotColumns,
  type CostumePlotRow,
} from './costumePlotRows';
import { isPlotHeading } from './headingTerms';
import { describeUnusedColumns, type ListColumn, type ListTable } from './listTable';
import { buildSceneList, qualifySceneName } from './sceneList';
import { isNumberedScene, parseSceneName } from './sceneNames';
import { orderScenes } from './sceneOrder';

function groupRows(
  rows: readonly CostumePlotRow[],
  field: 'performer' | 'scene',
): Map<string, CostumePlotRow[]> {
  const groups = new Map<string, CostumePlotRow[]>();
  for (const row of rows) appendToGroup(groups, normalizeName(row[field]), row);
  return groups;
}

/** Splits "1.1, 1.3" into two scenes, but not "Act 1, Scene 3". */
function splitScenes(text: string): string[] {
  const names = splitParts(text, /[,;&\n]| and /);
  const isList = names.every((name) =>
    /^act/i.test(text) ? parseSceneName(name).numbers.length > 1 : isNumberedScene(name),
  );
  return isList && names.length > 1 ? names : [text];
}

/** Gives each row one scene, whose name includes the act if scene numbers restart. */
function resolveScenes(rows: readonly CostumePlotRow[]): CostumePlotRow[] {
  return rows.flatMap((row) =>
    splitScenes(row.scene).map((name) => ({ ...row, scene: qualifySceneName(row.act, name) })),
  );
}

function isPlotColumn({ heading, cells }: ListColumn): boolean {
  return (
    isPlotHeading(heading) || isMostly(cells, (cell) => /\b(booth|[ud]?s[lr]|dressing room)\b/i.test(cell))
  );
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
function isListOfChanges(
  table: ListTable,
  columns: CostumePlotColumns,
  rows: readonly CostumePlotRow[],
): boolean {
  const pairs = [...groupRows(rows, 'performer').values()]
    .flatMap((group) => windowed(group, 2))
    .filter(([previous, next]) => previous.scene !== next.scene);
  const repeatCount = pairs.filter(
    ([previous, next]) => previous.look === next.look && previous.character === next.character,
  ).length;
  const plotColumns = table.columns.filter(isPlotColumn);
  const hasWindows =
    columns.length !== undefined &&
    !hasSceneLengths(columns.length.heading, [...groupRows(rows, 'scene').values()]);
  if (table.columns.some(({ term, cells }) => (term === 'look' || !term) && hasLookPairs(cells))) return true;
  if (!columns.look)
    return (
      plotColumns.length > 0 ||
      hasWindows ||
      (columns.character !== undefined && repeatCount === pairs.length)
    );
  if (repeatCount > 0) return plotColumns.length > 1;
  const hasTimedPlotColumn = plotColumns.some(({ cells }) => isMostly(cells, (cell) => /\d/.test(cell)));
  return hasWindows || hasTimedPlotColumn || plotColumns.length > Math.min(1, columns.pieces.length);
}

/** True when most headings are scenes, or several head columns of marks. A costume plot may have check boxes. */
function isMatrix(table: ListTable, columns: CostumePlotColumns): boolean {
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

/** Reads a row for each performer and scene. */
export function readCostumePlot(table: ListTable): Chart | null {
  const columns = findCostumePlotColumns(table);
  if (!columns || isMatrix(table, columns)) return null;
  const rows = resolveScenes(readCostumePlotRows(table, columns));
  const castRows = rows.filter((row) => row.performer !== '');
  const performerRows = [...groupRows(castRows, 'performer').values()];
  const rowsByScene = groupRows(rows, 'scene');
  if (
    rowsByScene.size < 2 ||
    rowsByScene.size > MAX_SCENE_COUNT ||
    performerRows.every((group) => group.length < 2)
  )
    return null;
  if (isListOfChanges(table, columns, castRows)) return null;

  const getSceneKey = (row: CostumePlotRow): string => normalizeName(row.scene);
  const sceneKeys = orderScenes(
    rows.map(getSceneKey),
    performerRows.map((group) => group.map(getSceneKey)),
  );
  const { scenes, problems } = buildSceneList(
    sceneKeys.map((key) => {
      const getValue = (field: 'scene' | 'act' | 'page' | 'length'): string =>
        rowsByScene.get(key)?.find((row) => row[field])?.[field] ?? '';
      return {
        name: getValue('scene'),
        act: getValue('act'),
        page: getValue('page'),
        length: getValue('length'),
        isUsed: true,
      };
    }),
    columns.length?.heading ?? '',
    '',
  );
  const sceneIndexes = new Map(sceneKeys.map((key, index) => [key, index]));
  const countAppearances = createAppearanceCounter();
  return {
    type: 'costumePlot',
    scenes,
    appearances: castRows.flatMap((row) => {
      const { performer, character, pieces } = row;
      const sceneIndex = sceneIndexes.get(getSceneKey(row)) ?? 0;
      const looks = row.look === '' ? [''] : splitCellLooks(row.look);
      countAppearances(looks.length);
      return looks.map((look) => ({ performer, character, sceneIndex, look, pieces }));
    }),
    hasAmbiguousNames: false,
    problems: [...problems, ...describeUnusedColumns(table, Object.values(columns).flat())],
  };
}
