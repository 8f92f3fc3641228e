import { useDeferredValue, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { createStyleHook, RADIUS } from './theme';

type Props = { onDelete: () => void; renderContent: (isSwiping: boolean) => ReactNode };

/** Calls `onDelete` after a left swipe. The content must ignore presses while `isSwiping`. */
export function SwipeToDelete({ onDelete, renderContent }: Props): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  // Swipeable costs more to mount than its row, so it is added after the row has been painted.
  if (!useDeferredValue(true, false)) return <>{renderContent(false)}</>;
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={[styles.container, isSwiping && styles.swiping]}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon name="trash" color="onDanger" />
        </View>
      )}
    >
      {renderContent(isSwiping)}
    </Swipeable>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { borderRadius: RADIUS.card },
  swiping: { backgroundColor: colors.dangerFill },
  action: { width: 88, alignItems: 'center', justifyContent: 'center' },
}));
