import { removeBrackets, splitOutsideBrackets } from '../cellText';

/** Longer text is not split, which bounds the cost of one cell. */
export const MAX_LIST_LENGTH = 3000;

const LINE_SEPARATOR_PATTERN = /[;\n|]/g;
const NAME_SEPARATOR_PATTERN =
  /\bw\/|(?<!\bn)\/|[,;\n|&+、，]|\s(?:and|with|plus|then|or|(?:assisted|helped) by)\s/gi;
const DUTY_SEPARATOR_PATTERN = /:|=|\s[-–—]|[-–—]\s|[–—]|\s(?:on|for|does|doing|to|takes|helps|if)\s/;
const BRACKETED_HELPER_PATTERN = /\((?:with |w\/ ?|and |[+&] ?)([A-Z][^()]*)\)/g;
/** Duties that are written before the name, as in "Wig: Pim". */
const DUTY_PATTERN =
  /^(lead|main|assist|second|wig|hair|hat|make-?up|mic|shoe|boot|coat|jacket|dress|gown|costume|top|bottom|zip|prop)s?$/i;

const MAX_SELF_TEXT_LENGTH = 80;
const SELF_PHRASES = [
  '(dress(es)? |by |does it |actor )?(her|him|them|my)?sel(f|ves)([ -]?(change[ds]?|dress(es|ed|ing)?))?',
  '(on |does )?((her|his|their) )?own( change)?',
  'solo|alone|unassisted|unaided|independent|diy',
  'performer|actor( does it| only)?',
  '(none|no dressers?|no help) (needed|required)',
];
const SELF_PATTERN = new RegExp(
  String.raw`^\W*((none|no dresser|n/a)\W+)?(${SELF_PHRASES.join('|')})(\W+no dresser)?\W*$`,
  'i',
);

/** True for text that says that the performer needs no dresser. */
export function isSelfText(text: string): boolean {
  return SELF_PATTERN.test(text.slice(0, MAX_SELF_TEXT_LENGTH));
}

/** Splits a list of people. Text in brackets stays with the name before it. */
export function splitNames(text: string): string[] {
  return text.length > MAX_LIST_LENGTH ? [text] : splitOutsideBrackets(text, NAME_SEPARATOR_PATTERN);
}

/** Reduces "Pim wig" to "Pim". */
function removeTrailingDuty(name: string): string {
  const spaceIndex = name.lastIndexOf(' ');
  const lastWord = name.slice(spaceIndex + 1);
  return spaceIndex > 0 && /^[a-z]/.test(lastWord) && DUTY_PATTERN.test(lastWord)
    ? name.slice(0, spaceIndex)
    : name;
}

/** Splits "Pim: wig" or "Wig: Pim" in two, without anything in brackets. */
function splitDuty(text: string): string[] {
  if (isSelfText(text)) return [text];
  const plainText = removeBrackets(text).replace(/[([].*|(?<=\w)[?*!]+$/, '');
  return plainText
    .trim()
    .split(DUTY_SEPARATOR_PATTERN)
    .map((part) => part.trim());
}

/** `hasRemark` is true if the text holds more than the names, such as duties. */
export type DresserList = { names: string[]; hasRemark: boolean };

/**
 * Reads the names in "Pim (wig, hat) & Wren" or "Pim: wig, hat; Wren: boots".
 * `isDresser` tells a name from a duty where the position does not.
 */
export function splitDressers(text: string, isDresser: (name: string) => boolean): DresserList {
  if (text.length > MAX_LIST_LENGTH) return { names: [text], hasRemark: false };
  const names: string[] = [];
  let hasRemark = /[([{?*]|\s(or|then)\s/.test(text);
  for (const line of splitOutsideBrackets(
    text.replace(BRACKETED_HELPER_PATTERN, ', $1'),
    LINE_SEPARATOR_PATTERN,
  )) {
    let previousDuty = '';
    // A closing bracket also ends a name: "Pim (wig) Wren (boots)".
    for (const part of splitNames(line.replace(/([)\]]) (?=[A-Z])/g, '$1, '))) {
      const [first, duty = ''] = splitDuty(part);
      const isCapitalizedAfterDuty = /^[a-z]/.test(previousDuty) && /^[^a-z]/.test(first);
      if (duty !== '') names.push(DUTY_PATTERN.test(first) ? duty : first);
      else if (previousDuty === '' || isDresser(first) || isCapitalizedAfterDuty) names.push(first);
      previousDuty = duty || previousDuty;
      hasRemark ||= duty !== '';
    }
  }
  const bareNames = names.map(removeTrailingDuty);
  return {
    names: bareNames.filter(Boolean),
    hasRemark: hasRemark || bareNames.some((name, index) => name !== names[index]),
  };
}
