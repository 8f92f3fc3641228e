import { maxBy } from 'es-toolkit/array';
import { formatClock } from '../format/showClock';
import { joinParts } from '../format/text';
import type { Attempt } from '../production/attemptSchema';
import { getOwnerName } from '../production/changeNames';
import { getRecordName } from '../production/records';
import { SELF_OWNER_ID, type Production, type QuickChange, type Step } from '../production/schema';
import type { Timing } from '../schedule/timing';

/** Formats the window and what the walks and the turn take from it. Returns an empty string if they take nothing. */
export function describeDeductions(timing: Timing): string {
  const { windowLengthSec, walkInSec, walkOutSec, leadSec, hasUntimedWalk } = timing;
  const walkSec = (walkInSec ?? 0) + (walkOutSec ?? 0);
  const waitSec = leadSec - (walkInSec ?? 0);
  const deductions = joinParts(
    [
      walkSec > 0 && `${formatClock(walkSec)} walking`,
      waitSec > 0 && `${formatClock(waitSec)} waiting`,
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

/** Names the lane of `ownerId`, which is a dresser, the performer, or null for anyone. */
export function getLaneName(production: Production, change: QuickChange, ownerId: string | null): string {
  const performer = ownerId === SELF_OWNER_ID && getRecordName(production, 'performer', change.performerId);
  return performer || getOwnerName(production, ownerId) || 'Anyone';
}

export function describeStep(production: Production, change: QuickChange, step: Step): string {
  return joinParts([step.description, step.ownerId && getLaneName(production, change, step.ownerId)]);
}
