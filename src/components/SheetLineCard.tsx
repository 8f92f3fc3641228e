import type { ReactElement } from 'react';
import { describeCrew, describeSides, describeTimeUsed } from '../paperwork/entryText';
import { getRowText, type ChangeRow } from '../paperwork/parts/sheetRows';
import { describeRevisionMark } from '../paperwork/revisions/revisionMarks';
import type { Sheet, SheetLine, SheetPart } from '../paperwork/sheet';
import { getSheetEntry, type SheetEntry } from '../paperwork/sheetEntry';
import { summarizeSteps } from '../paperwork/stepText';
import { describeStationName } from '../production/changeNames';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/layout';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { SheetEntryCard } from './SheetEntryCard';
import { EntrySummary, IconLine } from './sheetEntryParts';

type Props = { sheet: Sheet; part: SheetPart; line: SheetLine };

function StepSummary({ entry, readerId }: { entry: SheetEntry; readerId: string }): ReactElement {
  return (
    <Text>
      {summarizeSteps(entry.steps, readerId).map(({ text, isOwn }, index) =>
        isOwn ? (
          <Text key={index} variant="strong">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

function ChangeRowCard({ sheet, part, row }: Omit<Props, 'line'> & { row: ChangeRow }): ReactElement {
  const entry = getSheetEntry(sheet.production, row.change);
  const footer = (
    <>
      {sheet.type === 'stations' && entry.pieces.length > 0 && (
        <IconLine icon="shirt-outline" text={entry.pieces.join(', ')} />
      )}
      {row.nextText !== '' && (
        <Text variant="label" color="muted">
          {getRowText(row)}
        </Text>
      )}
    </>
  );
  return sheet.hasFullSteps ? (
    <SheetEntryCard entry={entry} readerId={part.readerId}>
      {footer}
    </SheetEntryCard>
  ) : (
    <Card>
      <EntrySummary
        entry={entry}
        details={[
          describeStationName(entry),
          describeCrew(entry, part.readerId),
          describeSides(entry),
          describeTimeUsed(entry),
        ]}
      />
      {part.readerId !== null && entry.steps.length > 0 && (
        <StepSummary entry={entry} readerId={part.readerId} />
      )}
      {footer}
    </Card>
  );
}

/** One row of a sheet on screen, under its heading and revision mark. */
export function SheetLineCard({ sheet, part, line: { row, heading, mark } }: Props): ReactElement {
  return (
    <Column gap="xs">
      {heading !== '' && <SectionHeading>{heading}</SectionHeading>}
      {mark && (
        <Row>
          <Badge tone="accent" text={describeRevisionMark(mark)} />
        </Row>
      )}
      {row.kind === 'change' ? (
        <ChangeRowCard sheet={sheet} part={part} row={row} />
      ) : (
        <IconLine icon="shirt-outline" text={getRowText(row)} />
      )}
    </Column>
  );
}
