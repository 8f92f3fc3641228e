import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeWidth } from '../../ui/layout';
import { List } from '../../ui/List';
import { SPACE } from '../../ui/theme';
import { Legend } from './Legend';
import { createPlotScale, LEFT_TO_RIGHT } from './plotScale';
import { DETAILED_ROW_METRICS, getOverviewRowMetrics } from './rowMetrics';
import { TimelineAxis } from './TimelineAxis';
import { TimelineLane } from './TimelineLane';
import type { Timeline } from './useTimeline';
import { useViewportGesture } from './useViewportGesture';

export function TimelineChart({ timeline }: { timeline: Timeline }): ReactElement {
  const { production, view, viewport, bounds, lanes } = timeline;
  const scale = createPlotScale(viewport, bounds, useSafeWidth() - 2 * SPACE.lg);
  const { height } = useWindowDimensions();
  const metrics = scale.isDetailed ? DETAILED_ROW_METRICS : getOverviewRowMetrics(height, lanes.length);
  const { gesture, liveViewport } = useViewportGesture(timeline, scale.plotWidth);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.chart, LEFT_TO_RIGHT]}>
        <TimelineAxis production={production} scale={scale} liveViewport={liveViewport} />
        <List
          data={lanes}
          keyExtractor={(lane) => lane.id}
          renderItem={({ item }) => (
            <TimelineLane
              timeline={timeline}
              lane={item}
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
