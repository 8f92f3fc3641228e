import { findHeadingUnit } from '../columns/headingText';
import { quoteText, type ImportLog } from '../importLog';
import { extractTime } from './annotatedTime';
import {
  EARLIEST_CURTAIN_SEC,
  listClockReadings,
  MAX_SHOW_SEC,
  type ClockEvidence,
  type ClockReading,
} from './clockCandidates';
import { parseClockCell, type ClockCell } from './clockCell';
import { createExactTime, describeDuration, type TimeParser } from './durationReading';
import { getSecondsAfter, SECONDS_PER_DAY } from './timeOfDay';

export type ClockColumn = {
  heading: string;
  /** The exit and entrance of each change. Either can be empty. */
  textPairs: readonly (readonly [string, string])[];
  isSheetShifted: ClockEvidence['isSheetShifted'];
  /** Returns the time of day at which the show clock is zero, given the earliest time in the column. */
  getCurtainSec: (firstTimeSec: number) => number;
};

function getElapsedSec(cell: ClockCell, reading: ClockReading): number {
  if (reading === 'hours') return cell.hoursFirstSec;
  // Excel shows a typed 45:10 as 45:10:00, and a typed 10:30 in the same column as 10:30.
  const isShifted = reading === 'shifted' || cell.writtenSec >= SECONDS_PER_DAY;
  return isShifted && cell.hoursFirstSec % 60 === 0 ? cell.hoursFirstSec / 60 : cell.writtenSec;
}

/** Returns the time that the others follow. It is not the smallest in a show that passes noon or midnight. */
function findFirstTimeOfDay(cells: readonly ClockCell[]): number {
  return cells
    .map((cell) => cell.hoursFirstSec)
    .reduce((firstSec, timeSec) => (getSecondsAfter(timeSec, firstSec) <= MAX_SHOW_SEC ? timeSec : firstSec));
}

/** Decides how to read the exit and entrance columns, and asks if they are implausible as a show clock. */
export function chooseClockParser(column: ClockColumn, log: ImportLog): TimeParser {
  const { heading, textPairs } = column;
  const cellPairs = textPairs.map((pair) => pair.map(parseClockCell));
  const cells = cellPairs.flat().filter((cell) => cell !== null);
  const windowsSec = cellPairs.flatMap(([exit, entrance]) =>
    exit && entrance && entrance.writtenSec > exit.writtenSec ? entrance.writtenSec - exit.writtenSec : [],
  );
  let reading: ClockReading =
    /h:mm(?!:)/i.test(heading) && cells.every((cell) => cell.hoursFirstSec < EARLIEST_CURTAIN_SEC)
      ? 'hours'
      : 'written';
  if (reading === 'written' && cells.length > 0) {
    const readings = listClockReadings({ cells, windowsSec, isSheetShifted: column.isSheetShifted });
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
  const unit = findHeadingUnit(heading);
  const curtainSec = reading === 'timeOfDay' ? column.getCurtainSec(findFirstTimeOfDay(cells)) : null;
  return (text) => {
    const cell = unit !== null && !text.includes(':') ? null : parseClockCell(text);
    if (!cell) return curtainSec === null ? extractTime(text, unit) : null;
    return createExactTime(
      curtainSec === null ? getElapsedSec(cell, reading) : getSecondsAfter(curtainSec, cell.hoursFirstSec),
      text,
    );
  };
}
