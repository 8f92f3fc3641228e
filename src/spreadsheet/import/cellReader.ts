import { findNameError } from '../../edits/recordEdits';
import { formatClockRange } from '../../format/showClock';
import { joinParts, truncateText } from '../../format/text';
import { isInRange, type TimeRange } from '../../production/limits';
import type { RecordType } from '../../production/schema';
import { isPlaceholder } from './cellText';
import type { Columns, Row } from './columns';
import { findHeadingUnit, type ColumnField } from './headers';
import { parseTimeText, type BareNumberUnit } from './timeText';

const MAX_QUOTED_LENGTH = 60;

/** A blocking problem prevents the import, because it would lose data. */
export type ImportProblem = {
  rowNumber: number | null;
  heading: string;
  message: string;
  isBlocking: boolean;
};
export type Cell = { rowNumber: number; heading: string; text: string };

export function describeProblem({ rowNumber, heading, message }: ImportProblem): string {
  return joinParts([joinParts([rowNumber !== null && `Row ${rowNumber}`, heading], ', '), message], ': ');
}

/** Converts the cells of one change. A value that the rules reject is added to `notes` and `problems`. */
export class CellReader {
  readonly notes = new Set<string>();
  readonly problems: ImportProblem[] = [];
  readonly columns: Columns;

  constructor(columns: Columns) {
    this.columns = columns;
  }

  getCell(row: Row, field: ColumnField): Cell {
    return {
      rowNumber: row.number,
      heading: this.columns.getHeading(field),
      text: this.columns.getCell(row, field),
    };
  }

  reportProblem({ rowNumber, heading }: Omit<Cell, 'text'>, message: string, isBlocking = false): void {
    this.problems.push({ rowNumber, heading, message, isBlocking });
  }

  /** `reason` completes a sentence whose subject is the cell's text. */
  moveToNotes(cell: Cell, reason: string): void {
    const quotedText =
      cell.text.length > MAX_QUOTED_LENGTH ? `${truncateText(cell.text, MAX_QUOTED_LENGTH)}…` : cell.text;
    this.notes.add(`${cell.heading}: ${cell.text}`);
    this.reportProblem(cell, `“${quotedText}” ${reason}. It is kept in the notes.`);
  }

  readTime(cell: Cell, range: TimeRange, bareNumberUnit: BareNumberUnit): number | null {
    if (cell.text === '') return null;
    const isHoursAndMinutes = /^\d+:\d\d$/.test(cell.text) && /h:mm(?!:)/i.test(cell.heading);
    const seconds = parseTimeText(isHoursAndMinutes ? `${cell.text}:00` : cell.text, bareNumberUnit);
    if (seconds !== null && isInRange(seconds, range)) return seconds;
    const reason =
      seconds === null
        ? 'can’t be read as a time'
        : `is outside ${formatClockRange(range.minSec, range.maxSec)}`;
    this.moveToNotes(cell, `${reason}, so this is not timed`);
    return null;
  }

  /** Reads a time in which a bare number means seconds, unless the heading states another unit. */
  readDuration(cell: Cell, range: TimeRange): number | null {
    return this.readTime(cell, range, findHeadingUnit(cell.heading) ?? 1);
  }

  readLabel(cell: Cell, maxLength: number): string {
    if (cell.text.length > maxLength) this.moveToNotes(cell, `is shortened to ${maxLength} characters`);
    return truncateText(cell.text, maxLength);
  }

  /** Returns an empty string if the cell is empty or is not a valid name. */
  readName(cell: Cell, type: RecordType): string {
    if (cell.text === '') return '';
    if (!this.columns.isAppExport && isPlaceholder(cell.text)) {
      this.moveToNotes(cell, `is not read as a ${type}`);
      return '';
    }
    const error = findNameError(type, cell.text);
    if (error) this.moveToNotes(cell, `can’t be a ${type}’s name (${error.toLowerCase()})`);
    return error ? '' : cell.text;
  }
}
