import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { BufferBadge } from '../../components/changeParts';
import { StepBar } from '../../components/StepBar';
import { parseTimeField, type ChangeFormValues } from '../../edits/forms';
import { formatClock, formatOptionalClock } from '../../format/showClock';
import { computeTiming, type TimingInput } from '../../schedule/timing';
import { describeBuffer } from '../../schedule/timingText';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

function Figure({
  label,
  value,
  children,
}: {
  label: string;
  value: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Column accessible role="group" aria-label={`${label} ${value}`} gap="none" style={styles.figure}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children ?? (
        <Text variant="title" style={styles.value}>
          {value}
        </Text>
      )}
    </Column>
  );
}

function parseTimingInput({ windowLengthSec, steps }: ChangeFormValues): TimingInput {
  return {
    windowLengthSec: parseTimeField('windowLengthSec', windowLengthSec),
    steps: steps.map((step) => ({ durationSec: parseTimeField('durationSec', step.durationSec) })),
  };
}

export function LiveTotals(): ReactElement {
  const change = useWatch({ compute: parseTimingInput });
  const timing = computeTiming(change);
  return (
    <Column>
      <StepBar timing={timing} />
      <Row wraps gap="none" style={styles.figures}>
        <Figure label="Total" value={formatClock(timing.totalSec)} />
        <Figure label="Window" value={formatOptionalClock(change.windowLengthSec, '–')} />
        <Figure label="Buffer" value={describeBuffer(timing)}>
          <BufferBadge isLarge timing={timing} />
        </Figure>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  figure: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-start' },
  value: { paddingVertical: 2, paddingRight: 20 },
});
