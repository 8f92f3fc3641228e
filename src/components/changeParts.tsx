import type { ReactElement, ReactNode } from 'react';
import { formatOptionalClock } from '../format/showClock';
import { describePerformer, type ChangeNames } from '../production/changeNames';
import { describeLooks } from '../production/looks';
import type { QuickChange } from '../production/schema';
import type { BufferBand, Timing } from '../schedule/timing';
import { describeBuffer } from '../schedule/timingText';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/theme';

const BAND_TONES: Record<BufferBand, Tone> = {
  spare: 'success',
  understaffed: 'neutral',
  tight: 'warning',
  overrun: 'danger',
  untimed: 'neutral',
};

export const STATUS_LABELS = { draft: 'Draft', approved: 'Approved' };

export function BufferBadge({ timing, isLarge }: { timing: Timing; isLarge?: boolean }): ReactElement {
  return <Badge text={describeBuffer(timing)} tone={BAND_TONES[timing.band]} isLarge={isLarge} />;
}

type CueLineProps = {
  change: Pick<QuickChange, 'cueLabel' | 'windowStartSec'>;
  timing: Timing;
  prefix?: ReactNode;
  suffix?: ReactNode;
};

/** The cue label and start on the left and the buffer on the right. `prefix` and `suffix` are icons. */
export function CueLine({ change, timing, prefix, suffix }: CueLineProps): ReactElement {
  return (
    <Row wraps spreads gap="xs">
      <Row wraps>
        {prefix}
        <Text variant="heading">{change.cueLabel}</Text>
        <Text color="muted">{formatOptionalClock(change.windowStartSec, 'Start not timed')}</Text>
        {suffix}
      </Row>
      <BufferBadge timing={timing} />
    </Row>
  );
}

export function PerformerLine({
  names,
}: {
  names: Pick<ChangeNames, 'performer' | 'fromLook' | 'toLook'>;
}): ReactElement {
  const looks = describeLooks(names);
  return (
    <Text>
      <Text variant="strong" color={names.performer ? 'text' : 'muted'}>
        {describePerformer(names)}
      </Text>
      {looks && ` · ${looks}`}
    </Text>
  );
}
