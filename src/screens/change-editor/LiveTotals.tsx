import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BufferBadge } from '../../components/changeParts';
import { StepBar } from '../../components/StepBar';
import { StepLanes } from '../../components/StepLanes';
import { computePreviewTiming } from '../../edits/change-form/formValues';
import { formatClock, formatOptionalClock } from '../../format/showClock';
import { listStepLanes } from '../../schedule/stepLanes';
import { describeBuffer, formatTotal } from '../../schedule/timingText';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, SPACE } from '../../ui/theme';
import { useChangeForm, usePreviewChange } from './formContext';

/** More lanes than this would crowd out the form, so they merge into one bar. */
const MAX_LANE_COUNT = 5;

type FigureProps = { label: string; value: string; children?: ReactNode };

function Figure({ label, value, children }: FigureProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      {children ?? (
        <Text variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.value}>
          {value}
        </Text>
      )}
    </View>
  );
}

type Props = { hasRoomForLanes: boolean; isLarge: boolean };

export function LiveTotals({ hasRoomForLanes, isLarge }: Props): ReactElement {
  const { production } = useChangeForm();
  const change = usePreviewChange();
  const timing = computePreviewTiming(production, change);
  const { walkSec } = timing;
  const hasLanes = hasRoomForLanes && listStepLanes(change.steps).length <= MAX_LANE_COUNT;
  return (
    <>
      {hasLanes ? (
        <StepLanes
          production={production}
          performerId={change.performerId}
          steps={change.steps}
          timing={timing}
        />
      ) : (
        <StepBar timing={timing} />
      )}
      <Row wraps spreads style={styles.figures}>
        <Figure label="Total" value={formatTotal(timing, change.steps.length === 0 ? formatClock(0) : '–')} />
        {walkSec > 0 && <Figure label="Walk" value={formatClock(walkSec)} />}
        {change.waitSec ? <Figure label="Wait" value={formatClock(change.waitSec)} /> : null}
        <Figure label="Window" value={formatOptionalClock(timing.windowLengthSec, '–')} />
        <Figure label="Buffer" value={describeBuffer(timing)}>
          <BufferBadge isLarge={isLarge} timing={timing} />
        </Figure>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start', rowGap: 0 },
  figure: { maxWidth: '100%', alignItems: 'flex-start' },
  value: { paddingVertical: SPACE.xs },
});
