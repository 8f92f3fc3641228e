import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../commands/routes';
import { useOpenChange } from '../../commands/useOpenChange';
import { Screen } from '../../components/Screen';
import { formatClockRange } from '../../format/showClock';
import { useProduction } from '../../store/storeHooks';
import { describeBlock } from '../../timeline/blocks';
import { IconButton } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Column, useGutter } from '../../ui/layout';
import { List } from '../../ui/List';
import { OptionRow } from '../../ui/OptionRow';
import { TimelineChart } from './TimelineChart';
import { BusiestMomentRow, LaneTypeControl, ViewportControls } from './timelineControls';
import { useTimeline, type Timeline } from './useTimeline';

/** The visible blocks as rows: the equivalent of the chart for screen readers and large text. */
function BlockList({ timeline }: { timeline: Timeline }): ReactElement {
  const openChange = useOpenChange();
  const rows = timeline.lanes.flatMap((lane) => lane.visibleBlocks.map((block) => ({ lane, block })));
  return (
    <List
      data={rows}
      renderItem={({ item }) => (
        <OptionRow
          label={item.lane.name}
          detail={describeBlock(timeline.production, item.block)}
          onPress={() => openChange(item.block.booking.change)}
        />
      )}
    />
  );
}

export function TimelineScreen({ route }: ScreenProps<'Timeline'>): ReactElement {
  const timeline = useTimeline(useProduction(), route.params);
  const [isList, setIsList] = useState(false);
  const { startSec, endSec } = timeline.viewport;
  const isShowingProblem = timeline.currentProblem !== undefined && timeline.view.viewport !== null;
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
        {/* On a small screen the lane of the problem needs this height. */}
        {!isShowingProblem && <BusiestMomentRow production={timeline.production} onShow={timeline.setView} />}
        <LaneTypeControl timeline={timeline} />
      </Column>
      {isList ? <BlockList timeline={timeline} /> : <TimelineChart timeline={timeline} />}
      <Footer>
        <ViewportControls timeline={timeline} />
      </Footer>
    </Screen>
  );
}
