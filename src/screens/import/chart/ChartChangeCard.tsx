import type { ReactElement } from 'react';
import { PerformerLine } from '../../../components/changeParts';
import { formatClock } from '../../../format/showClock';
import { CHANGE_FIELDS } from '../../../production/changeFields';
import type { ChartChange } from '../../../spreadsheet/charts/chartChanges';
import { describeNextEntrance } from '../../../spreadsheet/charts/chartText';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACE } from '../../../ui/theme';

export function ChartChangeCard({ change }: { change: ChartChange }): ReactElement {
  return (
    <Card style={{ gap: SPACE.xs }}>
      <Row wraps spreads gap="xs">
        <Text variant="heading">{change.exitScene.name}</Text>
        {change.isBackToBack && <Badge tone="warning" text={CHANGE_FIELDS.isBackToBack.label} />}
        {change.offstageSec !== null && (
          <Badge tone="neutral" text={`${formatClock(change.offstageSec)} off`} />
        )}
      </Row>
      <PerformerLine names={change} />
      <Text variant="caption" color={change.isDouble ? 'warning' : 'muted'}>
        {describeNextEntrance(change)}
      </Text>
    </Card>
  );
}
