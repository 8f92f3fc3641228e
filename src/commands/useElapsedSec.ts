import { noop } from 'es-toolkit/function';
import { useSyncExternalStore } from 'react';
import { getElapsedMs, isRunning, type Stopwatch } from '../rehearsal/stopwatch';
import { useSteadyClock } from './useSteadyClock';

const POLL_INTERVAL_MS = 100;

/** One timer serves every readout, of which a run-through shows one for each performer who is offstage. */
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0)
    timer = setInterval(() => listeners.forEach((notify) => notify()), POLL_INTERVAL_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

const skipSubscription = (): (() => void) => noop;

/** Returns the whole seconds that `stopwatch` has run since its reading `sinceMs`, re-rendering as they change. */
export function useElapsedSec(stopwatch: Stopwatch, sinceMs = 0): number {
  const readClock = useSteadyClock();
  return useSyncExternalStore(isRunning(stopwatch) ? subscribeToTicks : skipSubscription, () =>
    Math.floor((getElapsedMs(stopwatch, readClock().nowMs) - sinceMs) / 1000),
  );
}
