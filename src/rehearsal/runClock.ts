import { WINDOW_LENGTH_RANGE, WINDOW_START_RANGE } from '../production/limits';
import type { RunThrough } from './runThrough';
import { MIN_SET_BACK_MS, type ClockReading } from './steadyClock';
import { getElapsedMs, isRunning, pauseStopwatch, togglePause } from './stopwatch';

/** The latest entrance that a window can have. A run whose clock passes it was left running. */
const MAX_SHOW_MS = (WINDOW_START_RANGE.maxSec + WINDOW_LENGTH_RANGE.maxSec) * 1000;
/** For this long after Finish the stopwatch keeps running, so that a mistaken Finish loses no time. */
export const FINISH_GRACE_PERIOD_MS = 10 * 60_000;

/** A run that continues after it was applied counts as unapplied again. */
export function toggleRunPause(run: RunThrough, nowMs: number): RunThrough {
  return { ...run, stopwatch: togglePause(run.stopwatch, nowMs), lastTapAtMs: nowMs, appliedAtMs: null };
}

/** Resumes a paused run whose show went on at an unknown earlier time. */
export function resumeRunLate(run: RunThrough, nowMs: number): RunThrough {
  return { ...toggleRunPause(run, nowMs), clockFault: 'lateResume' };
}

export function finishRun(run: RunThrough, nowMs: number): RunThrough {
  return { ...run, isFinished: true, lastTapAtMs: nowMs };
}

export function reopenRun(run: RunThrough): RunThrough {
  return { ...run, isFinished: false };
}

function stopAtLastTap(run: RunThrough): RunThrough {
  return { ...run, stopwatch: pauseStopwatch(run.stopwatch, run.lastTapAtMs) };
}

/** `appliedAt` is the ISO timestamp of the edit that applied the windows. */
export function markRunApplied(run: RunThrough, appliedAt: string): RunThrough {
  // A selection is consumed, so that it cannot be applied again over a later edit.
  const choices = run.choices.filter(({ isSelected }) => !isSelected);
  return { ...stopAtLastTap(run), choices, appliedAtMs: Date.parse(appliedAt) };
}

function shiftTimestamps(run: RunThrough, deltaMs: number): RunThrough {
  const { accumulatedMs, runningSinceMs } = run.stopwatch;
  return {
    ...run,
    stopwatch: { accumulatedMs, runningSinceMs: runningSinceMs === null ? null : runningSinceMs + deltaMs },
    lastTapAtMs: run.lastTapAtMs + deltaMs,
  };
}

function syncClockOffset(run: RunThrough, offsetMs: number): RunThrough {
  if (offsetMs === run.clockOffsetMs) return run;
  const next = { ...run, clockOffsetMs: offsetMs };
  // The offset decreases only at a relaunch, which resets it to 0.
  if (offsetMs < run.clockOffsetMs) return shiftTimestamps(next, offsetMs - run.clockOffsetMs);
  return isRunning(run.stopwatch) ? { ...next, clockFault: 'setBack' } : next;
}

/** Accounts for a set-back of the device's clock, and stops a run that was left running. Idempotent. */
export function syncRunClock(storedRun: RunThrough, { nowMs, offsetMs }: ClockReading): RunThrough {
  const run = syncClockOffset(storedRun, offsetMs);
  if (!isRunning(run.stopwatch)) return run;
  const idleMs = nowMs - run.lastTapAtMs;
  // The clock was set back while the app was closed, by an unknown amount. The run continues from its last tap.
  if (idleMs <= -MIN_SET_BACK_MS) return { ...shiftTimestamps(run, idleMs), clockFault: 'setBack' };
  const isExpired = run.isFinished
    ? idleMs > FINISH_GRACE_PERIOD_MS
    : getElapsedMs(run.stopwatch, nowMs) > MAX_SHOW_MS;
  return isExpired ? stopAtLastTap(run) : run;
}

/** Returns the show clock at the last tap, which is where a paused or finished run stopped. */
export function getLastTapShowSec(run: RunThrough): number {
  return Math.floor(getElapsedMs(run.stopwatch, run.lastTapAtMs) / 1000);
}
