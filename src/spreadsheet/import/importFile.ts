import { countUtf8Bytes, truncateText } from '../../format/text';
import { assertImportSize } from '../../production/fileInput';
import { MAX_LENGTH } from '../../production/limits';
import { ValidationError } from '../../production/validationError';
import { loadCsvModule } from '../lazyModules';
import { parseDelimitedText } from './delimitedText';
import { isEmptyRow, TOO_LARGE_MESSAGE, type Table } from './table';
import { isWorkbook, readWorkbook } from './workbook/readWorkbook';

const NOT_TEXT_MESSAGE =
  'This file is not UTF-8 text or a workbook. Save it as CSV UTF-8, or as XLSX without a password.';

function selectFilledTables(tables: Table[]): Table[] {
  const filledTables = tables.filter((table) => table.isTooLarge || !table.rows.every(isEmptyRow));
  if (filledTables.length === 0)
    throw new ValidationError('There is nothing to import: every cell is empty.');
  if (filledTables.every((table) => table.isTooLarge)) throw new ValidationError(TOO_LARGE_MESSAGE);
  return filledTables;
}

function readTextTables(text: string): Table[] {
  // U+FFFD is what a decoder substitutes for an invalid byte sequence.
  if (text.includes('\0') || text.includes('\uFFFD')) throw new ValidationError(NOT_TEXT_MESSAGE);
  if (/^\s*\{\s*"/.test(text))
    throw new ValidationError('This is a backup file. Use “Open a backup file” on the Productions list.');
  return selectFilledTables([parseDelimitedText(text)]);
}

export function readSpreadsheetText(text: string): Table[] {
  assertImportSize(countUtf8Bytes(text));
  return readTextTables(text);
}

/** Returns at least one table, or throws ValidationError. The content decides the format, not the file name. */
export async function readSpreadsheetFile(bytes: Uint8Array): Promise<Table[]> {
  assertImportSize(bytes.length);
  if (isWorkbook(bytes)) return selectFilledTables(await readWorkbook(bytes));
  const { decodeCsvInput } = loadCsvModule();
  return readTextTables(decodeCsvInput(bytes));
}

/** Derives a production title from the name of an imported file. */
export function suggestTitle(fileName: string): string {
  return truncateText(fileName.replace(/\.[a-z]+$/i, '').trim(), MAX_LENGTH.title) || 'Imported show';
}
