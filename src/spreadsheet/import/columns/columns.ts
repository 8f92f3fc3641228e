import { appendToGroup } from '../../../schedule/grouping';
import { COLUMN_FIELDS, type ColumnField } from './columnFields';

export type Row = {
  /** The one-based row number that a spreadsheet shows. */
  number: number;
  cells: readonly string[];
  /** The struck-through text of each cell. A cell that is struck whole has that text in `cells` too. */
  struckCells?: readonly string[];
  /** The columns whose cells are merged with the row above. */
  mergedIndexes?: readonly number[];
};

/** The app's own exports have fixed headings, and rows that need no guesses. */
export type SheetFormat = 'appCsv' | 'appWorkbook' | 'other';

/** A table's columns, with the field that each holds. */
export type Columns = {
  format: SheetFormat;
  headings: readonly string[];
  fields: readonly ColumnField[];
  hasField: (field: ColumnField) => boolean;
  /** Returns an empty string if no column has `field`. */
  getText: (row: Row, field: ColumnField) => string;
  getHeading: (field: ColumnField) => string;
  getIndexes: (field: ColumnField) => readonly number[];
};

export function createColumns(
  format: SheetFormat,
  headings: readonly string[],
  fields: readonly ColumnField[],
): Columns {
  const indexesByField = new Map<ColumnField, number[]>();
  fields.forEach((field, index) => appendToGroup(indexesByField, field, index));
  const getValue = (values: readonly string[], field: ColumnField): string => {
    const indexes = indexesByField.get(field);
    return indexes ? (values[indexes[0]] ?? '') : '';
  };
  return {
    format,
    headings,
    fields,
    hasField: (field) => indexesByField.has(field),
    getText: (row, field) => getValue(row.cells, field),
    getHeading: (field) => getValue(headings, field) || COLUMN_FIELDS[field].label,
    getIndexes: (field) => indexesByField.get(field) ?? [],
  };
}

/** True for a row that the app wrote, in which an empty cell is empty and no word has a special meaning. */
export function isExportedRow(row: Row, columns: Columns): boolean {
  return (
    columns.format !== 'other' &&
    /^\d+$/.test(columns.getText(row, 'cueOrder')) &&
    columns.getText(row, 'cueLabel') !== ''
  );
}

export function hasStep(row: Row, columns: Columns): boolean {
  return columns.getText(row, 'step') !== '' || columns.getText(row, 'stepDuration') !== '';
}
