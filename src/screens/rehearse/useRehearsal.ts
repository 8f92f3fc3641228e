import { useState } from 'react';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { useSteadyClock } from '../../commands/useSteadyClock';
import { getChangeName } from '../../production/changeNames';
import { findChange } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import {
  endAttempt,
  finishStep,
  isEveryStepFinished,
  startAttempt,
  toggleAttemptPause,
  undoStepTap,
  type ActiveAttempt,
  type TimingMode,
} from '../../rehearsal/activeAttempt';
import { recordAttempt } from '../../rehearsal/attempts';
import { editUndone } from '../../store/openProductionSlice';
import { useAppDispatch } from '../../store/storeHooks';
import type { Question } from '../../ui/QuestionDialog';
import { useSetToast } from '../../ui/Toast';
import { useDialogs } from '../../ui/useDialogs';

export type Rehearsal = {
  active: ActiveAttempt | null;
  /** True right after an attempt is recorded, while the tap that ended it can be undone. */
  isJustRecorded: boolean;
  startTiming: (mode: TimingMode) => void;
  markStepDone: (stepIndex: number) => void;
  /** Resolves to true if the attempt has ended, whether its total was kept or not. */
  askToStop: () => Promise<boolean>;
} & Record<'markChangeDone' | 'undoTap' | 'pauseOrResume', () => void>;

const STOP_QUESTION: Question<'discard' | 'keepTotal'> = {
  title: 'Stop this try?',
  message: 'If the performer is dressed, you can keep the time so far as the total.',
  dismissLabel: 'Keep timing',
  answers: [
    { label: 'Discard', value: 'discard', variant: 'danger' },
    { label: 'Keep the total', value: 'keepTotal', variant: 'secondary' },
  ],
};

export function useRehearsal(production: Production, change: QuickChange): Rehearsal {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const readClock = useSteadyClock();
  const commitEdit = useCommitEdit();
  const setToast = useSetToast();
  const [active, setActive] = useState<ActiveAttempt | null>(null);
  const [recorded, setRecorded] = useState<{ change?: QuickChange; beforeLastTap: ActiveAttempt | null }>();

  /** Returns false if the edit was rejected, which leaves the attempt active. */
  function saveAttempt(ended: ActiveAttempt, nowMs: number): boolean {
    const saved = commitEdit(`Recorded a try of ${getChangeName(production, change)}`, (current, context) =>
      recordAttempt(current, change, endAttempt(change, ended, nowMs, context.now)),
    );
    if (!saved) return false;
    setRecorded({ change: findChange(saved, change.id), beforeLastTap: active });
    setActive(null);
    return true;
  }

  return {
    active,
    isJustRecorded: recorded?.change === change,
    startTiming(mode) {
      // The Undo of an earlier toast would edit the change while it is being timed.
      setToast(null);
      setRecorded(undefined);
      setActive(startAttempt(change, mode, readClock().nowMs));
    },
    markStepDone(stepIndex) {
      if (!active) return;
      const { nowMs } = readClock();
      const next = finishStep(active, stepIndex, nowMs);
      if (isEveryStepFinished(next)) saveAttempt(next, nowMs);
      else setActive(next);
    },
    markChangeDone() {
      if (active) saveAttempt(active, readClock().nowMs);
    },
    undoTap() {
      if (active) {
        setActive(undoStepTap(active));
      } else if (recorded) {
        dispatch(editUndone());
        setActive(recorded.beforeLastTap);
      }
    },
    pauseOrResume: () => setActive(active && toggleAttemptPause(active, readClock().nowMs)),
    async askToStop() {
      if (!active) return true;
      const stoppedAtMs = readClock().nowMs;
      const answer = await dialogs.askQuestion(STOP_QUESTION);
      if (answer === 'keepTotal') return saveAttempt(active, stoppedAtMs);
      if (answer === 'discard') setActive(null);
      return answer === 'discard';
    },
  };
}
