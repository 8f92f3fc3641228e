import type { ReactElement } from 'react';
import { joinParts } from '../../format/text';
import { STEP_DURATION_RANGE } from '../../production/limits';
import { isApplicableDuration, type StepMeasurement } from '../../rehearsal/stepMeasurements';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

const STEP_RANGE_TEXT = `${STEP_DURATION_RANGE.minSec} to ${STEP_DURATION_RANGE.maxSec} s`;

export function MeasurementRow({
  title,
  step,
  latestSec,
  slowestSec,
}: StepMeasurement & { title: string }): ReactElement {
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
        {joinParts([
          step.durationSec === null ? 'No planned time' : `Planned ${step.durationSec} s`,
          latestSec !== null && `Latest ${latestSec} s`,
          slowestSec !== null && `Slowest ${slowestSec} s`,
        ])}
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
