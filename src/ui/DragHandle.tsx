import { useMemo, type ReactElement } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { IconButton } from './Button';

/** The pan gesture of a ReorderableList. It activates only vertically, which leaves swipe-back working. */
export function useReorderGesture(): PanGesture {
  // The list calls the builder's methods, but its prop names the type that Gesture Handler 3 gave to hook gestures.
  return useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]) as unknown as PanGesture, []);
}

/** Starts dragging the enclosing row of a ReorderableList. */
export function DragHandle({ label }: { label: string }): ReactElement {
  const startDrag = useReorderableDrag();
  return <IconButton label={label} icon="reorder-two" color="muted" onPressIn={startDrag} />;
}
