import { median } from 'es-toolkit/math';
import { formatClock, parseClock } from '../../../format/showClock';
import { isInRange, WINDOW_START_RANGE } from '../../../production/limits';
import type { ProposedChange } from '../changes/changeReader';
import type { ImportLog } from '../importLog';
import { groupByAct, type TimedChange } from './acts';

const ROUNDING_SEC = 300;

/** Returns the time at which the act `name` begins, asking if its clock goes back. Zero means no restart. */
function askActStart(
  name: string,
  changes: readonly TimedChange[],
  earlier: { lastExitSec: number; endSec: number },
  log: ImportLog,
): number {
  const starts = changes.map((change) => change.windowStartSec);
  if (Math.min(...starts) > earlier.lastExitSec) return 0;
  const suggestedSec = (Math.floor(earlier.endSec / ROUNDING_SEC) + 1) * ROUNDING_SEC;
  // A long window can be listed under the act in which it ends.
  const spansActs =
    starts[0] < earlier.lastExitSec && starts[0] + (changes[0].windowLengthSec ?? 0) > earlier.endSec;
  const isRestart = !spansActs && Math.min(starts[0], median(starts)) <= earlier.lastExitSec;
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
  const timedChanges = changes.filter(
    (change): change is TimedChange => change.windowStartSec !== null && !change.isExported,
  );

  const startsByChange = new Map<ProposedChange, number>();
  const earlier = { lastExitSec: -1, endSec: 0 };
  for (const [name, actChanges] of groupByAct(timedChanges)) {
    // Changes with no act can lie anywhere in the show, unless they are all above the first heading.
    if (name === '' && actChanges.some((change, index) => change !== timedChanges[index])) continue;
    const offsetSec = askActStart(name, actChanges, earlier, log);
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
