import { isCastList } from './castLists';
import { countDistinct, hasLookPairs, isMark, isMostly, isNumberMark } from './chartCells';
import { isPersonTerm, isPlotHeading, isStagingHeading } from './headingTerms';
import { findColumn, findLengthColumn, type ListColumn, type ListTable } from './listTable';
import { hasSongLengths } from './sceneLengths';
import { isNumberedScene } from './sceneNames';

/** Under a heading as general as "Scene", this fraction of the rows must list several names. */
const MIN_LIST_FRACTION = 0.4;

/** The cast may be one column, or one name a column, of which only the first needs a heading. */
export function findCastColumns(table: ListTable): ListColumn[] {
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
export function findTitleColumn(
  { columns }: ListTable,
  castColumns: readonly ListColumn[],
): ListColumn | undefined {
  const candidates = ['title', 'number', 'scene', 'person', undefined]
    .flatMap((term) => columns.filter((column) => column.term === term && !castColumns.includes(column)))
    .filter(({ cells }) => countDistinct(cells) * 2 > castColumns[0].cells.filter(Boolean).length);
  return candidates.find(({ cells }) => !isMostly(cells, isNumberMark)) ?? candidates[0];
}

/** A list of changes may name several performers in a row too. `listFraction` is the fraction of rows that do. */
export function isListOfGroupChanges(
  table: ListTable,
  titleColumn: ListColumn,
  listFraction: number,
): boolean {
  const otherColumns = table.columns.filter((column) => column !== titleColumn && column.term !== 'other');
  if (
    listFraction === 0 ||
    otherColumns.some(({ term, cells }) => !isPersonTerm(term) && hasLookPairs(cells))
  )
    return true;
  const plotColumns = otherColumns.filter((column) => isPlotHeading(column.heading));
  const hasManyLists = listFraction >= MIN_LIST_FRACTION;
  if (titleColumn.term === 'title') {
    const isTimedRecital = hasSongLengths(findLengthColumn(table)?.cells ?? []);
    const isStaging = ({ heading, cells }: ListColumn): boolean =>
      isTimedRecital && isStagingHeading(heading) && !isMostly(cells, (cell) => cell.includes(':'));
    return plotColumns.filter((column) => !isStaging(column)).length > (hasManyLists ? 1 : 0);
  }
  return (
    !hasManyLists ||
    plotColumns.length > 0 ||
    isPlotHeading(titleColumn.heading) ||
    findColumn(table, 'look') !== undefined
  );
}
