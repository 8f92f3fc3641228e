import { memo, type ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { formatCount } from '../../format/text';
import type { Production } from '../../production/schema';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row, useGutter, useSafeWidth } from '../../ui/layout';
import { SPACE } from '../../ui/theme';
import { createPlotScale } from './plotScale';
import { TimelineAxis } from './TimelineAxis';
import { BusiestMoment, LaneTypeControl, Legend, ViewportControls } from './timelineControls';
import { TimelineGestures } from './TimelineGestures';
import { TimelineLane } from './TimelineLane';
import { useTimeline } from './useTimeline';

const MAX_LANE_COUNT = 12;
/** The padding and border on each side of a Card. */
const CARD_INSET = SPACE.md + 1;

export const TimelineCard = memo(function TimelineCard({
  production,
}: {
  production: Production;
}): ReactElement {
  const navigation = useRootNavigation();
  const timeline = useTimeline(production, { laneType: 'dresser', viewport: null });
  const { laneType, viewport, lanes } = timeline;
  const scale = createPlotScale(viewport, useSafeWidth() - 2 * (useGutter() + CARD_INSET));
  const openFullScreen = (): void => navigation.navigate('Timeline', { laneType, viewport });
  return (
    <Card style={{ gap: SPACE.xs, paddingTop: SPACE.xs }}>
      <Row gap="none">
        <Column grows>
          <BusiestMoment timeline={timeline} />
        </Column>
        <IconButton label="Full-screen timeline" icon="expand" onPress={openFullScreen} />
      </Row>
      <LaneTypeControl timeline={timeline} />
      <ViewportControls timeline={timeline} />
      <TimelineGestures timeline={timeline} scale={scale}>
        <TimelineAxis timeline={timeline} scale={scale} />
        {lanes.slice(0, MAX_LANE_COUNT).map((lane) => (
          <TimelineLane key={lane.id} lane={lane} scale={scale} />
        ))}
      </TimelineGestures>
      {lanes.length > MAX_LANE_COUNT && (
        <Button
          variant="plain"
          label={`Show ${formatCount(lanes.length - MAX_LANE_COUNT, 'more lane')}`}
          onPress={openFullScreen}
        />
      )}
      <Legend isDetailed={scale.isDetailed} />
    </Card>
  );
});
