import type { ReactElement, ReactNode } from 'react';
import { joinParts } from '../format/text';
import { describeCrew, describeSides, describeStation } from '../paperwork/entryText';
import type { SheetEntry } from '../paperwork/sheetEntry';
import { describeTotals } from '../schedule/timingText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { CueLine, PerformerLine } from './changeParts';
import { EntryMarks, EntrySteps } from './sheetEntryParts';
import { StepBar } from './StepBar';

export function IconLine({
  icon,
  text,
  isLarge,
}: {
  icon: IconName;
  text: string;
  isLarge?: boolean;
}): ReactElement {
  return (
    <Row>
      <Icon name={icon} color="muted" size={isLarge ? 22 : 16} />
      <Text variant={isLarge ? 'large' : 'body'}>{text}</Text>
    </Row>
  );
}

type Props = { entry: SheetEntry; readerId?: string | null; children?: ReactNode };

/** One change in full, as on the Run Sheet. */
export function SheetEntryCard({ entry, readerId, children }: Props): ReactElement {
  const { change, timing, turnText } = entry;
  const alertText = [...entry.conflicts, ...entry.missingTimes].join('\n');
  return (
    <Card role="article" aria-label={change.cueLabel}>
      <CueLine change={change} timing={timing} />
      <PerformerLine names={entry} />
      <Text color="muted">
        {joinParts([describeStation(entry), describeCrew(entry, null), describeSides(entry)])}
      </Text>
      <EntryMarks entry={entry} />
      {turnText !== '' && (
        <Text variant="strong" color="accent">
          {turnText}
        </Text>
      )}
      {change.notes !== '' && <IconLine icon="document-text" text={change.notes} />}
      <StepBar timing={timing} />
      <EntrySteps entry={entry} readerId={readerId} />
      <Text variant="caption" color="muted">
        {describeTotals(timing)}
      </Text>
      {alertText !== '' && (
        <Text variant="label" color="danger">
          {alertText}
        </Text>
      )}
      {children}
    </Card>
  );
}
