import { normalizeName } from '../../format/text';
import { isSectionHeading, isTotalsRow, isUnitsRow } from './cellText';
import type { Columns, Row } from './columns';
import type { ColumnField } from './headers';
import { isEmptyRow, type Table } from './table';

export type SkippedRow = {
  rowNumber: number;
  reason: 'above the header' | 'a heading' | 'a repeated header' | 'a row of units' | 'a row of totals';
  text: string;
};

/** Fields in which a different value means a different change. */
const IDENTITY_FIELDS: readonly ColumnField[] = [
  'cueOrder',
  'cueLabel',
  'performer',
  'start',
  'end',
  'fromLook',
  'toLook',
  'looks',
];
const DETAIL_FIELDS: readonly (ColumnField | null)[] = [
  'notes',
  'unmapped',
  'excluded',
  'dressers',
  'stepNumber',
];

export function isSameText(first: string, second: string): boolean {
  return first === second || normalizeName(first) === normalizeName(second);
}

function hasStep(row: Row, columns: Columns): boolean {
  return columns.getCell(row, 'step') !== '' || columns.getCell(row, 'stepDuration') !== '';
}

/** True when `row` adds a step or details to the change that starts at `firstRow`. */
function isContinuation(row: Row, firstRow: Row, columns: Columns): boolean {
  if (!hasStep(row, columns))
    return row.cells.every((cell, index) => cell === '' || DETAIL_FIELDS.includes(columns.fields[index]));
  return IDENTITY_FIELDS.every((field) => {
    const cell = columns.getCell(row, field);
    return cell === '' || isSameText(cell, columns.getCell(firstRow, field));
  });
}

/** A heading is a row with one value that names part of the show, or one that has no digit in the cue column. */
function isHeadingRow(row: Row, nextRow: Row | undefined, columns: Columns): boolean {
  const index = row.cells.findIndex((cell) => cell !== '');
  if (row.cells.some((cell, otherIndex) => otherIndex > index && cell !== '') || hasStep(row, columns))
    return false;
  const field = columns.fields[index];
  const hasStepsBelow =
    nextRow !== undefined && hasStep(nextRow, columns) && isContinuation(nextRow, row, columns);
  if (isSectionHeading(row.cells[index])) return field !== 'notes';
  return !hasStepsBelow && (field === 'cueLabel' || field === 'cueOrder') && !/\d/.test(row.cells[index]);
}

function isRepeatedRow(row: Row, original: Row): boolean {
  return row.cells.every((cell, index) => isSameText(cell, original.cells[index] ?? ''));
}

/** Groups the rows of `table` by change. Every non-empty row is either in a group or in `skippedRows`. */
export function groupRows(
  table: Table,
  headerRowIndex: number,
  columns: Columns,
): { groups: Row[][]; skippedRows: SkippedRow[] } {
  const rows = table.rows
    .map((cells, index): Row => ({ number: index + 1, cells }))
    .filter((row) => !isEmptyRow(row.cells));
  const topRows = rows.filter((row) => row.number <= headerRowIndex + 1);
  const groups: Row[][] = [];
  const groupsByCueOrder = new Map<string, Row[]>();
  const skippedRows: SkippedRow[] = [];
  const skipRow = (row: Row, reason: SkippedRow['reason']): void => {
    skippedRows.push({ rowNumber: row.number, reason, text: row.cells.filter(Boolean).join(', ') });
  };
  rows.forEach((row, index) => {
    if (row.number === headerRowIndex + 1) return;
    if (row.number <= headerRowIndex) return skipRow(row, 'above the header');
    if (topRows.some((topRow) => isRepeatedRow(row, topRow))) return skipRow(row, 'a repeated header');
    if (index === topRows.length && isUnitsRow(row.cells)) return skipRow(row, 'a row of units');
    if (isTotalsRow(row.cells) && columns.getCell(row, 'performer') === '')
      return skipRow(row, 'a row of totals');
    if (isHeadingRow(row, rows.at(index + 1), columns)) return skipRow(row, 'a heading');
    // A cue order reunites the steps of a change after the sheet has been sorted by another column.
    const cueOrder = columns.getCell(row, 'cueOrder');
    const group = groupsByCueOrder.get(cueOrder) ?? groups.at(-1);
    if (group && isContinuation(row, group[0], columns)) {
      group.push(row);
      return;
    }
    const newGroup = [row];
    groups.push(newGroup);
    if (cueOrder !== '') groupsByCueOrder.set(cueOrder, newGroup);
  });
  return { groups, skippedRows };
}
