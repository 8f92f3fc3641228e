import { parseClock } from '../../format/showClock';
import { SECONDS_PER_DAY } from './times/timeOfDay';

/** Seconds per unit for a number that has no unit of its own. Null rejects such numbers. */
export type BareNumberUnit = 1 | 60 | null;

const NUMBER = String.raw`(\d+(?:\.\d+)?|\.\d+)`;
const BARE_NUMBER_PATTERN = new RegExp(String.raw`^${NUMBER}(e\+\d\d)?$`);
const UNITS_PATTERN = new RegExp(
  `^(?:${NUMBER}(?:hours?|hrs?|h))?(?:${NUMBER}(?:minutes?|mins?|m|'))?(?:${NUMBER}(seconds?|secs?|s|"|'')?)?$`,
);
const MAX_TIME_TEXT_LENGTH = 50;

const NUMBERS_BY_WORD: Record<string, number> = {
  a: 1,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
  sixty: 60,
  ninety: 90,
};
const NUMBER_WORD_PATTERN = new RegExp(`\\b(${Object.keys(NUMBERS_BY_WORD).join('|')})([ -]five)?(?= )`, 'g');

/** Rewrites "1 1/2", "1½", "ninety" and "a minute and a half" with decimal numbers. */
function replaceNumberWords(text: string): string {
  return text
    .replace(/[¼½¾]/g, ' $&')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/ (min\w*) and a half/, ' 1/2 $1')
    .replace(/and a half|^half( a)?/, '1/2')
    .replace(NUMBER_WORD_PATTERN, (_, word: string, five?: string) =>
      String(NUMBERS_BY_WORD[word] + (five ? 5 : 0)),
    )
    .replace(
      /(?:\b(\d+)[ -]+)?\b([13])[/⁄]([24])(?!\d)/,
      (_, whole = '0', numerator: string, denominator: string) =>
        String(Number(whole) + Number(numerator) / Number(denominator)),
    );
}

function normalizeTimeText(text: string): string {
  return (
    replaceNumberWords(text)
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
  const normalized = /^[\d:]+s?$/.test(text) ? text : normalizeTimeText(text);
  if (normalized.includes(':')) return parseColonTime(normalized);
  if (!BARE_NUMBER_PATTERN.test(normalized)) return parseUnits(normalized);
  return bareNumberUnit === null ? null : toWholeSeconds(Number(normalized) * bareNumberUnit);
}
