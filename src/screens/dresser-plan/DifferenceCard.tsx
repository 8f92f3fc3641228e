import type { ReactElement } from 'react';
import { BufferBadge } from '../../components/changeParts';
import { formatOptionalClock } from '../../format/showClock';
import { describeDifferences } from '../../planning/planDifferences';
import { getChangeName } from '../../production/changeNames';
import type { Production, QuickChange } from '../../production/schema';
import { listChangeMarks } from '../../schedule/changeIssues';
import { getTiming } from '../../schedule/schedule';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

/** `change` is a member of `next`. */
type Props = { previous: Production; next: Production; change: QuickChange };

export function DifferenceCard({ previous, next, change }: Props): ReactElement {
  const marks = listChangeMarks(next, change);
  return (
    <Card style={{ gap: SPACE.xs }}>
      <Row wraps spreads gap="xs">
        <Text variant="strong">
          {getChangeName(next, change)}
          <Text variant="caption" color="muted">{`  ${formatOptionalClock(change.windowStartSec, '')}`}</Text>
        </Text>
        <BufferBadge timing={getTiming(next, change)} />
      </Row>
      <Text>{describeDifferences(previous, next, change).join('\n')}</Text>
      {marks.length > 0 && (
        <Row wraps gap="xs">
          {marks.map(({ text, severity }) => (
            <Badge key={text} text={text} tone={severity} />
          ))}
        </Row>
      )}
    </Card>
  );
}
