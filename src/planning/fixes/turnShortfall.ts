import { minBy, partition, sortBy } from 'es-toolkit/array';
import type { Production, QuickChange } from '../../production/schema';
import type { ConflictPair } from '../../schedule/conflicts';
import { isOverlapping } from '../../schedule/intervals';
import { getCapacity, getSchedule } from '../../schedule/schedule';
import { getDresserWalkSec } from '../../schedule/walks';
import { getTurnRange, type TurnRange } from '../turnRange';

/** Every order of this many changes is tried. */
const MAX_QUEUE_LENGTH = 4;

/** `queue` holds changes with the turns of one order, in which the latest is `shortfallSec` late. */
export type TurnShortfall = { queue: QuickChange[]; shortfallSec: number };

function listPermutations<Item>(items: readonly Item[]): Item[][] {
  if (items.length < 2) return [[...items]];
  return items.flatMap((first) =>
    listPermutations(items.filter((item) => item !== first)).map((rest) => [first, ...rest]),
  );
}

function queueInOrder(
  production: Production,
  ranges: readonly TurnRange[],
  includesWalks: boolean,
): TurnShortfall {
  const result: TurnShortfall = { queue: [], shortfallSec: 0 };
  let freeSec = 0;
  for (const { startSec, endSec, totalSec, booking } of ranges) {
    const previous = result.queue.at(-1);
    const walkSec =
      previous && includesWalks
        ? getDresserWalkSec(production, previous.stationId, booking.change.stationId)
        : 0;
    const waitSec = Math.max(0, freeSec + walkSec - startSec);
    freeSec = startSec + waitSec + totalSec;
    result.queue.push({ ...booking.change, waitSec });
    result.shortfallSec = Math.max(result.shortfallSec, freeSec - endSec);
  }
  return result;
}

/**
 * Explains why turns do not clear `pair`: the best order of its two changes, and of the fewest others on
 * their resource, still makes one late. Returns undefined when no such short queue is found.
 */
export function findTurnShortfall(production: Production, pair: ConflictPair): TurnShortfall | undefined {
  const { resourceType, resourceId, changeA, changeB } = pair;
  if (getCapacity(production, resourceType, resourceId) > 1) return undefined;
  const ranges = (getSchedule(production).byResource[resourceType].get(resourceId) ?? [])
    .filter(({ timing }) => timing.isFullyTimed)
    .map(getTurnRange);
  const [own, others] = partition(
    ranges,
    ({ booking }) => booking.change === changeA || booking.change === changeB,
  );
  if (own.length < 2) return undefined;
  const overlapping = others.filter((other) => own.some((range) => isOverlapping(range, other)));
  const members = [
    ...own,
    ...sortBy(overlapping, [(range) => range.endSec - range.startSec - range.totalSec]),
  ];
  for (let length = own.length; length <= Math.min(members.length, MAX_QUEUE_LENGTH); length += 1) {
    const results = listPermutations(members.slice(0, length)).map((order) =>
      queueInOrder(production, order, resourceType === 'dresser'),
    );
    const best = minBy(results, ({ shortfallSec }) => shortfallSec);
    if (best?.shortfallSec) return best;
  }
  return undefined;
}
