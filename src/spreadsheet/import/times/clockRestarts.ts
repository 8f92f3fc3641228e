import { sortBy } from 'es-toolkit/array';
import { median } from 'es-toolkit/math';
import { formatClock, parseClock } from '../../../format/showClock';
import { isInRange, WINDOW_START_RANGE } from '../../../production/limits';
import { appendToGroup } from '../../../schedule/grouping';
import type { ProposedChange } from '../changes/changeReader';
import type { ImportLog } from '../importLog';

const ROUNDING_SEC = 300;
const ACT_NUMBERS = ['1 i one', '2 ii two', '3 iii three', '4 iv four', '5 v five'].map((text) =>
  text.split(' '),
);

type TimedChange = ProposedChange & { windowStartSec: number };

/** Returns the act that a heading gives `change`, or else the one in a cue such as "2.1" or "II.iv". */
function getActName({ actName, cueLabel }: ProposedChange): string {
  const actNumber = /^(?:act ?)?([1-5]|i{1,3}|iv|v)(?:[.:/-]|,? sc)/i.exec(cueLabel)?.[1];
  return actName || (actNumber ? `Act ${actNumber}` : '');
}

function getActIndex(actName: string): number {
  const number = /^act\W*(\w+)/i.exec(actName)?.[1].toLowerCase() ?? '';
  return ACT_NUMBERS.findIndex((spellings) => spellings.includes(number));
}

/** Asks when the act `name` begins, and returns that time. Zero means that its clock does not restart. */
function askActStart(
  name: string,
  starts: readonly number[],
  earlier: { lastExitSec: number; endSec: number },
  log: ImportLog,
): number {
  const suggestedSec = (Math.floor(earlier.endSec / ROUNDING_SEC) + 1) * ROUNDING_SEC;
  const isRestart = Math.min(starts[0], median(starts)) <= earlier.lastExitSec;
  const answer = log.askQuestion({
    id: `act:${name}`,
    text: `The clock goes back to ${formatClock(Math.min(...starts))} in ${name}. How far into the show does ${name} begin?`,
    options: [
      { value: String(suggestedSec), label: formatClock(suggestedSec) },
      { value: '0', label: 'The clock does not restart' },
    ],
    answer: isRestart ? String(suggestedSec) : '0',
    timeInput: { label: `Start of ${name}`, example: '1:10:00', parse: parseClock, format: formatClock },
  });
  return Number(answer);
}

/** Puts the acts whose clock restarts at zero on one show clock. Otherwise their changes would seem to overlap. */
export function resolveClockRestarts(changes: readonly ProposedChange[], log: ImportLog): ProposedChange[] {
  const changesByAct = new Map<string, TimedChange[]>();
  const timedChanges = changes.filter(
    (change): change is TimedChange => change.windowStartSec !== null && !change.isExported,
  );
  for (const change of timedChanges) appendToGroup(changesByAct, getActName(change), change);

  const startsByChange = new Map<ProposedChange, number>();
  const earlier = { lastExitSec: -1, endSec: 0 };
  // A sheet that is sorted by performer can mention a later act first.
  const acts = [...changesByAct];
  const orderedActs = acts.every(([name]) => getActIndex(name) !== -1)
    ? sortBy(acts, [([name]) => getActIndex(name)])
    : acts;
  for (const [name, actChanges] of orderedActs) {
    // Changes with no act can lie anywhere in the show, unless they are all above the first heading.
    if (name === '' && actChanges.some((change, index) => change !== timedChanges[index])) continue;
    const starts = actChanges.map((change) => change.windowStartSec);
    const offsetSec =
      Math.min(...starts) <= earlier.lastExitSec ? askActStart(name, starts, earlier, log) : 0;
    for (const change of actChanges) {
      const startSec = change.windowStartSec + offsetSec;
      startsByChange.set(change, startSec);
      earlier.lastExitSec = Math.max(earlier.lastExitSec, startSec);
      earlier.endSec = Math.max(earlier.endSec, startSec + (change.windowLengthSec ?? 0));
    }
    if (!isInRange(earlier.lastExitSec, WINDOW_START_RANGE))
      log.reportProblem({
        message: `${name} would run past 9:59:59. Choose an earlier start for it.`,
        isBlocking: true,
      });
  }
  return changes.map((change) => ({
    ...change,
    windowStartSec: startsByChange.get(change) ?? change.windowStartSec,
  }));
}
