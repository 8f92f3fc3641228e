import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormScrollView } from './FormScrollView';
import { useGutter } from './layout';
import { SPACE } from './theme';

type Props = { isInDialog?: boolean; children: ReactNode };

/** Scrolling content that keeps its focused input above the keyboard. In a dialog it is only as tall as needed. */
export function ScrollArea({ isInDialog, children }: Props): ReactElement {
  const gutter = useGutter();
  return (
    <View style={isInDialog ? styles.shrinking : styles.growing}>
      <FormScrollView
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingHorizontal: isInDialog ? SPACE.lg : gutter }]}
      >
        {children}
      </FormScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  growing: { flex: 1 },
  shrinking: { flexShrink: 1 },
  content: { gap: SPACE.md, paddingVertical: SPACE.sm },
});
