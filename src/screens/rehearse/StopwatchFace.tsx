import type { ReactElement } from 'react';
import { useElapsedSec } from '../../commands/useElapsedSec';
import { StepBar } from '../../components/StepBar';
import { formatClock, formatStepDuration } from '../../format/showClock';
import type { QuickChange } from '../../production/schema';
import { getSplitDurationMs } from '../../rehearsal/attempts';
import { roundToSeconds } from '../../rehearsal/stopwatch';
import { computeTiming } from '../../schedule/timing';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import type { ActiveAttempt } from './useRehearsal';

const NOT_STARTED: ActiveAttempt = { stopwatch: { accumulatedMs: 0, runningSinceMs: null }, splitsMs: [] };
/** A sliding window of steps keeps the current one on screen without scrolling. */
const VISIBLE_STEP_COUNT = 5;

function Countdown({
  windowLengthSec,
  elapsedSec,
}: {
  windowLengthSec: number | null;
  elapsedSec: number;
}): ReactElement {
  const shownSec = windowLengthSec === null ? elapsedSec : windowLengthSec - elapsedSec;
  const isOverrun = shownSec < 0;
  const caption =
    windowLengthSec === null
      ? 'so far; the window is not timed'
      : `${isOverrun ? 'Overrun: the window is' : 'left of'} ${formatClock(windowLengthSec)}`;
  return (
    <Column accessible role="timer" gap="none">
      <Text isCentered variant="clock" color={isOverrun ? 'danger' : 'text'}>
        {formatClock(shownSec)}
      </Text>
      <Text isCentered color={isOverrun ? 'danger' : 'muted'}>
        {caption}
      </Text>
    </Column>
  );
}

export function StopwatchFace({
  change,
  active,
}: {
  change: QuickChange;
  active: ActiveAttempt | null;
}): ReactElement {
  const { stopwatch, splitsMs } = active ?? NOT_STARTED;
  const elapsedSec = useElapsedSec(stopwatch);
  const currentStepSec = useElapsedSec(stopwatch, splitsMs.at(-1));
  const finishedSec = splitsMs.map((_, index) => roundToSeconds(getSplitDurationMs(splitsMs, index)));
  const measuredSec = active ? [...finishedSec, currentStepSec] : [];
  const firstIndex = Math.max(0, Math.min(splitsMs.length - 1, change.steps.length - VISIBLE_STEP_COUNT));
  return (
    <>
      <Countdown windowLengthSec={change.windowLengthSec} elapsedSec={elapsedSec} />
      <StepBar
        timing={computeTiming({
          windowLengthSec: change.windowLengthSec,
          steps: measuredSec.map((durationSec) => ({ durationSec })),
        })}
      />
      <Card>
        {change.steps.slice(firstIndex, firstIndex + VISIBLE_STEP_COUNT).map((step, offset) => {
          const index = firstIndex + offset;
          const isCurrent = active !== null && index === splitsMs.length;
          const idleIcon = index < splitsMs.length ? 'checkmark' : 'ellipse-outline';
          return (
            <Row key={step.id} style={{ minHeight: 30 }}>
              <Icon name={isCurrent ? 'play' : idleIcon} color={isCurrent ? 'accent' : 'muted'} size={18} />
              <Text grows variant={isCurrent ? 'heading' : 'input'} color={isCurrent ? 'accent' : 'text'}>
                {step.description}
              </Text>
              <Text variant="heading" color={isCurrent ? 'accent' : 'text'}>
                {measuredSec.at(index) ?? '–'}
              </Text>
              <Text variant="caption" color="muted">
                / {formatStepDuration(step.durationSec)}
              </Text>
            </Row>
          );
        })}
      </Card>
      <Text isCentered color="muted">
        {active
          ? `Step ${splitsMs.length + 1} of ${change.steps.length}`
          : 'Start as the performer exits, then tap as each step ends.'}
      </Text>
    </>
  );
}
