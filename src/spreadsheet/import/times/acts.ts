import { sortBy } from 'es-toolkit/array';
import { appendToGroup } from '../../../schedule/grouping';
import type { ProposedChange } from '../changes/changeReader';

const ACT_NUMBERS = ['1 i one', '2 ii two', '3 iii three', '4 iv four', '5 v five'].map((text) =>
  text.split(' '),
);

export type TimedChange = ProposedChange & { windowStartSec: number };

/** Returns the act that a heading gives `change`, or else the one in a cue such as "2.1" or "II.iv". */
function getActName({ actName, cueLabel }: ProposedChange): string {
  const actNumber = /^(?:act ?)?([1-5]|i{1,3}|iv|v)(?:[.:/-]|,? sc)/i.exec(cueLabel)?.[1];
  return actName || (actNumber ? `Act ${actNumber}` : '');
}

function getActIndex(actName: string): number {
  const number = /^act\W*(\w+)/i.exec(actName)?.[1].toLowerCase() ?? '';
  return ACT_NUMBERS.findIndex((spellings) => spellings.includes(number));
}

/** Finds the one row at which the clock goes back while the cue numbers go on. Returns -1 if there is none. */
function findUnmarkedActIndex(changes: readonly TimedChange[]): number {
  const cueNumbers = changes.map(({ cueLabel }) => Number(/\d+/.exec(cueLabel)?.[0]));
  const isCueOrder = cueNumbers.every((number, index) => number >= (cueNumbers[index - 1] ?? 0));
  const dropIndexes = changes.flatMap((change, index) =>
    change.windowStartSec * 2 < changes[index - 1]?.windowStartSec ? index : [],
  );
  const isNamedByRow = changes.some(({ cueLabel, rowNumber }) => cueLabel === `Row ${rowNumber}`);
  if (!isCueOrder || isNamedByRow || dropIndexes.length !== 1) return -1;
  const [earlier, later] = [changes.slice(0, dropIndexes[0]), changes.slice(dropIndexes[0])];
  // The clock also goes back in a sheet that lists one performer's changes after another's.
  const isSortedByPerformer =
    earlier.every(({ performer }) => performer === earlier[0].performer) &&
    later.every(({ performer }) => performer !== earlier[0].performer);
  return later.length > 1 && !isSortedByPerformer ? dropIndexes[0] : -1;
}

/** Groups `changes` by act, in running order. Changes that belong to no act have an empty name. */
export function groupByAct(changes: readonly TimedChange[]): [name: string, changes: TimedChange[]][] {
  const changesByAct = new Map<string, TimedChange[]>();
  for (const change of changes) appendToGroup(changesByAct, getActName(change), change);
  const acts = [...changesByAct];
  const splitIndex = acts.length === 1 ? findUnmarkedActIndex(changes) : -1;
  if (splitIndex !== -1)
    return [
      ['', changes.slice(0, splitIndex)],
      [`the part from ${changes[splitIndex].cueLabel}`, changes.slice(splitIndex)],
    ];
  // A sheet that is sorted by performer can mention a later act first.
  return acts.every(([name]) => getActIndex(name) !== -1)
    ? sortBy(acts, [([name]) => getActIndex(name)])
    : acts;
}
