import { joinParts, normalizeName } from '../../format/text';
import { appendToGroup } from '../../schedule/grouping';
import type { Part } from './chart';
import { countDistinct, isAbsence, isContinuation, splitPieces } from './chartCells';
import { getActHeading } from './grid';
import { findChartTerm } from './headingTerms';
import { findColumn, findLengthColumn, type ListColumn, type ListTable } from './listTable';
import { formatActName } from './sceneList';
import { isIntervalName, isNumberedScene } from './sceneNames';

type OptionalField = 'character' | 'look' | 'act' | 'page' | 'length';

export type CostumePlotColumns = Record<'performer' | 'scene', ListColumn> &
  Record<OptionalField, ListColumn | undefined> & { pieces: ListColumn[] };

/** A row with its blanks filled from above. An interval has no performer. */
export type CostumePlotRow = Part & Record<OptionalField | 'scene', string> & { pieces: string[] };

/** Builds a column from rows like "Actor: Kit", which head each performer's rows. */
function findPerformerHeadings({ rows }: ListTable): ListColumn | undefined {
  const cells = rows.map((row) => {
    const text = countDistinct(row) === 1 ? (row.find(Boolean) ?? '') : '';
    return isNumberedScene(text) || isIntervalName(text) ? '' : text.replace(/^\w{1,20}: ?/, '');
  });
  return cells[0] ? { heading: '', term: 'performer', cells } : undefined;
}

/** Returns null unless the columns say who wears what in which scene. */
export function findCostumePlotColumns(table: ListTable): CostumePlotColumns | null {
  const performer =
    findColumn(table, 'performer', 'person') ??
    findPerformerHeadings(table) ??
    findColumn(table, 'character');
  const scene = findColumn(table, 'scene', 'title', 'number', 'act', 'page');
  const [character, act] = [findColumn(table, 'character'), findColumn(table, 'act')].map((column) =>
    column === performer || column === scene ? undefined : column,
  );
  const look = findColumn(table, 'look');
  if (!performer || !scene || !(look || character || scene.term === 'title')) return null;
  const pieces = table.columns.filter(
    (column) => column.term === 'pieces' || (column.term === 'look' && column !== look),
  );
  return {
    performer,
    scene,
    character,
    look,
    act,
    pieces,
    page: findColumn(table, 'page'),
    length: findLengthColumn(table),
  };
}

const EMPTY_ROW: CostumePlotRow = {
  performer: '',
  character: '',
  scene: '',
  look: '',
  act: '',
  page: '',
  length: '',
  pieces: [],
};

/** Costumes are often numbered from 1 for each character, so a number alone does not identify a look. */
function qualifyLook(character: string, look: string): string {
  return /^(look|costume|no\.?)? ?#?(\d+[a-z]?|[a-z])$/i.test(look)
    ? joinParts([character, look], ' ')
    : look;
}

export function readCostumePlotRows(table: ListTable, columns: CostumePlotColumns): CostumePlotRow[] {
  const rows: CostumePlotRow[] = [];
  const lastRowsByPerformer = new Map<string, CostumePlotRow>();
  // Where the number is the look, a name alone on its row is one more dancer in that number.
  const isNameComplete =
    !columns.look &&
    !columns.character &&
    table.columns.indexOf(columns.scene) < table.columns.indexOf(columns.performer);
  const headingColumns = isNameComplete ? [columns.scene] : [columns.performer, columns.scene];
  let previous = { ...EMPTY_ROW, act: table.section };
  table.rows.forEach((cells, index) => {
    const getCell = (column: ListColumn | undefined): string => column?.cells[index] ?? '';
    const getCellOr = (column: ListColumn | undefined, fallback: string): string =>
      getCell(column) === '' || isContinuation(getCell(column)) ? fallback : getCell(column);
    const firstCell = cells.find(Boolean) ?? '';
    const actHeading = getActHeading(cells);
    if (actHeading) previous = { ...previous, act: actHeading };
    if (isIntervalName(firstCell))
      rows.push({ ...EMPTY_ROW, scene: firstCell, length: getCell(columns.length) });
    if (actHeading || isIntervalName(firstCell) || findChartTerm(firstCell) === 'total') return;

    const performer = getCellOr(columns.performer, previous.performer);
    // In a list that is grouped by scene, the row above is somebody else's.
    const own = lastRowsByPerformer.get(performer) ?? EMPTY_ROW;
    const character = getCellOr(columns.character, own.character);
    const look = getCellOr(columns.look, '');
    previous = {
      performer,
      character,
      scene: getCellOr(columns.scene, previous.scene),
      look: look === '' && character === own.character ? own.look : qualifyLook(character, look),
      act: formatActName(getCellOr(columns.act, previous.act)),
      page: getCell(columns.page),
      length: getCell(columns.length),
      pieces: columns.pieces.flatMap((column) => splitPieces(getCell(column))),
    };
    const isGroupHeading = countDistinct(cells) === 1 && headingColumns.some(getCell);
    if (isGroupHeading || performer === '' || previous.scene === '' || (look !== '' && isAbsence(look)))
      return;
    lastRowsByPerformer.set(performer, previous);
    rows.push(previous);
  });
  return rows;
}

export function groupPlotRows(
  rows: readonly CostumePlotRow[],
  field: 'performer' | 'scene',
): Map<string, CostumePlotRow[]> {
  const groups = new Map<string, CostumePlotRow[]>();
  for (const row of rows) appendToGroup(groups, normalizeName(row[field]), row);
  return groups;
}
