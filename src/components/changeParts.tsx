import type { ReactElement, ReactNode } from 'react';
import { formatOptionalClock } from '../format/showClock';
import { describeLooks } from '../production/looks';
import type { ChangeNames } from '../production/records';
import type { QuickChange } from '../production/schema';
import {
  describeBuffer,
  getTiming,
  type BufferBand,
  type Timing,
  type TimingInput,
} from '../schedule/timing';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/theme';

const BAND_TONES: Record<BufferBand, Tone> = {
  spare: 'success',
  tight: 'warning',
  overrun: 'danger',
  untimed: 'neutral',
};

export const STATUS_LABELS = { draft: 'Draft', approved: 'Approved' };

export function BufferBadge({ timing, isLarge }: { timing: Timing; isLarge?: boolean }): ReactElement {
  return <Badge text={describeBuffer(timing)} tone={BAND_TONES[timing.band]} isLarge={isLarge} />;
}

type CueLineProps = {
  change: TimingInput & Pick<QuickChange, 'cueLabel' | 'windowStartSec'>;
  prefix?: ReactNode;
  suffix?: ReactNode;
};

/** The cue label and start on the left and the buffer on the right. `prefix` and `suffix` are icons. */
export function CueLine({ change, prefix, suffix }: CueLineProps): ReactElement {
  return (
    <Row wraps spreads gap="xs">
      <Row wraps>
        {prefix}
        <Text variant="heading">{change.cueLabel}</Text>
        <Text color="muted">{formatOptionalClock(change.windowStartSec, 'Start not timed')}</Text>
        {suffix}
      </Row>
      <BufferBadge timing={getTiming(change)} />
    </Row>
  );
}

export function PerformerLine({ names }: { names: ChangeNames }): ReactElement {
  const looks = describeLooks(names);
  return (
    <Text>
      <Text variant="strong" color={names.performer ? 'text' : 'muted'}>
        {names.performer || 'No performer'}
      </Text>
      {looks && ` · ${looks}`}
    </Text>
  );
}
