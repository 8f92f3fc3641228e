import type { ReactElement } from 'react';
import { Row } from '../../ui/layout';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { BufferBadge } from '../../components/changeParts';
import { formatClock } from '../../format/showClock';
import { formatCount } from '../../format/text';
import { getChangeName } from '../../production/changeNames';
import type { Production, QuickChange } from '../../production/schema';
import {
  deleteLatestAttempt,
  getAttemptTotalSec,
  getAvailableSec,
  getMeasuredTiming,
} from '../../rehearsal/attempts';
import { describeDeductions, describeLongestStep, describeStep } from '../../rehearsal/attemptText';
import { isLatestAttemptScaled, listStepMeasurements } from '../../rehearsal/stepMeasurements';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { AttemptChart } from './AttemptChart';
import { MeasurementRow } from './MeasurementRow';
import { useApplyMeasuredTimes } from './useApplyMeasuredTimes';

/** `change` has at least one attempt. */
export function AttemptResults({
  production,
  change,
}: {
  production: Production;
  change: QuickChange;
}): ReactElement {
  const commitEdit = useCommitEdit();
  const applyMeasuredTimes = useApplyMeasuredTimes(production, change);
  const latest = change.attempts[change.attempts.length - 1];
  const timing = getMeasuredTiming(production, change, getAttemptTotalSec(latest));
  const deductions = describeDeductions(timing);
  const longestStepText = describeLongestStep(latest);
  const deletedStepCount = latest.steps.filter((step) => step.stepId === null).length;

  function deleteLatest(): void {
    commitEdit(
      `Deleted a try of ${getChangeName(production, change)}`,
      (current) => deleteLatestAttempt(current, change),
      { hasToast: true },
    );
  }

  return (
    <>
      <Card>
        <Row wraps spreads>
          <Text variant="title">Latest try {formatClock(timing.totalSec)}</Text>
          <BufferBadge timing={timing} />
        </Row>
        {deductions ? <Text color="muted">{deductions}</Text> : null}
        <AttemptChart attempts={change.attempts} availableSec={getAvailableSec(timing)} />
        <ButtonRow>
          <Button grows variant="plain" label="Delete latest try" onPress={deleteLatest} />
          <Button grows label="Use these times" onPress={applyMeasuredTimes} />
        </ButtonRow>
      </Card>
      {longestStepText ? <Notice tone="accent" text={longestStepText} /> : null}
      {isLatestAttemptScaled(change) && (
        <Notice tone="neutral" text="The latest try timed only the whole change." />
      )}
      {deletedStepCount > 0 && (
        <Notice
          tone="neutral"
          text={`The latest try includes ${formatCount(deletedStepCount, 'step')} since deleted.`}
        />
      )}
      {change.steps.length > 0 && (
        <Card>
          {listStepMeasurements(change).map((measurement) => (
            <MeasurementRow
              key={measurement.step.id}
              title={describeStep(production, change, measurement.step)}
              {...measurement}
            />
          ))}
        </Card>
      )}
    </>
  );
}
