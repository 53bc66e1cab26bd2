import type { Display } from '../../../features/device/deviceSlice';
import type { PillAppearance } from '../../../features/settings/pillSettings';
import { getBottomDp, hasOverlap, type Rect } from '../../../shared/math/rect';
import { CONTROL_SIZE_DP } from '../../../shared/theme/tokens';
import {
  createFullRow,
  DISPLAY_MARGIN_DP,
  getAlignedLeftDp,
  getCameraBounds,
  layOutRow,
  type RowLayout,
} from './rowLayout';

export const CARD_RADIUS_DP = 32;
export const CARD_PADDING_DP = 18;
export const UNLOCK_SIZE_DP = 112;

const MAX_CARD_WIDTH_DP = 400;
const MIN_BOTTOM_MARGIN_DP = 96;
// The overlay is drawn above the keyboard and gets no inset for it, so this is an estimate.
const KEYBOARD_HEIGHT_FRACTION = 0.48;
const STRIP_REQUIREMENTS = { leadingDp: 110, trailingDp: 110 };

export type CardLayout = {
  /** heightDp is the maximum; the content decides the real height. */
  maxFrame: Rect;
  /** The top row. Everything after it is below the camera. */
  strip: { row: RowLayout; topDp: number; minHeightDp: number };
};

/** How far the camera reaches into frame from its top edge. */
const getCameraInsetDp = (frame: Rect, camera: Rect | null): number =>
  camera && hasOverlap(frame, camera) ? getBottomDp(camera) - frame.topDp : 0;

export const layOutCard = (
  { position, offsetDp }: PillAppearance,
  display: Display,
  isKeyboardOpen: boolean,
): CardLayout => {
  const widthDp = Math.min(
    MAX_CARD_WIDTH_DP,
    display.widthDp - 2 * DISPLAY_MARGIN_DP,
  );
  const bottomMarginDp = isKeyboardOpen
    ? display.heightDp * KEYBOARD_HEIGHT_FRACTION
    : MIN_BOTTOM_MARGIN_DP;
  const maxFrame = {
    leftDp: getAlignedLeftDp(widthDp, position, display),
    topDp: offsetDp,
    widthDp,
    heightDp: display.heightDp - offsetDp - bottomMarginDp,
  };
  const camera = getCameraBounds(display);
  const insetDp = getCameraInsetDp(maxFrame, camera);
  const row = layOutRow(maxFrame, camera, STRIP_REQUIREMENTS);
  return {
    maxFrame,
    strip: row
      ? { row, topDp: 0, minHeightDp: Math.max(CONTROL_SIZE_DP, insetDp) }
      : {
          row: createFullRow(widthDp),
          topDp: insetDp,
          minHeightDp: CONTROL_SIZE_DP,
        },
  };
};

/** The animation fills the square at the bottom of this frame. */
export const getUnlockFrame = (
  { position, offsetDp }: PillAppearance,
  display: Display,
): Rect => {
  const square = {
    leftDp: getAlignedLeftDp(UNLOCK_SIZE_DP, position, display),
    topDp: offsetDp,
    widthDp: UNLOCK_SIZE_DP,
    heightDp: UNLOCK_SIZE_DP,
  };
  const insetDp = getCameraInsetDp(square, getCameraBounds(display));
  return { ...square, heightDp: UNLOCK_SIZE_DP + insetDp };
};
