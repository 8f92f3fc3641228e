import { ValidationError } from '../../../production/validationError';
import { loadOdsModule, loadXlsxModule } from '../../lazyModules';
import type { Table } from '../table';
import { normalizeArchive } from './archive';
import { applyOdsFormatting } from './odsFormatting';
import { convertSheet } from './sheetTable';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** XLS and ODS are read into a dense grid, which this bounds. */
const MAX_DENSE_CELL_COUNT = 2_000_000;
const UNREADABLE_MESSAGE =
  'This file is damaged, has a password or is not a workbook. Save it again as XLSX or CSV UTF-8.';
const XLS_WARNING =
  'In an XLS file, anything hidden or struck through is read like the rest. Save it as XLSX to tell them apart.';

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

export function isWorkbook(bytes: Uint8Array): boolean {
  return hasSignature(bytes, ZIP_SIGNATURE) || hasSignature(bytes, XLS_SIGNATURE);
}

async function readXlsTables(bytes: Uint8Array): Promise<Table[]> {
  const { readXls } = loadXlsxModule();
  const { sheets } = await readXls(bytes, { maxTotalCells: MAX_DENSE_CELL_COUNT });
  return sheets.map((sheet) => ({ ...convertSheet(sheet), warning: XLS_WARNING }));
}

async function readArchiveTables(bytes: Uint8Array): Promise<Table[]> {
  const archive = normalizeArchive(bytes);
  if (archive.odsContent === null) {
    const { readXlsx } = loadXlsxModule();
    return (await readXlsx(archive.bytes, { readStyles: true, sparse: true })).sheets.map(convertSheet);
  }
  const { readOds } = loadOdsModule();
  const { sheets } = await readOds(archive.bytes, { readStyles: true, maxTotalCells: MAX_DENSE_CELL_COUNT });
  return applyOdsFormatting(sheets, archive.odsContent).map(convertSheet);
}

/** Reads every sheet of an XLSX, XLS or ODS file. Throws ValidationError. */
export async function readWorkbook(bytes: Uint8Array): Promise<Table[]> {
  try {
    return await (hasSignature(bytes, XLS_SIGNATURE) ? readXlsTables(bytes) : readArchiveTables(bytes));
  } catch (error) {
    throw error instanceof ValidationError
      ? error
      : new ValidationError(UNREADABLE_MESSAGE, { cause: error });
  }
}
