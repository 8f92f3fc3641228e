import { maxBy, uniq } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { removeBrackets } from '../cellText';
import type { CellType } from './cellTypes';
import type { ColumnField } from './columnFields';
import { HEADING_RULES } from './headingRules';
import { normalizeHeading } from './headingText';

const MAX_HEADING_LENGTH = 60;
const UNIT_SUFFIX_PATTERN = / (in )?((h+ )?m+ ss?|h+ mm|min sec|s|sec|second|min|minute)$/;

type HeadingMatch = { field: ColumnField; score: number; isExact: boolean; cellTypes?: CellType[] };

/** Compiled on first use, since Hermes compiles a pattern as soon as it is constructed. */
const getPatterns = once(() => {
  const matchers = Object.entries(HEADING_RULES).flatMap(([field, rules]) =>
    rules.map(([score, source, cellTypes]) => ({
      field: field as ColumnField,
      score,
      cellTypes,
      isExact: !source.includes('.*'),
      pattern: new RegExp(`^(?:${source})$`),
    })),
  );
  const exactSources = matchers
    .filter(({ isExact }) => isExact)
    .map(({ pattern }) => pattern.source.slice(1, -1));
  return { matchers, anyExactPattern: new RegExp(`^(?:${exactSources.join('|')})$`) };
});

function canBeHeading(text: string): boolean {
  return text.length <= MAX_HEADING_LENGTH && /[a-z#]/i.test(text.normalize('NFKC'));
}

/** Returns the form of `heading`, with or without its brackets and unit, that is known word for word. */
function findExactKey(heading: string): string | undefined {
  const isSuperseded = /\((old|previous|original|last|was|cover|understudy)\b/i.test(heading);
  const keys = uniq(isSuperseded ? [heading] : [heading, removeBrackets(heading)]).map(normalizeHeading);
  return uniq(keys.flatMap((key) => [key, key.replace(UNIT_SUFFIX_PATTERN, '')])).find((key) =>
    getPatterns().anyExactPattern.test(key),
  );
}

export function isKnownHeading(text: string): boolean {
  return canBeHeading(text) && findExactKey(text) !== undefined;
}

/** Lists the rules that `heading` matches, whatever its cells hold. */
export function listHeadingMatches(heading: string): HeadingMatch[] {
  if (!canBeHeading(heading)) return [];
  const key = findExactKey(heading) ?? normalizeHeading(heading);
  return getPatterns().matchers.filter(({ pattern }) => pattern.test(key));
}

/** Returns the likeliest field of a heading that is known word for word. */
export function findExactField(heading: string): ColumnField | undefined {
  const exactMatches = listHeadingMatches(heading).filter((match) => match.isExact);
  return maxBy(exactMatches, (match) => match.score)?.field;
}
