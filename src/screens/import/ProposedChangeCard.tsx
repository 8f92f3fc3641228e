import { memo, type ReactElement } from 'react';
import type { ProposedChange } from '../../import/changeReader';
import { describeTeam, describeTotals } from '../../paperwork/sheetEntry';
import { formatCount, joinParts } from '../../production/text';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { CueLine, PerformerLine } from '../shared/changeParts';
import { IconLine } from '../shared/SheetEntryCard';

export const ProposedChangeCard = memo(function ProposedChangeCard({
  change,
}: {
  change: ProposedChange;
}): ReactElement {
  return (
    <Card>
      <CueLine change={change} />
      <PerformerLine names={change} />
      <IconLine
        icon="location"
        text={joinParts([change.station || 'No station', describeTeam(change.dressers)])}
      />
      {change.notes !== '' && <IconLine icon="document-text" text={change.notes} />}
      <Text variant="caption" color="muted">
        Row {change.rowNumber} · {formatCount(change.steps.length, 'step')} · {describeTotals(change)}
      </Text>
    </Card>
  );
});
