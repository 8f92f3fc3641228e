/**
 * A phone fires `onLayout` when a view moves, but react-native-web only when it is resized. A reorderable
 * list would use stale row offsets after a row above had grown, so a press on a handle resizes every row.
 */
export function remeasureDraggedList({ target }: PointerEvent): void {
  const handle = target instanceof Element ? target.closest('[aria-label^="Drag "]') : null;
  const list = handle?.closest<HTMLElement>('[style*="touch-action"]');
  if (list) list.style.paddingRight = list.style.paddingRight === '' ? '0.1px' : '';
}
