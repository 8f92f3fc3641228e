const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const PREFIX_WORDS = new Set([
  'act',
  'a',
  'scene',
  'scn',
  'sc',
  's',
  'no',
  'song',
  'unit',
  'part',
  'p',
  'pg',
  'page',
]);

/** Bounds the cost of the patterns below. */
const MAX_NAME_LENGTH = 100;

function parseNumeral(word: string): number | null {
  if (/^\d+$/.test(word)) return Number(word);
  if (NUMBER_WORDS.includes(word)) return NUMBER_WORDS.indexOf(word) + 1;
  const units = word.replace(/^x{1,3}/, '');
  return ROMAN_UNITS.includes(units) ? (word.length - units.length) * 10 + ROMAN_UNITS.indexOf(units) : null;
}

/** Splits "Act II, Sc 3b" into the numbers [2, 3] and the suffix "b". A title has no numbers. */
export function parseSceneName(name: string): { numbers: number[]; suffix: string } {
  const words =
    name
      .slice(0, MAX_NAME_LENGTH)
      .toLowerCase()
      .match(/\d+|\p{L}+/gu) ?? [];
  const numbers: number[] = [];
  for (const [index, word] of words.entries()) {
    const number = parseNumeral(word);
    if (number !== null) numbers.push(number);
    else if (!PREFIX_WORDS.has(word) || index === words.length - 1) {
      const startsWithPronoun = index === 1 && /^i[\s'’]/i.test(name);
      return { numbers: startsWithPronoun ? [] : numbers, suffix: words.slice(index).join(' ') };
    }
  }
  return { numbers, suffix: '' };
}

export function isNumberedScene(name: string): boolean {
  return parseSceneName(name).numbers.length > 0;
}

/** True for "2.1" and "Scene 3b", but not for "3. The Ball" or "3.3.CHO". */
export function isUntitledScene(name: string): boolean {
  const { numbers, suffix } = parseSceneName(name);
  return numbers.length > 0 && suffix.length <= 1;
}

/** True for "Act 2", "ACT TWO: The forest" and "Second half", but not for "Act 2 Scene 1". */
export function isActName(name: string): boolean {
  if (/^\W{0,9}(first|second|third|1st|2nd|3rd) (half|act)\b/i.test(name)) return true;
  return /^\W{0,9}(act|part)(?![a-z])/i.test(name) && parseSceneName(name).numbers.length === 1;
}

/** True for "INTERVAL (20 min)" and "15-minute break", but not for a title like "Break Free". */
export function isIntervalName(name: string): boolean {
  const text = name.slice(0, MAX_NAME_LENGTH).toLowerCase();
  return (
    /\b(interval|intermission)\b/.test(text) ||
    /^(break|pause)$/.test(text.replace(/min(ute)?s?|[^a-z]/g, ''))
  );
}

export function isOpeningName(name: string): boolean {
  return /^(prologue|prolog|prol|induction|overture|opening|pre-?show)\b/i.test(name);
}

export function isClosingName(name: string): boolean {
  return /^(epilogue|epilog|(grand )?finale|bows|curtain call|encore)\b/i.test(name);
}
