@font-face {
  font-family: Manrope-Medium;
  src: url('../../android/app/src/main/assets/fonts/Manrope-Medium.ttf');
}

@font-face {
  font-family: Manrope-Bold;
  src: url('../../android/app/src/main/assets/fonts/Manrope-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --page-padding: 12px;
  --status-bar-height: 52px;
}

body {
  margin: 0;
  background: light-dark(#e4e4e9, #2a2a30);
  font:
    13px system-ui,
    sans-serif;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: var(--page-padding) 0;
}

.phone {
  position: relative;
  flex: none;
  overflow: clip;
  border-radius: 28px;
  /* The app's background, which shows through the status bar. */
  background: light-dark(#f6f5fb, #111022);
  box-shadow: 0 0 0 7px #08080a;
  /* A mouse drag stands in for a swipe, which selects no text. */
  user-select: none;
}

.phone * {
  scrollbar-width: none;
}

.layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

/*
 * The Activity is edge to edge, and CSS cannot set env(safe-area-inset-top). This sets it on the
 * element that SafeAreaProvider measures, as a distance from the top of the page.
 */
body > [style*='safe-area-inset-top'] {
  padding-top: calc(var(--page-padding) + var(--status-bar-height)) !important;
}

.activity {
  overflow: clip;
}

/* The defaults of a native view. */
.activity svg {
  position: relative;
  flex-shrink: 0;
}

.activity input {
  outline: none;
}

.activity[inert] {
  visibility: hidden;
}

.wallpaper,
.shade {
  align-items: center;
  justify-content: center;
  color: #fff;
  font-size: 18px;
}

.wallpaper {
  background: linear-gradient(160deg, #4d6f94, #8d7ca8 60%, #d6a08f);
}

.shade {
  background: #202024ee;
}

.screen-off {
  background: #000;
}

.overlay-window,
.status-bar,
.camera-cutout {
  pointer-events: none;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--status-bar-height);
  padding: 0 18px;
  color: light-dark(#1b1944, #f3f2fc);
  font-weight: 600;
}

/* The navigator asks Android for light icons over these screens. */
.activity:not([inert]):has(
    :is(
      [data-testid='home-screen'],
      [data-testid='onboarding-screen'],
      [data-testid='sheet']
    ):not([aria-hidden='true'] *)
  )
  ~ .status-bar,
.wallpaper ~ .status-bar {
  color: #fff;
}

/* Generated content, so that a test's text query never matches the clock. */
.status-bar::before {
  content: '9:30';
}

.status-bar::after {
  content: '';
  width: 17px;
  height: 7px;
  padding: 1px;
  border: 1px solid;
  border-radius: 3px;
  background: currentcolor content-box;
}

.camera-cutout {
  position: absolute;
  border-radius: 15px;
  background: radial-gradient(circle, #1d2545 4px, #000 5px);
  box-shadow: inset 0 0 0 1px #26262c;
}

.visualizer {
  position: absolute;
  width: 100%;
  height: 100%;
}

.system-page {
  top: var(--status-bar-height);
  padding: 8px 24px;
  font-size: 16px;
}

.system-page h1 {
  font-weight: 400;
}

.system-page button {
  align-self: flex-start;
  padding: 12px 20px;
  font: inherit;
}

.system-page label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 20px;
  border-radius: 24px;
  background: light-dark(#dbe2f9, #333b55);
}

.system-page input {
  width: 24px;
  height: 24px;
}
