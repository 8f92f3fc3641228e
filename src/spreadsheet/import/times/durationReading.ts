import { memoize } from 'es-toolkit/function';
import { difference } from 'es-toolkit/array';
import { median } from 'es-toolkit/math';
import { formatCount, joinParts } from '../../../format/text';
import { removeBrackets } from '../cellText';
import { findHeadingUnit } from '../columns/headingText';
import { quoteText, type ImportLog } from '../importLog';
import { extractTime, type ExtractedTime } from './annotatedTime';
import { parseClockCell } from './clockCell';

export type TimeParser = (text: string) => ExtractedTime | null;

/** `shifted` undoes a spreadsheet's reading of a typed m:ss as h:mm. `dotted` reads 1.30 as 1:30. */
type Reading = 'written' | 'shifted' | 'minutes' | 'dotted';

/** The durations that raise no question. */
export type PlausibleRange = { minSec: number; maxSec: number };

export const PLAUSIBLE_WINDOW: PlausibleRange = { minSec: 5, maxSec: 1200 };

/** A bare number below this is more likely minutes than seconds. */
const MAX_LIKELY_MINUTES = 10;

function parseNumberParts(text: string): { value: number; whole: number; decimals: string } | null {
  const match = /^~?(?=[.,]?\d)(\d*)(?:[.,](\d{1,2}))?[!?*]*$/.exec(removeBrackets(text));
  if (!match) return null;
  const [, whole, decimals = ''] = match;
  return { value: Number(`${whole}.${decimals}0`), whole: Number(whole), decimals };
}

export function createExactTime(seconds: number, text: string): ExtractedTime {
  return { minSec: seconds, maxSec: seconds, hasRemark: text.includes('(') };
}

function parseDuration(
  text: string,
  reading: Reading,
  heading: string,
  range: PlausibleRange,
): ExtractedTime | null {
  const clock = text.includes(':') ? parseClockCell(text) : null;
  if (clock) {
    const seconds = /h:mm(?!:)/i.test(heading) ? clock.hoursFirstSec : clock.writtenSec;
    const isShifted = reading === 'shifted' && seconds % 60 === 0 && seconds / 60 >= range.minSec;
    return createExactTime(isShifted ? seconds / 60 : seconds, text);
  }
  const number = reading === 'dotted' || reading === 'minutes' ? parseNumberParts(text) : null;
  if (number && reading === 'minutes') return createExactTime(Math.round(number.value * 60), text);
  if (number && (number.decimals !== '' || number.whole < MAX_LIKELY_MINUTES))
    return createExactTime(number.whole * 60 + Number(number.decimals.padEnd(2, '0')), text);
  return extractTime(text, findHeadingUnit(heading) ?? (reading === 'minutes' ? 60 : 1));
}

/** Lists the readings of a column of clock times, likeliest first. */
function listColonReadings(texts: readonly string[], range: PlausibleRange): Reading[] {
  const clocks = texts.flatMap((text) => (text.includes(':') ? (parseClockCell(text) ?? []) : []));
  const wholeMinuteClocks = clocks.filter(({ writtenSec }) => writtenSec % 60 === 0);
  const isConverted = wholeMinuteClocks.some((clock) => clock.hasThreeParts || clock.hasMeridiem);
  const maxSec = isConverted ? range.maxSec / 2 : range.maxSec;
  if (wholeMinuteClocks.length === clocks.length && median(clocks.map((clock) => clock.writtenSec)) > maxSec)
    return ['shifted', 'written'];
  if (wholeMinuteClocks.every(({ writtenSec }) => writtenSec <= range.maxSec)) return [];
  const areOthersShort = difference(clocks, wholeMinuteClocks).every(
    ({ writtenSec }) => writtenSec < range.maxSec / 4,
  );
  return isConverted && areOthersShort ? ['shifted', 'written'] : ['written', 'shifted'];
}

/** Lists the readings of a column of numbers that have no unit, likeliest first. */
function listNumberReadings(texts: readonly string[], heading: string, range: PlausibleRange): Reading[] {
  const unit = findHeadingUnit(heading);
  const numbers = texts.flatMap((text) => parseNumberParts(text) ?? []).filter(({ value }) => value > 0);
  if (unit === 1 || numbers.length === 0) return [];
  const fractions = numbers.filter(({ decimals }) => decimals !== '');
  const hundredths = fractions.map(({ decimals }) => Number(decimals.padEnd(2, '0')));
  const canBeDotted = hundredths.some((value) => value > 0) && hundredths.every((value) => value < 60);
  const isDecimal =
    hundredths.every((value) => value % 25 === 0) &&
    (unit === 60 || fractions.some(({ decimals }) => decimals.length === 1));
  const minuteReadings: Reading[] = canBeDotted ? ['dotted', 'minutes'] : ['minutes'];
  if (isDecimal) minuteReadings.reverse();
  if (unit === 60) return minuteReadings;

  const values = numbers.map(({ value }) => value);
  const hasImplausibleValue = values.some((value) => value < range.minSec);
  const isMostlySmall = median(values) < range.minSec * 2;
  if (hasImplausibleValue && (isMostlySmall || minuteReadings[0] === 'dotted'))
    return [...minuteReadings, 'written'];
  return hasImplausibleValue || isMostlySmall ? ['written', ...minuteReadings] : [];
}

export function describeDuration(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  return joinParts(
    [
      hours > 0 && formatCount(hours, 'hour'),
      minutes > 0 && formatCount(minutes, 'minute'),
      (seconds % 60 > 0 || seconds === 0) && formatCount(seconds % 60, 'second'),
    ],
    ' ',
  );
}

/** Decides how to read a column of durations, and asks if any of `texts` is implausible as written. */
export function chooseDurationParser(
  column: { id: string; heading: string; texts: readonly string[] },
  range: PlausibleRange,
  log: ImportLog,
): { parse: TimeParser; isShifted: boolean } {
  const { id, heading, texts } = column;
  const colonReadings = listColonReadings(texts, range);
  const readings = colonReadings.length > 0 ? colonReadings : listNumberReadings(texts, heading, range);
  const getSeconds = (text: string, reading: Reading): number | undefined =>
    parseDuration(text, reading, heading, range)?.minSec;
  const countValues = (text: string): number =>
    new Set(readings.map((reading) => getSeconds(text, reading))).size;
  const example =
    readings.length > 1
      ? (texts.find((text) => countValues(text) === readings.length) ??
        texts.find((text) => countValues(text) > 1))
      : undefined;
  let reading = readings.at(0) ?? 'written';
  if (example !== undefined) {
    const options = readings.map((value) => {
      const seconds = getSeconds(example, value);
      return { value, label: seconds === undefined ? `${example} seconds` : describeDuration(seconds) };
    });
    const text = `In the column ${quoteText(heading)}, how long is ${quoteText(example)}?`;
    reading = log.askQuestion({ id, text, options, answer: reading });
  }
  const parse = memoize((text: string) => parseDuration(text, reading, heading, range));
  return { parse, isShifted: reading === 'shifted' };
}
