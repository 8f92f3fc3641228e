import { sortBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { normalizeName, truncateText } from '../../format/text';
import { MAX_LENGTH } from '../../production/limits';
import { appendToGroup } from '../../schedule/grouping';
import type { Appearance, Scene } from './chart';

/** A performer's look differs from their last. */
export type ChartChange = {
  performer: string;
  fromLook: string;
  toLook: string;
  exitScene: Scene;
  /** The same as `exitScene` for a change within a scene. */
  entranceScene: Scene;
  /** Intervals are not counted. */
  scenesBetweenCount: number;
  hasIntervalBetween: boolean;
  isBackToBack: boolean;
  /** True when two of the performer's characters are in one scene, so that row order decided the direction. */
  isDouble: boolean;
  /** The end of `exitScene` on the show clock, and the time from there to the start of `entranceScene`. */
  exitSec: number | null;
  offstageSec: number | null;
};

/** Sums over the scenes before one index. */
type PrefixSum = { elapsedSec: number; untimedCount: number; intervalCount: number };

function computePrefixSums(scenes: readonly Scene[]): PrefixSum[] {
  const sums = [{ elapsedSec: 0, untimedCount: 0, intervalCount: 0 }];
  scenes.forEach(({ lengthSec, isInterval }, index) =>
    sums.push({
      elapsedSec: sums[index].elapsedSec + (lengthSec ?? 0),
      untimedCount: sums[index].untimedCount + Number(lengthSec === null),
      intervalCount: sums[index].intervalCount + Number(isInterval),
    }),
  );
  return sums;
}

/** Returns a function that fits a name into a record, and maps all its spellings to the first one seen. */
function createNameResolver(): (text: string) => string {
  const namesByKey = new Map<string, string>();
  return memoize((text: string) => {
    const name = truncateText(text.replace(/\s+/g, ' ').trim(), MAX_LENGTH.name);
    const key = normalizeName(name);
    const firstName = namesByKey.get(key) ?? name;
    namesByKey.set(key, firstName);
    return firstName;
  });
}

/** Groups `appearances` by performer, in running order, with every look named. */
export function listPerformerTracks(
  scenes: readonly Scene[],
  appearances: readonly Appearance[],
): Appearance[][] {
  const [resolvePerformer, resolveLook] = [createNameResolver(), createNameResolver()];
  const tracks = new Map<string, Appearance[]>();
  for (const appearance of appearances) {
    const performer = resolvePerformer(appearance.performer);
    const look = resolveLook(appearance.look || appearance.character || scenes[appearance.sceneIndex].name);
    if (performer !== '' && look !== '') appendToGroup(tracks, performer, { ...appearance, performer, look });
  }
  return [...tracks.values()].map((track) =>
    track
      .map((appearance, index) => ({ appearance, index }))
      .sort(
        (first, second) =>
          first.appearance.sceneIndex - second.appearance.sceneIndex || first.index - second.index,
      )
      .map((entry) => entry.appearance),
  );
}

/** Lists the changes of `tracks` in the order of their exits, the soonest entrance first. */
export function findChartChanges(scenes: readonly Scene[], tracks: readonly Appearance[][]): ChartChange[] {
  const sums = computePrefixSums(scenes);
  const pairs = tracks
    .flatMap((track) => track.slice(1).map((next, index) => ({ previous: track[index], next })))
    .filter(({ previous, next }) => previous.look !== next.look)
    .map((pair, index) => ({
      ...pair,
      index,
      exitIndex: pair.previous.sceneIndex,
      entranceIndex: pair.next.sceneIndex,
    }));
  return sortBy(pairs, ['exitIndex', 'entranceIndex', 'index']).map(
    ({ previous, next, exitIndex, entranceIndex }) => {
      const isWithinScene = exitIndex === entranceIndex;
      const atExit = sums[exitIndex + 1];
      const atEntrance = isWithinScene ? atExit : sums[entranceIndex];
      const intervalCount = atEntrance.intervalCount - atExit.intervalCount;
      const isBackToBack = entranceIndex - exitIndex <= 1;
      return {
        performer: next.performer,
        fromLook: previous.look,
        toLook: next.look,
        exitScene: scenes[exitIndex],
        entranceScene: scenes[entranceIndex],
        scenesBetweenCount: isBackToBack ? 0 : entranceIndex - exitIndex - 1 - intervalCount,
        hasIntervalBetween: intervalCount > 0,
        isBackToBack,
        isDouble: isWithinScene && previous.character !== next.character,
        exitSec: isWithinScene || atExit.untimedCount > 0 ? null : atExit.elapsedSec,
        offstageSec:
          isBackToBack || atEntrance.untimedCount > atExit.untimedCount
            ? null
            : atEntrance.elapsedSec - atExit.elapsedSec,
      };
    },
  );
}
