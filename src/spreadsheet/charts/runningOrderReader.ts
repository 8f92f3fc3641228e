import { removeBrackets } from '../import/cellText';
import { isCastList, readCasts } from './castLists';
import type { Chart, Part } from './chart';
import { getFilledFraction, splitPieces } from './chartCells';
import { MAX_SCENE_COUNT } from './chartLimits';
import { describeUnusedColumns, findColumn, findLengthColumn, type ListTable } from './listTable';
import { readPairedLabels } from './parts';
import { findCastColumns, findTitleColumn, isListOfGroupChanges } from './runningOrderColumns';
import { buildSceneList } from './sceneList';
import { isActName, isIntervalName } from './sceneNames';

/** A remark in brackets, as in "Orla (solo)", is not part of a performer's name. */
function createPart(label: string, isCharacter: boolean): Part {
  const name = removeBrackets(label.replace(/\*/g, '')) || label;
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
  if (isListOfGroupChanges(table, titleColumn, getFilledFraction(castCells, isCastList))) return null;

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
