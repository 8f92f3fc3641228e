import { isClosingName, isOpeningName, isUntitledScene, parseSceneName } from './sceneNames';

/** Returns the numbers by which `name` sorts, or null for a title. "2b" sorts between 2 and 3. */
function getSortKey(name: string): number[] | null {
  if (isOpeningName(name)) return [-1];
  if (isClosingName(name)) return [Number.MAX_SAFE_INTEGER];
  const { numbers, suffix } = parseSceneName(name);
  if (numbers.length === 0) return null;
  return suffix.length === 1 ? [...numbers, suffix.charCodeAt(0)] : numbers;
}

function compareSortKeys(first: readonly number[], second: readonly number[]): number {
  const index = first.findIndex((number, position) => number !== second[position]);
  return index < 0 || index >= second.length ? first.length - second.length : first[index] - second[index];
}

/** Sorts `names` by number. A title stays behind the name before it. */
function sortByNumber(names: readonly string[]): string[] {
  let key: number[] = [];
  const entries = names.map((name, index) => {
    key = getSortKey(name) ?? key;
    return { name, index, key };
  });
  return entries
    .sort((first, second) => compareSortKeys(first.key, second.key) || first.index - second.index)
    .map((entry) => entry.name);
}

/** True when the name alone fixes the position. "3.3.CHO" may come before 3.1. */
function hasFixedPosition(name: string): boolean {
  return isOpeningName(name) || isClosingName(name) || isUntitledScene(name);
}

/** A depth-first topological sort that follows `names` wherever `predecessors` allows. It ignores an edge that closes a cycle. */
function sortTopologically(names: readonly string[], predecessors: ReadonlyMap<string, string[]>): string[] {
  const sorted: string[] = [];
  const visited = new Set<string>();
  for (const root of names) {
    const path = visited.has(root) ? [] : [root];
    while (path.length > 0) {
      const name = path[path.length - 1];
      visited.add(name);
      const predecessor = predecessors.get(name)?.find((other) => !visited.has(other));
      if (predecessor === undefined) sorted.push(...path.splice(-1));
      else path.push(predecessor);
    }
  }
  return sorted;
}

/**
 * Recovers the running order from a list that may be grouped by performer.
 * `rowScenes` is the scene of each row, and each of `sequences` is one performer's scenes in row order.
 */
export function orderScenes(
  rowScenes: readonly string[],
  sequences: readonly (readonly string[])[],
): string[] {
  const names = [...new Set(rowScenes)];
  const sortedNames = sortByNumber(names);
  if (names.every(hasFixedPosition)) return sortedNames;
  const runCount = rowScenes.filter((name, index) => name !== rowScenes[index - 1]).length;
  const isGroupedByScene = runCount === names.length && runCount < rowScenes.length;
  if (isGroupedByScene) return names;

  const ranks = new Map(sortedNames.map((name, index) => [name, index]));
  const predecessors = new Map(names.map((name) => [name, new Set<string>()]));
  for (const sequence of sequences)
    sequence.slice(1).forEach((name, index) => predecessors.get(name)?.add(sequence[index]));
  const sortByRank = (scenes: Set<string>): string[] =>
    [...scenes].sort((first, second) => (ranks.get(first) ?? 0) - (ranks.get(second) ?? 0));
  return sortTopologically(
    sortedNames,
    new Map([...predecessors].map(([name, scenes]) => [name, sortByRank(scenes)])),
  );
}
