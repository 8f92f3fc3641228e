import { colToLetter } from 'hucre';
import { appendToGroup } from '../production/schedule';
import type { ColumnField } from './headers';
import type { Mapping } from './mapping';
import type { Table } from './table';

/** `number` is the one-based row number that a spreadsheet shows. */
export type Row = { number: number; cells: readonly string[] };

/** A table's columns under a mapping. */
export type Columns = {
  headings: string[];
  fields: Mapping['fields'];
  /** True for the app's own CSV, whose cells are taken literally. */
  isAppExport: boolean;
  /** Returns an empty string if no column has `field`. */
  getCell: (row: Row, field: ColumnField) => string;
  getHeading: (field: ColumnField) => string;
  getIndexes: (field: ColumnField) => readonly number[];
};

export function describeColumns(table: Table, { headerRowIndex, fields }: Mapping): Columns {
  const headings = fields.map(
    (_, index) => table.rows[headerRowIndex]?.[index] || `Column ${colToLetter(index)}`,
  );
  const indexesByField = new Map<ColumnField | null, number[]>();
  fields.forEach((field, index) => appendToGroup(indexesByField, field, index));
  const getValue = (values: readonly string[], field: ColumnField): string => {
    const index = indexesByField.get(field)?.[0];
    return index === undefined ? '' : (values[index] ?? '');
  };
  return {
    headings,
    fields,
    isAppExport:
      /^cue.order$/i.test(getValue(headings, 'cueOrder')) &&
      /^step.no$/i.test(getValue(headings, 'stepNumber')),
    getCell: (row, field) => getValue(row.cells, field),
    getHeading: (field) => getValue(headings, field),
    getIndexes: (field) => indexesByField.get(field) ?? [],
  };
}
