import { splitOutsideBrackets } from '../cellText';

/** Bounds the backtracking of the patterns. Two valid look names are much shorter. */
const MAX_LOOK_PAIR_LENGTH = 300;

const ARROW_PATTERN = /[-–—=]*>+|[→⇒➔➜➝⟶➡]\uFE0F?/g;
const WORD_SEPARATOR_PATTERN = /\s(?:(?:changes? )?(?:in ?to|to)|becomes|then)\s/gi;
/** A slash or a dash also occurs within one name, though never as a separator in "w/" or "3/4". */
const PUNCTUATION_SEPARATOR_PATTERN = /\s[-–—]\s|(?<!\b[wc]|\d)\/|\/(?=\D)(?<=\d\/)/gi;

const FROM_WORDS = String.raw`out of|from|takes? off|removes?|strikes?|loses?`;
const TO_WORDS = String.raw`in ?to|to|puts? on|adds?`;
// "Off" and "on" need a colon or a dash, since a look can be called "Off-white gown".
const FROM_LABEL = String.raw`(?:(?:${FROM_WORDS})\b ?[:=–-]?|(?:off|out|was|old|before)(?: ?[:=]| [-–—] ))`;
const TO_LABEL = String.raw`(?:(?:${TO_WORDS}|on|in|now|new|after|dress|wears?)(?: ?[:=]| [-–—] ))`;
const GAP = String.raw`[\s,;/|.→>–—-]+`;

/** Each pattern has the named groups `from` or `to`, or both. */
const LABELLED_PATTERNS = [
  String.raw`^(?:changes? )?${FROM_LABEL}(?<from>.+?)${GAP}${TO_LABEL}(?<to>.+)$`,
  String.raw`^(?:changes? )?${FROM_LABEL}(?<from>.+?)${GAP}(?:and )?(?:${TO_WORDS})\s(?<to>.+)$`,
  String.raw`^(?:${TO_LABEL}|(?:${TO_WORDS})\s)(?<to>.+?)${GAP}${FROM_LABEL}(?<from>.+)$`,
  String.raw`^off\s(?<from>.+?)${GAP}on\s(?<to>.+)$`,
  String.raw`^(?<from>.+?)\s\(?off\)?${GAP}(?<to>.+?)\s\(?on\)?$`,
  String.raw`^(?:${TO_LABEL}|(?:changes? )?into\s|changes? to\s)(?<to>.+)$`,
  String.raw`^(?:out of\s|(?:off|from):)(?<from>[^>→]+)$`,
].map((source) => new RegExp(source, 'is'));

export type LookPair = { fromLook: string; toLook: string };

function createPair(fromLook = '', toLook = ''): LookPair {
  return { fromLook: fromLook.trim().replace(/^from:?\s+/i, ''), toLook: toLook.trim() };
}

export function isCapitalized(text: string): boolean {
  return text.charAt(0) !== text.charAt(0).toLowerCase();
}

/**
 * Reads the looks in "Maid → Queen", "From Maid to Queen" or "OFF: Maid ON: Queen". Returns null for one name.
 * With `isPairExpected`, it also splits "Maid / Queen", "Maid - Queen" and "Maid to queen".
 */
export function splitLooks(text: string, isPairExpected: boolean): LookPair | null {
  if (text.length > MAX_LOOK_PAIR_LENGTH) return null;
  for (const pattern of LABELLED_PATTERNS) {
    const groups = pattern.exec(text)?.groups;
    if (groups) return createPair(groups.from, groups.to);
  }
  const arrowParts = text.split(ARROW_PATTERN);
  if (arrowParts.length > 1) return arrowParts.length === 2 ? createPair(...arrowParts) : null;
  const wordParts = splitOutsideBrackets(text, WORD_SEPARATOR_PATTERN);
  if (wordParts.length === 2 && (isPairExpected || isCapitalized(wordParts[1])))
    return createPair(...wordParts);
  const punctuationParts = splitOutsideBrackets(text, PUNCTUATION_SEPARATOR_PATTERN);
  return isPairExpected && punctuationParts.length === 2 ? createPair(...punctuationParts) : null;
}

/** True for "Maid → Queen → Ghost", which is more than one change. */
export function isLookSequence(text: string): boolean {
  return text.slice(0, MAX_LOOK_PAIR_LENGTH).split(ARROW_PATTERN).length > 2;
}
