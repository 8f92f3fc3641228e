import { sumBy } from 'es-toolkit/math';
import type { CellStyle, WriteSheet } from 'hucre/xlsx';
import type { Production } from '../../production/schema';
import { loadXlsxModule } from '../lazyModules';
import { CHANGE_COLUMNS } from '../workbookFormat';
import { buildChangeRows, type ChangeRow } from './changeRows';
import { protectText } from './literalText';
import { buildRecordSheets } from './recordSheets';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const LINE_HEIGHT_POINTS = 15;
/** A row can be at most 409 points high. */
const MAX_LINE_COUNT = 27;

/** The format "@" makes a spreadsheet keep what is typed: 112.10 and 0:45 stay text, and =1 is no formula. */
const TEXT_STYLE: CellStyle = { numFmt: '@', alignment: { vertical: 'top', wrapText: true } };
const NUMBER_STYLE: CellStyle = { alignment: { vertical: 'top', horizontal: 'left' } };

type RowType = ChangeRow['type'] | 'header' | 'record';
type SheetRow = { type: RowType; values: (string | number)[] };

const ROW_STYLES: Record<RowType, CellStyle> = {
  header: {
    font: { bold: true, color: { rgb: 'FFFFFF' } },
    fill: { type: 'pattern', pattern: 'solid', fgColor: { rgb: '1F2A44' } },
  },
  section: {
    font: { bold: true },
    fill: { type: 'pattern', pattern: 'solid', fgColor: { rgb: 'E3E8F4' } },
    alignment: { vertical: 'top' },
  },
  change: { border: { top: { style: 'thin', color: { rgb: 'B8C0D4' } } } },
  step: {},
  record: {},
};

/** XLSX reads _x000D_ as a character code, and hucre does not escape text of that form. */
function encodeValue(value: string | number): string | number | null {
  return typeof value === 'number' ? value : value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') || null;
}

/** LibreOffice does not fit a row to its wrapped text when it opens the file. */
function listTallRows(
  rows: readonly SheetRow[],
  widths: readonly number[],
): [rowIndex: number, { height: number }][] {
  return rows.flatMap(({ type, values }, rowIndex) => {
    const lineCounts = values.map((value, index) =>
      sumBy(String(value).split('\n'), (line) => Math.ceil(line.length / widths[index]) || 1),
    );
    const lineCount = Math.min(MAX_LINE_COUNT, Math.max(...lineCounts));
    return lineCount > 1 && type !== 'section'
      ? [[rowIndex, { height: lineCount * LINE_HEIGHT_POINTS }]]
      : [];
  });
}

/** `widths` are in characters, by heading. */
function buildSheet(
  name: string,
  widths: Record<string, number>,
  bodyRows: readonly SheetRow[],
  frozenColumnCount = 0,
): WriteSheet {
  const rows: SheetRow[] = [{ type: 'header', values: Object.keys(widths) }, ...bodyRows];
  return {
    name,
    columns: Object.values(widths).map((width) => ({ width, style: TEXT_STYLE })),
    rowDefs: new Map(listTallRows(rows, Object.values(widths))),
    freezePane: { rows: 1, columns: frozenColumnCount },
    rows: rows.map(({ type, values }) =>
      values.map((value) => ({
        value: encodeValue(value),
        style: { ...(typeof value === 'number' ? NUMBER_STYLE : TEXT_STYLE), ...ROW_STYLES[type] },
      })),
    ),
  };
}

/** Writes the whole of `production` as an XLSX file, which import reads back unchanged. */
export async function renderWorkbook(production: Production): Promise<Uint8Array> {
  const changeRows = buildChangeRows(production).map(({ type, cells }) => ({
    type,
    values: CHANGE_COLUMNS.map(({ field }) => cells[field] ?? ''),
  }));
  const changeWidths = Object.fromEntries(CHANGE_COLUMNS.map(({ heading, width }) => [heading, width]));
  const recordSheets = buildRecordSheets(production).map(({ name, widths, rows }) =>
    buildSheet(
      name,
      widths,
      rows.map((values) => ({
        type: 'record',
        values: values.map((value) => (typeof value === 'string' ? protectText(value) : value)),
      })),
    ),
  );
  const { writeXlsx } = loadXlsxModule();
  return writeXlsx({ sheets: [buildSheet('Changes', changeWidths, changeRows, 2), ...recordSheets] });
}
