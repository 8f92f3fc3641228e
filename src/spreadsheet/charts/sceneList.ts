import { formatList } from '../../format/text';
import type { Scene } from './chart';
import { countDistinct, fillForward } from './chartCells';
import { findChartTerm } from './headingTerms';
import { readSceneLengths } from './sceneLengths';
import { isActName, isIntervalName, isNumberedScene, parseSceneName } from './sceneNames';

/** The cells that describe one scene. `isUsed` is true when somebody is on in it. */
type SceneCells = { name: string; act: string; page: string; length: string; isUsed: boolean };

type SceneList = {
  scenes: Scene[];
  /** For each entry of the input, its index in `scenes`. It is -1 for an act heading or a total, which is never used. */
  sceneIndexes: number[];
  problems: string[];
};

/** Turns the "2" of an act column into "Act 2". */
export function formatActName(act: string): string {
  return isNumberedScene(act) && !isActName(act) ? `Act ${act}` : act;
}

/** Names a scene whose number restarts in each act. */
export function qualifySceneName(section: string, name: string): string {
  if (section === '' || parseSceneName(name).numbers.length !== 1) return name;
  return `${section} ${/^(\d|[ivx]+\b)/i.test(name) ? 'Sc ' : ''}${name}`;
}

/** Takes the act from names like "2.1". Returns no sections unless the act numbers are consecutive. */
function inferSections(names: readonly string[]): string[] {
  const actNumbers = names.map((name) => {
    const { numbers } = parseSceneName(name);
    return numbers.length > 1 ? numbers[0] : null;
  });
  const known = actNumbers.filter((number) => number !== null);
  const isConsecutive = known.every(
    (number, index) => index === 0 || [0, 1].includes(number - known[index - 1]),
  );
  return fillForward(actNumbers.map((number) => (isConsecutive && number ? `Act ${number}` : '')));
}

/** A name can carry the length: "Interval, 20 min" or "1.1 (3:00)". */
function extractLength({ name, length }: SceneCells): Pick<SceneCells, 'name' | 'length'> {
  if (length !== '') return { name, length };
  if (isIntervalName(name))
    return { name, length: /\d{1,3}(:\d\d|[- ]?min)/i.exec(name)?.[0].replace('-', ' ') ?? '' };
  const match = /\s?[(\n](\d{1,3}(?::\d\d| ?mins?| minutes?))\)?$/i.exec(name);
  return match ? { name: name.slice(0, match.index), length: match[1] } : { name, length };
}

function describeUntimedScenes(scenes: readonly Scene[], lastUsedIndex: number): string[] {
  const untimed = scenes.slice(0, lastUsedIndex).filter((scene) => scene.lengthSec === null);
  const hasLengths = scenes.some((scene) => !scene.isInterval && scene.lengthSec !== null);
  if (!hasLengths || untimed.length === 0) return [];
  return [
    `No length could be read for ${formatList(untimed, (scene) => `“${scene.name}”`)}, so times that depend on it are left empty.`,
  ];
}

/** Builds the running order from `entries`. `lengthHeading` heads their lengths, and `section` applies until they name an act. */
export function buildSceneList(
  entries: readonly SceneCells[],
  lengthHeading: string,
  section: string,
): SceneList {
  const isActHeading = (entry: SceneCells): boolean => !entry.isUsed && isActName(entry.name);
  const acts = fillForward(
    entries.map((entry) =>
      isActHeading(entry) ? entry.name : formatActName(isIntervalName(entry.act) ? '' : entry.act),
    ),
  );
  const kept = entries
    .map((entry, entryIndex) => ({
      ...entry,
      ...extractLength(entry),
      entryIndex,
      section: acts[entryIndex] || section,
    }))
    .filter(
      (entry) =>
        entry.isUsed || (entry.name !== '' && !isActHeading(entry) && findChartTerm(entry.name) !== 'total'),
    );
  const names = kept.map((entry) => entry.name.replace(/\s+/g, ' '));
  const isRestarting = section !== '' || countDistinct(names) < names.length;
  const inferredSections = inferSections(names);
  const { lengthsSec, problems } = readSceneLengths(
    kept.map((entry) => entry.length),
    lengthHeading,
  );
  const scenes = kept.map((entry, index) => ({
    name:
      (isRestarting ? qualifySceneName(entry.section, names[index]) : names[index]) || `Scene ${index + 1}`,
    section: entry.section || inferredSections[index],
    page: entry.page,
    lengthSec: lengthsSec[index],
    isInterval: isIntervalName(entry.name),
  }));
  const sceneIndexes = new Map(kept.map((entry, index) => [entry.entryIndex, index]));
  return {
    scenes,
    sceneIndexes: entries.map((_, entryIndex) => sceneIndexes.get(entryIndex) ?? -1),
    problems: [
      ...problems,
      ...describeUntimedScenes(scenes, kept.map((entry) => entry.isUsed).lastIndexOf(true)),
    ],
  };
}
