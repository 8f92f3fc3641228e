import { isFormulaError } from '../cellText';
import type { ColumnField } from '../columns/columnFields';
import { findExactField } from '../columns/headingMatches';

const MAX_HEADING_LENGTH = 60;
const MAX_LABEL_LENGTH = 200;
const REMARK_OPENINGS = [
  '(last )?(updated?|revised|amended|edited|edit ?:|modified|saved|printed|generated)',
  '(prepared|created|compiled|checked|written|issued|approved by|as of|as at|end of|copyright|please)\\b',
  '(rev(ision)?|ver(sion)?|draft)\\W*\\d',
  'page \\d+ ?(of|/) ?\\d+',
  '(notes?|key|legend|date|contact|questions) ?[:?]',
  'n\\.?b\\b',
  '(wardrobe|costume|stage|company) (supervisor|designer|manager|mistress)',
  '(\\d+|number of|no\\.? of) (quick )?changes|(average|count|shortest|longest)\\W*$',
];
const REMARK_PATTERN = new RegExp(`^©|^\\W*(${REMARK_OPENINGS.join('|')})`, 'i');
const LABEL_PATTERN = /^([a-z'’ ]{2,20}?) ?(?::|[-–—] )\s*(.+)/i;
const NAME_PREFIX_PATTERN =
  /^((quick )?changes( for|:| [–-])|(track|actor|performer)( \w+ ?[:–-])?|for|\d+[.)]) /i;
const NAME_SUFFIX_PATTERN = /(['’]s?| [–-]) (quick )?changes$|(['’]s?| [–-])? track$| \(\d+ changes?\)$/i;
const LABELLED_FIELDS: readonly (ColumnField | undefined)[] = [
  'performer',
  'dressers',
  'station',
  'cueLabel',
];

/** Values that a row takes from a heading or from the rows above, where its own cell is empty. */
export type InheritedValues = Partial<Record<ColumnField, string>>;

/** Reduces "QC 12b" to "qc0", so that the cues of one sheet compare equal. Text with no number gives "". */
export function getCueShape(text: string): string {
  return /^\D{0,12}\d/.exec(text)?.[0].toLowerCase().replace(/\W/g, '').replace(/\d/, '0') ?? '';
}

/** True for what the unused rows of a template hold. */
export function isFillerText(text: string): boolean {
  return text === '' || /^([-–—=_*~`]+|0|0+(:00)+|false)$/i.test(text) || isFormulaError(text);
}

/** True for text that starts as a footer or a credit does. */
export function hasRemarkOpening(text: string): boolean {
  return REMARK_PATTERN.test(text);
}

/** True for a footnote, a version, a legend or a date. */
export function isFootnote(text: string): boolean {
  return /^\*[^*]+$|^v\d| = |^\d+[./-]\d+[./-]\d{2,4}$/.test(text);
}

export function isSentence(text: string): boolean {
  return text.length > MAX_HEADING_LENGTH || /(\S+ ){2}.*[.!]$|( [a-z]\S*){3}/.test(text);
}

/** Reduces "=== Act 2 ===" to "Act 2". */
export function removeDecoration(heading: string): string {
  return heading.replace(/^[-–—*=#~ ]{2,20}|[-–—*=#~: ]{1,20}$/g, '');
}

/** Reduces "Orla's changes", "Changes for Orla" and "Track 1: Orla" to "Orla". */
export function extractHeadingName(heading: string): string {
  return removeDecoration(heading)
    .replace(/^\[(.*)\]$/, '$1')
    .replace(NAME_PREFIX_PATTERN, '')
    .replace(NAME_SUFFIX_PATTERN, '');
}

/** Reads a row of labels such as "Actor: Orla" and "Dresser: Pim". The first can also be two cells. */
export function readLabels(texts: readonly string[]): InheritedValues | null {
  const [first, second, ...others] = texts;
  if (first.length > MAX_LABEL_LENGTH) return null;
  const isSplit = second !== undefined && (first.endsWith(':') || /^(actor|performer|name)$/i.test(first));
  if (!isSplit && !LABEL_PATTERN.test(first)) return null;
  const labels = isSplit
    ? [`${first.replace(/:$/, '')}: ${second}`, ...others]
    : [...first.split(/[\s,;|]+(?=[a-z]+:.)(?<=:.+)/i), ...texts.slice(1)];
  if (labels.length > 1 && !labels[1].includes(':')) return null;
  const entries = labels.map((label) => {
    const [, heading = '', text] = LABEL_PATTERN.exec(label) ?? [];
    return [findExactField(heading), text] as const;
  });
  if (!LABELLED_FIELDS.includes(entries[0][0])) return null;
  // Reversed, so that "Actor" takes precedence over a "Role" after it.
  return Object.fromEntries(entries.filter(([field]) => LABELLED_FIELDS.includes(field)).reverse());
}
