import type { ReactElement } from 'react';
import { Row } from '../../ui/layout';
import { formatStepDuration } from '../../format/showClock';
import type { Production, QuickChange } from '../../production/schema';
import type { StepProgress } from '../../rehearsal/activeAttempt';
import { describeStep } from '../../rehearsal/attemptText';
import { roundToSeconds } from '../../rehearsal/stopwatch';
import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';

function getProgressIcon({ endMs, isCurrent }: StepProgress): IconName {
  if (endMs !== undefined) return 'checkmark';
  return isCurrent ? 'play' : 'ellipse-outline';
}

type Props = { production: Production; change: QuickChange; items: readonly StepProgress[] };

export function StepProgressList({ production, change, items }: Props): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Card>
      {items.map((item) => {
        const { step, startMs, endMs, isCurrent } = item;
        return (
          <Row key={step.id}>
            <Icon name={getProgressIcon(item)} color={isCurrent ? 'accent' : 'muted'} size={18} />
            <Text grows variant={isCurrent ? 'strong' : 'body'} color={isCurrent ? 'accent' : 'text'}>
              {describeStep(production, change, step)}
            </Text>
            {startMs !== undefined && endMs !== undefined && (
              <Text variant="strong">{roundToSeconds(endMs - startMs)} /</Text>
            )}
            <Text variant="caption" color="muted">
              {formatStepDuration(step.durationSec, '–')}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}
