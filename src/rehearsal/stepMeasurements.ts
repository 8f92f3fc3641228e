import { sumBy } from 'es-toolkit/math';
import type { Attempt } from '../production/attemptSchema';
import { isInRange, STEP_DURATION_RANGE } from '../production/limits';
import type { QuickChange, Step } from '../production/schema';
import { computeTiming } from '../schedule/timing';
import { roundStepDurations } from './stepRounding';

export type MeasurementSource = 'latestSec' | 'slowestSec';
/** A value is null when the attempt, or every attempt, did not time the step. */
export type StepMeasurement = { step: Step } & Record<MeasurementSource, number | null>;

type MeasuredChange = Pick<QuickChange, 'steps' | 'attempts'>;

export function getAttemptTotalMs(attempt: Attempt): number {
  return attempt.totalMs ?? sumBy(attempt.steps, (step) => step.measuredMs);
}

function isWholeAttempt(attempt: Attempt): boolean {
  return attempt.steps.length === 0;
}

export function isApplicableDuration(measuredSec: number | null): measuredSec is number {
  return measuredSec !== null && isInRange(measuredSec, STEP_DURATION_RANGE);
}

function listMeasuredDurations(steps: readonly Step[], attempt: Attempt): (number | null)[] {
  const durationsMs = new Map<number, number>();
  steps.forEach((step, index) => {
    const measured = attempt.steps.find(({ stepId }) => stepId === step.id);
    if (measured) durationsMs.set(index, measured.measuredMs);
  });
  if (isWholeAttempt(attempt) && steps.length === 1) durationsMs.set(0, getAttemptTotalMs(attempt));
  return roundStepDurations(steps, durationsMs);
}

/** `slowestSec` ignores out-of-range measurements, which can never be applied. */
export function listStepMeasurements({ steps, attempts }: MeasuredChange): StepMeasurement[] {
  const durationsByAttempt = attempts.map((attempt) => listMeasuredDurations(steps, attempt));
  return steps.map((step, index) => {
    const measurementsSec = durationsByAttempt.map((durationsSec) => durationsSec[index]);
    const applicableSec = measurementsSec.filter(isApplicableDuration);
    return {
      step,
      latestSec: measurementsSec.at(-1) ?? null,
      slowestSec: applicableSec.length > 0 ? Math.max(...applicableSec) : null,
    };
  });
}

/** Returns null for every step if one is not timed, because the proportions are then unknown. */
function scalePlannedDurations(steps: readonly Step[], totalMs: number): (number | null)[] {
  const { totalSec, isFullyTimed } = computeTiming({ windowLengthSec: null, steps });
  if (!isFullyTimed) return steps.map(() => null);
  const durationsMs = steps.map((step) => ((step.durationSec ?? 0) / totalSec) * totalMs);
  return roundStepDurations(steps, new Map(durationsMs.entries()));
}

/** True when the latest attempt timed several steps only as a whole, so that applying it scales them. */
export function isLatestAttemptScaled({ steps, attempts }: MeasuredChange): boolean {
  const latest = attempts.at(-1);
  return latest !== undefined && isWholeAttempt(latest) && steps.length > 1;
}

/** Lists the duration that `source` gives each step, or null where it gives none that is in range. */
export function listProposedDurations(change: MeasuredChange, source: MeasurementSource): (number | null)[] {
  const { steps, attempts } = change;
  const durationsSec =
    source === 'latestSec' && isLatestAttemptScaled(change)
      ? scalePlannedDurations(steps, getAttemptTotalMs(attempts[attempts.length - 1]))
      : listStepMeasurements(change).map((measurement) => measurement[source]);
  return durationsSec.map((durationSec) => (isApplicableDuration(durationSec) ? durationSec : null));
}
