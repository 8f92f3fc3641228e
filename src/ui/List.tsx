import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsAfterFirstPaint } from './AfterFirstPaint';
import { useGutter } from './layout';
import { ListCell } from './ListCell';
import { SPACE } from './theme';
import { useValueAfterPaint } from './useValueAfterPaint';

// Anchoring is meant for chat lists. Here it would scroll a restored first row out of view.
const SCROLL_ANCHORING = { disabled: true };

/** About one screen of cards, so that the first paint needs fewer layout passes. */
const FIRST_BATCH = { initialDrawBatchSize: 6 };

/** FlashList's default, in points. */
const DRAW_DISTANCE = 250;

/** The list scrolls to the top whenever `scrollResetKey` changes. */
type Props<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
  bottomPadding?: number;
  scrollResetKey?: string;
};

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/**
 * The virtualized list of a screen. `data` must not come from useDeferredValue or a transition: FlashList changes
 * its layout table while rendering, and throws if React discards that render. Use useValueAfterPaint instead.
 */
export function List<Item>({
  ref,
  bottomPadding = SPACE.lg,
  scrollResetKey,
  ...props
}: Props<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const gutter = useGutter();
  useImperativeHandle<FlashListRef<Item> | null, FlashListRef<Item> | null>(ref, () => listRef.current);
  // Left alone, FlashList mounts its off-screen rows before the first paint, which doubles the cost.
  // They wait for a second paint, so that rows which are in view but deferred come first.
  const drawDistance = useValueAfterPaint(useIsAfterFirstPaint() ? DRAW_DISTANCE : 0);
  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);
  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Separator}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      drawDistance={drawDistance}
      tabIndex={0}
      overrideProps={FIRST_BATCH}
      contentContainerStyle={{
        paddingHorizontal: gutter,
        paddingTop: SPACE.sm,
        paddingBottom: bottomPadding,
      }}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: SPACE.sm }, header: { paddingBottom: SPACE.sm } });
