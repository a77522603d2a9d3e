@font-face {
  font-family: FamiljenGrotesk-Bold;
  src: url('../../apps/mobile/src/assets/fonts/FamiljenGrotesk-Bold.ttf');
}

@font-face {
  font-family: FamiljenGrotesk-SemiBold;
  src: url('../../apps/mobile/src/assets/fonts/FamiljenGrotesk-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Regular;
  src: url('../../apps/mobile/src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../apps/mobile/src/assets/fonts/Inter-SemiBold.ttf');
}

html,
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* A phone draws neither scroll bars nor a focus ring inside a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone keeps a covered screen laid out. The web navigator collapses it, which resets its lists. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone never scrolls a view that only clips. A browser does, to reveal a focused element. */
[style*='overflow: hidden'] {
  overflow: clip !important;
}

/* gesture-handler turns off touch scrolling for the whole reorderable list in a browser. */
[data-testid='stop-list'] {
  touch-action: pan-y !important;
}

[data-testid^='drag-handle-'] {
  touch-action: none;
}
