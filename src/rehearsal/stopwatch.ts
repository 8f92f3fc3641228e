import * as v from 'valibot';

/** Based on wall-clock timestamps, because timers and `performance.now` stop while the phone sleeps. */
export const stopwatchSchema = v.object({
  accumulatedMs: v.number(),
  runningSinceMs: v.nullable(v.number()),
});
export type Stopwatch = v.InferOutput<typeof stopwatchSchema>;

export function startStopwatch(nowMs: number, initialMs = 0): Stopwatch {
  return { accumulatedMs: initialMs, runningSinceMs: nowMs };
}

export function isRunning(stopwatch: Stopwatch): boolean {
  return stopwatch.runningSinceMs !== null;
}

export function getElapsedMs({ accumulatedMs, runningSinceMs }: Stopwatch, nowMs: number): number {
  return accumulatedMs + (runningSinceMs === null ? 0 : Math.max(0, nowMs - runningSinceMs));
}

export function pauseStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return { accumulatedMs: getElapsedMs(stopwatch, nowMs), runningSinceMs: null };
}

export function togglePause(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return isRunning(stopwatch)
    ? pauseStopwatch(stopwatch, nowMs)
    : startStopwatch(nowMs, stopwatch.accumulatedMs);
}

export function roundToSeconds(milliseconds: number): number {
  return Math.round(milliseconds / 1000);
}
