import { findNameError } from '../../../edits/recordEdits';
import { formatClock, formatClockRange } from '../../../format/showClock';
import { truncateText } from '../../../format/text';
import { isInRange, type TimeRange } from '../../../production/limits';
import { RECORD_NOUNS } from '../../../production/records';
import type { RecordType } from '../../../production/schema';
import { unescapeFormula } from '../../csvFormat';
import { unquoteLiteral } from '../../workbookFormat';
import { isFormulaError, isPlaceholder, isSameText, parseFlag } from '../cellText';
import type { ColumnField } from '../columns/columnFields';
import type { Row } from '../columns/columns';
import { quoteText } from '../importLog';
import { getGroupText, type RowGroup } from '../rows/rowGroups';
import type { SheetContext } from '../sheetContext';
import type { TimeParser } from '../times/durationReading';

/** `isLiteral` marks text that the app wrote, which is not to be split or reinterpreted. */
export type Cell = { rowNumber: number; heading: string; text: string; isLiteral: boolean };

/** Converts the cells of one change. A value that the rules reject is reported and added to `notes`. */
export class CellReader {
  readonly notes = new Set<string>();
  readonly group: RowGroup;
  readonly context: SheetContext;

  constructor(group: RowGroup, context: SheetContext) {
    this.group = group;
    this.context = context;
  }

  private createCell(rowNumber: number, heading: string, text: string): Cell {
    const { format } = this.context.columns;
    if (format === 'appCsv') return { rowNumber, heading, text: unescapeFormula(text), isLiteral: true };
    if (format === 'other')
      return { rowNumber, heading, text: text.replaceAll('\u00A0', ' '), isLiteral: false };
    const literalText = unquoteLiteral(text);
    return { rowNumber, heading, text: literalText ?? text, isLiteral: literalText !== null };
  }

  /** Returns an empty cell if `columnIndex` is undefined. */
  getCellAt(row: Row, columnIndex = -1): Cell {
    return this.createCell(
      row.number,
      this.context.columns.headings[columnIndex] ?? '',
      row.cells[columnIndex] ?? '',
    );
  }

  /** Returns the cell on the first row of the change, with any inherited text. */
  getCell(field: ColumnField): Cell {
    const { columns } = this.context;
    return this.createCell(
      this.group.rows[0].number,
      columns.getHeading(field),
      getGroupText(this.group, field, columns),
    );
  }

  /** Lists the non-empty cells in every column that has `field`, except those that repeat the first row. */
  listCells(field: ColumnField, rows = this.group.rows): Cell[] {
    const cells = this.context.columns
      .getIndexes(field)
      .flatMap((index) =>
        rows
          .filter((row) => row.cells[index] && (row === rows[0] || row.cells[index] !== rows[0].cells[index]))
          .map((row) => this.getCellAt(row, index)),
      );
    return cells.length === 0 && this.group.inherited[field] ? [this.getCell(field)] : cells;
  }

  /** Returns the first value of a single-valued field. A different value on a later row goes to the notes. */
  getSingleCell(field: ColumnField, rows = this.group.rows): Cell {
    if (!this.context.columns.hasField(field)) return this.getCell(field);
    const [first = this.getCell(field), ...others] = this.listCells(field, rows);
    for (const other of others) {
      if (!isSameText(other.text, first.text))
        this.moveToNotes(other, `differs from row ${first.rowNumber} of the same change`);
    }
    return first;
  }

  reportProblem(cell: Cell, message: string, isBlocking = false): void {
    this.context.log.reportProblem({ rowNumber: cell.rowNumber, heading: cell.heading, message, isBlocking });
  }

  copyToNotes(cell: Cell): void {
    this.notes.add(`${cell.heading}: ${cell.text}`);
  }

  /** `reason` completes a sentence whose subject is the cell's text. */
  moveToNotes(cell: Cell, reason: string): void {
    if (isFormulaError(cell.text))
      return this.reportProblem(
        cell,
        `${quoteText(cell.text)} is a formula without a value, so this is left empty.`,
      );
    this.copyToNotes(cell);
    this.reportProblem(cell, `${quoteText(cell.text)} ${reason}. It is kept in the notes.`);
  }

  /** `bound` selects the end of a range such as "30-45s" that leaves less time to spare. */
  readTime(
    cell: Cell,
    parse: TimeParser,
    range: TimeRange,
    bound: 'minSec' | 'maxSec' = 'minSec',
  ): number | null {
    if (cell.text === '') return null;
    const time = parse(cell.text);
    if (time === null || !isInRange(time[bound], range)) {
      const reason =
        time === null
          ? 'can’t be read as a time'
          : `is outside ${formatClockRange(range.minSec, range.maxSec)}`;
      this.moveToNotes(cell, `${reason}, so this is not timed`);
      return null;
    }
    if (time.hasRemark) this.moveToNotes(cell, `is read as ${formatClock(time[bound])}`);
    return time[bound];
  }

  readFlag(cell: Cell): boolean {
    const flag = parseFlag(cell.text);
    if (flag === null) this.moveToNotes(cell, 'is not yes or no');
    return flag ?? false;
  }

  readLabel(cell: Cell, maxLength: number): string {
    if (cell.text.length > maxLength) this.moveToNotes(cell, `is shortened to fit ${maxLength} characters`);
    return truncateText(cell.text, maxLength);
  }

  isLiteralName(cell: Cell, type: RecordType): boolean {
    return cell.isLiteral || this.context.isKnownName(type, cell.text);
  }

  /** Returns an empty string if the cell is empty or is not a valid name. */
  readName(cell: Cell, type: RecordType): string {
    if (cell.text === '') return '';
    if (isPlaceholder(cell.text) && !this.isLiteralName(cell, type)) {
      this.moveToNotes(cell, `is not read as a ${RECORD_NOUNS[type]}`);
      return '';
    }
    const error = findNameError(type, cell.text);
    if (error) this.moveToNotes(cell, `can’t be a ${RECORD_NOUNS[type]}’s name (${error.toLowerCase()})`);
    return error ? '' : cell.text;
  }
}
