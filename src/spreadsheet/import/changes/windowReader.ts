import { isInRange, WINDOW_LENGTH_RANGE, WINDOW_START_RANGE } from '../../../production/limits';
import type { ChangeFields } from '../../../production/schema';
import { isExportedRow } from '../columns/columns';
import { hasStepTimeInLengthColumn } from '../rows/rowGroups';
import { splitClockRange } from '../times/clockCell';
import { describeDuration, PLAUSIBLE_WINDOW } from '../times/durationReading';
import type { CellReader } from './cellReader';
import type { TimeParsers } from './timeParsers';

export type WindowFields = Pick<ChangeFields, 'windowStartSec' | 'windowLengthSec'>;

const WINDOW_END_RANGE = {
  ...WINDOW_START_RANGE,
  maxSec: WINDOW_START_RANGE.maxSec + WINDOW_LENGTH_RANGE.maxSec,
};

/** Any two of exit, length and entrance give the window. */
function readWindowTimes(reader: CellReader, parsers: TimeParsers): WindowFields {
  const lengthRows = reader.group.rows.filter(
    (row, index) => index === 0 || !hasStepTimeInLengthColumn(row, reader.context.columns),
  );
  const lengthCell = reader.getSingleCell('length', lengthRows);
  const startCell = reader.getCell('start');
  const [startText, rangeEndText] = splitClockRange(startCell.text);
  const endCell = rangeEndText === '' ? reader.getCell('end') : { ...startCell, text: rangeEndText };
  const startSec = reader.readTime({ ...startCell, text: startText }, parsers.clock, WINDOW_START_RANGE);
  const lengthSec = reader.readTime(lengthCell, parsers.length, WINDOW_LENGTH_RANGE);
  const endSec = reader.readTime(endCell, parsers.clock, WINDOW_END_RANGE);
  const window = { windowStartSec: startSec, windowLengthSec: lengthSec };
  if (endSec === null) return window;

  if (startSec === null) {
    if (lengthSec !== null && isInRange(endSec - lengthSec, WINDOW_START_RANGE))
      return { ...window, windowStartSec: endSec - lengthSec };
    reader.moveToNotes(endCell, 'has no start time to count from');
    return window;
  }
  const spanSec = endSec - startSec;
  if (!isInRange(spanSec, WINDOW_LENGTH_RANGE)) {
    reader.moveToNotes(endCell, 'is not within an hour after the exit, so it gives no length');
    return window;
  }
  if (lengthSec !== null && lengthSec !== spanSec)
    reader.moveToNotes(
      lengthSec < spanSec ? endCell : lengthCell,
      'disagrees with the other times on its row, which give the shorter window',
    );
  return { ...window, windowLengthSec: Math.min(spanSec, lengthSec ?? spanSec) };
}

export function readWindow(reader: CellReader, parsers: TimeParsers): WindowFields {
  const window = readWindowTimes(reader, parsers);
  const { windowLengthSec } = window;
  if (
    windowLengthSec !== null &&
    windowLengthSec < PLAUSIBLE_WINDOW.minSec &&
    !isExportedRow(reader.group.rows[0], reader.context.columns)
  )
    reader.reportProblem(
      reader.getCell('length'),
      `This window is only ${describeDuration(windowLengthSec)} long.`,
    );
  return window;
}
