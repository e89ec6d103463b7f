@font-face {
  font-family: 'Inter-Regular';
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Bold';
  src: url('../../src/assets/fonts/JetBrainsMono-Bold.ttf');
  font-feature-settings:
    'calt' 0,
    'liga' 0;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

/* A phone draws no focus outline and no permanent scroll bar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/*
 * react-native-safe-area-context measures the padding of a hidden element that
 * uses env(safe-area-inset-*), which a page cannot set.
 */
body > div[style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  color: white;
  font: 15px Inter-SemiBold;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 8%;
  overflow: hidden;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: 33%;
  width: 34%;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: currentColor;
}

/*
 * A covered screen keeps its layout, as on a phone. With display: none,
 * FlashList measures every row as 0 high and mounts the whole list.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
