import { normalizeName } from '../../format/text';

/** Stands in for a formula whose result the file does not store. */
export const MISSING_FORMULA_VALUE = '#NO VALUE!';

const ORDINAL = 'first|second|third|fourth|fifth|1st|2nd|3rd|[45]th';
const NUMBER = String.raw`\d+|[ivx]+\b|[a-h]$|(?:one|two|three|four|five|six|seven|eight|nine|ten)\b`;
const ACT_FORMS = [
  String.raw`(?:act|akt|acte|part|half)(?:\W+|(?=\d))(?:${NUMBER}|the (?:${ORDINAL}))`,
  String.raw`(?:${ORDINAL}) (?:half|act|part)\b`,
  String.raw`(?:prologue|epilogue) ?[-–—:(]`,
  String.raw`(?:act|prologue|epilogue|pre.?show|post.?show|curtain calls?|bows|finale|encore)\W*$`,
];
const ACT_PATTERN = new RegExp(String.raw`^\W*(?:${ACT_FORMS.join('|')})`, 'i');
const SCENE_PATTERN = new RegExp(String.raw`^\W*(?:scene|sc)\W*(?:${NUMBER})`, 'i');

const PLACEHOLDERS = [
  '[-–—?_.…/]{1,30}',
  String.raw`n/a|n\.a|nil|null|unknown|unassigned`,
  String.raw`t\.?b\.?[acd]|to be (confirmed|decided|cast|assigned)`,
  '(nobody|no[ -]one)( yet)?',
  '(no|none|not)( dressers?| help)?( needed| required| assigned)?( yet)?',
  'yes|needed|needs? (one|someone|a dresser)',
];
const PLACEHOLDER_PATTERN = new RegExp(String.raw`^[([]?(${PLACEHOLDERS.join('|')})[.?!]{0,9}[)\]]?$`, 'i');

/** Matches a bracketed group, which may contain another. */
const BRACKETS_PATTERN = / ?(?:\([^()]*(?:\([^()]*\)[^()]*){0,9}\)|\[[^[\]]*\]|\{[^{}]*\})/g;

export function isSameText(first: string, second: string): boolean {
  return first === second || normalizeName(first) === normalizeName(second);
}

export function isFormulaError(text: string): boolean {
  return /^(#(N\/A|[A-Z/0 ]+[!?]|#+)|Err:\d+)$/.test(text);
}

/** True for text that means "the same as the cell above". */
export function isDitto(text: string): boolean {
  return /^([-–— ]*(["“”„″〃]|['‘’,]{2})[-–— "“”]*|[\^↑]+|do\.|\(?(ditto|idem|same|s\/a|(same as|as|see) (above|before|prev(ious)?))\.?\)?)$/i.test(
    text,
  );
}

/** True for text that stands in for a name. As a record, "TBC" would cause false conflicts. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text) || isDitto(text) || isFormulaError(text);
}

export function isActHeading(text: string): boolean {
  return ACT_PATTERN.test(text);
}

export function isIntervalHeading(text: string): boolean {
  return /^\W*(\w+\W*min(ute)?s?\W*|(first|second|short|act) )?(interval|intermission|entr.acte|half.?time|((dinner|lunch|tea) )?(break|pause)(?! [a-z]))\b/i.test(
    text,
  );
}

export function isSectionHeading(text: string): boolean {
  return isActHeading(text) || SCENE_PATTERN.test(text) || isIntervalHeading(text);
}

/** Reads a yes-or-no cell. An empty cell is false. Returns null for any other text. */
export function parseFlag(text: string): boolean | null {
  if (/^(y|yes|true|x|1|[✓✔☑✅•*]\uFE0F?)[.!]*$/i.test(text)) return true;
  return /^(|n|no|false|0|[-–—☐✗✘])$/i.test(text) ? false : null;
}

/** True for the name of a side of the stage. */
export function isStageSide(text: string): boolean {
  return /^((off|up|down)? ?(stage)? ?(left|right|cent(re|er))|(up|down) ?(stage|stairs)|[ud]?\.?[s/]?\.?[lr]\.?|[ud]s?c|[ud]s|ps|op|prompt( side)?|vom|foh)$/i.test(
    text,
  );
}

/** True for text that names a location backstage. */
export function isBackstageLocation(text: string): boolean {
  return (
    isStageSide(text) ||
    /\b([ud]?s[lr]|booth|wings?|(dressing|green) ?(room|rm)|backstage|crossover|corridor|stage (left|right)|(qc|change) (area|room))\b/i.test(
      text,
    )
  );
}

/** Splits `text` at each match of `separator` that is outside brackets. `separator` needs the g flag. */
export function splitOutsideBrackets(text: string, separator: RegExp): string[] {
  const maskedText = text.replace(BRACKETS_PATTERN, (group) =>
    '_'.repeat(group.trim().length).padStart(group.length),
  );
  const parts: string[] = [];
  let startIndex = 0;
  for (const match of maskedText.matchAll(separator)) {
    parts.push(text.slice(startIndex, match.index));
    startIndex = match.index + match[0].length;
  }
  return [...parts, text.slice(startIndex)].map((part) => part.trim()).filter(Boolean);
}

export function removeBrackets(text: string): string {
  return text.replace(BRACKETS_PATTERN, '').trim();
}
