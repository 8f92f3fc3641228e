import type { Columns, Row } from '../columns/columns';
import { quoteText } from '../importLog';
import type { SheetContext } from '../sheetContext';

function isStruckCell({ cells, struckCells }: Row, index: number): boolean {
  return cells[index] !== '' && cells[index] === struckCells?.[index];
}

/** A row is struck if its cue, its performer or most of its cells are. */
export function isStruckRow(row: Row, { fields }: Columns): boolean {
  if (!row.struckCells) return false;
  const struckFields = fields.filter((_, index) => index < row.cells.length && isStruckCell(row, index));
  const filledCount = row.cells.filter(Boolean).length - (row.mergedIndexes?.length ?? 0);
  return (
    struckFields.includes('cueLabel') ||
    struckFields.includes('performer') ||
    struckFields.length * 2 > filledCount
  );
}

/** Empties and reports the struck cells of a row that is not struck as a whole. */
export function removeStruckText(row: Row, { columns, log }: SheetContext): Row {
  if (!row.struckCells || isStruckRow(row, columns)) return row;
  row.struckCells.forEach((text, index) => {
    if (text !== '')
      log.reportProblem({
        rowNumber: row.number,
        heading: columns.headings[index],
        message: `${quoteText(text)} is struck through, so it is left out.`,
      });
  });
  return { ...row, cells: row.cells.map((text, index) => (isStruckCell(row, index) ? '' : text)) };
}
