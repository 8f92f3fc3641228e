import { sumBy } from 'es-toolkit/math';
import { countDistinct, isMostly, isTick } from './chartCells';
import { findChartTerm, isPersonTerm, isPlotHeading } from './headingTerms';
import { listPartCells, type MatrixLayout } from './matrixLayout';
import {
  isActName,
  isClosingName,
  isIntervalName,
  isNumberedScene,
  isOpeningName,
  isUntitledScene,
} from './sceneNames';

/** How strongly each feature says that the columns are scenes and the rows parts. */
const FEATURE_WEIGHTS = {
  hasNumberedScenes: 6,
  hasSceneDetails: 4,
  hasTypicalTitle: 3,
  hasPersonHeading: 2,
  hasTitleWords: 1,
  hasRepeatedLooks: 1,
  /** Pages or lengths in a column describe the rows. */
  hasDetailColumn: -3,
};

const SCENE_DETAILS: (string | undefined)[] = ['act', 'page', 'length'];

type Features = Record<keyof typeof FEATURE_WEIGHTS, boolean>;

function isTypicalTitle(name: string): boolean {
  return isIntervalName(name) || isOpeningName(name) || isClosingName(name) || isActName(name);
}

function isHeadedAsScenes({ nameRow }: MatrixLayout): boolean {
  return ['scene', 'title', 'number'].includes(nameRow.type);
}

function findFeatures(layout: MatrixLayout, partCells: readonly string[][]): Features {
  const { rows, nameRow, sceneColumns, otherColumns, hasMarks } = layout;
  const sceneNames = sceneColumns.map((column) => column.heading);
  const repeatingParts = partCells.filter((cells) => countDistinct(cells) < cells.filter(Boolean).length);
  return {
    hasNumberedScenes: isMostly(sceneNames, isNumberedScene),
    hasSceneDetails: rows.some((row) => row !== nameRow && SCENE_DETAILS.includes(row.type)),
    hasDetailColumn: otherColumns.some((column) => SCENE_DETAILS.includes(findChartTerm(column.heading))),
    hasTypicalTitle: sceneNames.some(isTypicalTitle),
    hasPersonHeading:
      !isHeadedAsScenes(layout) && otherColumns.some((column) => isPersonTerm(findChartTerm(column.heading))),
    hasTitleWords: sceneNames.some((name) =>
      /\b(the|a|my|you|me|in|on|to|reprise|duet|solo|waltz)\b/i.test(name),
    ),
    hasRepeatedLooks: !hasMarks && repeatingParts.length * 2 > partCells.length,
  };
}

/** True when each line of the sheet is one change or one costume, rather than one scene or one part. */
function isList({ rows, nameRow, otherColumns }: MatrixLayout): boolean {
  const hasListRow = rows.some(
    (row) =>
      row !== nameRow && ['person', 'look', 'pieces'].includes(row.type) && row.heading !== nameRow.heading,
  );
  // "Scenes" heads a count.
  const hasSceneColumn = otherColumns.some(
    ({ heading, cells }) =>
      findChartTerm(heading) === 'scene' && !/scenes/i.test(heading) && isMostly(cells, isNumberedScene),
  );
  // Without a header row, the first row of a list would be taken for one.
  const isHeaderless = isNumberedScene(nameRow.cells[0]) && !isActName(nameRow.cells[0]);
  return (
    hasListRow ||
    hasSceneColumn ||
    isHeaderless ||
    isPlotHeading(nameRow.cells[0]) ||
    isPlotHeading(rows[0].cells[0])
  );
}

function isChart(
  layout: MatrixLayout,
  partCells: readonly string[][],
  features: Features,
  isTransposed: boolean,
): boolean {
  const { rows, nameRow, otherColumns, hasMarks } = layout;
  const hasNames = otherColumns.some((column) => !isMostly(column.cells, isUntitledScene));
  if (!hasNames || isList(layout)) return false;
  if (hasMarks && isMostly(partCells.flat(), isTick)) return true;
  const hasPlotHeading =
    rows.some((row) => row.type === 'plot') || otherColumns.some((column) => isPlotHeading(column.heading));
  if (hasPlotHeading && !features.hasNumberedScenes) return false;
  // No list has numbers for headings, though many have them in the first column.
  if (features.hasNumberedScenes && !isTransposed && !hasMarks) return true;

  const hasKnownCorner = nameRow.type !== 'unheaded' || nameRow.cells[0] === '';
  const isSparse = partCells.filter((cells) => cells.includes('')).length * 2 >= partCells.length;
  // A column headed "Actor" holds actors unless its cells look like scenes. Lengths beside it are then windows.
  const isHeadedAsPeople = isTransposed && nameRow.type === 'person';
  const hasSceneNames =
    features.hasNumberedScenes || features.hasTypicalTitle || (features.hasSceneDetails && !isHeadedAsPeople);
  if (hasKnownCorner && (hasSceneNames || features.hasRepeatedLooks)) return true;
  return isSparse && (hasMarks || features.hasRepeatedLooks || isHeadedAsScenes(layout));
}

/** Rates the evidence that `layout` is a chart, read the right way round. Returns null if it is not one. */
export function scoreMatrixLayout(layout: MatrixLayout, isTransposed: boolean): number | null {
  const partCells = listPartCells(layout);
  const features = findFeatures(layout, partCells);
  if (!isChart(layout, partCells, features, isTransposed)) return null;
  return sumBy(Object.keys(features) as (keyof Features)[], (name) =>
    features[name] ? FEATURE_WEIGHTS[name] : 0,
  );
}
