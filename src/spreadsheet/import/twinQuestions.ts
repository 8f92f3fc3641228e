import { orderBy, uniqBy } from 'es-toolkit/array';
import { findNearTwins } from '../../format/nearTwins';
import { formatList, normalizeName, normalizeSearchText } from '../../format/text';
import { RECORD_NOUNS } from '../../production/records';
import { appendToGroup } from '../../schedule/grouping';
import type { ImportContent } from '../importContent';
import { isSameText } from './cellText';
import { getNameKey, listContentNames, mapContentNames, type RecordName } from './contentNames';
import { quoteText, type ImportLog } from './importLog';

const KEEP_APART = '';

function removePunctuation(name: string): string {
  return normalizeSearchText(name).replace(/[\s.,'-]/g, '');
}

/** Returns the name to use for all of `twins`, or KEEP_APART. A typing error is less certain than a missing accent. */
function askAboutTwins(
  { type, performer }: RecordName,
  twins: readonly string[],
  targets: readonly string[],
  log: ImportLog,
): string {
  return log.askQuestion({
    id: `twins:${getNameKey({ type, performer, name: twins[0] })}`,
    text: `Are ${formatList(twins, quoteText)} the same ${RECORD_NOUNS[type]}${performer && ` of ${performer}`}?`,
    options: [
      ...targets.map((name) => ({ value: name, label: `Merge as ${quoteText(name)}` })),
      { value: KEEP_APART, label: 'Keep apart' },
    ],
    answer: new Set(twins.map(removePunctuation)).size === 1 ? targets[0] : KEEP_APART,
  });
}

/**
 * Asks about each group of near-twins among `names`, and returns the chosen replacements by `getNameKey`.
 * Each of `fixedNames` can replace a twin, but is never replaced.
 */
export function chooseTwinReplacements(
  names: readonly RecordName[],
  fixedNames: readonly RecordName[],
  log: ImportLog,
): Map<string, string> {
  const fixedKeys = new Set(fixedNames.map(getNameKey));
  const siblingsByScope = new Map<string, RecordName[]>();
  for (const recordName of [...fixedNames, ...names])
    appendToGroup(siblingsByScope, getNameKey({ ...recordName, name: '' }), recordName);
  const replacements = new Map<string, string>();
  for (const siblings of siblingsByScope.values()) {
    const getKey = (name: string): string => getNameKey({ ...siblings[0], name });
    for (const twins of findNearTwins(siblings.map(({ name }) => name))) {
      const fixedTwins = twins.filter((name) => fixedKeys.has(getKey(name)));
      const newTwins = twins.slice(fixedTwins.length);
      const target =
        newTwins.length > 0
          ? askAboutTwins(siblings[0], twins, fixedTwins.length > 0 ? fixedTwins : twins, log)
          : KEEP_APART;
      if (target !== KEEP_APART) newTwins.forEach((name) => replacements.set(getKey(name), target));
    }
  }
  return replacements;
}

/** Merges the names in `content` that the user says are spellings of one name. */
export function mergeNearTwins(
  content: ImportContent,
  fixedNames: readonly RecordName[],
  log: ImportLog,
): ImportContent {
  const names = orderBy(
    listContentNames(content),
    ['useCount', ({ name }) => name.endsWith('.')],
    ['desc', 'asc'],
  );
  const replacements = chooseTwinReplacements(names, fixedNames, log);
  if (replacements.size === 0) return content;
  const merged = mapContentNames(
    content,
    (recordName) => replacements.get(getNameKey(recordName)) ?? recordName.name,
  );
  const changes = merged.changes.map(({ dressers = [], teamSize = dressers.length, ...change }) => {
    const distinctDressers = uniqBy(dressers, normalizeName);
    return {
      ...change,
      dressers: distinctDressers,
      teamSize: teamSize - dressers.length + distinctDressers.length,
      toLook: isSameText(change.fromLook ?? '', change.toLook ?? '') ? '' : change.toLook,
    };
  });
  return { ...merged, changes };
}
