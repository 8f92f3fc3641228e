import { median } from 'es-toolkit/math';
import { formatClockWithHours } from '../../format/showClock';
import { findHeadingUnit } from '../import/columns/headingText';
import { extractTime } from '../import/times/annotatedTime';
import { parseTimeOfDay } from '../import/times/timeOfDay';
import { parseTimeText } from '../import/timeText';
import { isMostly } from './chartCells';
import { findChartTerm } from './headingTerms';

/** A typical scene is shorter than this many minutes, and longer than this many seconds. */
const MAX_TYPICAL_MINUTES = 30;
const SECONDS_PER_HOUR = 3600;
/** Fewer ascending values than this can be lengths by chance. */
const MIN_CLOCK_VALUE_COUNT = 5;
/** Read as minutes:seconds, the times of day 7:30 and 7:34 are only 4 s apart. */
const MAX_TIME_OF_DAY_GAP_SEC = 10;
const MIN_SONG_SEC = 100;

type SceneLengths = { lengthsSec: (number | null)[]; problems: string[] };

function isBareNumber(text: string): boolean {
  return /^\d+([.,]\d+)?$/.test(text);
}

/** True for a column like 2.25, 1.4, 3.05, where the digits after the point can all be seconds. */
function hasDottedSeconds(numbers: readonly string[]): boolean {
  return (
    numbers.some((text) => /\.\d\d$/.test(text)) && numbers.every((text) => /^\d+(\.[0-5]\d?)?$/.test(text))
  );
}

function parseBareNumbers(texts: readonly string[], heading: string): SceneLengths {
  const numbers = texts.filter(isBareNumber);
  const headingUnit = findHeadingUnit(heading);
  const isMinutes = median(numbers.map(parseFloat)) <= MAX_TYPICAL_MINUTES;
  const isDotted = headingUnit === null && isMinutes && hasDottedSeconds(numbers);
  const lengthsSec = texts.map((text) => {
    if (!isBareNumber(text)) return extractTime(text, null)?.minSec ?? null;
    const value = Number(text.replace(',', '.'));
    if (isDotted) return parseTimeText(value.toFixed(2).replace('.', ':'), null);
    return Math.round(value * (headingUnit ?? (isMinutes ? 60 : 1)));
  });
  if (numbers.length === 0 || headingUnit !== null) return { lengthsSec, problems: [] };
  const unitName = isMinutes ? 'minutes' : 'seconds';
  return {
    lengthsSec,
    problems: [
      `Lengths such as “${numbers[0]}” are read as ${isDotted ? 'minutes.seconds' : unitName}. If that is wrong, type them as minutes:seconds.`,
    ],
  };
}

/** True when a column headed just "Time" holds when each scene starts. */
function isClock(valuesSec: readonly number[], heading: string): boolean {
  const gapsSec = valuesSec.slice(1).map((value, index) => value - valuesSec[index]);
  if (!/^tim(e|ing)s?$/i.test(heading) || !gapsSec.every((gapSec) => gapSec > 0)) return false;
  return (
    valuesSec[0] === 0 ||
    valuesSec.length >= MIN_CLOCK_VALUE_COUNT ||
    median(gapsSec) <= MAX_TIME_OF_DAY_GAP_SEC
  );
}

/** Only a clock that starts at zero is used. Times of day are too coarse for a window. */
function subtractStarts(startsSec: readonly (number | null)[], heading: string): SceneLengths {
  const isShowClock = startsSec[0] === 0;
  return {
    lengthsSec: startsSec.map((startSec, index) => {
      const endSec = startsSec[index + 1] ?? null;
      return isShowClock && startSec !== null && endSec !== null && endSec >= startSec
        ? endSec - startSec
        : null;
    }),
    problems: isShowClock
      ? []
      : [`“${heading}” is not used: it holds neither lengths nor a clock that starts at 0:00.`],
  };
}

/** Reads one length for each of `cells`. They may also be start times on the show clock. */
export function readSceneLengths(cells: readonly string[], heading: string): SceneLengths {
  // No show starts in the small hours: LibreOffice shows a typed 2:25 as 02:25:00 AM.
  const isShownAsTimeOfDay = isMostly(cells, (cell) => /^(12|0?[1-7]):\d\d:00 AM$/.test(cell));
  const texts = cells.map((cell) => {
    const seconds = isShownAsTimeOfDay && cell.endsWith('M') ? parseTimeOfDay(cell) : null;
    return seconds === null ? cell : formatClockWithHours(seconds);
  });
  const parsed = parseBareNumbers(texts, heading);
  const knownSec = parsed.lengthsSec.filter((lengthSec) => lengthSec !== null);
  const hasTimeOfDay = texts.some((text) => /\d ?[ap]\.?m\b/i.test(text));
  if (findChartTerm(heading) === 'start' || hasTimeOfDay || isClock(knownSec, heading))
    return subtractStarts(parsed.lengthsSec, heading);
  // A spreadsheet stores a typed 2:25 as 2:25:00.
  const isScaledToHours =
    median(knownSec) >= SECONDS_PER_HOUR && knownSec.every((seconds) => seconds % 60 === 0);
  if (!isScaledToHours) return parsed;
  return {
    ...parsed,
    lengthsSec: parsed.lengthsSec.map((seconds, index) =>
      seconds !== null && /^([01]?\d|2[0-3]):\d\d:00$/.test(texts[index]) ? seconds / 60 : seconds,
    ),
  };
}

/** True if most of `cells` are as long as a song, which few windows are. */
export function hasSongLengths(cells: readonly string[]): boolean {
  return isMostly(cells, (cell) => (extractTime(cell, null)?.minSec ?? 0) >= MIN_SONG_SEC);
}
