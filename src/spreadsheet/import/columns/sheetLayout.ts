import { memoizeByIdentity } from '../../../production/memoize';
import { CSV_COLUMNS } from '../../csvFormat';
import { CHANGE_COLUMNS } from '../../workbookFormat';
import { readTableBody, type TableBody } from '../rows/tableBody';
import type { Table } from '../table';
import { COLUMN_FIELDS, type ColumnField } from './columnFields';
import type { ColumnGuess } from './columnGuess';
import { createColumns, type Columns, type SheetFormat } from './columns';
import { guessFields } from './guessFields';
import { findHeaderRowIndex, readHeader } from './headerRow';
import { findExactField } from './headingMatches';
import { normalizeHeading } from './headingText';

/** The user's corrections to a layout. `fields` is keyed by column index. */
export type LayoutChoices = { headerRowIndex?: number; fields?: Record<number, ColumnField> };

export type SheetLayout = TableBody & { headerRowIndex: number; columns: Columns; guesses: ColumnGuess[] };

function detectFormat(keys: readonly string[]): SheetFormat {
  if (!keys.includes('cue order')) return 'other';
  if (keys.includes('step no')) return 'appCsv';
  return keys.includes('with previous') || keys.includes('team size') ? 'appWorkbook' : 'other';
}

/** Returns the field of a column that the app wrote. Its cells are no evidence: a performer can be called 45. */
function findExportedField(format: SheetFormat, key: string): ColumnField | undefined {
  if (format === 'appWorkbook')
    return CHANGE_COLUMNS.find(({ heading }) => normalizeHeading(heading) === key)?.field;
  return format === 'appCsv' && CSV_COLUMNS.map(normalizeHeading).includes(key)
    ? findExactField(key)
    : undefined;
}

function guessLayoutAt(table: Table, headerRowIndex: number): SheetLayout {
  const body = readTableBody(table, readHeader(table.rows, headerRowIndex));
  const guesses = guessFields(body.headings, body.rows, table.hiddenColumnIndexes);
  const format = detectFormat(guesses.map(({ key }) => key));
  const fields = guesses.map(({ key, field }) => findExportedField(format, key) ?? field);
  return { ...body, headerRowIndex, guesses, columns: createColumns(format, body.headings, fields) };
}

const guessLayout = memoizeByIdentity((table: Table) => guessLayoutAt(table, findHeaderRowIndex(table.rows)));

/** Finds the header and the field of each column. A guess gives way to a column that the user chose. */
export function resolveLayout(
  table: Table,
  { headerRowIndex, fields: chosenFields = {} }: LayoutChoices = {},
): SheetLayout {
  const layout = headerRowIndex === undefined ? guessLayout(table) : guessLayoutAt(table, headerRowIndex);
  const takenFields = Object.values(chosenFields).filter((field) => !COLUMN_FIELDS[field].isRepeatable);
  const fields = layout.columns.fields.map(
    (field, index) => chosenFields[index] ?? (takenFields.includes(field) ? 'unmapped' : field),
  );
  return { ...layout, columns: createColumns(layout.columns.format, layout.headings, fields) };
}

/** Assigns `field` to a column. Another column that had the same single-valued field goes to the notes. */
export function chooseColumnField(
  choices: LayoutChoices,
  columnIndex: number,
  field: ColumnField,
): LayoutChoices {
  const entries = Object.entries(choices.fields ?? {}).map(([index, other]) => [
    index,
    other === field && !COLUMN_FIELDS[field].isRepeatable ? 'unmapped' : other,
  ]);
  return { ...choices, fields: { ...Object.fromEntries(entries), [columnIndex]: field } };
}
