import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { PlotScale } from './plotScale';
import type { LiveViewport } from './useViewportGesture';

export type PlotProps = { scale: PlotScale; liveViewport: LiveViewport };
type Props = PlotProps & { height: number; children: ReactNode };

function Canvas({ scale, liveViewport, height, children }: Props): ReactElement {
  const { viewport, overscan, pointsPerSec, canvasWidth } = scale;
  const animatedStyle = useAnimatedStyle(() => {
    const shown = liveViewport.get() ?? viewport;
    const scaleX = (viewport.endSec - viewport.startSec) / (shown.endSec - shown.startSec);
    const translateX = (overscan.startSec - shown.startSec) * pointsPerSec * scaleX;
    return { transform: [{ translateX }, { scaleX }] };
  });
  return (
    <Animated.View style={[{ width: canvasWidth, height, transformOrigin: 'left' }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

/** Clips `children`, which are positioned by `scale.getX`, to the viewport, and moves them with a gesture. */
export function PlotArea(props: Props): ReactElement {
  const { viewport, plotWidth } = props.scale;
  return (
    <View style={{ width: plotWidth, overflow: 'hidden' }}>
      {/* A mounted view would get its new transform one frame after its new content. */}
      <Canvas key={`${viewport.startSec} ${viewport.endSec}`} {...props} />
    </View>
  );
}
