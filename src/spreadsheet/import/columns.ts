import { colToLetter } from 'hucre';
import { joinParts } from '../../format/text';
import { appendToGroup } from '../../schedule/grouping';
import { isUnitsRow } from './cellText';
import { findHeadingUnit, type ColumnField } from './headers';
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
  const nextRow = table.rows[headerRowIndex + 1] ?? [];
  const units = isUnitsRow(nextRow)
    ? nextRow.map((cell) => (findHeadingUnit(cell) === null ? '' : cell))
    : [];
  const headings = fields.map((_, index) =>
    joinParts([table.rows[headerRowIndex]?.[index] || `Column ${colToLetter(index)}`, units[index]], ' '),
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
      /^cue.order\b/i.test(getValue(headings, 'cueOrder')) &&
      /^step.no\b/i.test(getValue(headings, 'stepNumber')),
    getCell: (row, field) => getValue(row.cells, field),
    getHeading: (field) => getValue(headings, field),
    getIndexes: (field) => indexesByField.get(field) ?? [],
  };
}
