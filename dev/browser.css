/* Without this, a touch on a drag handle scrolls the page instead of dragging the row. */
[aria-label^='Drag '] {
  touch-action: none;
}

/* A covered screen keeps its layout on a phone. Under `display: none`, FlashList would measure every row as 0. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
