import type { ReactElement } from 'react';
import type { Production, QuickChange } from '../../production/schema';
import {
  canChooseTimingMode,
  listStepProgress,
  prepareAttempt,
  type ActiveAttempt,
  type TimingMode,
} from '../../rehearsal/activeAttempt';
import { hasConcurrentSteps } from '../../rehearsal/stepPhases';
import { Button, ButtonRow } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Notice } from '../../ui/Notice';
import { ScrollArea } from '../../ui/ScrollArea';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { AttemptResults } from './AttemptResults';
import { Countdown } from './Countdown';
import { StepProgressList } from './StepProgressList';
import type { Rehearsal } from './useRehearsal';

const MODE_LABELS: Record<TimingMode, string> = { steps: 'Each step', whole: 'Whole change' };

function getInstruction({ steps }: ActiveAttempt): string {
  if (steps.length === 0) return 'Start as the change begins, then tap once when the performer is dressed.';
  return hasConcurrentSteps(steps)
    ? 'Start as the first step begins, then tap each person as they finish a step.'
    : 'Start as the first step begins, then tap as each step ends.';
}

type Props = {
  production: Production;
  change: QuickChange;
  rehearsal: Rehearsal;
  mode: TimingMode;
  onChangeMode: (mode: TimingMode) => void;
};

/** The screen between attempts: the results so far, or else the plan. */
export function AttemptOverview({ production, change, rehearsal, mode, onChangeMode }: Props): ReactElement {
  const prepared = prepareAttempt(change, mode);
  return (
    <>
      <ScrollArea>
        {change.attempts.length > 0 ? (
          <AttemptResults production={production} change={change} />
        ) : (
          <>
            <Countdown production={production} change={change} stopwatch={prepared.stopwatch} />
            <Notice tone="accent" text={getInstruction(prepared)} />
            <StepProgressList production={production} change={change} items={listStepProgress(prepared)} />
          </>
        )}
      </ScrollArea>
      <Footer>
        {canChooseTimingMode(change) && (
          <SegmentedControl
            label="What to time"
            labelsByValue={MODE_LABELS}
            value={mode}
            onChange={onChangeMode}
          />
        )}
        <ButtonRow>
          {rehearsal.isJustRecorded && <Button grows label="Undo tap" onPress={rehearsal.undoTap} />}
          <Button
            grows
            isLarge
            variant="primary"
            icon="play"
            label="Start a try"
            onPress={() => rehearsal.startTiming(mode)}
          />
        </ButtonRow>
      </Footer>
    </>
  );
}
