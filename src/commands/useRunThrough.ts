import { useEffect, useEffectEvent } from 'react';
import { syncRunClock } from '../rehearsal/runClock';
import type { RunThrough } from '../rehearsal/runThrough';
import { isRunning } from '../rehearsal/stopwatch';
import { workspaceUpdated } from '../store/openProductionSlice';
import type { RootState } from '../store/store';
import { useAppSelector, useAppStore } from '../store/storeHooks';
import { useSteadyClock } from './useSteadyClock';

const SYNC_INTERVAL_MS = 500;

function selectRunThrough(state: RootState): RunThrough | null {
  return state.openProduction.workspace.runThrough;
}

/** Stores and returns the result of `update`. Returns null when there is no run-through. */
type UpdateRun = (update: (run: RunThrough, nowMs: number) => RunThrough | null) => RunThrough | null;

export function useUpdateRun(): UpdateRun {
  const store = useAppStore();
  const readClock = useSteadyClock();
  return (update) => {
    const storedRun = selectRunThrough(store.getState());
    if (!storedRun) return null;
    const reading = readClock();
    const runThrough = update(syncRunClock(storedRun, reading), reading.nowMs);
    if (runThrough !== storedRun) store.dispatch(workspaceUpdated({ runThrough }));
    return runThrough;
  };
}

/** Returns the run-through of the open production, and keeps it synchronized with the device's clock. */
export function useRunThrough(): RunThrough | null {
  const run = useAppSelector(selectRunThrough);
  const updateRun = useUpdateRun();
  const syncClock = useEffectEvent(() => updateRun((syncedRun) => syncedRun));
  const isClockRunning = run !== null && isRunning(run.stopwatch);
  useEffect(() => {
    if (!isClockRunning) return undefined;
    syncClock();
    const timer = setInterval(() => syncClock(), SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isClockRunning]);
  return run;
}
