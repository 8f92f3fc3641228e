/* Without this, a touch on a drag handle scrolls the page instead of dragging the row. */
[aria-label^='Drag '] {
  touch-action: none;
}
