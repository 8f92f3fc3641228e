import type { ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

const STALE_INDEX_MESSAGE = 'index out of bounds, not enough layouts';

function isStaleIndexError(error: unknown): boolean {
  return error instanceof Error && error.message === STALE_INDEX_MESSAGE;
}

/**
 * A FlashList cell that ignores a layout event for a row that has left the data (Shopify/flash-list#2291).
 * Comparing the index with the item count is not enough: the list drops layouts before a render is committed.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
  function reportLayout(event: LayoutChangeEvent): void {
    if (!onLayout) return;
    try {
      onLayout(event);
    } catch (error) {
      if (!isStaleIndexError(error)) throw error;
    }
  }
  return <View {...props} onLayout={reportLayout} />;
}
