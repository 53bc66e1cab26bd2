import type { Display } from '../../../features/device/deviceSlice';
import type { PillAppearance } from '../../../features/settings/pillSettings';
import {
  getBottomDp,
  getRightDp,
  hasOverlap,
  type Rect,
} from '../../../shared/math/rect';
import {
  createFullRow,
  DISPLAY_MARGIN_DP,
  getAlignedLeftDp,
  getCameraBounds,
  layOutRow,
  type RowLayout,
  type RowRequirements,
} from './rowLayout';

const CIRCLE_GAP_DP = 6;
const WIDTH_STEP_DP = 2;

export type CollapsedLayout = {
  frame: Rect;
  row: RowLayout;
  secondaryFrame: Rect | null;
};

type CollapsedRequirements = RowRequirements & {
  /** false for a pill that fits its content. */
  usesWidthSetting: boolean;
  hasSecondary: boolean;
};

export const createFrame = (
  widthDp: number,
  { position, offsetDp, heightDp }: PillAppearance,
  display: Display,
): Rect => ({
  leftDp: getAlignedLeftDp(widthDp, position, display),
  topDp: offsetDp,
  widthDp,
  heightDp,
});

/** Moves circle to the right of obstacle, or to its left when the right has no room. */
const moveBeside = (circle: Rect, obstacle: Rect, display: Display): Rect => {
  const rightSideDp = getRightDp(obstacle) + CIRCLE_GAP_DP;
  return {
    ...circle,
    leftDp:
      rightSideDp + circle.widthDp <= display.widthDp
        ? rightSideDp
        : obstacle.leftDp - CIRCLE_GAP_DP - circle.widthDp,
  };
};

const avoidCamera = (circle: Rect, display: Display): Rect => {
  const camera = getCameraBounds(display);
  return camera && hasOverlap(circle, camera)
    ? moveBeside(circle, camera, display)
    : circle;
};

/** Beside the camera at every position, so that it does not cover the clock all day. */
export const getHubButtonFrame = (
  appearance: PillAppearance,
  display: Display,
): Rect => {
  const circle = createFrame(appearance.heightDp, appearance, display);
  const camera = getCameraBounds(display);
  return camera ? moveBeside(circle, camera, display) : circle;
};

/** Widens the pill until everything clears the camera. If no width does, it goes below the camera. */
export const layOutCollapsedPill = (
  requirements: CollapsedRequirements,
  appearance: PillAppearance,
  display: Display,
): CollapsedLayout => {
  const { leadingDp, trailingDp, usesWidthSetting, hasSecondary } =
    requirements;
  const camera = getCameraBounds(display);
  const getSecondaryFrame = (frame: Rect): Rect | null =>
    hasSecondary
      ? avoidCamera(
          moveBeside({ ...frame, widthDp: frame.heightDp }, frame, display),
          display,
        )
      : null;

  // A centred pill stays centred, so it gives up the circle's width on both sides.
  const secondaryDp = hasSecondary
    ? (appearance.heightDp + CIRCLE_GAP_DP) *
      (appearance.position === 'center' ? 2 : 1)
    : 0;
  const maxWidthDp = display.widthDp - 2 * DISPLAY_MARGIN_DP - secondaryDp;
  const initialWidthDp = Math.min(
    maxWidthDp,
    Math.max(leadingDp + trailingDp, usesWidthSetting ? appearance.widthDp : 0),
  );

  for (
    let widthDp = initialWidthDp;
    widthDp <= maxWidthDp;
    widthDp += WIDTH_STEP_DP
  ) {
    const frame = createFrame(widthDp, appearance, display);
    const row = layOutRow(frame, camera, requirements);
    const secondaryFrame = row && getSecondaryFrame(frame);
    if (row && !(secondaryFrame && hasOverlap(secondaryFrame, frame))) {
      return { frame, row, secondaryFrame };
    }
  }

  const frame = {
    ...createFrame(initialWidthDp, appearance, display),
    topDp: camera ? getBottomDp(camera) : appearance.offsetDp,
  };
  return {
    frame,
    row: createFullRow(initialWidthDp),
    secondaryFrame: getSecondaryFrame(frame),
  };
};
