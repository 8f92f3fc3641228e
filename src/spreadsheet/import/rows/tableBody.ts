import { truncateText } from '../../../format/text';
import { MAX_CHANGE_COUNT } from '../../../production/limits';
import type { Row } from '../columns/columns';
import { isHeaderRow, NO_HEADER_ROW, readHeader, type Header } from '../columns/headerRow';
import { findExactField } from '../columns/headingMatches';
import { normalizeHeading } from '../columns/headingText';
import { countColumns, formatColumnLetter, isEmptyRow, MAX_COLUMN_COUNT, type Table } from '../table';

const MAX_ROW_KEY_LENGTH = 500;

export type TableBody = {
  /** One for each column. */
  headings: string[];
  /** The non-empty rows above the header. */
  titleRows: Row[];
  /** The non-empty rows below the header, other than further headers. */
  rows: Row[];
};

/** Returns a key that is equal for rows with the same text, in whichever columns. */
export function getRowKey(cells: readonly string[]): string {
  return truncateText(cells.filter(Boolean).join('\n'), MAX_ROW_KEY_LENGTH).toLowerCase();
}

/** Lists every row. A cell that is struck through whole gets its text back, so that rows can be grouped. */
function listRows(table: Table): Row[] {
  const struckCellsByRow = new Map<number, string[]>();
  for (const { rowIndex, columnIndex, text } of table.struckTexts ?? []) {
    const struckCells = struckCellsByRow.get(rowIndex) ?? table.rows[rowIndex].map(() => '');
    struckCells[columnIndex] = text;
    struckCellsByRow.set(rowIndex, struckCells);
  }
  return table.rows.map((cells, rowIndex) => {
    const struckCells = struckCellsByRow.get(rowIndex);
    return {
      number: rowIndex + 1,
      cells: struckCells ? cells.map((text, index) => text || struckCells[index]) : cells,
      struckCells,
      mergedIndexes: table.mergedIndexesByRow?.get(rowIndex),
    };
  });
}

/** Maps each column of a later header to its index in `headings`, to which any new heading is appended. */
function alignHeadings(headings: string[], laterHeadings: readonly string[]): number[] {
  const targetIndexes: number[] = laterHeadings.map(() => -1);
  for (const getKey of [normalizeHeading, findExactField]) {
    const keys = headings.map(getKey);
    laterHeadings.map(getKey).forEach((key, index) => {
      if (key && targetIndexes[index] === -1)
        targetIndexes[index] = keys.findIndex(
          (other, target) => other === key && !targetIndexes.includes(target),
        );
    });
  }
  return targetIndexes.map((target, index) =>
    target === -1 ? headings.push(laterHeadings[index]) - 1 : target,
  );
}

function moveColumns(row: Row, targetIndexes: readonly number[]): Row {
  const moveCells = (cells: readonly string[]): string[] => {
    const movedCells = Array<string>(Math.max(...targetIndexes) + 1).fill('');
    targetIndexes.forEach((target, index) => {
      movedCells[target] = cells[index] ?? '';
    });
    return movedCells;
  };
  return {
    number: row.number,
    cells: moveCells(row.cells),
    struckCells: row.struckCells && moveCells(row.struckCells),
    mergedIndexes: row.mergedIndexes?.map((index) => targetIndexes[index]),
  };
}

/** Separates titles from data. Below a later header with other columns, cells move to the first header's order. */
export function readTableBody(table: Table, header: Header): TableBody {
  const allRows = listRows(table);
  const columnCount = countColumns(allRows.map((row) => row.cells));
  const nameColumns = ({ headings }: Header): string[] =>
    Array.from(
      { length: columnCount },
      (_, index) => headings[index] || `Column ${formatColumnLetter(index)}`,
    );
  const headings = nameColumns(header);
  const headerKey = getRowKey(table.rows[header.rowIndex] ?? []);
  const canHaveOtherHeaders =
    header.rowIndex !== NO_HEADER_ROW && !headings.some((heading) => /^cue.order$/i.test(heading));
  const rows: Row[] = [];
  let targetIndexes: number[] | null = null;
  let laterHeaderCount = 0;
  for (let index = header.rowIndex + header.rowCount; index < allRows.length; index += 1) {
    const row = allRows[index];
    if (isEmptyRow(row.cells)) continue;
    const isOtherHeader = canHaveOtherHeaders && headings.length < MAX_COLUMN_COUNT && isHeaderRow(row.cells);
    if (laterHeaderCount < MAX_CHANGE_COUNT && (isOtherHeader || getRowKey(row.cells) === headerKey)) {
      const laterHeader = readHeader(table.rows, index);
      targetIndexes = alignHeadings(headings, nameColumns(laterHeader));
      index = laterHeader.rowIndex + laterHeader.rowCount - 1;
      laterHeaderCount += 1;
    } else {
      rows.push(targetIndexes ? moveColumns(row, targetIndexes) : row);
    }
  }
  const titleRows = allRows.slice(0, Math.max(0, header.rowIndex)).filter((row) => !isEmptyRow(row.cells));
  return { headings, titleRows, rows };
}
