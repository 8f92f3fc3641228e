import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { createStyleHook } from './theme';

const DELETE_DISTANCE = 80;
const ACTION_WIDTH = 112;
/** Wider than any screen, so that a drag toward the side without an action is left to swipe-back. */
const UNREACHABLE_OFFSET = 10_000;

type Props = { onDelete: () => void; renderContent: (isSwiping: boolean) => ReactNode };

/** Calls `onDelete` after a left swipe. The content must be opaque, and ignore presses while `isSwiping`. */
export function SwipeToDelete({ onDelete, renderContent }: Props): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      dragOffsetFromLeft={UNREACHABLE_OFFSET}
      containerStyle={isSwiping && styles.swiping}
      renderRightActions={() => (
        <View style={styles.action}>{isSwiping && <Icon name="trash" color="onDanger" />}</View>
      )}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
      onSwipeableClose={() => setIsSwiping(false)}
    >
      {renderContent(isSwiping)}
    </Swipeable>
  );
}

const useStyles = createStyleHook((colors) => ({
  swiping: { backgroundColor: colors.dangerFill },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
}));
