import type { ReactElement } from 'react';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { useOfferReapproval } from '../../commands/useOfferReapproval';
import { BufferBadge } from '../../components/changeParts';
import { formatClock, formatStepDuration } from '../../format/showClock';
import { formatCount } from '../../format/text';
import { STEP_DURATION_RANGE } from '../../production/limits';
import type { QuickChange } from '../../production/schema';
import {
  applyMeasuredDurations,
  findLongestStep,
  getAttemptTotalSec,
  isApplicableDuration,
  listStepMeasurements,
  setAttempts,
  type MeasurementSource,
  type StepMeasurement,
} from '../../rehearsal/attempts';
import { roundToSeconds } from '../../rehearsal/stopwatch';
import { computeTiming } from '../../schedule/timing';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useDialogs } from '../../ui/useDialogs';
import { AttemptChart } from './AttemptChart';

const STEP_RANGE_TEXT = `${STEP_DURATION_RANGE.minSec} to ${STEP_DURATION_RANGE.maxSec} s`;

function MeasurementRow({ step, latestSec, slowestSec }: StepMeasurement): ReactElement {
  const [planned, latest, slowest] = [step.durationSec, latestSec, slowestSec].map((seconds) =>
    formatStepDuration(seconds, '–'),
  );
  const excessSec = latestSec !== null && step.durationSec !== null ? latestSec - step.durationSec : 0;
  return (
    <Column gap="none">
      <Row>
        <Text grows variant="strong">
          {step.description}
        </Text>
        {excessSec > 0 && (
          <Text variant="label" color="warning">
            {excessSec} s over
          </Text>
        )}
      </Row>
      <Text color="muted">
        Planned {planned} · Latest {latest} · Slowest {slowest}
      </Text>
      {latestSec !== null && !isApplicableDuration(latestSec) && (
        <Notice
          tone="warning"
          text={`${latestSec} s is outside ${STEP_RANGE_TEXT}, so it will not be used.`}
        />
      )}
    </Column>
  );
}

export function AttemptResults({ change }: { change: QuickChange }): ReactElement {
  const dialogs = useDialogs();
  const commitEdit = useCommitEdit();
  const offerReapproval = useOfferReapproval();
  const latest = change.attempts[change.attempts.length - 1];
  const latestSec = getAttemptTotalSec(latest);
  const longestStep = findLongestStep(latest);
  const deletedStepCount = latest.steps.filter((step) => step.stepId === null).length;

  async function applyTimes(): Promise<void> {
    const source = await dialogs.askQuestion<MeasurementSource>({
      title: 'Use these times',
      message: 'This replaces the planned time of each step.',
      answers: [
        { label: 'Slowest per step', value: 'slowestSec', variant: 'secondary' },
        { label: 'Latest try', value: 'latestSec' },
      ],
    });
    const edit =
      source &&
      (await offerReapproval((production, context) =>
        applyMeasuredDurations(production, change, source, context),
      ));
    if (edit) commitEdit(`Used measured times for ${change.cueLabel}`, edit, { hasToast: true });
  }

  function deleteLatest(): void {
    commitEdit(
      `Deleted a try of ${change.cueLabel}`,
      (production) => setAttempts(production, change.id, change.attempts.slice(0, -1)),
      { hasToast: true },
    );
  }

  return (
    <>
      <Card>
        <Row wraps spreads>
          <Text variant="heading">Latest try {formatClock(latestSec)}</Text>
          <BufferBadge
            timing={computeTiming({
              windowLengthSec: change.windowLengthSec,
              steps: [{ durationSec: latestSec }],
            })}
          />
        </Row>
        <AttemptChart change={change} />
      </Card>
      {longestStep && (
        <Notice
          tone="accent"
          text={`Costs the most: ${longestStep.description}, ${roundToSeconds(longestStep.measuredMs)} s`}
        />
      )}
      {deletedStepCount > 0 && (
        <Notice
          tone="neutral"
          text={`The latest try includes ${formatCount(deletedStepCount, 'step')} since deleted.`}
        />
      )}
      <Card>
        {listStepMeasurements(change).map((measurement) => (
          <MeasurementRow key={measurement.step.id} {...measurement} />
        ))}
      </Card>
      <ButtonRow>
        <Button grows label="Delete latest try" onPress={deleteLatest} />
        <Button grows label="Use these times" onPress={applyTimes} />
      </ButtonRow>
    </>
  );
}
