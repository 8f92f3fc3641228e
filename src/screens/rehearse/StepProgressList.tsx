import type { ReactElement } from 'react';
import { formatStepDuration } from '../../format/showClock';
import type { Production, QuickChange } from '../../production/schema';
import type { StepProgress } from '../../rehearsal/activeAttempt';
import { describeStep, formatStepTime } from '../../rehearsal/attemptText';
import { roundToSeconds } from '../../rehearsal/stopwatch';
import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme';

function getProgressIcon({ endMs, isCurrent }: StepProgress): IconName {
  if (endMs !== undefined) return 'checkmark';
  return isCurrent ? 'play' : 'ellipse-outline';
}

function formatProgressTime({ step, startMs, endMs }: StepProgress): string {
  if (startMs === undefined || endMs === undefined) return formatStepDuration(step.durationSec, '');
  return formatStepTime(roundToSeconds(endMs - startMs), step);
}

type Props = { production: Production; change: QuickChange; items: readonly StepProgress[] };

export function StepProgressList({ production, change, items }: Props): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Card>
      {items.map((item) => {
        const { step, isCurrent } = item;
        return (
          <Row key={step.id}>
            <Icon name={getProgressIcon(item)} color={isCurrent ? 'accent' : 'muted'} size={18} />
            <Text
              grows
              numberOfLines={2}
              variant={isCurrent ? 'strong' : 'body'}
              color={isCurrent ? 'accent' : 'text'}
            >
              {describeStep(production, change, step)}
            </Text>
            <Text
              variant={item.endMs === undefined ? 'caption' : 'label'}
              color="muted"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {formatProgressTime(item)}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}
