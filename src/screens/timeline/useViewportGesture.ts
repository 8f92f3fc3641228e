import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Interval } from '../../schedule/intervals';
import type { Timeline } from './useTimeline';

const PAN_THRESHOLD = 10;

/** The viewport under the user's fingers. Null while no gesture is under way. */
export type LiveViewport = SharedValue<Interval | null>;

/** A drag pans and a pinch zooms `liveViewport` on the UI thread. React renders once, on release. */
export function useViewportGesture(
  { view, viewport, setViewport }: Timeline,
  plotWidth: number,
): { gesture: ComposedGesture; liveViewport: LiveViewport } {
  const liveViewport = useSharedValue<Interval | null>(null);
  useEffect(() => liveViewport.set(null), [liveViewport, view]);

  const commitViewport = (): void => {
    'worklet';
    const released = liveViewport.get();
    if (released) scheduleOnRN(setViewport, released);
  };

  const pan = usePanGesture({
    testID: 'timeline-pan',
    activeOffsetX: [-PAN_THRESHOLD, PAN_THRESHOLD],
    failOffsetY: [-PAN_THRESHOLD, PAN_THRESHOLD],
    onUpdate: ({ changeX }) => {
      'worklet';
      const { startSec, endSec } = liveViewport.get() ?? viewport;
      const offsetSec = (-changeX / plotWidth) * (endSec - startSec);
      liveViewport.set({ startSec: startSec + offsetSec, endSec: endSec + offsetSec });
    },
    onDeactivate: commitViewport,
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      const { startSec, endSec } = liveViewport.get() ?? viewport;
      // Two fingers on one point give a ratio of 0 or NaN.
      if (!scaleChange) return;
      const insetSec = ((endSec - startSec) * (1 - 1 / scaleChange)) / 2;
      liveViewport.set({ startSec: startSec + insetSec, endSec: endSec - insetSec });
    },
    onDeactivate: commitViewport,
  });
  return { gesture: useSimultaneousGestures(pan, pinch), liveViewport };
}
