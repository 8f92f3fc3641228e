import { isCastList, readCasts } from './castLists';
import type { Chart, Part } from './chart';
import {
  countDistinct,
  getFilledFraction,
  hasLookPairs,
  isMark,
  isMostly,
  isNumberMark,
  splitPieces,
} from './chartCells';
import { MAX_SCENE_COUNT } from './chartLimits';
import { isPersonTerm, isPlotHeading } from './headingTerms';
import {
  describeUnusedColumns,
  findColumn,
  findLengthColumn,
  type ListColumn,
  type ListTable,
} from './listTable';
import { readPairedLabels } from './parts';
import { buildSceneList } from './sceneList';
import { isActName, isIntervalName, isNumberedScene } from './sceneNames';

/** Under a heading as general as "Scene", this fraction of the rows must list several names. */
const MIN_LIST_FRACTION = 0.4;

/** The cast may be one column, or one name a column, of which only the first needs a heading. */
function findCastColumns(table: ListTable): ListColumn[] {
  const first =
    findColumn(table, 'performer', 'character') ??
    table.columns.find(({ term, cells }) => term === 'person' && cells.some(isCastList)) ??
    (findColumn(table, 'title') &&
      table.columns.find(
        ({ term, heading, cells }) =>
          !term && !isPlotHeading(heading) && isMostly(cells, (cell) => cell.includes(',')),
      ));
  if (!first) return [];
  const following = table.columns.slice(table.columns.indexOf(first));
  const endIndex = following.findIndex(
    (column) => column !== first && column.heading !== '' && (!column.term || column.term !== first.term),
  );
  return following
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .filter((column) => !isMostly(column.cells, (cell) => isMark(cell) || isNumberedScene(cell)));
}

/** Prefers a column of words to one of running numbers. */
function findTitleColumn({ columns }: ListTable, castColumns: readonly ListColumn[]): ListColumn | undefined {
  const candidates = ['title', 'number', 'scene', 'person', undefined]
    .flatMap((term) => columns.filter((column) => column.term === term && !castColumns.includes(column)))
    .filter(({ cells }) => countDistinct(cells) * 2 > castColumns[0].cells.filter(Boolean).length);
  return candidates.find(({ cells }) => !isMostly(cells, isNumberMark)) ?? candidates[0];
}

/** A list of changes may name several performers in a row too. `listFraction` is the fraction of rows that do. */
function isListOfChanges(table: ListTable, titleColumn: ListColumn, listFraction: number): boolean {
  const otherColumns = table.columns.filter((column) => column !== titleColumn && column.term !== 'other');
  if (
    listFraction === 0 ||
    otherColumns.some(({ term, cells }) => !isPersonTerm(term) && hasLookPairs(cells))
  )
    return true;
  const plotHeadingCount = otherColumns.filter((column) => isPlotHeading(column.heading)).length;
  const hasManyLists = listFraction >= MIN_LIST_FRACTION;
  if (titleColumn.term === 'title') return plotHeadingCount > (hasManyLists ? 1 : 0);
  return (
    !hasManyLists ||
    plotHeadingCount > 0 ||
    isPlotHeading(titleColumn.heading) ||
    findColumn(table, 'look') !== undefined
  );
}

/** A remark in brackets, as in "Orla (solo)", is not part of a performer's name. */
function createPart(label: string, isCharacter: boolean): Part {
  const name = label.replace(/\([^()]*\)|\*/g, '').trim() || label;
  return isCharacter ? { performer: '', character: name } : { performer: name, character: '' };
}

/** Reads a row for each number or scene, with its cast. */
export function readRunningOrder(table: ListTable): Chart | null {
  const castColumns = findCastColumns(table);
  if (castColumns.length === 0 || table.rows.length > MAX_SCENE_COUNT) return null;
  const titleColumn = findTitleColumn(table, castColumns);
  if (!titleColumn) return null;
  const lookColumn = findColumn(table, 'look');
  // An interval or an act heading may be written in any column.
  const names = table.rows.map(
    (row, index) =>
      titleColumn.cells[index] || (row.find((cell) => isIntervalName(cell) || isActName(cell)) ?? ''),
  );
  const castCells = table.rows.map((_, index) =>
    isIntervalName(names[index])
      ? ''
      : castColumns
          .map((column) => column.cells[index])
          .filter((cell) => cell && cell !== names[index])
          .join(', '),
  );
  if (isListOfChanges(table, titleColumn, getFilledFraction(castCells, isCastList))) return null;

  const [actColumn, pageColumn, lengthColumn] = [
    findColumn(table, 'act'),
    findColumn(table, 'page'),
    findLengthColumn(table),
  ].map((column) => (column === titleColumn ? undefined : column));
  const casts = readCasts(castCells);
  const { scenes, sceneIndexes, problems } = buildSceneList(
    names.map((name, index) => ({
      name,
      act: actColumn?.cells[index] ?? '',
      page: pageColumn?.cells[index] ?? '',
      length: lengthColumn?.cells[index] ?? '',
      isUsed: casts[index].length > 0,
    })),
    lengthColumn?.heading ?? '',
    table.section,
  );
  const listsCharacters = castColumns[0].term === 'character';
  const entries = casts.flatMap((labels, rowIndex) => labels.map((label) => ({ label, rowIndex })));
  const paired = listsCharacters
    ? readPairedLabels(
        entries.map((entry) => entry.label),
        castColumns[0].heading,
      )
    : null;
  const pieces = table.rows.map((_, index) => splitPieces(lookColumn?.cells[index] ?? ''));
  return {
    type: 'runningOrder',
    scenes,
    appearances: entries.map(({ label, rowIndex }, index) => ({
      ...(paired?.parts[index] ?? createPart(label, listsCharacters)),
      sceneIndex: sceneIndexes[rowIndex],
      look: '',
      pieces: pieces[rowIndex],
    })),
    hasAmbiguousNames: paired?.isAmbiguous ?? (titleColumn.term !== 'title' && !listsCharacters),
    problems: [
      ...problems,
      ...describeUnusedColumns(table, [
        ...castColumns,
        titleColumn,
        lookColumn,
        actColumn,
        pageColumn,
        lengthColumn,
      ]),
    ],
  };
}
