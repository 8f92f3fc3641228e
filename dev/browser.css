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
  content-visibility: hidden;
}

/* A phone detaches the tabs that are not shown. A browser would restyle and paint them behind the open one. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  content-visibility: hidden;
}

/* A multi-line input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A hidden switch takes no focus on a phone. */
[aria-hidden='true'] input[role='switch'] {
  display: none;
}

/* react-native-web ignores `thumbColor` on a switch that is on. */
div:has(+ input[role='switch']:checked) {
  background-color: white !important;
}
