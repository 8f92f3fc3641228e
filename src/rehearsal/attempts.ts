import { patchChanges } from '../edits/changes';
import type { EditContext } from '../edits/edit';
import type { Attempt } from '../production/attemptSchema';
import { MAX_ATTEMPT_COUNT } from '../production/limits';
import type { Production, QuickChange } from '../production/schema';
import { createStep, WHOLE_CHANGE_DESCRIPTION } from '../production/steps';
import { getTiming } from '../schedule/schedule';
import type { Timing } from '../schedule/timing';
import type { Venue } from '../schedule/walks';
import { getAttemptTotalMs, listProposedDurations, type MeasurementSource } from './stepMeasurements';
import { listStepStartsMs } from './stepPhases';
import { roundToSeconds } from './stopwatch';

/** The one step of a change that is known only by its total. */
const WHOLE_CHANGE_STEP = createStep(
  { description: WHOLE_CHANGE_DESCRIPTION, durationSec: null },
  () => 'whole',
);

export function createWholeAttempt(change: QuickChange, totalMs: number, recordedAt: string): Attempt {
  const { windowLengthSec, isUnrehearsed } = change;
  return { recordedAt, windowLengthSec, steps: [], totalMs, wasUnrehearsed: isUnrehearsed };
}

/** `splitsMs[i]` is the elapsed time at which step i ended. */
export function createAttempt(change: QuickChange, splitsMs: readonly number[], recordedAt: string): Attempt {
  const startsMs = listStepStartsMs(change.steps, splitsMs);
  return {
    ...createWholeAttempt(change, Math.max(0, ...splitsMs), recordedAt),
    steps: change.steps.map((step, index) => ({
      stepId: step.id,
      description: step.description,
      plannedSec: step.durationSec,
      measuredMs: splitsMs[index] - (startsMs[index] ?? 0),
    })),
  };
}

function setRehearsalFields(
  production: Production,
  changeId: string,
  fields: Partial<Pick<QuickChange, 'attempts' | 'isUnrehearsed'>>,
): Production {
  const changes = production.changes.map((change) =>
    change.id === changeId ? { ...change, ...fields } : change,
  );
  return { ...production, changes };
}

/** Keeps the last MAX_ATTEMPT_COUNT of `attempts`, oldest first. The plan and the status are unaffected. */
export function setAttempts(
  production: Production,
  changeId: string,
  attempts: readonly Attempt[],
): Production {
  return setRehearsalFields(production, changeId, { attempts: attempts.slice(-MAX_ATTEMPT_COUNT) });
}

/** Appends `attempt` and clears `isUnrehearsed`. */
export function recordAttempt(production: Production, change: QuickChange, attempt: Attempt): Production {
  const next = setAttempts(production, change.id, [...change.attempts, attempt]);
  return setRehearsalFields(next, change.id, { isUnrehearsed: false });
}

export function deleteLatestAttempt(production: Production, change: QuickChange): Production {
  return setRehearsalFields(production, change.id, {
    attempts: change.attempts.slice(0, -1),
    isUnrehearsed: change.isUnrehearsed || change.attempts.at(-1)?.wasUnrehearsed === true,
  });
}

export function getAttemptTotalSec(attempt: Attempt): number {
  return roundToSeconds(getAttemptTotalMs(attempt));
}

/** Returns what the walks and the turn leave of the window for the steps, or null without a window length. */
export function getAvailableSec({ bufferSec, totalSec }: Timing): number | null {
  return bufferSec === null ? null : bufferSec + totalSec;
}

/** Returns the timing that `change` has if its steps take `totalSec`. */
export function getMeasuredTiming(venue: Venue, change: QuickChange, totalSec: number): Timing {
  return getTiming(venue, { ...change, steps: [{ ...WHOLE_CHANGE_STEP, durationSec: totalSec }] });
}

/** Returns by how many seconds the latest attempt exceeds the window, if the planned steps fit it. */
export function getMeasuredOverrunSec(change: QuickChange, timing: Timing): number | null {
  const latest = change.attempts.at(-1);
  const availableSec = getAvailableSec(timing);
  if (!latest || availableSec === null || timing.isOverrun) return null;
  const overrunSec = getAttemptTotalSec(latest) - availableSec;
  return overrunSec > 0 ? overrunSec : null;
}

/** Lists the sources that have a duration for at least one step. */
export function listApplicableSources({ steps, attempts }: QuickChange): MeasurementSource[] {
  const change = { attempts, steps: steps.length > 0 ? steps : [WHOLE_CHANGE_STEP] };
  const sources: MeasurementSource[] = ['slowestSec', 'latestSec'];
  return sources.filter((source) =>
    listProposedDurations(change, source).some((seconds) => seconds !== null),
  );
}

/**
 * Copies measured durations into the plan. A step without an in-range measurement keeps its duration,
 * and a change without steps gets one.
 */
export function applyMeasuredDurations(
  production: Production,
  change: QuickChange,
  source: MeasurementSource,
  context: EditContext,
): Production {
  if (!listApplicableSources(change).includes(source)) return production;
  const plannedSteps =
    change.steps.length > 0 ? change.steps : [createStep(WHOLE_CHANGE_STEP, context.createId)];
  const durationsSec = listProposedDurations({ steps: plannedSteps, attempts: change.attempts }, source);
  const steps = plannedSteps.map((step, index) => ({
    ...step,
    durationSec: durationsSec[index] ?? step.durationSec,
  }));
  return patchChanges(production, [{ id: change.id, steps }], context);
}
