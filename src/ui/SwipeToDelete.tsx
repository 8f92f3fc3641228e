import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from './Icon';
import { createStyleHook, RADIUS, SPACE } from './theme';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 80;
const RETURN_DURATION_MS = 150;

type Props = { onDelete: () => void; renderContent: (isSwiping: boolean) => ReactNode };

/**
 * Calls `onDelete` after a left swipe. The content must ignore presses while `isSwiping`.
 * A plain pan is used because ReanimatedSwipeable costs several times as much to mount as the row itself.
 */
export function SwipeToDelete({ onDelete, renderContent }: Props): ReactElement {
  const styles = useStyles();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => setIsSwiping(true))
    .onUpdate((event) => translateX.setValue(Math.min(0, event.translationX)))
    .onEnd((event, isCompleted) => {
      Animated.timing(translateX, { toValue: 0, duration: RETURN_DURATION_MS, useNativeDriver: false }).start(
        () => setIsSwiping(false),
      );
      if (isCompleted && event.translationX <= -DELETE_DISTANCE) onDelete();
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={[styles.container, isSwiping && styles.swiping]}>
        {isSwiping && (
          <View style={styles.icon}>
            <Icon name="trash" color="onDanger" />
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX }] }}>{renderContent(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS.card },
  swiping: { backgroundColor: colors.dangerFill },
  icon: { position: 'absolute', right: SPACE.xl },
}));
