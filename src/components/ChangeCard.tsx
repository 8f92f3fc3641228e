import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactElement } from 'react';
import { formatClock, formatOptionalClock } from '../format/showClock';
import { joinParts } from '../format/text';
import { describeTotals } from '../paperwork/sheetEntry';
import { describeLooks } from '../production/looks';
import { resolveNames, type ChangeNames } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import { getMeasuredOverrunSec } from '../rehearsal/attempts';
import { getConflicts } from '../schedule/conflicts';
import { describeBuffer, getTiming } from '../schedule/timing';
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

function getWarningText(change: QuickChange): string {
  if (change.steps.length === 0) return 'No steps';
  const overrunSec = getMeasuredOverrunSec(change);
  return overrunSec === null ? '' : `Latest try overran by ${formatClock(overrunSec)}`;
}

const CardContent = memo(function CardContent({
  change,
  names,
  isConflicted,
  isSelected,
  onPress,
}: Props & { names: ChangeNames; isConflicted: boolean }): ReactElement {
  const isApproved = change.status === 'approved';
  const warningText = getWarningText(change);
  const totalsText = describeTotals(change);
  const label = joinParts(
    [
      change.cueLabel,
      formatOptionalClock(change.windowStartSec),
      names.performer,
      describeLooks(names),
      totalsText,
      describeBuffer(getTiming(change)),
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
        prefix={isSelected !== undefined && <Icon name={getCheckboxIcon(isSelected)} />}
        suffix={isConflicted && <Icon name="warning" color="danger" size={17} />}
      />
      <PerformerLine names={names} />
      <StepBar change={change} />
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
      isConflicted={getConflicts(production).groupsByChangeId.has(props.change.id)}
    />
  );
}
