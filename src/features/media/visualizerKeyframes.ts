export const VISUALIZER_BAR_COUNT = 4;
// Rounded up from 1000 / 30, so that a minute never has more than 1,800 frames.
export const VISUALIZER_FRAME_INTERVAL_MS = 34;
const VISUALIZER_FRAME_COUNT = 90;

const MIN_HEIGHT = 0.25;

// Two sine waves with whole cycle counts, so the loop has no visible seam.
const getBarHeight = (frameIndex: number, barIndex: number): number => {
  const angle = (2 * Math.PI * frameIndex) / VISUALIZER_FRAME_COUNT;
  const slowWave = Math.sin((3 + barIndex) * angle + 2.4 * barIndex - 0.4);
  const fastWave = Math.sin((10 - barIndex) * angle + 1.1 * barIndex);
  const level = 0.5 + 0.3 * slowWave + 0.2 * fastWave;
  return MIN_HEIGHT + (1 - MIN_HEIGHT) * level;
};

/** Synthetic bar heights from 0 to 1, frame by frame. No audio is read. */
export const VISUALIZER_KEYFRAMES: number[] = Array.from(
  { length: VISUALIZER_FRAME_COUNT * VISUALIZER_BAR_COUNT },
  (_, index) =>
    getBarHeight(
      Math.floor(index / VISUALIZER_BAR_COUNT),
      index % VISUALIZER_BAR_COUNT,
    ),
);
