import { normalizeName, splitParts } from '../../format/text';
import type { Chart } from './chart';
import { splitCellLooks } from './chartCells';
import { createAppearanceCounter, MAX_SCENE_COUNT } from './chartLimits';
import { isListOfChanges, isMatrix } from './costumePlotChecks';
import {
  findCostumePlotColumns,
  groupPlotRows,
  readCostumePlotRows,
  type CostumePlotRow,
} from './costumePlotRows';
import { describeUnusedColumns, type ListTable } from './listTable';
import { listPartPerformers } from './parts';
import { buildSceneList, qualifySceneName } from './sceneList';
import { isNumberedScene, parseSceneName } from './sceneNames';
import { orderScenes } from './sceneOrder';

/** Splits "1.1, 1.3" into two scenes, but not "Act 1, Scene 3". */
function splitScenes(text: string): string[] {
  const names = splitParts(text, /[,;&\n]| and /);
  const isList = names.every((name) =>
    /^act/i.test(text) ? parseSceneName(name).numbers.length > 1 : isNumberedScene(name),
  );
  return isList && names.length > 1 ? names : [text];
}

/** Gives each row one performer and one scene, whose name includes the act if scene numbers restart. */
function expandRows(rows: readonly CostumePlotRow[]): CostumePlotRow[] {
  const countAppearances = createAppearanceCounter();
  return listPartPerformers(rows).flatMap((performers, index) => {
    const row = rows[index];
    const scenes = splitScenes(row.scene).map((name) => qualifySceneName(row.act, name));
    countAppearances(scenes.length * performers.length);
    return scenes.flatMap((scene) => performers.map((performer) => ({ ...row, scene, performer })));
  });
}

/** Reads a row for each performer and scene. */
export function readCostumePlot(table: ListTable): Chart | null {
  const columns = findCostumePlotColumns(table);
  if (!columns || isMatrix(table, columns)) return null;
  const rows = expandRows(readCostumePlotRows(table, columns));
  const castRows = rows.filter((row) => row.performer !== '');
  const performerRows = [...groupPlotRows(castRows, 'performer').values()];
  const rowsByScene = groupPlotRows(rows, 'scene');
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
