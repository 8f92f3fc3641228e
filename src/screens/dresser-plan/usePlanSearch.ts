import { useEffect, useState } from 'react';
import { planDressers, type DresserPlan } from '../../planning/dresserPlan';
import type { Production } from '../../production/schema';
import { findFirstStartIndex } from '../../schedule/intervals';
import { getSchedule } from '../../schedule/schedule';
import { waitForPaint } from '../../ui/waitForPaint';

const TIME_SLICE_MS = 40;

/** `plan` is null until the search ends. `progress` is the fraction of changes passed. */
type SearchState = { plan: DresserPlan | null; progress: number };

/** Runs the dresser search in time slices, so that input is handled between them. Unmounting cancels it. */
export function usePlanSearch(production: Production, absentId: string | undefined): SearchState {
  const [state, setState] = useState<SearchState>({ plan: null, progress: 0 });
  useEffect(() => {
    const search = planDressers(production, absentId === undefined ? [] : [absentId]);
    const { bookings } = getSchedule(production);
    let isCancelled = false;

    function runTimeSlice(): void {
      if (isCancelled) return;
      const deadlineMs = performance.now() + TIME_SLICE_MS;
      let step = search.next();
      while (!step.done && performance.now() < deadlineMs) step = search.next();
      if (step.done) {
        setState({ plan: step.value, progress: 1 });
        return;
      }
      setState({ plan: null, progress: findFirstStartIndex(bookings, step.value) / bookings.length });
      void waitForPaint().then(runTimeSlice);
    }

    void waitForPaint().then(runTimeSlice);
    return () => {
      isCancelled = true;
    };
  }, [production, absentId]);
  return state;
}
