import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StopwatchToolbar, ToolbarButton } from '../../components/StopwatchToolbar';
import { listStepProgress } from '../../rehearsal/activeAttempt';
import { hasConcurrentSteps } from '../../rehearsal/stepPhases';
import { isRunning } from '../../rehearsal/stopwatch';
import { Footer } from '../../ui/Footer';
import { useGutter } from '../../ui/layout';
import { ScrollArea } from '../../ui/ScrollArea';
import { SPACE } from '../../ui/theme';
import { Countdown } from './Countdown';
import { LaneButtons, SequentialButton, type AttemptProps } from './stepButtons';
import { StepProgressList } from './StepProgressList';

/** The list shows the last finished step, the current one and those that follow, up to this many in all. */
const VISIBLE_STEP_COUNT = 8;

export function AttemptTimer(props: AttemptProps): ReactElement {
  const gutter = useGutter();
  const { production, change, active, rehearsal } = props;
  const isPaused = !isRunning(active.stopwatch);
  const isWhole = active.steps.length === 0;
  const hasLanes = hasConcurrentSteps(active.steps);
  const firstIndex = Math.max(0, Math.min(active.taps.length - 1, active.steps.length - VISIBLE_STEP_COUNT));
  return (
    <>
      <View style={[styles.countdown, isWhole && styles.centered, { paddingHorizontal: gutter }]}>
        <Countdown production={production} change={change} stopwatch={active.stopwatch} isPaused={isPaused} />
      </View>
      {hasLanes && <LaneButtons {...props} />}
      {!hasLanes && !isWhole && (
        <ScrollArea>
          <StepProgressList
            production={production}
            change={change}
            items={listStepProgress(active).slice(firstIndex, firstIndex + VISIBLE_STEP_COUNT)}
          />
        </ScrollArea>
      )}
      <Footer>
        {!hasLanes && <SequentialButton {...props} />}
        <StopwatchToolbar
          isPaused={isPaused}
          canUndo={active.taps.length > 0}
          onUndo={rehearsal.undoTap}
          onTogglePause={rehearsal.pauseOrResume}
        >
          <ToolbarButton icon="stop" label="Stop" onPress={rehearsal.askToStop} />
        </StopwatchToolbar>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingBottom: SPACE.xs },
  centered: { flex: 1, justifyContent: 'center' },
});
