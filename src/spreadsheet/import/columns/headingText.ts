import { normalizeSearchText } from '../../../format/text';

/** Lowercases, drops punctuation and reduces plurals, so that "Dresser:" and "DRESSERS" are equal. */
export function normalizeHeading(heading: string): string {
  return normalizeSearchText(heading.replace(/([a-z])([A-Z][a-z])/g, '$1 $2'))
    .replace(/'s\b|\(s\)/g, '')
    .replace(/#|№/g, ' no ')
    .replace(/([a-z])(\d)/g, '$1 $2')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/([a-z]{2}[^su ])s\b/g, '$1')
    .replace(/\b(number|num|nr)\b/g, 'no')
    .trim();
}

/** Returns the seconds per unit that `heading` states, or null if it states none or both. */
export function findHeadingUnit(heading: string): 1 | 60 | null {
  const hasSeconds = /(^|[^a-z'’])(ss?|secs?|seconds?)(?![a-z])/i.test(heading);
  const hasMinutes = /(^|[^a-z])(mm?|mins?|minutes?)(?![a-z])/i.test(heading);
  if (hasSeconds === hasMinutes) return null;
  return hasSeconds ? 1 : 60;
}

/** True for a cell that holds only a unit, such as "(s)" or "mm:ss". */
export function isUnitText(text: string): boolean {
  return /^(\(.*\)|\[.*\]|s|secs?|seconds|mins?|minutes|(h+:)?m+:ss)$/i.test(text);
}
