import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { patchChanges } from '../edits/changes';
import type { EditContext } from '../edits/edit';
import type { Attempt } from '../production/attemptSchema';
import { isInRange, MAX_ATTEMPT_COUNT, STEP_DURATION_RANGE } from '../production/limits';
import type { Production, QuickChange, Step } from '../production/schema';
import type { Timing } from '../schedule/timing';
import { roundToSeconds } from './stopwatch';

/** `splitsMs[i]` is the elapsed time at which step i ended. */
export function createAttempt(change: QuickChange, splitsMs: readonly number[], recordedAt: string): Attempt {
  return {
    recordedAt,
    windowLengthSec: change.windowLengthSec,
    steps: change.steps.map((step, index) => ({
      stepId: step.id,
      description: step.description,
      plannedSec: step.durationSec,
      measuredMs: getSplitDurationMs(splitsMs, index),
    })),
    totalMs: Math.max(0, ...splitsMs),
    wasUnrehearsed: change.isUnrehearsed,
  };
}

export function getSplitDurationMs(splitsMs: readonly number[], index: number): number {
  return splitsMs[index] - (splitsMs[index - 1] ?? 0);
}

/** Keeps the last MAX_ATTEMPT_COUNT of `attempts`, oldest first. The plan and the status are unaffected. */
export function setAttempts(
  production: Production,
  changeId: string,
  attempts: readonly Attempt[],
): Production {
  const changes = production.changes.map((change) =>
    change.id === changeId ? { ...change, attempts: attempts.slice(-MAX_ATTEMPT_COUNT) } : change,
  );
  return { ...production, changes };
}

export function getAttemptTotalSec(attempt: Attempt): number {
  return roundToSeconds(sumBy(attempt.steps, (step) => step.measuredMs));
}

/** Returns by how many seconds the latest attempt exceeds the window, if the planned steps fit it. */
export function getMeasuredOverrunSec(
  change: QuickChange,
  { bufferSec, totalSec, isOverrun }: Timing,
): number | null {
  const latest = change.attempts.at(-1);
  if (!latest || bufferSec === null || isOverrun) return null;
  const overrunSec = getAttemptTotalSec(latest) - totalSec - bufferSec;
  return overrunSec > 0 ? overrunSec : null;
}

export type MeasurementSource = 'latestSec' | 'slowestSec';
/** A value is null when the step was added after the attempt or attempts. */
export type StepMeasurement = { step: Step } & Record<MeasurementSource, number | null>;

export function isApplicableDuration(measuredSec: number): boolean {
  return isInRange(measuredSec, STEP_DURATION_RANGE);
}

/** `slowestSec` ignores out-of-range measurements, which can never be applied. */
export function listStepMeasurements(change: QuickChange): StepMeasurement[] {
  return change.steps.map((step) => {
    const measurements = change.attempts.map((attempt) => {
      const measured = attempt.steps.find(({ stepId }) => stepId === step.id);
      return measured ? roundToSeconds(measured.measuredMs) : null;
    });
    const applicable = measurements.filter((seconds) => seconds !== null).filter(isApplicableDuration);
    return {
      step,
      latestSec: measurements.at(-1) ?? null,
      slowestSec: applicable.length > 0 ? Math.max(...applicable) : null,
    };
  });
}

export function findLongestStep(attempt: Attempt): Attempt['steps'][number] | undefined {
  return maxBy(attempt.steps, (step) => step.measuredMs);
}

/** Copies measured durations into the plan. A step without an in-range measurement keeps its duration. */
export function applyMeasuredDurations(
  production: Production,
  change: QuickChange,
  source: MeasurementSource,
  context: EditContext,
): Production {
  const steps = listStepMeasurements(change).map((measurement) => {
    const durationSec = measurement[source];
    return durationSec !== null && isApplicableDuration(durationSec)
      ? { ...measurement.step, durationSec }
      : measurement.step;
  });
  return patchChanges(production, [{ id: change.id, steps }], context);
}
