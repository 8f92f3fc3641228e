import { memo, type ReactElement } from 'react';
import { CueLine, PerformerLine } from '../../components/changeParts';
import { IconLine } from '../../components/SheetEntryCard';
import { formatCount, joinParts } from '../../format/text';
import { describeTeam } from '../../schedule/staffing';
import { computeTiming } from '../../schedule/timing';
import { describeTotals } from '../../schedule/timingText';
import type { ProposedChange } from '../../spreadsheet/import/changeReader';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export const ProposedChangeCard = memo(function ProposedChangeCard({
  change,
}: {
  change: ProposedChange;
}): ReactElement {
  const timing = computeTiming(change);
  return (
    <Card>
      <CueLine change={change} timing={timing} />
      <PerformerLine names={change} />
      <IconLine
        icon="location"
        text={joinParts([change.station || 'No station', describeTeam(change.dressers)])}
      />
      {change.notes !== '' && <IconLine icon="document-text" text={change.notes} />}
      <Text variant="caption" color="muted">
        Row {change.rowNumber} · {formatCount(change.steps.length, 'step')} · {describeTotals(timing)}
      </Text>
    </Card>
  );
});
