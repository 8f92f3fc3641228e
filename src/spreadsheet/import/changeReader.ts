import { sortBy, uniqBy } from 'es-toolkit/array';
import type { NamedChange, NamedStep } from '../../edits/namedChanges';
import { formatCount, normalizeName } from '../../format/text';
import type { ChangeNames } from '../../production/changeNames';
import {
  isInRange,
  LIMIT_MESSAGES,
  MAX_LENGTH,
  MAX_STEP_COUNT,
  STEP_DURATION_RANGE,
  WINDOW_LENGTH_RANGE,
  WINDOW_START_RANGE,
} from '../../production/limits';
import type { ChangeFields } from '../../production/schema';
import type { Cell, CellReader } from './cellReader';
import { isPlaceholder, splitDressers, splitLooks, splitSteps } from './cellText';
import type { Row } from './columns';
import type { ColumnField } from './headers';
import { isSameText } from './rowGroups';

type WindowFields = Pick<ChangeFields, 'windowStartSec' | 'windowLengthSec'>;

/** A change read from a table, with names in place of ids. An empty name means none. */
export type ProposedChange = NamedChange &
  Omit<ChangeNames, 'exitArea' | 'entranceArea'> &
  WindowFields & { rowNumber: number; cueLabel: string; notes: string; steps: NamedStep[] };

const WINDOW_END_RANGE = {
  ...WINDOW_START_RANGE,
  maxSec: WINDOW_START_RANGE.maxSec + WINDOW_LENGTH_RANGE.maxSec,
};

/** Lists the distinct non-empty cells of `rows` in every column that has `field`. */
function listCells({ columns }: CellReader, rows: readonly Row[], field: ColumnField): Cell[] {
  const cells: Cell[] = [];
  for (const index of columns.getIndexes(field)) {
    for (const row of rows) {
      const text = row.cells[index];
      if (text && (row === rows[0] || text !== rows[0].cells[index]))
        cells.push({ rowNumber: row.number, heading: columns.headings[index], text });
    }
  }
  return cells;
}

/** Returns the first value of a single-valued field. A different value on a later row goes to the notes. */
function readSingleCell(reader: CellReader, rows: readonly Row[], field: ColumnField): Cell {
  const [first = reader.getCell(rows[0], field), ...others] = listCells(reader, rows, field);
  for (const other of others) {
    if (!isSameText(other.text, first.text))
      reader.moveToNotes(other, `differs from row ${first.rowNumber} of the same change`);
  }
  return first;
}

/** True for a step listed below its change, with its time in the column of the window length. */
function hasStepTimeInLengthColumn({ columns }: CellReader, row: Row, firstRow: Row): boolean {
  return (
    row !== firstRow &&
    !columns.fields.includes('stepDuration') &&
    columns.getCell(row, 'cueLabel') === '' &&
    columns.getCell(row, 'performer') === '' &&
    columns.getCell(row, 'length') !== ''
  );
}

function readWindow(reader: CellReader, rows: readonly Row[]): WindowFields {
  const lengthRows = rows.filter((row) => !hasStepTimeInLengthColumn(reader, row, rows[0]));
  const windowStartSec = reader.readTime(reader.getCell(rows[0], 'start'), WINDOW_START_RANGE, null);
  let windowLengthSec = reader.readDuration(
    readSingleCell(reader, lengthRows, 'length'),
    WINDOW_LENGTH_RANGE,
  );
  const endCell = reader.getCell(rows[0], 'end');
  const endSec = reader.readTime(endCell, WINDOW_END_RANGE, null);
  if (endSec === null) return { windowStartSec, windowLengthSec };
  if (windowStartSec === null) {
    reader.moveToNotes(endCell, 'has no start time to count from');
  } else if (windowLengthSec !== null) {
    if (windowStartSec + windowLengthSec !== endSec)
      reader.moveToNotes(endCell, 'disagrees with the start and length, which are used');
  } else if (isInRange(endSec - windowStartSec, WINDOW_LENGTH_RANGE)) {
    windowLengthSec = endSec - windowStartSec;
  } else {
    reader.moveToNotes(endCell, 'is not within an hour after the start, so the length is not timed');
  }
  return { windowStartSec, windowLengthSec };
}

function readLookCells(reader: CellReader, row: Row): [Cell, Cell] {
  const separateCells: [Cell, Cell] = [reader.getCell(row, 'fromLook'), reader.getCell(row, 'toLook')];
  const pairCell = reader.getCell(row, 'looks');
  if (pairCell.text === '') return separateCells;
  const pair = splitLooks(pairCell.text);
  if (pair && separateCells.every((cell) => cell.text === ''))
    return [
      { ...pairCell, text: pair.fromLook },
      { ...pairCell, text: pair.toLook },
    ];
  reader.moveToNotes(
    pairCell,
    pair ? 'is not used, because another column gives the looks' : 'is not two looks written as From → To',
  );
  return separateCells;
}

