import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { stackBlocks } from '../../timeline/laneLayout';
import { useSafeWidth } from '../../ui/layout';
import { List } from '../../ui/List';
import { SPACE } from '../../ui/theme';
import { Legend } from './Legend';
import { createPlotScale, LEFT_TO_RIGHT } from './plotScale';
import { fitRows } from './rowMetrics';
import { TimelineAxis } from './TimelineAxis';
import { TimelineLane } from './TimelineLane';
import type { Timeline } from './useTimeline';
import { useViewportGesture } from './useViewportGesture';

/** Two lines, to which the legend wraps on a phone. */
const LEGEND_HEIGHT = 52;

export function TimelineChart({ timeline }: { timeline: Timeline }): ReactElement {
  const { production, view, viewport, bounds, lanes } = timeline;
  const scale = createPlotScale(viewport, bounds, useSafeWidth() - 2 * SPACE.lg);
  const [listHeight, setListHeight] = useState(0);
  const stackedLanes = lanes.map((lane) => ({ lane, rows: stackBlocks(lane, scale.overscan) }));
  const rowCounts = stackedLanes.map(({ rows }) => rows.rowCount);
  const metrics = fitRows(rowCounts, listHeight - LEGEND_HEIGHT, scale.isDetailed);
  const { gesture, liveViewport } = useViewportGesture(timeline, scale.plotWidth);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.chart, LEFT_TO_RIGHT]}>
        <TimelineAxis production={production} scale={scale} liveViewport={liveViewport} />
        <List
          data={stackedLanes}
          onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
          keyExtractor={({ lane }) => lane.id}
          renderItem={({ item }) => (
            <TimelineLane
              timeline={timeline}
              {...item}
              metrics={metrics}
              scale={scale}
              liveViewport={liveViewport}
            />
          )}
          scrollResetKey={`${view.laneType} ${view.cursor?.key}`}
          ItemSeparatorComponent={null}
          ListFooterComponent={<Legend isDetailed={scale.isDetailed} />}
          contentContainerStyle={undefined}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ chart: { flex: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm } });
