import type { ReactElement } from 'react';
import { Row } from '../../ui/layout';
import { formatStepDuration } from '../../format/showClock';
import { STEP_DURATION_RANGE } from '../../production/limits';
import { isApplicableDuration, type StepMeasurement } from '../../rehearsal/stepMeasurements';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

const STEP_RANGE_TEXT = `${STEP_DURATION_RANGE.minSec} to ${STEP_DURATION_RANGE.maxSec} s`;

export function MeasurementRow({
  title,
  step,
  latestSec,
  slowestSec,
}: StepMeasurement & { title: string }): ReactElement {
  const [planned, latest, slowest] = [step.durationSec, latestSec, slowestSec].map((seconds) =>
    formatStepDuration(seconds, '–'),
  );
  const excessSec = latestSec !== null && step.durationSec !== null ? latestSec - step.durationSec : 0;
  return (
    <Column gap="none">
      <Row>
        <Text grows variant="strong">
          {title}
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
