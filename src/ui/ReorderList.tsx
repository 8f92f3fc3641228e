import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type FlatList, type ScrollViewProps } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import ReorderableList, { type ReorderableListProps } from 'react-native-reorderable-list';
import { FormScrollView } from './FormScrollView';
import { useGutter } from './layout';

/** The pan covers the whole list and cancels presses when it activates, so it waits for a DragHandle. */
function createDragGesture(isDragging: SharedValue<boolean>): PanGesture {
  const pan = Gesture.Pan()
    .manualActivation(true)
    .onTouchesMove((_event, stateManager) => {
      'worklet';
      if (isDragging.get()) stateManager.activate();
    });
  // The list calls the builder's methods, but its prop names the type that Gesture Handler 3 gave to hook gestures.
  return pan as unknown as PanGesture;
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <FormScrollView {...props} />;
}

type Props<Item> = Omit<ReorderableListProps<Item>, 'panGesture' | 'onDragStart' | 'onDragEnd'> & {
  ref?: Ref<FlatList<Item>>;
};

/** A list whose rows are dragged by their DragHandle. It keeps its focused input above the keyboard. */
export function ReorderList<Item>(props: Props<Item>): ReactElement {
  const gutter = useGutter();
  const isDragging = useSharedValue(false);
  const [dragGesture] = useState(() => createDragGesture(isDragging));
  return (
    <View style={styles.viewport}>
      <ReorderableList
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: gutter }}
        renderScrollComponent={renderScrollView}
        {...props}
        panGesture={dragGesture}
        onDragStart={() => {
          'worklet';
          isDragging.set(true);
        }}
        onDragEnd={() => {
          'worklet';
          isDragging.set(false);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