function readLooks(
  reader: CellReader,
  row: Row,
  performer: string,
): Pick<ChangeNames, 'fromLook' | 'toLook'> {
  const cells = readLookCells(reader, row);
  if (performer === '') {
    for (const cell of cells.filter(({ text }) => text !== ''))
      reader.moveToNotes(cell, 'is a look without a performer');
    return { fromLook: '', toLook: '' };
  }
  const [fromLook, toLook] = cells.map((cell) => reader.readName(cell, 'look'));
  if (toLook === '' || !isSameText(fromLook, toLook)) return { fromLook, toLook };
  reader.moveToNotes(cells[1], 'is the same as the from-look');
  return { fromLook, toLook: '' };
}

function readDressers(reader: CellReader, rows: readonly Row[]): string[] {
  const names = listCells(reader, rows, 'dressers').flatMap((cell) => {
    const texts = isPlaceholder(cell.text)
      ? [cell.text]
      : splitDressers(cell.text, reader.columns.isAppExport);
    return texts.map((text) => reader.readName({ ...cell, text }, 'dresser'));
  });
  return uniqBy(names.filter(Boolean), normalizeName);
}

function readRowSteps(reader: CellReader, row: Row, firstRow: Row): NamedStep[] {
  const stepCell = reader.getCell(row, 'step');
  const isInLengthColumn = hasStepTimeInLengthColumn(reader, row, firstRow);
  const durationCell = reader.getCell(row, isInLengthColumn ? 'length' : 'stepDuration');
  if (stepCell.text === '') {
    if (durationCell.text !== '') reader.moveToNotes(durationCell, 'is a step time without a step');
    return [];
  }
  if (isInLengthColumn)
    reader.reportProblem(durationCell, 'This is read as the time of the step on this row.');
  const readStep = (description: Cell, duration: Cell): NamedStep => ({
    description: reader.readLabel(description, MAX_LENGTH.stepDescription),
    durationSec: reader.readDuration(duration, STEP_DURATION_RANGE),
    by: reader.getCell(row, 'stepOwner').text,
    isWithPrevious: reader.getCell(row, 'withPrevious').text === 'yes',
  });
  if (reader.columns.isAppExport || durationCell.text !== '') return [readStep(stepCell, durationCell)];
  return splitSteps(stepCell.text).map(({ description, durationText }) =>
    readStep({ ...stepCell, text: description }, { ...stepCell, text: durationText }),
  );
}

function readSteps(reader: CellReader, rows: readonly Row[]): NamedStep[] {
  const getStepNumber = (row: Row): number => Number.parseFloat(reader.columns.getCell(row, 'stepNumber'));
  const orderedRows = rows.every((row) => getStepNumber(row) >= 0)
    ? sortBy(rows, [getStepNumber, 'number'])
    : rows;
  const steps = orderedRows.flatMap((row) => readRowSteps(reader, row, rows[0]));
  if (steps.length > MAX_STEP_COUNT) {
    reader.reportProblem(
      reader.getCell(rows[0], 'step'),
      `${LIMIT_MESSAGES.stepCount} This one has ${steps.length}.`,
      true,
    );
  }
  return steps;
}

function readCueLabel(reader: CellReader, row: Row): string {
  const cell = reader.getCell(row, 'cueLabel');
  if (cell.text !== '') return reader.readLabel(cell, MAX_LENGTH.cueLabel);
  const label = `Row ${row.number}`;
  reader.reportProblem(cell, `There is no cue, so this change is called “${label}”.`);
  return label;
}

/** Must run after every other field is read, since rejected values are part of the notes. */
function readNotes(reader: CellReader, rows: readonly Row[]): string {
  const lines = new Set([
    ...listCells(reader, rows, 'notes').map((cell) => cell.text),
    ...listCells(reader, rows, 'unmapped').map((cell) => `${cell.heading}: ${cell.text}`),
    ...reader.notes,
  ]);
  const notes = [...lines].join('\n');
  if (notes.length > MAX_LENGTH.notes) {
    const message = `The notes would be ${formatCount(notes.length, 'character')}, and hold at most ${formatCount(MAX_LENGTH.notes, 'character')}. Leave a column out.`;
    reader.reportProblem({ rowNumber: rows[0].number, heading: 'Notes' }, message, true);
  }
  return notes;
}

/** Reads one change from `rows`, the first of which identifies it. */
export function readChange(reader: CellReader, rows: readonly Row[]): ProposedChange {
  const cueLabel = readCueLabel(reader, rows[0]);
  const windowFields = readWindow(reader, rows);
  const performer = reader.readName(reader.getCell(rows[0], 'performer'), 'performer');
  const looks = readLooks(reader, rows[0], performer);
  const station = reader.readName(readSingleCell(reader, rows, 'station'), 'station');
  const dressers = readDressers(reader, rows);
  const steps = readSteps(reader, rows);
  const notes = readNotes(reader, rows);
  return {
    rowNumber: rows[0].number,
    cueLabel,
    ...windowFields,
    performer,
    ...looks,
    station,
    dressers: dressers.filter((name) => !/^self$/i.test(name)),
    isSelfChange: dressers.some((name) => /^self$/i.test(name)),
    exitArea: reader.readName(reader.getCell(rows[0], 'exitArea'), 'area'),
    entranceArea: reader.readName(reader.getCell(rows[0], 'entranceArea'), 'area'),
    steps,
    notes,
  };
}
