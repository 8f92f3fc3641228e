import type { FlashListRef } from '@shopify/flash-list';
import type { IndexRange } from '../../rehearsal/runRows';

/** Allows for fractional layout values. */
const TOLERANCE_POINTS = 2;

/** Narrows `computeVisibleIndices`, which includes the rows that are only partly visible. */
export function getFullyVisibleRange<Item>(list: FlashListRef<Item>): IndexRange {
  const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const bottom = top + list.getWindowSize().height;
  const isClipped = (index: number): boolean => {
    const layout = list.getLayout(index);
    return (
      !layout || layout.y < top - TOLERANCE_POINTS || layout.y + layout.height > bottom + TOLERANCE_POINTS
    );
  };
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return {
    startIndex: isClipped(startIndex) ? startIndex + 1 : startIndex,
    endIndex: isClipped(endIndex) ? endIndex - 1 : endIndex,
  };
}
