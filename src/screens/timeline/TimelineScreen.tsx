import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../commands/routes';
import { useOpenChange } from '../../commands/useOpenChange';
import { Screen } from '../../components/Screen';
import { formatClockRange } from '../../format/showClock';
import { useProduction } from '../../store/storeHooks';
import { IconButton } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Column, useGutter, useSafeWidth } from '../../ui/layout';
import { List } from '../../ui/List';
import { OptionRow } from '../../ui/OptionRow';
import { SPACE } from '../../ui/theme';
import { createPlotScale } from './plotScale';
import { TimelineAxis } from './TimelineAxis';
import { BusiestMoment, LaneTypeControl, Legend, ViewportControls } from './timelineControls';
import { TimelineGestures } from './TimelineGestures';
import { describeBlock, TimelineLane } from './TimelineLane';
import { useTimeline, type Timeline } from './useTimeline';

/** The visible blocks as rows: the equivalent of the chart for screen readers and large text. */
function BlockList({ timeline }: { timeline: Timeline }): ReactElement {
  const openChange = useOpenChange();
  const rows = timeline.lanes.flatMap((lane) => lane.blocks.map((block) => ({ lane, block })));
  return (
    <List
      data={rows}
      renderItem={({ item }) => (
        <OptionRow
          label={item.lane.name}
          detail={describeBlock(item.block)}
          onPress={() => openChange(item.block.change)}
        />
      )}
    />
  );
}

function Chart({ timeline }: { timeline: Timeline }): ReactElement {
  const scale = createPlotScale(timeline.viewport, useSafeWidth() - 2 * SPACE.lg);
  return (
    <Column grows style={{ paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm }}>
      <TimelineGestures grows timeline={timeline} scale={scale}>
        <TimelineAxis timeline={timeline} scale={scale} />
        <List
          data={timeline.lanes}
          keyExtractor={(lane) => lane.id}
          renderItem={({ item }) => <TimelineLane lane={item} scale={scale} />}
          scrollResetKey={timeline.laneType}
          ItemSeparatorComponent={null}
          contentContainerStyle={undefined}
        />
      </TimelineGestures>
      <Legend isDetailed={scale.isDetailed} />
    </Column>
  );
}

export function TimelineScreen({ route }: ScreenProps<'Timeline'>): ReactElement {
  const timeline = useTimeline(useProduction(), route.params);
  const [isList, setIsList] = useState(false);
  const { startSec, endSec } = timeline.viewport;
  return (
    <Screen
      title="Timeline"
      subtitle={formatClockRange(Math.round(startSec), Math.round(endSec))}
      actions={
        <IconButton
          label={isList ? 'Show as a chart' : 'Show as a list'}
          icon={isList ? 'stats-chart' : 'list'}
          onPress={() => setIsList(!isList)}
        />
      }
    >
      <Column gap="none" style={{ paddingHorizontal: useGutter() }}>
        <BusiestMoment timeline={timeline} />
        <LaneTypeControl timeline={timeline} />
      </Column>
      {isList ? <BlockList timeline={timeline} /> : <Chart timeline={timeline} />}
      <Footer>
        <ViewportControls timeline={timeline} />
      </Footer>
    </Screen>
  );
}
