import { appendToGroup } from '../../schedule/grouping';
import { countAtMost } from '../../schedule/intervals';
import { FEATURES, measureSimilarity, type Feature, type Fingerprint } from './changeSimilarity';
/**
 * Only changes that share a key are compared, which keeps matching near-linear. A key is a list of features.
 * Each pass works on what the passes before it left unmatched.
 */
const KEYS_BY_PASS: Feature[][][] = [
  [FEATURES],
  [
    ['performer', 'looks'],
    ['performer', 'label'],
    ['performer', 'start'],
    ['performer', 'steps', 'length'],
    ['looks', 'label'],
    ['looks', 'start'],
    ['looks', 'steps', 'stepTimes'],
  ],
  [['performer'], ['looks'], ['label'], ['start'], ['steps']],
];

/** Among the changes that share a key, each is compared with this many on either side of its position. */
const NEIGHBOR_COUNT = 5;

/** `position` is the index as a fraction of the list's length. */
type Entry = { index: number; position: number; fingerprint: Fingerprint };
type Candidate = { storedIndex: number; incomingIndex: number; similarity: number; distance: number };

function listEntries(fingerprints: readonly Fingerprint[]): Entry[] {
  return fingerprints.map((fingerprint, index) => ({
    index,
    position: index / fingerprints.length,
    fingerprint,
  }));
}

function groupByKey(entries: readonly Entry[], key: readonly Feature[]): Map<string, Entry[]> {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries)
    appendToGroup(groups, key.map((feature) => entry.fingerprint[feature]).join('\t'), entry);
  return groups;
}

function listCandidates(
  stored: readonly Entry[],
  incoming: readonly Entry[],
  key: readonly Feature[],
): Candidate[] {
  const storedGroups = groupByKey(stored, key);
  return [...groupByKey(incoming, key)].flatMap(([keyText, incomingGroup]) => {
    const storedGroup = storedGroups.get(keyText) ?? [];
    const positions = storedGroup.map((entry) => entry.position);
    return incomingGroup.flatMap((entry) => {
      const center = countAtMost(positions, entry.position);
      return storedGroup
        .slice(Math.max(0, center - NEIGHBOR_COUNT), center + NEIGHBOR_COUNT)
        .map((other) => ({
          storedIndex: other.index,
          incomingIndex: entry.index,
          similarity: measureSimilarity(other.fingerprint, entry.fingerprint),
          distance: Math.abs(other.position - entry.position),
        }));
    });
  });
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    second.similarity - first.similarity ||
    first.distance - second.distance ||
    first.incomingIndex - second.incomingIndex ||
    first.storedIndex - second.storedIndex
  );
}

/** Pairs the versions of each change, the most alike first. Maps indexes of `incoming` to indexes of `stored`. */
export function matchChanges(
  stored: readonly Fingerprint[],
  incoming: readonly Fingerprint[],
): Map<number, number> {
  const matches = new Map<number, number>();
  const matchedStoredIndexes = new Set<number>();
  for (const keys of KEYS_BY_PASS) {
    const unmatchedStored = listEntries(stored).filter((entry) => !matchedStoredIndexes.has(entry.index));
    const unmatchedIncoming = listEntries(incoming).filter((entry) => !matches.has(entry.index));
    const candidates = keys
      .flatMap((key) => listCandidates(unmatchedStored, unmatchedIncoming, key))
      .filter((candidate) => candidate.similarity > 0)
      .sort(compareCandidates);
    for (const { storedIndex, incomingIndex } of candidates) {
      if (matches.has(incomingIndex) || matchedStoredIndexes.has(storedIndex)) continue;
      matches.set(incomingIndex, storedIndex);
      matchedStoredIndexes.add(storedIndex);
    }
  }
  return matches;
}
