import { removeBrackets } from '../cellText';
import { parseTimeText, type BareNumberUnit } from '../timeText';

const MAX_ANNOTATED_LENGTH = 120;
const NUMBER = String.raw`(?:(?:\d+ )?[13]/[24]|\d*[¼½¾]|\d{1,3}(?:[.,]\d+)?)`;
const MINUTES = `(?:minutes?|mins?|m|['’′])`;
const SECONDS = `(?:seconds?|secs?|s|["”″])`;

/** Matches a time that has a unit or a colon, such as "8s", "1 min 30" or "0:45". */
export const TIME_PATTERN_SOURCE = String.raw`(?:\d*(?::\d\d){1,2}(?: ?(?:${MINUTES}|${SECONDS}))?|${NUMBER} ?(?:${MINUTES}(?:(?:,| and)? ?\d+ ?${SECONDS}| ?\d+)?|${SECONDS}))(?![a-z\d])`;

const TIME_PATTERN = new RegExp(TIME_PATTERN_SOURCE, 'gi');
const RANGE_PATTERN = /^~?([\d:.]+) ?([a-z'"]*?) ?(?:[-–—]|to|or) ?([\d:.]+) ?([a-z'"]*)\.?$/i;
/** A page beside a time says the same in other words, as in "45 sec / 1 page". */
const PAGE_PATTERN = /\b(p|pg|page)\.? ?\d+|[/,=] ?\d+ pages?|\d+ pages? ?[/,=]/i;
/** Text that changes the value of the time beside it. */
const QUALIFIER_PATTERN = /^[-−]|[<>≤≥]|\b(under|over|less|more|plus|minus|each|per|half|[ap]m|x ?\d)\b/i;

/** `minSec` and `maxSec` differ for a range such as "30-45s". `hasRemark` is true if the text says more. */
export type ExtractedTime = { minSec: number; maxSec: number; hasRemark: boolean };

function extractRange(text: string, unit: BareNumberUnit): ExtractedTime | null {
  const match = RANGE_PATTERN.exec(text);
  if (!match) return null;
  const [, minNumber, minUnit, maxNumber, maxUnit] = match;
  const minSec = parseTimeText(minNumber + (minUnit || maxUnit), unit);
  const maxSec = parseTimeText(maxNumber + maxUnit, unit);
  return minSec !== null && maxSec !== null && minSec < maxSec ? { minSec, maxSec, hasRemark: true } : null;
}

/** A stopwatch reading such as 7.5 s lies between two whole seconds. */
function extractFractionalSeconds(text: string, unit: BareNumberUnit): ExtractedTime | null {
  const match = /^(\d+\.\d+) ?(s|secs?|seconds)?$/i.exec(text);
  if (!match || (!match[2] && unit !== 1)) return null;
  return { minSec: Math.floor(Number(match[1])), maxSec: Math.ceil(Number(match[1])), hasRemark: true };
}

/** Parses the only time in `text`, provided that the rest is a remark with no number. */
function parseOnlyTime(text: string): number | null {
  const times = text.match(TIME_PATTERN) ?? [];
  const remark = text.replace(TIME_PATTERN, ' ').replace(PAGE_PATTERN, ' ');
  return times.length === 1 && !/\d/.test(remark) && !QUALIFIER_PATTERN.test(remark)
    ? parseTimeText(times[0], null)
    : null;
}

/** Finds the time in a cell that may also hold a remark: "0:45 (QC)", "only 20 sec!!", "2 pages (90s)". */
export function extractTime(text: string, unit: BareNumberUnit): ExtractedTime | null {
  const exactSec = parseTimeText(text, unit);
  if (exactSec !== null) return { minSec: exactSec, maxSec: exactSec, hasRemark: false };
  if (text.length > MAX_ANNOTATED_LENGTH) return null;
  const mainText = removeBrackets(text)
    .replace(/[!?*+]+|-?ish\b|\b(approx|max|tight|only|qc|quick|fast)\b\.?/gi, ' ')
    .trim();
  const range = extractRange(mainText, unit) ?? extractFractionalSeconds(mainText, unit);
  if (range) return range;
  const seconds =
    parseTimeText(mainText.replace(/( [-–—]|,)\D*$/, ''), unit) ??
    parseOnlyTime(mainText) ??
    parseTimeText(/\(([^()]*)\)/.exec(text)?.[1] ?? '', null);
  return seconds === null ? null : { minSec: seconds, maxSec: seconds, hasRemark: true };
}
