import { useCallback, useSyncExternalStore } from 'react';
import { getElapsedMs, isRunning, type Stopwatch } from '../rehearsal/stopwatch';
import { useServices } from '../store/useServices';

const POLL_INTERVAL_MS = 100;

/** Returns the whole seconds that `stopwatch` has run since its reading `sinceMs`, re-rendering as they change. */
export function useElapsedSec(stopwatch: Stopwatch, sinceMs = 0): number {
  const { getNowMs } = useServices();
  const shouldPoll = isRunning(stopwatch);
  const subscribe = useCallback(
    (notify: () => void) => {
      const timer = shouldPoll ? setInterval(notify, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [shouldPoll],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.floor((getElapsedMs(stopwatch, getNowMs()) - sinceMs) / 1000),
  );
}
