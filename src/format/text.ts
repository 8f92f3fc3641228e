import { deburr } from 'es-toolkit/string';

/** Returns the key under which two names are equal. iOS smart punctuation substitutes quotes and dashes. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/[‘’‚‛]/g, "'")
    .replace(/[“”„‟]/g, '"')
    .replace(/--|[–—]/g, '-')
    .replace(/\s+/g, ' ');
}

/** Also strips diacritics, so that "soren" matches "Søren". Without NFD, deburr handles only Latin. */
export function normalizeSearchText(text: string): string {
  return deburr(normalizeName(text).normalize('NFD'));
}

/** Truncates to `maxLength` code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

const utf8Encoder = new TextEncoder();

export function countUtf8Bytes(text: string): number {
  return utf8Encoder.encode(text).length;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${digits} ${count === 1 ? singular : plural}`;
}

export const MAX_LISTED_ITEM_COUNT = 6;

/**
 * Formats "A, B and C". Items beyond MAX_LISTED_ITEM_COUNT are summarized as "and 5 more".
 * Pass `totalCount` when `items` holds only the first of them.
 */
export function formatList<Item>(
  items: readonly Item[],
  formatItem: (item: Item) => string = String,
  totalCount = items.length,
): string {
  const parts = items.slice(0, MAX_LISTED_ITEM_COUNT).map((item) => formatItem(item));
  if (totalCount > parts.length) parts.push(`${totalCount - parts.length} more`);
  if (parts.length < 2) return parts.join('');
  return `${parts.slice(0, -1).join(', ')} and ${parts[parts.length - 1]}`;
}

/** Joins the non-empty `parts`. */
export function joinParts(parts: readonly (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Splits `text` into trimmed, non-empty parts. */
export function splitParts(text: string, separator: string | RegExp): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}
