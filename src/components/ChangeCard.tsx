import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactElement } from 'react';
import { formatClock, formatOptionalClock } from '../format/showClock';
import { joinParts } from '../format/text';
import { resolveNames, type ChangeNames } from '../production/changeNames';
import { describeLooks } from '../production/looks';
import type { Production, QuickChange } from '../production/schema';
import { getMeasuredOverrunSec } from '../rehearsal/attempts';
import { getConflicts } from '../schedule/conflicts';
import { getTiming } from '../schedule/schedule';
import type { Timing } from '../schedule/timing';
import { describeBuffer, describeTotals } from '../schedule/timingText';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { getCheckboxIcon } from '../ui/OptionRow';
import { Text } from '../ui/Text';
import { CueLine, PerformerLine, STATUS_LABELS } from './changeParts';
import { StepBar } from './StepBar';

/** With `isSelected` defined, the card is a checkbox. */
type Props = { change: QuickChange; isSelected?: boolean; onPress: (change: QuickChange) => void };

function getWarningText(change: QuickChange, timing: Timing): string {
  if (change.steps.length === 0) return 'No steps';
  const overrunSec = getMeasuredOverrunSec(change, timing);
  return overrunSec === null ? '' : `Latest try overran by ${formatClock(overrunSec)}`;
}

const CardContent = memo(function CardContent({
  change,
  names,
  timing,
  isConflicted,
  isSelected,
  onPress,
}: Props & { names: ChangeNames; timing: Timing; isConflicted: boolean }): ReactElement {
  const isApproved = change.status === 'approved';
  const warningText = getWarningText(change, timing);
  const totalsText = describeTotals(timing);
  const label = joinParts(
    [
      change.cueLabel,
      formatOptionalClock(change.windowStartSec),
      names.performer,
      describeLooks(names),
      totalsText,
      describeBuffer(timing),
      isConflicted && 'Conflict',
      warningText,
      STATUS_LABELS[change.status],
    ],
    ', ',
  );
  return (
    <TouchableCard
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress(change)}
    >
      <CueLine
        change={change}
        timing={timing}
        prefix={isSelected !== undefined && <Icon name={getCheckboxIcon(isSelected)} />}
        suffix={isConflicted && <Icon name="warning" color="danger" size={17} />}
      />
      <PerformerLine names={names} />
      <StepBar timing={timing} />
      <Row wraps spreads gap="xs">
        <Text variant="caption" color="muted">
          {totalsText}
        </Text>
        <Row gap="xs">
          {isApproved && <Icon name="checkmark-circle" size={15} />}
          <Text variant={isApproved ? 'label' : 'caption'} color={isApproved ? 'accent' : 'muted'}>
            {STATUS_LABELS[change.status]}
          </Text>
        </Row>
      </Row>
      {warningText !== '' && <Notice tone="warning" text={warningText} />}
    </TouchableCard>
  );
}, isEqual);

/** Re-renders its content only when this change, its names or its conflict state differ. */
export function ChangeCard({ production, ...props }: Props & { production: Production }): ReactElement {
  return (
    <CardContent
      {...props}
      names={resolveNames(production, props.change)}
      timing={getTiming(production, props.change)}
      isConflicted={getConflicts(production).groupsByChangeId.has(props.change.id)}
    />
  );
}
