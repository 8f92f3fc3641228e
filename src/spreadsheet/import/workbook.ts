import { dropRightWhile } from 'es-toolkit/array';
import { unzipSync, zipSync } from 'fflate';
import { dateToSerial, formatValue, readXlsx, type CellValue, type Sheet } from 'hucre';
import { formatClock } from '../../format/showClock';
import { ValidationError } from '../../production/validationError';
import { unescapeFormula } from '../csvFormat';
import type { Table } from './table';
import { SECONDS_PER_DAY } from './timeText';

const MAX_UNPACKED_BYTES = 30_000_000;
/** A typed 599:59, the latest window start, is stored as just under 25 days. Larger serials are dates. */
const MAX_DURATION_SERIAL = 42;
const UNREADABLE_MESSAGE =
  'This file is damaged or is not an Excel workbook. Save it again as XLSX or CSV UTF-8.';

/** Repacks only the XML parts, uncompressed. fflate never outputs more than an entry's declared size. */
function extractXmlParts(bytes: Uint8Array): Uint8Array {
  let unpackedByteCount = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/i.test(name)) return false;
      unpackedByteCount += Math.max(size, originalSize);
      if (unpackedByteCount > MAX_UNPACKED_BYTES) {
        throw new ValidationError(
          'This workbook unpacks to more than 30 MB, which is too large. Save the one sheet as CSV UTF-8.',
        );
      }
      return originalSize > 0;
    },
  });
  return zipSync(parts, { level: 0 });
}

/** Excel stores a typed m:ss as h:mm, and shows seconds only if they were typed or the value reaches 24 hours. */
function formatTimeCell(serial: number, numberFormat: string): string {
  const storedSec = Math.round(serial * SECONDS_PER_DAY);
  const hasSeconds = /s/i.test(numberFormat.replace(/"[^"]*"|\\.|\[\$[^\]]*\]/g, ''));
  return formatClock(hasSeconds && storedSec < SECONDS_PER_DAY ? storedSec : Math.round(storedSec / 60));
}

function formatCell(value: CellValue, numberFormat: string, is1904: boolean): string {
  if (value instanceof Date) {
    const serial = dateToSerial(value, is1904);
    return serial < MAX_DURATION_SERIAL
      ? formatTimeCell(serial, numberFormat)
      : formatValue(value, numberFormat);
  }
  // A zero-padding format is significant in a cue label: 112.10 is not 112.1.
  if (typeof value === 'number' && /^0+(\.0+)?$/.test(numberFormat)) {
    const formatted = formatValue(value, numberFormat);
    if (Number(formatted) === value) return formatted;
  }
  // Excel keeps 15 significant digits; more are floating-point error from a formula.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return unescapeFormula(String(value ?? '').trim());
}

function convertSheet(sheet: Sheet, is1904: boolean): Table {
  // Formatting a whole column makes Excel store empty rows down to the end of the sheet.
  const usedRows = dropRightWhile(sheet.rows, (row) => row.every((value) => value === null));
  const rows = usedRows.map((row, rowIndex) =>
    row.map((value, columnIndex) =>
      value === null
        ? ''
        : formatCell(value, sheet.cells?.get(`${rowIndex},${columnIndex}`)?.style?.numFmt ?? '', is1904),
    ),
  );
  // A vertically merged cell stores its value in the first row only, but applies to each.
  for (const { startRow, endRow, startCol } of sheet.merges ?? []) {
    for (const row of rows.slice(startRow + 1, endRow + 1)) {
      if (startCol < row.length) row[startCol] = rows[startRow][startCol];
    }
  }
  return { name: sheet.name, rows };
}

/** Reads the visible sheets of an XLSX file. */
export async function parseWorkbook(bytes: Uint8Array): Promise<Table[]> {
  try {
    const workbook = await readXlsx(extractXmlParts(bytes), {
      readStyles: true,
      sheets: (sheet) => !sheet.hidden && !sheet.veryHidden,
    });
    return workbook.sheets.map((sheet) => convertSheet(sheet, workbook.dateSystem === '1904'));
  } catch (error) {
    throw error instanceof ValidationError
      ? error
      : new ValidationError(UNREADABLE_MESSAGE, { cause: error });
  }
}
