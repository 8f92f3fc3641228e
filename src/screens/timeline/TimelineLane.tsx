import { useRef, type ReactElement } from 'react';
import { Pressable, View, type GestureResponderEvent, type ViewInstance } from 'react-native';
import { useOpenChange } from '../../commands/useOpenChange';
import { isOverlapping } from '../../schedule/intervals';
import { findNearestBlock, type LaneRows, type VisibleLane } from '../../timeline/laneLayout';
import { focusViewport } from '../../timeline/viewport';
import { acceptTap } from '../../ui/tapGuard';
import { Text } from '../../ui/Text';
import { createStyleHook, SPACE } from '../../ui/theme';
import { BlockLabels } from './BlockLabels';
import { BlockLink } from './BlockLink';
import { LaneBars } from './LaneBars';
import { PlotArea, type PlotProps } from './PlotArea';
import { getLaneHeight, type RowMetrics } from './rowMetrics';
import type { Timeline } from './useTimeline';

type Props = PlotProps & { timeline: Timeline; lane: VisibleLane; rows: LaneRows; metrics: RowMetrics };

/** While blocks are too small to open, a tap zooms in on the nearest one of this lane. */
export function TimelineLane({ timeline, lane, rows, metrics, ...plot }: Props): ReactElement {
  const styles = useStyles();
  const openChange = useOpenChange();
  const laneRef = useRef<ViewInstance>(null);
  const { scale } = plot;
  const minHeight = getLaneHeight(rows.rowCount, metrics.rowHeight) + metrics.spareHeight;
  const linkedBlocks = scale.isDetailed
    ? rows.blocks.filter((block) => isOverlapping(block, scale.viewport))
    : [];

  function zoomToTap(event: GestureResponderEvent): void {
    if (scale.isDetailed || !acceptTap(event)) return;
    const { pageX } = event.nativeEvent;
    laneRef.current?.measureInWindow((laneX) => {
      const timeSec = scale.viewport.startSec + (pageX - laneX - scale.labelWidth) / scale.pointsPerSec;
      const block = findNearestBlock(lane, timeSec);
      if (block) timeline.setViewport(focusViewport(block.booking, timeline.bounds));
    });
  }

  return (
    <Pressable
      ref={laneRef}
      accessible={false}
      tabIndex={-1}
      onPress={zoomToTap}
      style={[styles.lane, { minHeight }, lane.markedIds.size > 0 && styles.marked]}
    >
      <View style={[styles.label, { width: scale.labelWidth, marginTop: metrics.spareHeight / 2 }]}>
        <Text variant="small" numberOfLines={2}>
          {lane.name}
        </Text>
        {rows.hiddenCount > 0 && (
          <Text variant="small" color="danger">
            +{rows.hiddenCount} more
          </Text>
        )}
      </View>
      <PlotArea {...plot} height={rows.rowCount * metrics.rowHeight}>
        <LaneBars rows={rows} scale={scale} metrics={metrics} />
        {metrics.hasLabels && !scale.isDetailed && (
          <BlockLabels timeline={timeline} rows={rows} scale={scale} rowHeight={metrics.rowHeight} />
        )}
        {linkedBlocks.map((block) => (
          <BlockLink
            key={block.booking.change.id}
            production={timeline.production}
            block={block}
            scale={scale}
            metrics={metrics}
            onPress={() => openChange(block.booking.change)}
          />
        ))}
      </PlotArea>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  lane: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  marked: { backgroundColor: colors.accentSoft },
  label: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: 40, paddingHorizontal: SPACE.xs },
}));
