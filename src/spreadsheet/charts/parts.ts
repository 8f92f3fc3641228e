import { normalizeName } from '../../format/text';
import { isPlaceholder } from '../import/cellText';
import type { Part } from './chart';
import { countDistinct, splitCast } from './chartCells';
import { findChartTerm, findIsPerformerFirst } from './headingTerms';

/** Bounds the backtracking of the patterns below. Two valid names are much shorter. */
const MAX_LABEL_LENGTH = 200;

/** Each pattern captures two names. `isPerformerFirst` is the usual order, and with `isExplicit` the only one. */
const PAIR_FORMATS = [
  { pattern: /^(.+?)[\s,(]+played by\s(.+?)\)?$/is, isPerformerFirst: false, isExplicit: true },
  { pattern: /^(.+?)[\s(]+as\s(.+?)\)?$/is, isPerformerFirst: true, isExplicit: true },
  { pattern: /^(.+)[([]([^()[\]]+)[)\]]$/s, isPerformerFirst: false, isExplicit: false },
  { pattern: /^(.+?)(?: - |[–—:=])(.+)$/, isPerformerFirst: true, isExplicit: false },
  { pattern: /^(.+?)[/|\n](.+)$/, isPerformerFirst: false, isExplicit: false },
];

type NamePair = { names: [string, string]; isPerformerFirst: boolean; isExplicit: boolean };

function parseNamePair(label: string): NamePair | null {
  if (label.length > MAX_LABEL_LENGTH) return null;
  for (const { pattern, ...order } of PAIR_FORMATS) {
    const match = pattern.exec(label);
    if (match) return { names: [match[1].trim(), match[2].trim()], ...order };
  }
  return null;
}

/** Performers double, so theirs is the list in which more names recur. Returns undefined for a tie. */
export function guessIsPerformerFirst(
  firstNames: readonly string[],
  secondNames: readonly string[],
): boolean | undefined {
  const countRepeats = (names: readonly string[]): number =>
    names.filter(Boolean).length - countDistinct(names);
  const difference = countRepeats(firstNames) - countRepeats(secondNames);
  return difference === 0 ? undefined : difference > 0;
}

export type PartList = { parts: Part[]; isAmbiguous: boolean };

/** Reads labels that hold both names, such as "Puck (Kit)". Returns null unless at least half of `labels` do. */
export function readPairedLabels(labels: readonly string[], heading: string): PartList | null {
  const pairs = labels.map(parseNamePair);
  const distinctPairs = [...new Set(labels)].flatMap((label) => parseNamePair(label) ?? []);
  if (distinctPairs.length === 0 || distinctPairs.length * 2 < countDistinct(labels)) return null;
  const [firstPair] = distinctPairs;
  const statedOrder = firstPair.isExplicit ? firstPair.isPerformerFirst : findIsPerformerFirst(heading);
  const isPerformerFirst =
    statedOrder ??
    guessIsPerformerFirst(
      distinctPairs.map((pair) => pair.names[0]),
      distinctPairs.map((pair) => pair.names[1]),
    ) ??
    (findChartTerm(heading) === 'performer' || firstPair.isPerformerFirst);
  const parts = pairs.map((pair, index) => {
    if (!pair) return { performer: '', character: labels[index] };
    const [performer, character] = isPerformerFirst ? pair.names : [pair.names[1], pair.names[0]];
    return { performer, character };
  });
  return { parts, isAmbiguous: statedOrder === undefined };
}

/**
 * Lists the performers of each of `parts`: several for "Kit, Tom", and one empty name if it is not cast.
 * "Venn, Orla" stays one name, because neither half is a performer elsewhere.
 */
export function listPartPerformers(parts: readonly Part[]): string[][] {
  const knownKeys = new Set(parts.map((part) => normalizeName(part.performer)));
  return parts.map(({ performer }) => {
    if (isPlaceholder(performer)) return [''];
    const names = splitCast(performer);
    const isList = names.length > 2 || names.some((name) => knownKeys.has(normalizeName(name)));
    return isList ? names : [performer];
  });
}
