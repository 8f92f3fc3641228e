import type { Cell, Sheet } from 'hucre/xlsx';
import { appendToGroup } from '../../../schedule/grouping';
import { MISSING_FORMULA_VALUE } from '../cellText';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, type StruckText, type Table } from '../table';
import { formatCellValue } from './cellFormat';

/** Bounds the memory of a sheet whose few values are all far to the right. */
const MAX_GRID_SIZE = 5_000_000;

type CellContent = Omit<Cell, 'type'>;

/** Visits the cells that hold a value or a formula. XLSX is read sparsely, so its `rows` are empty. */
function visitCells(
  sheet: Sheet,
  visit: (cell: CellContent, rowIndex: number, columnIndex: number) => void,
): void {
  sheet.rows.forEach((values, rowIndex) =>
    values.forEach((value, columnIndex) => {
      if (value !== null && !sheet.cells?.has(`${rowIndex},${columnIndex}`))
        visit({ value }, rowIndex, columnIndex);
    }),
  );
  sheet.cells?.forEach((cell, key) => {
    const [rowIndex, columnIndex] = key.split(',');
    if (cell.value !== null || cell.formula !== undefined) visit(cell, Number(rowIndex), Number(columnIndex));
  });
}

function splitStruckText({ value, richText, style }: CellContent): { text: string; struckText: string } {
  const runs = richText ?? [
    { text: value === null ? MISSING_FORMULA_VALUE : formatCellValue(value, style?.numFmt ?? '') },
  ];
  let text = '';
  let struckText = '';
  for (const run of runs) {
    if ((run.font ?? style?.font)?.strikethrough) struckText += run.text;
    else text += run.text;
  }
  // A correction is often joined to what it replaces: "Pim → Wren".
  if (struckText !== '') text = text.replace(/^\s*(→|-?>|now\s)/i, '');
  return { text: text.trim(), struckText: struckText.trim() };
}

function setCell(row: string[], columnIndex: number, text: string): void {
  while (row.length < columnIndex) row.push('');
  row[columnIndex] = text;
}

/** A vertically merged cell stores its value in the first row only, but applies to each. */
function fillMergedCells(rows: string[][], merges: Sheet['merges'] = []): Table['mergedIndexesByRow'] {
  const mergedIndexesByRow = new Map<number, number[]>();
  for (const { startRow, endRow, startCol } of merges) {
    const text = rows[startRow]?.[startCol];
    for (let index = startRow + 1; text && index <= endRow && index < rows.length; index += 1) {
      if (rows[index][startCol]) break;
      if (rows[index].length === 0) continue;
      setCell(rows[index], startCol, text);
      appendToGroup(mergedIndexesByRow, index, startCol);
    }
  }
  return mergedIndexesByRow;
}

function listHiddenIndexes(entries: Iterable<[number, { hidden?: boolean } | undefined]> = []): Set<number> {
  return new Set([...entries].filter(([, definition]) => definition?.hidden).map(([index]) => index));
}

export function convertSheet(sheet: Sheet): Table {
  const rows: string[][] = [];
  const struckTexts: StruckText[] = [];
  let gridSize = 0;
  let isTooLarge = false;
  visitCells(sheet, (cell, rowIndex, columnIndex) => {
    const { text, struckText } = splitStruckText(cell);
    if (text === '' && struckText === '') return;
    isTooLarge ||= rowIndex >= MAX_ROW_COUNT || columnIndex >= MAX_COLUMN_COUNT || gridSize > MAX_GRID_SIZE;
    if (isTooLarge) return;
    while (rows.length <= rowIndex) rows.push([]);
    gridSize += Math.max(0, columnIndex + 1 - rows[rowIndex].length);
    setCell(rows[rowIndex], columnIndex, text);
    if (struckText !== '') struckTexts.push({ rowIndex, columnIndex, text: struckText });
  });
  if (isTooLarge) return { name: sheet.name, rows: [], isTooLarge };
  const mergedIndexesByRow = fillMergedCells(rows, sheet.merges);
  return {
    name: sheet.name,
    rows,
    struckTexts,
    mergedIndexesByRow,
    wideMerges: sheet.merges?.filter(({ startCol, endCol }) => endCol > startCol),
    isHidden: Boolean(sheet.hidden || sheet.veryHidden),
    hiddenRowIndexes: listHiddenIndexes(sheet.rowDefs),
    hiddenColumnIndexes: listHiddenIndexes(sheet.columns?.entries()),
  };
}
