import type { CellValue } from 'hucre/xlsx';
import { formatClock, formatClockWithHours } from '../../../format/showClock';
import { formatTimeOfDay, SECONDS_PER_DAY } from '../times/timeOfDay';

/** The dates that a serial number of 0 becomes: in Excel's 1904 system, in its 1900 system, and in ODS. */
const EPOCHS_MS = [Date.UTC(1904, 0, 1), Date.UTC(1899, 11, 31), Date.UTC(1899, 11, 30)];
/** A typed 599:59, the latest window start, is stored as just under 25 days. Larger values are dates. */
const MAX_DURATION_SEC = 42 * SECONDS_PER_DAY;
const ISO_DURATION_PATTERN = /^PT(\d+)H(\d+)M([\d.]+)S$/;

/** Removes quoted text, escaped characters and locale codes from a number format. */
function stripLiterals(numberFormat: string): string {
  return numberFormat.replace(/"[^"]*"|\\.|\[\$[^\]]*\]/g, '');
}

/** Formats a time as the sheet shows it. What the user meant by it is decided for its whole column. */
function formatTime(storedSec: number, numberFormat: string): string {
  const codes = stripLiterals(numberFormat);
  const hasSeconds = codes === '' || /s/i.test(codes) || storedSec % 60 !== 0;
  if (/AM\/PM/i.test(codes) && storedSec < SECONDS_PER_DAY) return formatTimeOfDay(storedSec, hasSeconds);
  if (codes !== '' && !/h/i.test(codes)) return formatClock(storedSec);
  const clockText = formatClockWithHours(storedSec);
  return hasSeconds ? clockText : clockText.replace(/:00$/, '');
}

function formatDate(date: Date, numberFormat: string): string {
  if (Number.isNaN(date.getTime())) return '#NUM!';
  const durationSec = EPOCHS_MS.map((epochMs) => Math.round((date.getTime() - epochMs) / 1000)).find(
    (seconds) => seconds >= 0 && seconds < MAX_DURATION_SEC,
  );
  if (durationSec !== undefined) return formatTime(durationSec, numberFormat);
  const timeOfDaySec = date.getUTCHours() * 3600 + date.getUTCMinutes() * 60 + date.getUTCSeconds();
  if (timeOfDaySec > 0) return formatTimeOfDay(timeOfDaySec);
  // A spreadsheet turns a typed scene number such as 1/2 into a date, and formats it without the year.
  const codes = stripLiterals(numberFormat);
  const parts = [date.getUTCMonth() + 1, date.getUTCDate()];
  if (/d.*m/i.test(codes)) parts.reverse();
  return [...parts, ...(/y/i.test(codes) ? [date.getUTCFullYear()] : [])].join('/');
}

function formatNumber(value: number, numberFormat: string): string {
  // Excel keeps 15 significant digits; more are floating-point error from a formula.
  const plainText = String(Number(value.toPrecision(15)));
  const match = /^(?:"([^"]*)")?(0{1,15})(?:\.(0{1,15}))?(?:\\? ?"([^"]*)")?$/.exec(numberFormat);
  if (!match) return plainText;
  // Padding and literal text are significant: cue 112.10 is not 112.1, and 2 "min" is not 2 seconds.
  const [, prefix = '', integerZeros, decimalZeros = '', suffix = ''] = match;
  const paddedText = value.toFixed(decimalZeros.length).padStart(integerZeros.length, '0');
  return prefix + (Number(paddedText) === value ? paddedText : plainText) + suffix;
}

/** Converts a stored value into the text that the user typed or sees. `numberFormat` is empty if unknown. */
export function formatCellValue(value: CellValue, numberFormat: string): string {
  if (value instanceof Date) return formatDate(value, numberFormat);
  if (typeof value === 'number') return formatNumber(value, numberFormat);
  const text = String(value ?? '');
  if (numberFormat === '@') return text;
  // ODS stores a time as an ISO 8601 duration.
  const [, hours, minutes, seconds] = ISO_DURATION_PATTERN.exec(text)?.map(Number) ?? [];
  return hours === undefined
    ? text
    : formatTime(Math.round(hours * 3600 + minutes * 60 + seconds), numberFormat);
}
