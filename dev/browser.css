/* Without this, a touch on a drag handle scrolls the page instead of dragging the row. */
[aria-label^='Drag '] {
  touch-action: none;
}

/* Gesture Handler 3 sets this inline on a reorderable list, which stops a browser from scrolling it by touch. */
[style*='touch-action: none'] {
  touch-action: pan-y !important;
}

/* A covered screen keeps its layout on a phone. Under `display: none`, FlashList would measure every row as 0. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
