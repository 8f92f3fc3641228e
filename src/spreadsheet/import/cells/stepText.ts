import { splitOutsideBrackets } from '../cellText';
import { TIME_PATTERN_SOURCE } from '../times/annotatedTime';

/** Bounds the backtracking of the patterns. Fifty valid steps are shorter. */
const MAX_STEP_LIST_LENGTH = 8000;

const TIME = String.raw`(?:(?:~|about |approx\.? ?|c\. ?)?(?:\d+[-–])?${TIME_PATTERN_SOURCE})`;
const TIME_PATTERN = new RegExp(String.raw`(?<![\w:]|\d[./])${TIME}`, 'gi');
const LINE_SEPARATOR_PATTERN = /[;\n|•]|\s(?=\d{1,2}[.)]\s)/g;
const TIMED_ITEM_SEPARATOR_PATTERN = /,(?!\d)|(?<!\d),|\s(?:\/|-?>|→|then)\s/gi;
/** "Wig off then hat on" is one step, unless each half has a time. */
const ITEM_SEPARATOR_PATTERN = /,/g;
const LIST_MARKER_PATTERN =
  /^(?:(?:step )?\(?\d{1,2}(?:[.):](?!\d)| - )|\(?[a-z]\)|[a-h]\. |[-–—*·▪◦☐](?!\d))\s*/i;
const CONJUNCTION_PATTERN = /^(?:[\s,.&+/>→–—-]|and\s|then\s)+/i;

