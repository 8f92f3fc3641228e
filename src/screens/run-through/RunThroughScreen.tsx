import type { ReactElement } from 'react';
import { useRunThrough } from '../../commands/useRunThrough';
import { useProduction } from '../../store/storeHooks';
import { RunReview } from './RunReview';
import { RunSetup } from './RunSetup';
import { RunTimer } from './RunTimer';

export function RunThroughScreen(): ReactElement {
  const production = useProduction();
  const run = useRunThrough();
  if (!run) return <RunSetup production={production} />;
  const Phase = run.isFinished ? RunReview : RunTimer;
  return <Phase production={production} run={run} />;
}
