import { uniq } from 'es-toolkit/array';
import { median } from 'es-toolkit/math';
import { findHeadingUnit } from '../headers';
import { quoteText, type ImportLog } from '../importLog';
import { extractTime } from './annotatedTime';
import { parseClockCell, type ClockCell } from './clockCell';
import { createExactTime, describeDuration, type TimeParser } from './durationReading';
import { getSecondsAfter, SECONDS_PER_DAY } from './timeOfDay';

const HOUR_SEC = 3600;
const MAX_SHOW_SEC = 5 * HOUR_SEC;
const EARLIEST_CURTAIN_SEC = 9 * HOUR_SEC;
const MATINEE_SEC = 13 * HOUR_SEC;
const EVENING_SEC = 18 * HOUR_SEC;
const MIN_MEDIAN_WINDOW_SEC = 8;
const MAX_MEDIAN_WINDOW_SEC = 1200;

/** `shifted` undoes a spreadsheet's reading of a typed m:ss as h:mm. `hours` reads two parts as h:mm. */
type Reading = 'written' | 'shifted' | 'hours' | 'timeOfDay';

export type ClockColumn = {
  heading: string;
  /** The exit and entrance of each change. Either can be empty. */
  textPairs: readonly (readonly [string, string])[];
  /** True if the spreadsheet is known to have converted the times of another column. */
  isSheetShifted: boolean;
  /** Returns the time of day at which the show clock is zero, given the earliest time in the column. */
  getCurtainSec: (firstTimeSec: number) => number;
};

function getElapsedSec(cell: ClockCell, reading: Reading): number {
  if (reading === 'hours') return cell.hoursFirstSec;
  // Excel shows a typed 45:10 as 45:10:00, and a typed 10:30 in the same column as 10:30.
  const isShifted = reading === 'shifted' || cell.writtenSec >= SECONDS_PER_DAY;
  return isShifted && cell.hoursFirstSec % 60 === 0 ? cell.hoursFirstSec / 60 : cell.writtenSec;
}

/** Lists the readings of `cells`, likeliest first. `medianWindowSec` is NaN if no change has both times. */
function listReadings(
  cells: readonly ClockCell[],
  medianWindowSec: number,
  isSheetShifted: boolean,
): Reading[] {
  const times = uniq(cells.map((cell) => cell.hoursFirstSec));
  const firstSec = Math.min(...times);
  const lastSec = Math.max(...times);
  const isWithinOneShow =
    lastSec < SECONDS_PER_DAY &&
    (lastSec - firstSec <= MAX_SHOW_SEC ||
      (times[0] >= EVENING_SEC && times.every((time) => getSecondsAfter(times[0], time) <= MAX_SHOW_SEC)));
  const convertedCells = cells.filter(
    (cell) => (cell.hasThreeParts || cell.hasMeridiem) && cell.writtenSec < SECONDS_PER_DAY,
  );

  if (
    convertedCells.length * 2 < cells.filter((cell) => cell.writtenSec < SECONDS_PER_DAY).length &&
    !cells.some((cell) => cell.hasMeridiem)
  ) {
    if (medianWindowSec < MIN_MEDIAN_WINDOW_SEC && isWithinOneShow)
      return firstSec < HOUR_SEC ? ['hours', 'written'] : ['timeOfDay', 'hours', 'written'];
    if (!isWithinOneShow || firstSec < MATINEE_SEC || times.length < 2) return ['written'];
    const isEvening =
      firstSec >= EVENING_SEC &&
      times.length > 2 &&
      Number.isNaN(medianWindowSec) &&
      times.some((time) => time % 300 !== 0);
    return isEvening ? ['timeOfDay', 'written'] : ['written', 'timeOfDay'];
  }

  const canBeShifted = convertedCells.length > 0 && times.every((time) => time % 60 === 0);
  const hasMeridiem = cells.some((cell) => cell.hasMeridiem);
  const hasLongWindows = medianWindowSec > MAX_MEDIAN_WINDOW_SEC && cells.every((cell) => cell.hasThreeParts);
  const isTimeOfDay = hasMeridiem
    ? convertedCells[0].writtenSec >= EARLIEST_CURTAIN_SEC &&
      (isWithinOneShow || !canBeShifted || !cells.every((cell) => cell.hasThreeParts))
    : isWithinOneShow && times[0] > MAX_SHOW_SEC;
  const likeliest = isTimeOfDay ? 'timeOfDay' : 'written';
  if (!canBeShifted) return [likeliest];
  if (
    isSheetShifted &&
    cells.every((cell) => cell.hasThreeParts) &&
    !(isTimeOfDay && firstSec >= EVENING_SEC)
  )
    return ['shifted', likeliest];
  if (hasLongWindows || (!isTimeOfDay && convertedCells.some((cell) => cell.writtenSec > MAX_SHOW_SEC)))
    return ['shifted', likeliest];
  if (cells.some((cell) => cell.writtenSec >= SECONDS_PER_DAY) && cells.every((cell) => cell.hasThreeParts))
    return ['shifted', likeliest];
  return isTimeOfDay || hasMeridiem ? [likeliest, 'shifted'] : ['written'];
}

/** Decides how to read the exit and entrance columns, and asks if they are implausible as a show clock. */
export function chooseClockParser(column: ClockColumn, log: ImportLog): TimeParser {
  const { heading, textPairs } = column;
  const cellPairs = textPairs.map((pair) => pair.map(parseClockCell));
  const cells = cellPairs.flat().filter((cell) => cell !== null);
  const windows = cellPairs.flatMap(([exit, entrance]) =>
    exit && entrance && entrance.writtenSec > exit.writtenSec ? entrance.writtenSec - exit.writtenSec : [],
  );
  let reading: Reading =
    /h:mm(?!:)/i.test(heading) && cells.every((cell) => cell.hoursFirstSec < EARLIEST_CURTAIN_SEC)
      ? 'hours'
      : 'written';
  if (reading === 'written' && cells.length > 0) {
    const readings = listReadings(cells, median(windows), column.isSheetShifted);
    const options = readings.map((value) => ({
      value,
      label:
        value === 'timeOfDay'
          ? 'A time of day'
          : `${describeDuration(getElapsedSec(cells[0], value))} into the show`,
    }));
    const text = `In the column ${quoteText(heading)}, what is ${quoteText(textPairs.flat().find(parseClockCell) ?? '')}?`;
    reading =
      readings.length > 1
        ? log.askQuestion({ id: 'clock', text, options, answer: readings[0] })
        : readings[0];
  }
  const curtainSec = reading === 'timeOfDay' ? column.getCurtainSec(findFirstTimeOfDay(cells)) : null;
  return (text) => {
    const cell = parseClockCell(text);
    if (!cell) return curtainSec === null ? extractTime(text, findHeadingUnit(heading)) : null;
    return createExactTime(
      curtainSec === null ? getElapsedSec(cell, reading) : getSecondsAfter(curtainSec, cell.hoursFirstSec),
      text,
    );
  };
}

/** Returns the time that the others follow. It is not the smallest in a show that passes noon or midnight. */
function findFirstTimeOfDay(cells: readonly ClockCell[]): number {
  return cells
    .map((cell) => cell.hoursFirstSec)
    .reduce((firstSec, timeSec) => (getSecondsAfter(timeSec, firstSec) <= MAX_SHOW_SEC ? timeSec : firstSec));
}
