import { groupBy, uniqBy } from 'es-toolkit/array';
import { normalizeName, normalizeSearchText } from './text';

/** Below this length one different letter makes another name: Kim and Kit, Anna and Anya. */
const MIN_TYPO_LENGTH = 6;
/** Below this length two swapped letters make another name: Amy and May. */
const MIN_TRANSPOSITION_LENGTH = 4;

/** Lists the misspellings of `word`. Words that differ by one typing error share an entry. */
function listWordVariants(word: string): string[] {
  if (/\d/.test(word)) return [];
  const variants: string[] = [];
  for (let index = 0; index < word.length; index += 1) {
    const prefix = word.slice(0, index);
    if (word.length >= MIN_TRANSPOSITION_LENGTH && index + 1 < word.length) {
      const sortedPair = [word[index], word[index + 1]].sort().join('');
      variants.push(`${prefix}(${sortedPair})${word.slice(index + 2)}`);
    }
    if (word.length >= MIN_TYPO_LENGTH && index > 0) {
      const suffix = word.slice(index + 1);
      variants.push(`${prefix}?${suffix}`, prefix + suffix);
    }
  }
  return variants;
}

/** Two names are near-twins if they share a key. Keys make the search linear in the number of names. */
function listSimilarityKeys(name: string): string[] {
  const words = normalizeSearchText(name)
    .replace(/([a-z])\1+/g, (letters, letter: string) => ('ixv'.includes(letter) ? letters : letter))
    .match(/\p{L}[\p{L}\p{M}]*|\d+(?:\D\d+)*/gu);
  if (!words) return [];
  const misspellings = words.flatMap((word, index) =>
    listWordVariants(word).map((variant) =>
      [...words.slice(0, index), variant, ...words.slice(index + 1)].join(''),
    ),
  );
  return [words.join(''), ...misspellings];
}

/**
 * Groups the names that are probably spellings of one name: they differ in accents, punctuation, spacing
 * or one typing error. Names that differ in a number or a short word ("SL booth", "SR booth") are distinct.
 * Each group has at least two names, in the order given.
 */
export function findNearTwins(names: readonly string[]): string[][] {
  const groupIndexesByKey = new Map<string, number>();
  const entries = uniqBy(names, normalizeName).map((name, index) => {
    const keys = listSimilarityKeys(name);
    const knownKey = keys.find((key) => groupIndexesByKey.has(key));
    const groupIndex = groupIndexesByKey.get(knownKey ?? '') ?? index;
    for (const key of keys) groupIndexesByKey.set(key, groupIndex);
    return { name, groupIndex };
  });
  return Object.values(groupBy(entries, (entry) => entry.groupIndex))
    .filter((group) => group.length > 1)
    .map((group) => group.map((entry) => entry.name));
}
