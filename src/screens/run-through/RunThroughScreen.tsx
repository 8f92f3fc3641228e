import { useCallback, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { RunThrough } from '../../rehearsal/runThrough';
import { workspaceUpdated } from '../../store/openProductionSlice';
import { useAppDispatch, useAppSelector, useProduction } from '../../store/storeHooks';
import { RunReview } from './RunReview';
import { RunSetup } from './RunSetup';
import { RunTimer } from './RunTimer';

export function RunThroughScreen(): ReactElement {
  const production = useProduction();
  const dispatch = useAppDispatch();
  const run = useAppSelector((state) => state.openProduction.workspace.runThrough);
  const setRun = useCallback(
    (runThrough: RunThrough | null) => dispatch(workspaceUpdated({ runThrough })),
    [dispatch],
  );
  const Phase = run?.isFinished ? RunReview : RunTimer;
  return (
    <Screen title="Run-through" subtitle={production.title}>
      {run ? (
        <Phase production={production} run={run} onChange={setRun} />
      ) : (
        <RunSetup production={production} onStart={setRun} />
      )}
    </Screen>
  );
}
