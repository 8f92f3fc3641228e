import { maxBy } from 'es-toolkit/array';
import { formatClock } from '../format/showClock';
import { joinParts } from '../format/text';
import type { Attempt } from '../production/attemptSchema';
import type { Production, QuickChange, Step } from '../production/schema';
import { getLaneName } from '../schedule/laneNames';
import type { Timing } from '../schedule/timing';

/** Formats the window and what the walks and the turn take from it. Returns an empty string if they take nothing. */
export function describeDeductions(timing: Timing): string {
  const { windowLengthSec, hasUntimedWalk, walkSec, waitingSec } = timing;
  const deductions = joinParts(
    [
      walkSec > 0 && `${formatClock(walkSec)} walking`,
      waitingSec > 0 && `${formatClock(waitingSec)} waiting`,
      hasUntimedWalk && 'a walk not timed',
    ],
    ' and ',
  );
  return windowLengthSec === null || !deductions
    ? ''
    : `${formatClock(windowLengthSec)} window, less ${deductions}`;
}

/** Returns an empty string unless `attempt` timed several steps. */
export function describeLongestStep({ steps }: Attempt): string {
  const longest = maxBy(steps, (step) => step.measuredMs);
  if (!longest || steps.length < 2) return '';
  return `Costs the most: ${longest.description}`;
}

export function describeStep(production: Production, change: QuickChange, step: Step): string {
  return joinParts([
    step.description,
    step.ownerId && getLaneName(production, change.performerId, step.ownerId),
  ]);
}

/** Formats a measured time against the planned one, as in "13 / 6 s". */
export function formatStepTime(measuredSec: number, { durationSec }: Step): string {
  return durationSec === null ? `${measuredSec} s` : `${measuredSec} / ${durationSec} s`;
}
