import { timeSteps, type StepSpan, type StepTimeInput } from './stepTimes';
import type { PerformerWalks } from './walks';

export const MIN_SPARE_BUFFER_SEC = 10;

/** Only "spare" is an all-clear. "understaffed" has the time to spare, but not the team. */
export type BufferBand = 'spare' | 'understaffed' | 'tight' | 'overrun' | 'untimed';

export type TimingInput = Partial<PerformerWalks> & {
  windowLengthSec: number | null;
  steps: readonly StepTimeInput[];
  waitSec?: number | null;
  isUnderstaffed?: boolean;
};

export type Timing = PerformerWalks & {
  windowLengthSec: number | null;
  /** The sum of the walks that are timed. */
  walkSec: number;
  /** 0 without a turn. */
  waitingSec: number;
  /** Seconds from the exit to the first step: the walk in and the wait. */
  leadSec: number;
  stepSpans: StepSpan[];
  /** A lower bound while `untimedStepCount` is positive. */
  totalSec: number;
  /** Null without a window length. An upper bound while a step or walk is not timed. */
  bufferSec: number | null;
  isOverrun: boolean;
  untimedStepCount: number;
  hasUntimedWalk: boolean;
  /** True when there are steps, and every step and walk has a time. */
  isFullyTimed: boolean;
  band: BufferBand;
};

function getBufferBand(bufferSec: number | null, isFullyTimed: boolean, isUnderstaffed: boolean): BufferBand {
  if (bufferSec !== null && bufferSec < 0) return 'overrun';
  if (bufferSec === null || !isFullyTimed) return 'untimed';
  if (bufferSec < MIN_SPARE_BUFFER_SEC) return 'tight';
  return isUnderstaffed ? 'understaffed' : 'spare';
}

/** For a change of a production, call `getTiming`, which resolves the walks and caches the result. */
export function computeTiming({
  windowLengthSec,
  steps,
  walkInSec = 0,
  walkOutSec = 0,
  waitSec,
  isUnderstaffed = false,
}: TimingInput): Timing {
  const { stepSpans, totalSec } = timeSteps(steps);
  const untimedStepCount = steps.filter((step) => step.durationSec === null).length;
  const hasUntimedWalk = walkInSec === null || walkOutSec === null;
  const walkSec = (walkInSec ?? 0) + (walkOutSec ?? 0);
  const waitingSec = waitSec ?? 0;
  const leadSec = (walkInSec ?? 0) + waitingSec;
  const bufferSec = windowLengthSec === null ? null : windowLengthSec - walkSec - waitingSec - totalSec;
  const isFullyTimed = steps.length > 0 && untimedStepCount === 0 && !hasUntimedWalk;
  const band = getBufferBand(bufferSec, isFullyTimed, isUnderstaffed);
  return {
    windowLengthSec,
    walkInSec,
    walkOutSec,
    walkSec,
    waitingSec,
    leadSec,
    stepSpans,
    totalSec,
    bufferSec,
    isOverrun: band === 'overrun',
    untimedStepCount,
    hasUntimedWalk,
    isFullyTimed,
    band,
  };
}
