import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { SPACE } from './theme';

/** A virtualized list that, unlike FlashList, is only as tall as its content. */
export function DialogList<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      tabIndex={0}
      initialNumToRender={16}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
