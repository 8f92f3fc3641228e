import { sortBy } from 'es-toolkit/array';
import { splitLooks } from './cellText';
import {
  findHeaderRow,
  findHeaderTerm,
  findHeadingUnit,
  findKeywordTerm,
  type ColumnField,
  type HeaderTerm,
} from './headers';
import { countColumns, type Table } from './table';
import { hasTimeUnit, parseTimeText } from './timeText';

/** `fields[i]` is null while the user must say whether column i is the window start or length. */
export type Mapping = { headerRowIndex: number; fields: (ColumnField | null)[] };

/** The `headerRowIndex` of a table whose first row is data. */
export const NO_HEADER_ROW = -1;

const SAMPLE_ROW_COUNT = 200;
const REPEATABLE_FIELDS: readonly ColumnField[] = ['dressers', 'notes', 'unmapped', 'excluded'];

/** Ambiguous terms, in the order in which they take the fields that explicit headings left free. */
const AMBIGUOUS_TERMS: readonly HeaderTerm[] = [
  'from',
  'to',
  'change',
  'description',
  'seconds',
  'duration',
  'time',
  'character',
  'scene',
  'number',
];

type Column = { index: number; heading: string; term: HeaderTerm; samples: string[] };

function isTimeColumn({ samples }: Column): boolean {
  return samples.filter((cell) => parseTimeText(cell, null) !== null).length * 2 > samples.length;
}

/** Lists the fields that `column` may be, most likely first. Null means that the user must choose. */
function listCandidateFields(column: Column, fields: Mapping['fields']): (ColumnField | null)[] {
  const stepIndex = fields.indexOf('step');
  const stepDuration: ColumnField[] = stepIndex === -1 ? [] : ['stepDuration'];
  switch (column.term) {
    case 'start':
    case 'end':
      // "Exit" and "Entrance" may name a side of the stage instead of a time.
      return /^(exit|entrance)s?$/i.test(column.heading) &&
        !column.samples.some((cell) => /[\d０-９]/.test(cell))
        ? []
        : [column.term];
    case 'from':
      return [isTimeColumn(column) ? 'start' : 'fromLook'];
    case 'to':
      return [isTimeColumn(column) ? 'end' : 'toLook'];
    case 'change':
      return column.samples.filter((cell) => splitLooks(cell)).length * 2 > column.samples.length
        ? ['looks']
        : ['cueLabel'];
    case 'step':
      return column.samples.length > 0 && column.samples.every((cell) => /^\d+$/.test(cell))
        ? ['stepNumber', 'step']
        : ['step'];
    case 'description':
      return fields.includes('stepNumber') || fields.includes('stepDuration') ? ['step'] : [];
    case 'seconds':
    case 'duration':
      return column.index > stepIndex ? [...stepDuration, 'length'] : ['length', ...stepDuration];
    case 'time': {
      if (fields.includes('length') && column.index === stepIndex + 1 && stepIndex !== -1)
        return ['stepDuration', null];
      const isDuration =
        fields.includes('start') ||
        findHeadingUnit(column.heading) !== null ||
        column.samples.some(hasTimeUnit);
      return isDuration || column.samples.length === 0 ? ['length', ...stepDuration] : [null];
    }
    case 'character':
      return ['performer'];
    case 'scene':
      return ['cueLabel'];
    case 'number':
      return ['cueLabel', 'cueOrder'];
    default:
      return [column.term];
  }
}

/** Lower values are assigned first. Exact headings and columns of readable times take precedence. */
function getPriority(column: Column): number {
  const hasUnreadableTimes = (column.term === 'start' || column.term === 'end') && !isTimeColumn(column);
  const isExact = findHeaderTerm(column.heading) !== undefined;
  return AMBIGUOUS_TERMS.includes(column.term)
    ? 2 + AMBIGUOUS_TERMS.indexOf(column.term)
    : Number(hasUnreadableTimes || !isExact);
}

export function guessMapping(
  { rows }: Table,
  headerRowIndex = findHeaderRow(rows)?.rowIndex ?? NO_HEADER_ROW,
): Mapping {
  const sampleRows = rows.slice(headerRowIndex + 1, headerRowIndex + 1 + SAMPLE_ROW_COUNT);
  const columns = (rows[headerRowIndex] ?? []).flatMap((heading, index): Column[] => {
    const term = findHeaderTerm(heading) ?? findKeywordTerm(heading);
    const samples = sampleRows
      .map((row) => row[index] ?? '')
      .filter((cell) => cell !== '' && cell !== heading);
    return term ? [{ index, heading, term, samples }] : [];
  });
  const fields: Mapping['fields'] = Array.from({ length: countColumns(rows) }, () => 'unmapped');
  for (const column of sortBy(columns, [getPriority, 'index'])) {
    const freeFields = listCandidateFields(column, fields).filter(
      (field) => field === null || REPEATABLE_FIELDS.includes(field) || !fields.includes(field),
    );
    if (freeFields.length > 0) fields[column.index] = freeFields[0];
  }
  return { headerRowIndex, fields };
}

/** Returns the index of the table with the best header row. */
export function guessTableIndex(tables: readonly Table[]): number {
  const scores = tables.map((table) => findHeaderRow(table.rows)?.score ?? 0);
  return scores.indexOf(Math.max(...scores));
}

/** Assigns `field` to a column. Another column that had the same single-valued field goes to the notes. */
export function setColumnField(mapping: Mapping, columnIndex: number, field: ColumnField): Mapping {
  const fields = mapping.fields.map((other) =>
    other === field && !REPEATABLE_FIELDS.includes(field) ? 'unmapped' : other,
  );
  fields[columnIndex] = field;
  return { ...mapping, fields };
}
