import { useEffect, useState } from 'react';
import type { PlanOptions } from '../planning/plan';
import type { Production } from '../production/schema';
import { runInSlices } from './runInSlices';

type Input = { production: Production; absentId?: string; keepsTeams?: boolean };
type Options = Input & { isEnabled?: boolean; onProgress?: (progress: number) => void };

/** `result` is defined only if it belongs to the current input. `lastResult` may belong to an earlier one. */
type SearchState<Result> = { result: Result | undefined; lastResult: Result | undefined };

/**
 * Runs `search` in the background. A new input, `isEnabled: false` or unmounting cancels it.
 * `search` and `onProgress` must keep their identity between renders.
 */
export function usePlanSearch<Result>(
  search: (production: Production, options: PlanOptions) => Generator<number, Result>,
  { production, absentId, keepsTeams, isEnabled = true, onProgress }: Options,
): SearchState<Result> {
  const [finished, setFinished] = useState<Input & { result: Result }>();
  const isCurrent =
    finished?.production === production &&
    finished.absentId === absentId &&
    finished.keepsTeams === keepsTeams;
  const shouldRun = isEnabled && !isCurrent;
  useEffect(() => {
    if (!shouldRun) return undefined;
    const absentIds = absentId === undefined ? [] : [absentId];
    return runInSlices(search(production, { absentIds, keepsTeams }), {
      onProgress,
      onDone: (result) => setFinished({ production, absentId, keepsTeams, result }),
    });
  }, [shouldRun, search, production, absentId, keepsTeams, onProgress]);
  return { result: isCurrent ? finished.result : undefined, lastResult: finished?.result };
}
