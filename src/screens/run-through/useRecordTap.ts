import { useUpdateRun } from '../../commands/useRunThrough';
import { formatClock } from '../../format/showClock';
import { getLastTapShowSec, resumeRunLate } from '../../rehearsal/runClock';
import type { RunThrough } from '../../rehearsal/runThrough';
import { isRunning } from '../../rehearsal/stopwatch';
import { useDialogs } from '../../ui/useDialogs';

/** Resolves to the updated run, or to null if the tap was not recorded. */
type RecordTap = (record: (run: RunThrough, nowMs: number) => RunThrough) => Promise<RunThrough | null>;

/** Records a tap that reads the show clock. While the clock is paused, it asks first. */
export function useRecordTap(): RecordTap {
  const dialogs = useDialogs();
  const updateRun = useUpdateRun();
  return async (record) => {
    const run = updateRun((current, nowMs) =>
      isRunning(current.stopwatch) ? record(current, nowMs) : current,
    );
    if (!run || isRunning(run.stopwatch)) return run;
    const shouldResume = await dialogs.confirm({
      title: 'The clock is paused',
      message:
        `It stopped at ${formatClock(getLastTapShowSec(run))}. If the show went on without it, this tap and ` +
        'the later ones will be early, so they are flagged for you to check.',
      confirmLabel: 'Resume and keep this tap',
      dismissLabel: 'Stay paused',
    });
    return shouldResume ? updateRun((current, nowMs) => record(resumeRunLate(current, nowMs), nowMs)) : null;
  };
}
