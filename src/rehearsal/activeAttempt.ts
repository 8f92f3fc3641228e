import type { Attempt } from '../production/attemptSchema';
import type { QuickChange, Step } from '../production/schema';
import { listStepLanes } from '../schedule/stepLanes';
import { createAttempt, createWholeAttempt } from './attempts';
import { listStepStartsMs, type Splits } from './stepPhases';
import { getElapsedMs, isRunning, startStopwatch, togglePause, type Stopwatch } from './stopwatch';

/** An attempt that is being timed. */
export type ActiveAttempt = {
  stopwatch: Stopwatch;
  /** Empty when only the whole change is timed. */
  steps: readonly Step[];
  /** In tap order, which differs from step order when people work at once. */
  taps: readonly { stepIndex: number; elapsedMs: number }[];
};

export type TimingMode = 'steps' | 'whole';

/** A change with one step is always timed by step, and one with none always as a whole. */
export function canChooseTimingMode(change: QuickChange): boolean {
  return change.steps.length > 1;
}

/** Returns the attempt as it is before its stopwatch starts. */
export function prepareAttempt(change: QuickChange, mode: TimingMode): ActiveAttempt {
  const steps = mode === 'whole' && canChooseTimingMode(change) ? [] : change.steps;
  return { stopwatch: { accumulatedMs: 0, runningSinceMs: null }, steps, taps: [] };
}

export function startAttempt(change: QuickChange, mode: TimingMode, nowMs: number): ActiveAttempt {
  return { ...prepareAttempt(change, mode), stopwatch: startStopwatch(nowMs) };
}

function listSplitsMs({ steps, taps }: ActiveAttempt): Splits {
  return steps.map((_, index) => taps.find(({ stepIndex }) => stepIndex === index)?.elapsedMs);
}

/** `startMs` and `endMs` are elapsed times, undefined until the step begins and ends. */
export type StepProgress = {
  step: Step;
  stepIndex: number;
  startMs: number | undefined;
  endMs: number | undefined;
  isCurrent: boolean;
};

export function listStepProgress(active: ActiveAttempt): StepProgress[] {
  const splitsMs = listSplitsMs(active);
  const startsMs = listStepStartsMs(active.steps, splitsMs);
  return active.steps.map((step, stepIndex) => {
    const [startMs, endMs] = [startsMs[stepIndex], splitsMs[stepIndex]];
    return { step, stepIndex, startMs, endMs, isCurrent: startMs !== undefined && endMs === undefined };
  });
}

/** Returns `active` unchanged while it is paused, or if step `stepIndex` is not in progress. */
export function finishStep(active: ActiveAttempt, stepIndex: number, nowMs: number): ActiveAttempt {
  if (!isRunning(active.stopwatch) || !listStepProgress(active)[stepIndex].isCurrent) return active;
  return {
    ...active,
    taps: [...active.taps, { stepIndex, elapsedMs: getElapsedMs(active.stopwatch, nowMs) }],
  };
}

export function undoStepTap(active: ActiveAttempt): ActiveAttempt {
  return { ...active, taps: active.taps.slice(0, -1) };
}

export function toggleAttemptPause(active: ActiveAttempt, nowMs: number): ActiveAttempt {
  return { ...active, stopwatch: togglePause(active.stopwatch, nowMs) };
}

export function isEveryStepFinished({ steps, taps }: ActiveAttempt): boolean {
  return steps.length > 0 && taps.length === steps.length;
}

/** Ends `active` at `nowMs`. Unless every step is finished, only the total is kept. */
export function endAttempt(
  change: QuickChange,
  active: ActiveAttempt,
  nowMs: number,
  recordedAt: string,
): Attempt {
  if (!isEveryStepFinished(active))
    return createWholeAttempt(change, getElapsedMs(active.stopwatch, nowMs), recordedAt);
  const splitsMs = listSplitsMs(active).filter((splitMs) => splitMs !== undefined);
  return createAttempt(change, splitsMs, recordedAt);
}

/** `next` is the lane's first unfinished step, whether or not it has begun. */
export function listLaneProgress(active: ActiveAttempt): { ownerId: string | null; next?: StepProgress }[] {
  const progress = listStepProgress(active);
  return listStepLanes(active.steps).map(({ ownerId, stepIndexes }) => ({
    ownerId,
    next: stepIndexes.map((index) => progress[index]).find(({ endMs }) => endMs === undefined),
  }));
}
