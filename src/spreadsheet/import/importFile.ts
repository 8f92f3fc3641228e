import { countUtf8Bytes, truncateText } from '../../format/text';
import { assertImportSize, decodeUtf8 } from '../../production/fileInput';
import { MAX_LENGTH } from '../../production/limits';
import { ValidationError } from '../../production/validationError';
import { parseDelimitedText } from './delimitedText';
import { countColumns, isEmptyRow, MAX_COLUMN_COUNT, MAX_ROW_COUNT, type Table } from './table';
import { parseWorkbook } from './workbook';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const NOT_TEXT_MESSAGE =
  'This file is not UTF-8 text or an XLSX workbook. Save it as CSV UTF-8, or as XLSX without a password.';

function validateTables(tables: Table[]): Table[] {
  const filledTables = tables.filter((table) => !table.rows.every(isEmptyRow));
  if (filledTables.length === 0)
    throw new ValidationError('There is nothing to import: every cell is empty.');
  if (filledTables.some(({ rows }) => rows.length > MAX_ROW_COUNT || countColumns(rows) > MAX_COLUMN_COUNT)) {
    throw new ValidationError('A sheet can have at most 100,000 rows and 100 columns.');
  }
  return filledTables;
}

function readTextTables(text: string): Table[] {
  if (text.includes('\0')) throw new ValidationError(NOT_TEXT_MESSAGE);
  if (text.startsWith('{"schemaVersion"'))
    throw new ValidationError('This is a backup file. Use “Open a backup file” on the Productions list.');
  return validateTables([parseDelimitedText(text)]);
}

export function readSpreadsheetText(text: string): Table[] {
  assertImportSize(countUtf8Bytes(text));
  return readTextTables(text);
}

/** Returns at least one table, or throws ValidationError. The content decides the format, not the file name. */
export async function readSpreadsheetFile(bytes: Uint8Array): Promise<Table[]> {
  assertImportSize(bytes.length);
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte))
    return validateTables(await parseWorkbook(bytes));
  return readTextTables(decodeUtf8(bytes, NOT_TEXT_MESSAGE));
}

/** Derives a production title from the name of an imported file. */
export function suggestTitle(fileName: string): string {
  return truncateText(fileName.replace(/\.[a-z]+$/i, '').trim(), MAX_LENGTH.title) || 'Imported show';
}
