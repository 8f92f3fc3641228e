import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatClock } from '../../format/showClock';
import type { Production } from '../../production/schema';
import type { ResourceType } from '../../schedule/schedule';
import { findBusiestMoment } from '../../timeline/busiestMoment';
import { createFocusedView, showNextProblem, type TimelineView } from '../../timeline/timelineView';
import { panViewport, zoomViewport } from '../../timeline/viewport';
import { Button, IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { OptionRow } from '../../ui/OptionRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, SPACE } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { LEFT_TO_RIGHT } from './plotScale';
import type { Timeline } from './useTimeline';

const LANE_TYPE_LABELS: Record<ResourceType, string> = {
  dresser: 'Dressers',
  station: 'Stations',
  performer: 'Performers',
};
const ZOOM_STEP = 2.5;
const PAN_STEP = 0.6;

type BusiestMomentProps = { production: Production; onShow: (view: TimelineView) => void };

export function BusiestMomentRow({ production, onShow }: BusiestMomentProps): ReactElement | null {
  const busiest = findBusiestMoment(production);
  if (!busiest) return null;
  return (
    <OptionRow
      icon="caret-down"
      isHeading
      color={busiest.isShortage ? 'danger' : 'text'}
      onPress={() => onShow(createFocusedView(production, busiest, 'dresser'))}
      label={`Busiest moment: ${formatClock(busiest.startSec)}`}
      detail={busiest.description}
    />
  );
}

export function LaneTypeControl({ timeline: { view, setView } }: { timeline: Timeline }): ReactElement {
  return (
    <SegmentedControl
      label="Lanes"
      labelsByValue={LANE_TYPE_LABELS}
      value={view.laneType}
      onChange={(laneType) => setView({ ...view, laneType })}
    />
  );
}

export function ViewportControls({ timeline }: { timeline: Timeline }): ReactElement {
  const { production, view, viewport, bounds, problems, currentProblem, setView, setViewport } = timeline;
  const panBy = (fraction: number): void => setViewport(panViewport(viewport, fraction, bounds));
  const zoomBy = (scale: number): void => setViewport(zoomViewport(viewport, scale, bounds));
  const problemText =
    currentProblem &&
    `Problem ${problems.indexOf(currentProblem) + 1} of ${problems.length}. ${currentProblem.description}.`;
  useAnnouncement(problemText);
  return (
    <Column gap="none" style={[styles.controls, LEFT_TO_RIGHT]}>
      {/* Above the buttons, so that they stay under the finger when it appears. */}
      {problemText !== undefined && (
        <Text
          role="status"
          variant="label"
          isCentered
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {problemText}
        </Text>
      )}
      <Row wraps spreads gap="none">
        <IconButton isRepeatable label="Earlier" icon="chevron-back" onPress={() => panBy(-PAN_STEP)} />
        <IconButton isRepeatable label="Later" icon="chevron-forward" onPress={() => panBy(PAN_STEP)} />
        <IconButton
          isRepeatable
          label="Zoom out"
          icon="remove-circle-outline"
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          isRepeatable
          label="Zoom in"
          icon="add-circle-outline"
          onPress={() => zoomBy(ZOOM_STEP)}
        />
        <Button variant="plain" label="All" aria-label="Whole show" onPress={() => setViewport(null)} />
        <Button
          grows
          isRepeatable
          variant="plain"
          label="Next problem"
          disabled={problems.length === 0}
          onPress={() => setView(showNextProblem(production, view))}
          style={styles.problemButton}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { marginHorizontal: -SPACE.sm },
  problemButton: { paddingHorizontal: 0 },
});
