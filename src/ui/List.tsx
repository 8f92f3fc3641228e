import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGutter } from './layout';
import { SPACE } from './theme';

// Anchoring is meant for chat lists. Here it would scroll a restored first row out of view.
const SCROLL_ANCHORING = { disabled: true };

/** About one screen of cards, so that the first paint needs fewer layout passes. */
const FIRST_BATCH = { initialDrawBatchSize: 6 };

/** The list scrolls to the top whenever `scrollResetKey` changes. */
type Props<Item> = FlashListProps<Item> & { bottomPadding?: number; scrollResetKey?: string };

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** The virtualized list of a screen. */
export function List<Item>({
  bottomPadding = SPACE.lg,
  scrollResetKey,
  ...props
}: Props<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);
  return (
    <FlashList
      ref={listRef}
      ItemSeparatorComponent={Separator}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      tabIndex={0}
      overrideProps={FIRST_BATCH}
      contentContainerStyle={{
        paddingHorizontal: useGutter(),
        paddingTop: SPACE.sm,
        paddingBottom: bottomPadding,
      }}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: SPACE.sm }, header: { paddingBottom: SPACE.sm } });
