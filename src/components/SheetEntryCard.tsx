import type { ReactElement, ReactNode } from 'react';
import { describeCrew, describeSides, describeStation } from '../paperwork/entryText';
import type { SheetEntry } from '../paperwork/sheetEntry';
import { describeTotals } from '../schedule/timingText';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { EntrySteps, EntrySummary } from './sheetEntryParts';
import { StepBar } from './StepBar';

type Props = { entry: SheetEntry; readerId?: string | null; children?: ReactNode };

/** One change in full, as on the Run Sheet. */
export function SheetEntryCard({ entry, readerId, children }: Props): ReactElement {
  const { change, timing } = entry;
  const alertText = [...entry.conflicts, ...entry.missingTimes].join('\n');
  return (
    <Card role="article" aria-label={change.cueLabel}>
      <EntrySummary
        entry={entry}
        details={[describeStation(entry), describeCrew(entry, null), describeSides(entry)]}
      />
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
