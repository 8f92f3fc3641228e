import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../format/showClock';
import { formatCount } from '../../format/text';
import { getDresserDemand } from '../../planning/demand';
import type { ResourceType } from '../../schedule/schedule';
import { Button, IconButton } from '../../ui/Button';
import { Hatch } from '../../ui/Hatch';
import { Column, Row } from '../../ui/layout';
import { OptionRow } from '../../ui/OptionRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';
import type { Timeline } from './useTimeline';

const LANE_TYPE_LABELS: Record<ResourceType, string> = {
  dresser: 'Dressers',
  station: 'Stations',
  performer: 'Performers',
};
const ZOOM_STEP = 2.5;
const PAN_STEP = 0.6;

type Props = { timeline: Timeline };

export function BusiestMoment({ timeline }: Props): ReactElement | null {
  const { peak } = getDresserDemand(timeline.production);
  const crewCount = timeline.production.dressers.length;
  if (!peak) return null;
  return (
    <OptionRow
      icon="caret-down"
      isHeading
      color={peak.dresserCount > crewCount ? 'danger' : 'text'}
      onPress={() => timeline.focusOn(peak, 'dresser')}
      label={`Busiest moment: ${formatClock(peak.startSec)}`}
      detail={`Needs ${formatCount(peak.dresserCount, 'dresser')}; you have ${crewCount}`}
    />
  );
}

export function LaneTypeControl({ timeline }: Props): ReactElement {
  return (
    <SegmentedControl
      label="Lanes"
      labelsByValue={LANE_TYPE_LABELS}
      value={timeline.laneType}
      onChange={timeline.setLaneType}
    />
  );
}

export function ViewportControls({ timeline }: Props): ReactElement {
  return (
    <Column gap="none" style={styles.controls}>
      <Row wraps spreads gap="none">
        <IconButton label="Earlier" icon="chevron-back" onPress={() => timeline.panBy(-PAN_STEP)} />
        <IconButton label="Later" icon="chevron-forward" onPress={() => timeline.panBy(PAN_STEP)} />
        <IconButton
          label="Zoom out"
          icon="remove-circle-outline"
          onPress={() => timeline.zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton label="Zoom in" icon="add-circle-outline" onPress={() => timeline.zoomBy(ZOOM_STEP)} />
        <Button variant="plain" label="All" aria-label="Whole show" onPress={timeline.showWholeShow} />
        <Button
          grows
          variant="plain"
          label="Next problem"
          onPress={timeline.showNextProblem}
          style={styles.problemButton}
        />
      </Row>
      {timeline.problemText !== '' && (
        <Text role="status" variant="label" isCentered>
          {timeline.problemText}
        </Text>
      )}
    </Column>
  );
}

export function Legend({ isDetailed }: { isDetailed: boolean }): ReactElement {
  const colors = useColors();
  return (
    <Row aria-hidden wraps gap="xs">
      <View style={[styles.swatch, { backgroundColor: isDetailed ? colors.dangerFill : colors.danger }]} />
      <Text variant="small" color="muted">
        Overlap
      </Text>
      {isDetailed ? (
        <Hatch style={styles.swatch} />
      ) : (
        <View style={[styles.swatch, { backgroundColor: colors.warningFill }]} />
      )}
      <Text grows variant="small" color="muted">
        Overrun
      </Text>
      <Text variant="small" color="muted">
        {isDetailed ? 'Tap to open' : 'Tap to zoom'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, marginLeft: 4, borderRadius: 3, overflow: 'hidden' },
  controls: { marginLeft: -SPACE.md, marginRight: -SPACE.xs },
  problemButton: { paddingHorizontal: 0 },
});
