import type { ReactElement } from 'react';
import { useUpdateRun } from '../../commands/useRunThrough';
import { StopwatchToolbar, ToolbarButton } from '../../components/StopwatchToolbar';
import { finishRun, toggleRunPause } from '../../rehearsal/runClock';
import { addMarks, skipChanges, undoLastTap } from '../../rehearsal/runMarks';
import { listNextExitGroup } from '../../rehearsal/runRows';
import type { RunThrough } from '../../rehearsal/runThrough';
import { isRunning } from '../../rehearsal/stopwatch';
import { addUnplannedChange } from '../../rehearsal/unplannedChanges';
import { useServices } from '../../store/useServices';
import { Footer } from '../../ui/Footer';
import { NextExitBar } from './NextExitBar';
import type { RunProps } from './runProps';
import { useRecordTap } from './useRecordTap';

type Props = RunProps & {
  onExit: (nextRun: RunThrough, changeIds: string[]) => void;
  /** Returns the index at which a new row is visible. */
  getNewRowIndex: () => number;
};

export function RunControls({ production, run, onExit, getNewRowIndex }: Props): ReactElement {
  const { createId } = useServices();
  const updateRun = useUpdateRun();
  const recordTap = useRecordTap();
  const group = listNextExitGroup(production, run);

  async function exitGroup(): Promise<void> {
    const nextRun = await recordTap((current, nowMs) => addMarks(current, group, 'exit', nowMs));
    if (nextRun)
      onExit(
        nextRun,
        group.map((change) => change.id),
      );
  }

  function noteUnplannedChange(): void {
    const fields = { changeId: createId(), rowIndex: getNewRowIndex() };
    void recordTap((current, nowMs) => addUnplannedChange(production, current, fields, nowMs));
  }

  return (
    <Footer>
      <NextExitBar
        production={production}
        group={group}
        onExit={exitGroup}
        onSkip={() => updateRun((current) => skipChanges(current, group))}
      />
      <StopwatchToolbar
        isPaused={!isRunning(run.stopwatch)}
        canUndo={run.marks.length > 0}
        onUndo={() => updateRun(undoLastTap)}
        onTogglePause={() => updateRun(toggleRunPause)}
      >
        <ToolbarButton
          icon="add"
          label="Unplanned"
          aria-label="Unplanned change"
          onPress={noteUnplannedChange}
        />
        <ToolbarButton icon="flag" label="Finish" onPress={() => updateRun(finishRun)} />
      </StopwatchToolbar>
    </Footer>
  );
}
