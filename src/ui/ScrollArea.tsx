import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useGutter } from './layout';
import { SPACE } from './theme';
import { useRevealFocusedInput } from './useRevealFocusedInput';

/** Scrolling content that keeps its focused input above the keyboard. In a dialog it is only as tall as needed. */
export function ScrollArea({
  isInDialog,
  children,
}: {
  isInDialog?: boolean;
  children: ReactNode;
}): ReactElement {
  const gutter = useGutter();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const offsetRef = useRef(0);
  const viewportProps = useRevealFocusedInput((distance) =>
    scrollRef.current?.scrollTo({ y: offsetRef.current + distance }),
  );
  return (
    <View {...viewportProps} style={isInDialog ? styles.shrinking : styles.growing}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={(event) => {
          offsetRef.current = event.nativeEvent.contentOffset.y;
        }}
        contentContainerStyle={[styles.content, { paddingHorizontal: isInDialog ? SPACE.lg : gutter }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  growing: { flex: 1 },
  shrinking: { flexShrink: 1 },
  content: { gap: SPACE.md, paddingVertical: SPACE.sm },
});
