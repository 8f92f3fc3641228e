import type { ReactElement, ReactNode } from 'react';
import { BufferBadge } from '../../components/changeParts';
import { EntryMarks, EntrySteps, IconLine } from '../../components/sheetEntryParts';
import { StepLanes } from '../../components/StepLanes';
import { formatOptionalClock } from '../../format/showClock';
import { joinParts } from '../../format/text';
import { describeCrew, describeSides, describeStation } from '../../paperwork/entryText';
import { getRowText } from '../../paperwork/parts/sheetRows';
import { createDeliveryRow } from '../../paperwork/parts/taskRows';
import { getSheetEntry } from '../../paperwork/sheetEntry';
import type { AssignedCarry } from '../../paperwork/tracks/carryAssignment';
import { describePerformer } from '../../production/changeNames';
import { describeLooks } from '../../production/looks';
import type { Production, QuickChange } from '../../production/schema';
import { describeTotals } from '../../schedule/timingText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { createStyleHook } from '../../ui/theme';

type Props = {
  production: Production;
  change: QuickChange;
  delivery?: AssignedCarry;
  readerId: string | null;
  /** The tasks that follow the steps. */
  children?: ReactNode;
};

/** In order of urgency, since it may run off the screen: notes come first, and the details of conflicts last. */
export function WingsChange({ production, change, delivery, readerId, children }: Props): ReactElement {
  const styles = useStyles();
  const entry = getSheetEntry(production, change);
  const crewText = joinParts([describeCrew(entry, readerId), describeSides(entry)]);
  return (
    <>
      <Column gap="none">
        <Row wraps spreads>
          <Text role="heading" variant="display">
            {change.cueLabel}
          </Text>
          <Text variant="large" color="muted">
            {formatOptionalClock(change.windowStartSec)}
          </Text>
        </Row>
        <Row wraps spreads>
          <Text variant="display" color="accent">
            {describePerformer(entry)}
          </Text>
          <BufferBadge isLarge timing={entry.timing} />
        </Row>
      </Column>
      {change.notes !== '' && (
        <Card style={styles.notes}>
          <IconLine isLarge icon="document-text" text={change.notes} />
        </Card>
      )}
      <EntryMarks isLarge entry={entry} />
      <Column gap="xs">
        {describeLooks(entry) !== '' && <IconLine isLarge icon="shirt" text={describeLooks(entry)} />}
        <IconLine isLarge icon="location" text={describeStation(entry)} />
        {entry.turnText !== '' && <IconLine isLarge icon="hourglass" text={entry.turnText} />}
        {crewText !== '' && (
          <Text variant="heading" color="muted">
            {crewText}
          </Text>
        )}
      </Column>
      {delivery && !delivery.trip && (
        <Notice tone="warning" text={getRowText(createDeliveryRow(production, delivery))} />
      )}
      <StepLanes
        production={production}
        performerId={change.performerId}
        steps={change.steps}
        timing={entry.timing}
      />
      <EntrySteps isLarge entry={entry} readerId={readerId} />
      <Text color="muted">{describeTotals(entry.timing)}</Text>
      {children}
      {entry.conflicts.length > 0 && <Text color="danger">{entry.conflicts.join('\n')}</Text>}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  notes: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
