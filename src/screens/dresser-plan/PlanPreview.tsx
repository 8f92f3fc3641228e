import { type ReactElement, type ReactNode } from 'react';
import { CueListNotice } from '../../components/CueListNotice';
import { ProblemDiff } from '../../components/ProblemDiff';
import { previewEdit } from '../../edits/edit';
import { formatOptionalClock } from '../../format/showClock';
import { formatCount } from '../../format/text';
import { NO_DRESSER } from '../../paperwork/sheetEntry';
import { applyPlan, summarizePlan, type DresserPlan, type Reassignment } from '../../planning/dresserPlan';
import { getRecordName } from '../../production/records';
import type { Production } from '../../production/schema';
import { Badge } from '../../ui/Badge';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Footer } from '../../ui/Footer';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useApplyPlan } from './useApplyPlan';

export type PlanContext = { production: Production; absentId?: string; header?: ReactNode };

function ReassignmentCard({
  production,
  change,
  dresserIds,
}: Reassignment & { production: Production }): ReactElement {
  const formatTeam = (ids: readonly string[]): string =>
    ids.map((id) => getRecordName(production, 'dresser', id)).join(', ') || 'nobody';
  const lostCount = change.dresserIds.length - dresserIds.length;
  return (
    <Card>
      <Row wraps spreads gap="xs">
        <Text variant="heading">
          {change.cueLabel}{' '}
          <Text color="muted" style={{ fontWeight: '400' }}>
            {' '}
            {formatOptionalClock(change.windowStartSec)}
          </Text>
        </Text>
        {dresserIds.length === 0 && <Badge tone="danger" text={NO_DRESSER} />}
        {dresserIds.length > 0 && lostCount > 0 && <Badge tone="warning" text={`${lostCount} short`} />}
      </Row>
      <Text color="muted">
        {formatTeam(change.dresserIds)} → <Text variant="strong">{formatTeam(dresserIds)}</Text>
      </Text>
    </Card>
  );
}

export function PlanPreview({
  production,
  absentId,
  header,
  plan,
}: PlanContext & { plan: DresserPlan }): ReactElement {
  const applyPlanTo = useApplyPlan(production, plan, absentId);
  const preview = previewEdit(production, (current, context) => applyPlan(current, plan, context));
  const { unstaffed, shortHanded, unchecked } = summarizePlan(production, plan);
  const isEmpty = plan.reassignments.length === 0;
  return (
    <>
      <List
        data={plan.reassignments}
        keyExtractor={({ change }) => change.id}
        renderItem={({ item }) => <ReassignmentCard production={production} {...item} />}
        ListHeaderComponent={
          <Column>
            {header}
            {plan.isCutShort && (
              <Notice tone="warning" text="The search was cut short, so this plan may not be the best." />
            )}
            <CueListNotice
              production={production}
              tone="danger"
              title={`${formatCount(unstaffed.length, 'change')} left with nobody, which can’t be approved`}
              changes={unstaffed}
            />
            <CueListNotice
              production={production}
              tone="warning"
              title={`${formatCount(shortHanded.length, 'change')} short-handed`}
              changes={shortHanded}
            />
            <CueListNotice
              production={production}
              tone="neutral"
              title={`${formatCount(unchecked.length, 'change')} not timed, so unchecked`}
              changes={unchecked}
            />
            {preview.ok && <ProblemDiff previous={production} next={preview.value} />}
            <Text role="heading" variant="heading">
              {formatCount(plan.reassignments.length, 'difference')}
            </Text>
          </Column>
        }
      />
      <Footer>
        <ButtonRow>
          <Button grows label="Apply here" disabled={isEmpty} onPress={() => applyPlanTo('production')} />
          <Button
            grows
            variant="primary"
            label="Make a copy for tonight"
            disabled={isEmpty}
            onPress={() => applyPlanTo('copy')}
          />
        </ButtonRow>
      </Footer>
    </>
  );
}
