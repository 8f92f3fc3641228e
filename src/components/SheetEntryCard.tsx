import type { ReactElement, ReactNode } from 'react';
import { formatOptionalClock, formatStepDuration } from '../format/showClock';
import { describeStation, type NumberedStep, type SheetEntry } from '../paperwork/sheetEntry';
import { describeTeam } from '../schedule/staffing';
import { describeTotals } from '../schedule/timingText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { CueLine, PerformerLine } from './changeParts';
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

function StepLine({ step, isLarge }: { step: NumberedStep; isLarge?: boolean }): ReactElement {
  return (
    <Row>
      <Text grows variant={isLarge ? 'large' : 'body'}>
        {step.number}. {step.description}
      </Text>
      <Text color="muted">{formatStepDuration(step.durationSec)}</Text>
      <Text variant={isLarge ? 'title' : 'strong'}>{formatOptionalClock(step.cumulativeSec, '')}</Text>
    </Row>
  );
}

/** The station, team, steps, notes and alerts of a sheet entry. */
export function SheetEntryDetails({
  entry,
  isLarge,
}: {
  entry: SheetEntry;
  isLarge?: boolean;
}): ReactElement {
  return (
    <>
      <Column gap="xs">
        <IconLine icon="location" text={describeStation(entry)} isLarge={isLarge} />
        <IconLine icon="people" text={describeTeam(entry.dressers)} isLarge={isLarge} />
      </Column>
      <StepBar timing={entry.timing} />
      <Column gap={isLarge ? 'sm' : 'xs'}>
        {entry.steps.map((step) => (
          <StepLine key={step.number} step={step} isLarge={isLarge} />
        ))}
      </Column>
      <Text variant={isLarge ? 'body' : 'caption'} color="muted">
        {describeTotals(entry.timing)}
      </Text>
      {entry.change.notes !== '' && (
        <IconLine icon="document-text" text={entry.change.notes} isLarge={isLarge} />
      )}
      {entry.alerts.map((alert, index) => (
        <Notice key={index} tone="danger" text={alert} />
      ))}
    </>
  );
}

export function SheetEntryCard({
  entry,
  children,
}: {
  entry: SheetEntry;
  children?: ReactNode;
}): ReactElement {
  return (
    <Card role="article" aria-label={entry.change.cueLabel}>
      <CueLine change={entry.change} timing={entry.timing} />
      <PerformerLine names={entry} />
      <SheetEntryDetails entry={entry} />
      {children}
    </Card>
  );
}