/** Each pattern has the named groups `time` and `text`, and optionally `remark`. */
const TIMED_STEP_PATTERNS = [
  String.raw`^(?<text>.+?)[([]\s*(?<time>${TIME})\.?\s*(?:[,;/–-]\s*(?<remark>[^()]+))?[)\]][.!]*$`,
  String.raw`^(?<text>.+?)\((?<remark>[^()]+?)[,;:/ –-]+(?<time>${TIME})\)\.?$`,
  String.raw`^(?<text>.+?)(?:[\s,:=@…–—-]|\.\.)[([]?(?<time>${TIME})[)\]]?[.!?]*(?:\s*(?:\(|[–—-] )(?<remark>[^()\d]+)\)?)?$`,
  String.raw`^[([]?(?<time>${TIME})[)\]]?[\s:–—-]+(?<text>.+)$`,
].map((source) => new RegExp(source, 'i'));
/** In '3" heels' and "60s wig" the number describes the garment. */
const MEASUREMENT_PATTERN = /^\d+ ?['"’”] [a-z]/i;
const LEADING_ATTRIBUTE_PATTERN = /^(\d+ ?['"’”]|[2-9]0s) [a-z]/i;
const BARE_NUMBER_PATTERN = /^(.+?)[\s([:=–—-]+(\d{1,3})[)\]]?$/;

const MAX_TOTAL_LABEL_LENGTH = 80;
const TOTAL_PREFIX = String.raw`(grand|sub|change|steps?|running|qc?\W*\d*|act \w+) ?-?`;
const TOTAL_WORD =
  'totals?|tot|ttl|sum|σ|altogether|in all|all steps|combined|overall|buffer|spare|slack|margin|remaining|left over|over by|overrun|time (left|spare|to spare|remaining|available|needed|taken)';
const TOTAL_SUFFIX = String.raw` (for |of )?(the )?(time|secs?|seconds|changes?|dressing|steps?|duration|needed|act \w+|qc? ?\d+)`;
const TOTAL_LABEL_PATTERN = new RegExp(
  String.raw`^\W*(sub-?)?total (for|of) |\btotal\W*$|^\W*(${TOTAL_PREFIX})?(${TOTAL_WORD})(${TOTAL_SUFFIX})*[\W\d]*(s|secs?|seconds)?\W*$`,
  'i',
);

export type StepText = { description: string; durationText: string };

export function countTimes(text: string): number {
  return /\d/.test(text) ? (text.slice(0, MAX_STEP_LIST_LENGTH).match(TIME_PATTERN)?.length ?? 0) : 0;
}

/** True for "Pins (4)", where the number could be seconds. */
export function hasTrailingNumber(text: string): boolean {
  return /[([:=–-] ?\d[\d.:]{0,8}[)\]]?$/.test(text);
}

/** True for the label of a sum or a difference, which is not a step. */
export function isTotalLabel(text: string): boolean {
  return TOTAL_LABEL_PATTERN.test(text.slice(0, MAX_TOTAL_LABEL_LENGTH));
}

/** Separates the time at the start or end of one step from its description. */
function parseStep(item: string): StepText {
  for (const pattern of countTimes(item) > 0 ? TIMED_STEP_PATTERNS : []) {
    const groups = pattern.exec(item)?.groups;
    if (!groups || (LEADING_ATTRIBUTE_PATTERN.test(item) && item.endsWith(groups.text))) continue;
    const text = groups.text.replace(/[\s,:=@.…–—-]+$/, '');
    if (text === '') continue;
    return {
      description: groups.remark ? `${text} (${groups.remark.trim()})` : text,
      durationText: groups.time,
    };
  }
  return { description: item, durationText: '' };
}

/** Splits "Wig (8s) and boots (5s)" after each time, or "8s wig 5s boots" before each. */
function splitAtTimes(item: string): string[] {
  const matches = [...item.matchAll(TIME_PATTERN)].filter(
    ({ index }) => !(index === 0 ? LEADING_ATTRIBUTE_PATTERN : MEASUREMENT_PATTERN).test(item.slice(index)),
  );
  if (matches.length < 2) return [item];
  const isTimeFirst = matches[0].index === 0;
  const cutIndexes = isTimeFirst
    ? matches.slice(1).map((match) => match.index)
    : matches.slice(0, -1).map((match) => {
        const endIndex = match.index + match[0].length;
        return ')]'.includes(item[endIndex]) ? endIndex + 1 : endIndex;
      });
  return [0, ...cutIndexes].map((startIndex, index) =>
    item.slice(startIndex, cutIndexes[index]).replace(CONJUNCTION_PATTERN, '').trim(),
  );
}

/** Splits a line at its commas, except in "Boots, laced (5s)" and "Wig, 8s". */
function splitItems(line: string): string[] {
  const items: string[] = [];
  const separator = /\d/.test(line) ? TIMED_ITEM_SEPARATOR_PATTERN : ITEM_SEPARATOR_PATTERN;
  // A number in brackets also ends a step: "Wig (8) Boots (5)".
  for (const part of splitOutsideBrackets(line.replace(/(\(\d+\)) (?=[A-Z])/g, '$1, '), separator)) {
    const previous = items.at(-1);
    const isOnlyTime = !/\w/.test(part.replace(TIME_PATTERN, ''));
    const isContinuation =
      previous !== undefined &&
      countTimes(previous) === 0 &&
      line.includes(`${previous}, ${part}`) &&
      (isOnlyTime || (/^[a-z]/.test(part) && !/^[a-z]|\d\)?$/.test(previous)));
    if (isContinuation) items[items.length - 1] = `${previous}, ${part}`;
    else items.push(previous === undefined ? part : part.replace(CONJUNCTION_PATTERN, ''));
  }
  return items.flatMap(splitAtTimes);
}

/** Splits a cell that lists steps, each with an optional time: "Wig (8s), Boots (5s)" or "1. Wig - 8s". */
export function splitSteps(text: string): StepText[] {
  if (text.length > MAX_STEP_LIST_LENGTH) return [{ description: text, durationText: '' }];
  const lines = splitOutsideBrackets(text.replace(/[^\S\n]+/g, ' '), LINE_SEPARATOR_PATTERN).map((line) =>
    line.replace(LIST_MARKER_PATTERN, '').replace(/,$/, ''),
  );
  const items = lines
    .flatMap((line) => (lines.length === 1 || countTimes(line) > 1 ? splitItems(line) : line))
    .filter(Boolean);
  // One number can be a quantity, as in "Pins (4)". A number on every step of a list is its seconds.
  const numberMatches = items
    .map((item) => (countTimes(item) === 0 ? BARE_NUMBER_PATTERN.exec(item) : null))
    .filter((match) => match !== null);
  const hasBareSeconds =
    numberMatches.length === items.length && new Set(numberMatches.map((match) => match[1])).size > 1;
  return hasBareSeconds
    ? numberMatches.map(([, description, durationText]) => ({ description, durationText }))
    : items.map(parseStep);
}
