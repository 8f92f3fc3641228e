import { maxBy } from 'es-toolkit/array';
import { removeBrackets } from '../cellText';
import { normalizeHeading } from '../headers';
import type { CellType } from './cellTypes';
import type { ColumnField } from './columnFields';
import { HEADING_RULES } from './headingRules';

const MAX_HEADING_LENGTH = 60;
const UNIT_SUFFIX_PATTERN = / (in )?((h+ )?m+ ss?|h+ mm|min sec|s|sec|second|min|minute)$/;

export type HeadingMatch = { field: ColumnField; score: number; isExact: boolean; cellTypes?: CellType[] };

const MATCHERS = Object.entries(HEADING_RULES).flatMap(([field, rules]) =>
  rules.map(([score, pattern, cellTypes]) => ({
    field: field as ColumnField,
    score,
    cellTypes,
    isExact: !pattern.includes('.*'),
    pattern: new RegExp(`^(?:${pattern})$`),
  })),
);

/** Lists the rules that `heading` matches, whatever its cells hold. */
export function listHeadingMatches(heading: string): HeadingMatch[] {
  if (heading.length > MAX_HEADING_LENGTH || !/[a-z#№]/i.test(heading.normalize('NFKC'))) return [];
  const fullKey = normalizeHeading(heading);
  const isSuperseded = /\((old|previous|original|last|was|cover|understudy)\b/i.test(heading);
  const shortKey = isSuperseded ? fullKey : normalizeHeading(removeBrackets(heading));
  const key =
    [fullKey, shortKey]
      .flatMap((text) => [text, text.replace(UNIT_SUFFIX_PATTERN, '')])
      .find((text) => MATCHERS.some(({ isExact, pattern }) => isExact && pattern.test(text))) ?? fullKey;
  return MATCHERS.filter(({ pattern }) => pattern.test(key));
}

/** Returns the likeliest field of a heading that is known word for word. */
export function findExactField(heading: string): ColumnField | undefined {
  const exactMatches = listHeadingMatches(heading).filter((match) => match.isExact);
  return maxBy(exactMatches, (match) => match.score)?.field;
}
