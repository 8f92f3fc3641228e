import { uniq } from 'es-toolkit/array';
import { median } from 'es-toolkit/math';
import type { ClockCell } from './clockCell';
import { PLAUSIBLE_WINDOW } from './durationReading';
import { getSecondsAfter, SECONDS_PER_DAY } from './timeOfDay';

const HOUR_SEC = 3600;
export const MAX_SHOW_SEC = 5 * HOUR_SEC;
export const EARLIEST_CURTAIN_SEC = 9 * HOUR_SEC;
const MATINEE_SEC = 13 * HOUR_SEC;
const EVENING_SEC = 18 * HOUR_SEC;
const MIN_MEDIAN_WINDOW_SEC = 8;

/** `shifted` undoes a spreadsheet's reading of a typed m:ss as h:mm. `hours` reads two parts as h:mm. */
export type ClockReading = 'written' | 'shifted' | 'hours' | 'timeOfDay';

export type ClockEvidence = {
  /** Every exit and entrance, in row order. Not empty. */
  cells: readonly ClockCell[];
  /** The lengths that follow from the times as written. */
  windowsSec: readonly number[];
  /** True if the spreadsheet is known to have converted the times of another column. */
  isSheetShifted: boolean;
};

/** True if `cells` could be the times of day of one performance, which may pass midnight. */
function isWithinOneShow(cells: readonly ClockCell[]): boolean {
  const times = cells.map((cell) => cell.hoursFirstSec);
  if (Math.max(...times) >= SECONDS_PER_DAY) return false;
  const isLateShow =
    times[0] >= EVENING_SEC && times.every((time) => getSecondsAfter(times[0], time) <= MAX_SHOW_SEC);
  return isLateShow || Math.max(...times) - Math.min(...times) <= MAX_SHOW_SEC;
}

/** For times such as 19:42, which are minutes and seconds unless that is implausible. */
function listTwoPartReadings({ cells, windowsSec }: ClockEvidence): ClockReading[] {
  if (!isWithinOneShow(cells)) return ['written'];
  const times = uniq(cells.map((cell) => cell.hoursFirstSec));
  const firstSec = Math.min(...times);
  if (Math.min(...windowsSec) < PLAUSIBLE_WINDOW.minSec || median(windowsSec) < MIN_MEDIAN_WINDOW_SEC)
    return firstSec < HOUR_SEC ? ['hours', 'written'] : ['timeOfDay', 'hours', 'written'];
  if (firstSec < MATINEE_SEC || times.length < 2) return ['written'];
  // As minutes and seconds, every change of the show would start within five minutes.
  const isEvening = firstSec >= EVENING_SEC && times.length > 2 && windowsSec.length === 0;
  const isRounded = cells.every((cell) => cell.writtenSec % 5 === 0);
  return isEvening && !isRounded ? ['timeOfDay', 'written'] : ['written', 'timeOfDay'];
}

/** For times such as 7:42 PM and 12:10:00, which is also what a spreadsheet makes of a typed m:ss. */
function listHourReadings({ cells, windowsSec, isSheetShifted }: ClockEvidence): ClockReading[] {
  const hasMeridiem = cells.some((cell) => cell.hasMeridiem);
  const isWholeMinutes = cells.every((cell) => cell.hoursFirstSec % 60 === 0);
  const isMachineFormatted = isWholeMinutes && cells.every((cell) => cell.hasThreeParts);
  const firstSec = (cells.find((cell) => cell.hasMeridiem) ?? cells[0]).hoursFirstSec;
  const isTimeOfDay = hasMeridiem
    ? firstSec >= EARLIEST_CURTAIN_SEC && (isWithinOneShow(cells) || !isMachineFormatted)
    : firstSec > MAX_SHOW_SEC && isWithinOneShow(cells);
  const unshifted = isTimeOfDay ? 'timeOfDay' : 'written';
  if (!isWholeMinutes) return [unshifted];

  const isEvening = isTimeOfDay && firstSec >= EVENING_SEC;
  const isTooLate =
    !isTimeOfDay &&
    cells.some(
      ({ writtenSec }) => writtenSec > MAX_SHOW_SEC && (isMachineFormatted || writtenSec < SECONDS_PER_DAY),
    );
  const hasLongWindows = median(windowsSec) > PLAUSIBLE_WINDOW.maxSec;
  const followsSheet =
    isSheetShifted && (isMachineFormatted ? !isEvening : hasMeridiem && firstSec < MATINEE_SEC);
  if (isTooLate || followsSheet || (isMachineFormatted && hasLongWindows)) return ['shifted', unshifted];
  if (isTimeOfDay && hasMeridiem && !isMachineFormatted && firstSec >= MATINEE_SEC) return ['timeOfDay'];
  return isTimeOfDay || hasMeridiem ? [unshifted, 'shifted'] : ['written'];
}

/** Lists the plausible readings of the exit and entrance columns, likeliest first. */
export function listClockReadings(evidence: ClockEvidence): ClockReading[] {
  // A time of 24 hours or more has only one reading, so it is no evidence of the form of the others.
  const cells = evidence.cells.filter((cell) => cell.writtenSec < SECONDS_PER_DAY);
  if (cells.length === 0) return ['written'];
  const hasHours =
    cells.some((cell) => cell.hasMeridiem) ||
    cells.filter((cell) => cell.hasThreeParts).length * 2 >= cells.length;
  return hasHours ? listHourReadings(evidence) : listTwoPartReadings(evidence);
}
