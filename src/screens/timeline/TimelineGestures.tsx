import { minBy } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getSpanSec } from '../../timeline/viewport';
import type { PlotScale } from './plotScale';
import type { Timeline } from './useTimeline';

const PAN_THRESHOLD = 10;

type Props = { timeline: Timeline; scale: PlotScale; grows?: boolean; children: ReactNode };

/** Drag pans and pinch zooms. While blocks are too small to open, a tap zooms in on the nearest. */
export function TimelineGestures({ timeline, scale, grows, children }: Props): ReactElement {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onChange((event) => timeline.panBy(-event.changeX / scale.plotWidth));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => timeline.zoomBy(event.scaleChange));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(PAN_THRESHOLD)
    .enabled(!scale.isDetailed)
    .onEnd((event) => {
      const timeSec =
        timeline.viewport.startSec +
        ((event.x - scale.labelWidth) / scale.plotWidth) * getSpanSec(timeline.viewport);
      const nearest = minBy(
        timeline.lanes.flatMap((lane) => lane.blocks),
        (block) => Math.abs(block.startSec - timeSec),
      );
      if (nearest && event.x >= scale.labelWidth)
        timeline.focusOn({ startSec: nearest.startSec, endSec: nearest.startSec });
    });
  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)} touchAction="pan-y">
      <View collapsable={false} style={grows && { flex: 1 }}>
        {children}
      </View>
    </GestureDetector>
  );
}
