import type { ReactElement } from 'react';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { IconButton } from './Button';

/** Starts dragging the enclosing row of a ReorderList. */
export function DragHandle({ label }: { label: string }): ReactElement {
  const startDrag = useReorderableDrag();
  return <IconButton label={label} icon="reorder-two" color="muted" onPressIn={startDrag} />;
}
