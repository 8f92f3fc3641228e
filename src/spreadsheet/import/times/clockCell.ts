import { parseClock } from '../../../format/showClock';
import { removeBrackets } from '../cellText';
import { parseTimeOfDay } from './timeOfDay';

const MAX_CLOCK_TEXT_LENGTH = 60;
const DATE_PREFIX_PATTERN = /^\d+[-/]\d+[-/]\d+[ T](?=\d+:)/;

/** A time written with colons or dots, before its column has decided what the parts mean. */
export type ClockCell = {
  /** The value as m:ss or h:mm:ss. With AM or PM, the seconds after midnight. */
  writtenSec: number;
  /** The value if the first part is hours. */
  hoursFirstSec: number;
  hasThreeParts: boolean;
  hasMeridiem: boolean;
};

export function parseClockCell(cellText: string): ClockCell | null {
  if (cellText.length > MAX_CLOCK_TEXT_LENGTH) return null;
  const text = removeBrackets(cellText)
    .replace(/^(~|@|c\.|about|approx\.?|at) ?|[?!*]+$/gi, '')
    .replace(DATE_PREFIX_PATTERN, '')
    .replace(/^([12]\d)h(?=\d\d$)/, '$1:');
  const hasMeridiem = /\d\s*[ap]\.?m\.?$|:\d\d ?[ap]$/i.test(text);
  const hasThreeParts = /\d[:.]\d\d[:.]\d\d/.test(text);
  const writtenSec = hasMeridiem
    ? parseTimeOfDay(text)
    : parseClock(text.includes(':') ? text : text.replaceAll('.', ':'));
  if (writtenSec === null) return null;
  const hoursFirstSec = hasMeridiem || hasThreeParts ? writtenSec : writtenSec * 60;
  return { writtenSec, hoursFirstSec, hasThreeParts, hasMeridiem };
}

/** Splits "10:00 – 10:45" into exit and entrance. For any other text the entrance is empty. */
export function splitClockRange(text: string): [string, string] {
  const parts = text
    .slice(0, MAX_CLOCK_TEXT_LENGTH)
    .split(/->|[-–—→/]| to /)
    .map((part) => part.trim());
  return parts.length === 2 && parts.every(parseClockCell) ? [parts[0], parts[1]] : [text, ''];
}
