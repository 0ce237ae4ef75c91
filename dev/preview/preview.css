:root {
  color-scheme: dark;
}

/* Unlike `hidden`, `clip` also stops focus and `scrollIntoView` from scrolling the whole app. */
#root {
  position: relative;
  overflow: clip;
}

/* A phone's scroll indicators take no width from the content. */
* {
  scrollbar-width: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* On a phone, a covered screen keeps its layout. With `display: none`, its views would measure 0. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
