import { parseClock } from '../../format/showClock';

export const SECONDS_PER_DAY = 86_400;

/** Seconds per unit for a number that has no unit of its own. Null rejects such numbers. */
export type BareNumberUnit = 1 | 60 | null;

const NUMBER = String.raw`(\d+(?:\.\d+)?|\.\d+)`;
const BARE_NUMBER_PATTERN = new RegExp(`^${NUMBER}$`);
const UNITS_PATTERN = new RegExp(
  `^(?:${NUMBER}(?:hours?|hrs?|h))?(?:${NUMBER}(?:minutes?|mins?|m|'))?(?:${NUMBER}(seconds?|secs?|s|"|'')?)?$`,
);
const MAX_TIME_TEXT_LENGTH = 50;

function normalizeTimeText(text: string): string {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[’′‘]/g, "'")
      .replace(/[”″“]/g, '"')
      .trim()
      .replace(/^(~|≈|about|around|approx(imately|\.)?|ca?\.)\s*/, '')
      .replace(/([a-z])[.,]|\band\b/g, '$1')
      .replace(/(\d),(\d{1,2})(?!\d)/g, '$1.$2')
      // Whitespace between two digits is kept, so that "1 30" stays unreadable.
      .replace(/\s*([^\d\s])\s*/g, '$1')
  );
}

function toWholeSeconds(seconds: number): number | null {
  const rounded = Math.round(seconds);
  return Math.abs(seconds - rounded) < 1e-6 ? rounded : null;
}

function parseColonTime(text: string): number | null {
  const clockText = text
    .replace(/(minutes?|mins?|seconds?|secs?|s)$/, '')
    .replace(/\.0+$/, '')
    .replace(/^:/, '0:');
  const seconds = parseClock(clockText);
  // Excel writes a typed 45:10 to CSV as 45:10:00.
  if (seconds !== null && seconds >= SECONDS_PER_DAY && /:\d\d:00$/.test(clockText)) return seconds / 60;
  return seconds;
}

function parseUnits(text: string): number | null {
  const match = UNITS_PATTERN.exec(text);
  if (!match || text === '') return null;
  const [, hours = '0', minutes, lastNumber = '0', secondsUnit] = match;
  // A trailing number without a unit takes the next smaller one: "1h12", "2 minutes 30".
  if (secondsUnit === undefined && Number(lastNumber) >= 60) return null;
  const lastUnit = secondsUnit === undefined && minutes === undefined ? 60 : 1;
  return toWholeSeconds(Number(hours) * 3600 + Number(minutes ?? 0) * 60 + Number(lastNumber) * lastUnit);
}

/** Parses a time as people write it into whole seconds. Returns null if `text` is not one exact time. */
export function parseTimeText(text: string, bareNumberUnit: BareNumberUnit): number | null {
  if (text.length > MAX_TIME_TEXT_LENGTH) return null;
  const normalized = /^[\d:]+$/.test(text) ? text : normalizeTimeText(text);
  if (normalized.includes(':')) return parseColonTime(normalized);
  if (!BARE_NUMBER_PATTERN.test(normalized)) return parseUnits(normalized);
  return bareNumberUnit === null ? null : toWholeSeconds(Number(normalized) * bareNumberUnit);
}

export function hasTimeUnit(text: string): boolean {
  return parseTimeText(text, null) !== null && /[a-z'"]/.test(normalizeTimeText(text));
}
