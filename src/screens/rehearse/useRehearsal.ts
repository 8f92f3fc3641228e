import { useState } from 'react';
import { useCommitEdit } from '../../commands/useCommitEdit';
import type { Attempt } from '../../production/attemptSchema';
import { findChange } from '../../production/records';
import type { QuickChange } from '../../production/schema';
import { createAttempt, setAttempts } from '../../rehearsal/attempts';
import { getElapsedMs, startStopwatch, togglePause, type Stopwatch } from '../../rehearsal/stopwatch';
import { useServices } from '../../store/useServices';

/** `splitsMs[i]` is the stopwatch reading at which step i ended. */
export type ActiveAttempt = { stopwatch: Stopwatch; splitsMs: number[] };

type Rehearsal = {
  active: ActiveAttempt | null;
  /** True right after the last step, while that tap can still be undone. */
  isJustRecorded: boolean;
} & Record<'startAttempt' | 'finishStep' | 'undoTap' | 'pauseOrResume' | 'discardAttempt', () => void>;

export function useRehearsal(change: QuickChange): Rehearsal {
  const { getNowMs } = useServices();
  const commitEdit = useCommitEdit();
  const [active, setActive] = useState<ActiveAttempt | null>(null);
  const [beforeLastTap, setBeforeLastTap] = useState<{
    active: ActiveAttempt;
    attempts: Attempt[];
    recordedChange?: QuickChange;
  } | null>(null);

  return {
    active,
    isJustRecorded: beforeLastTap?.recordedChange === change,
    startAttempt() {
      setBeforeLastTap(null);
      setActive({ stopwatch: startStopwatch(getNowMs()), splitsMs: [] });
    },
    finishStep() {
      if (!active) return;
      const splitsMs = [...active.splitsMs, getElapsedMs(active.stopwatch, getNowMs())];
      if (splitsMs.length < change.steps.length) {
        setActive({ ...active, splitsMs });
        return;
      }
      const saved = commitEdit(`Recorded a try of ${change.cueLabel}`, (production, context) =>
        setAttempts(production, change.id, [
          ...change.attempts,
          createAttempt(change, splitsMs, context.now),
        ]),
      );
      if (!saved) return;
      setBeforeLastTap({ active, attempts: change.attempts, recordedChange: findChange(saved, change.id) });
      setActive(null);
    },
    undoTap() {
      if (active) {
        setActive({ ...active, splitsMs: active.splitsMs.slice(0, -1) });
      } else if (beforeLastTap) {
        commitEdit(`Removed a try of ${change.cueLabel}`, (production) =>
          setAttempts(production, change.id, beforeLastTap.attempts),
        );
        setActive(beforeLastTap.active);
      }
    },
    pauseOrResume: () =>
      setActive(active && { ...active, stopwatch: togglePause(active.stopwatch, getNowMs()) }),
    discardAttempt: () => setActive(null),
  };
}
