import type { ReactElement } from 'react';
import { useElapsedSec } from '../../commands/useElapsedSec';
import { StepBar } from '../../components/StepBar';
import { formatClock } from '../../format/showClock';
import { joinParts } from '../../format/text';
import type { Production, QuickChange } from '../../production/schema';
import { getAvailableSec, getMeasuredTiming } from '../../rehearsal/attempts';
import { describeDeductions } from '../../rehearsal/attemptText';
import type { Stopwatch } from '../../rehearsal/stopwatch';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme';

type Props = { production: Production; change: QuickChange; stopwatch: Stopwatch; isPaused?: boolean };

/** Counts down the time that the walks and the turn leave for the steps, or up when the window has no length. */
export function Countdown({ production, change, stopwatch, isPaused }: Props): ReactElement {
  const elapsedSec = useElapsedSec(stopwatch);
  const timing = getMeasuredTiming(production, change, elapsedSec);
  const availableSec = getAvailableSec(timing);
  const caption =
    availableSec === null
      ? 'so far; the window is not timed'
      : `${timing.isOverrun ? 'Overrun: the steps have' : 'left of'} ${formatClock(Math.max(0, availableSec))}`;
  const deductions = describeDeductions(timing);
  const captionProps = { isCentered: true, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <Column>
      <Column accessible role="timer" gap="none">
        <Text isCentered variant="clock" color={timing.isOverrun ? 'danger' : 'text'}>
          {formatClock(timing.bufferSec ?? elapsedSec)}
        </Text>
        <Text {...captionProps} color={timing.isOverrun ? 'danger' : 'muted'}>
          {joinParts([caption, isPaused && 'Paused'])}
        </Text>
        {deductions ? (
          <Text {...captionProps} variant="caption" color="muted">
            {deductions}
          </Text>
        ) : null}
      </Column>
      <StepBar timing={timing} />
    </Column>
  );
}
