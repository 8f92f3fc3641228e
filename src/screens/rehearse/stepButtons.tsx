import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useElapsedSec } from '../../commands/useElapsedSec';
import type { Production, QuickChange } from '../../production/schema';
import {
  listLaneProgress,
  listStepProgress,
  type ActiveAttempt,
  type StepProgress,
} from '../../rehearsal/activeAttempt';
import { describeStep, formatStepTime } from '../../rehearsal/attemptText';
import { isRunning, type Stopwatch } from '../../rehearsal/stopwatch';
import { getLaneName } from '../../schedule/laneNames';
import { useGutter } from '../../ui/layout';
import { SPACE } from '../../ui/theme';
import { DoneButton } from './DoneButton';
import type { Rehearsal } from './useRehearsal';

const STEP_BUTTON_HEIGHT_RATIO = 0.2;

function StepTime({ stopwatch, progress }: { stopwatch: Stopwatch; progress: StepProgress }): string {
  const elapsedSec = useElapsedSec(stopwatch, progress.startMs);
  return formatStepTime(elapsedSec, progress.step);
}

export type AttemptProps = {
  production: Production;
  change: QuickChange;
  active: ActiveAttempt;
  rehearsal: Rehearsal;
};

/** The one button of an attempt in which no steps overlap. With no current step, it ends the whole change. */
export function SequentialButton({ production, change, active, rehearsal }: AttemptProps): ReactElement {
  const { height } = useWindowDimensions();
  const current = listStepProgress(active).find(({ isCurrent }) => isCurrent);
  const isPaused = !isRunning(active.stopwatch);
  const props = { lineCount: 3, disabled: isPaused, style: { minHeight: height * STEP_BUTTON_HEIGHT_RATIO } };
  if (!current) {
    return (
      <DoneButton
        {...props}
        label="Change done"
        heading="Tap when dressed"
        description="✓ Change done"
        onPress={rehearsal.markChangeDone}
      />
    );
  }
  return (
    <DoneButton
      {...props}
      label="Step done"
      heading={`✓ Step done · ${current.stepIndex + 1} of ${active.steps.length}`}
      description={describeStep(production, change, current.step)}
      time={<StepTime stopwatch={active.stopwatch} progress={current} />}
      onPress={() => rehearsal.markStepDone(current.stepIndex)}
    />
  );
}

/** One button for each person, in the same position throughout. It is idle while they wait for the others. */
export function LaneButtons({ production, change, active, rehearsal }: AttemptProps): ReactElement {
  const gutter = useGutter();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.lanes, { paddingHorizontal: gutter }]}>
      {listLaneProgress(active).map(({ ownerId, next }) => {
        const laneName = getLaneName(production, change.performerId, ownerId);
        const idleText = next ? 'Waiting' : '';
        return (
          <DoneButton
            key={ownerId}
            label={`Step done: ${laneName}`}
            heading={laneName}
            description={next?.step.description ?? 'Finished'}
            time={next?.isCurrent ? <StepTime stopwatch={active.stopwatch} progress={next} /> : idleText}
            lineCount={1}
            disabled={!isRunning(active.stopwatch)}
            onPress={next?.isCurrent ? () => rehearsal.markStepDone(next.stepIndex) : undefined}
            style={styles.lane}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  lanes: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACE.sm, paddingVertical: SPACE.sm },
  lane: { flexGrow: 1, maxHeight: 160 },
});
