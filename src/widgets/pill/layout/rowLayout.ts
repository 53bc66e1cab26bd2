import type { Display } from '../../../features/device/deviceSlice';
import type { PillAppearance } from '../../../features/settings/pillSettings';
import {
  getRightDp,
  hasOverlap,
  inflateRect,
  type Rect,
} from '../../../shared/math/rect';

export const DISPLAY_MARGIN_DP = 12;
const CAMERA_CLEARANCE_DP = 4;

/** A horizontal range, relative to its row. */
export type Span = { leftDp: number; widthDp: number };

/** trailingSpan is null when all of the content shares leadingSpan. */
export type RowLayout = { leadingSpan: Span; trailingSpan: Span | null };

/** The widths that a row's two ends need. */
export type RowRequirements = { leadingDp: number; trailingDp: number };

export const getCameraBounds = ({ cutout }: Display): Rect | null =>
  cutout && inflateRect(cutout, CAMERA_CLEARANCE_DP, 0);

export const getAlignedLeftDp = (
  widthDp: number,
  position: PillAppearance['position'],
  display: Display,
): number =>
  ({
    left: DISPLAY_MARGIN_DP,
    center: (display.widthDp - widthDp) / 2,
    right: display.widthDp - DISPLAY_MARGIN_DP - widthDp,
  })[position];

export const createFullRow = (widthDp: number): RowLayout => ({
  leadingSpan: { leftDp: 0, widthDp },
  trailingSpan: null,
});

/** Returns null when the content fits neither around the camera nor on one side of it. */
export const layOutRow = (
  row: Rect,
  camera: Rect | null,
  { leadingDp, trailingDp }: RowRequirements,
): RowLayout | null => {
  if (camera === null || !hasOverlap(row, camera)) {
    return createFullRow(row.widthDp);
  }
  const leftSpan = { leftDp: 0, widthDp: camera.leftDp - row.leftDp };
  const rightSpan = {
    leftDp: getRightDp(camera) - row.leftDp,
    widthDp: getRightDp(row) - getRightDp(camera),
  };
  if (leftSpan.widthDp >= leadingDp && rightSpan.widthDp >= trailingDp) {
    return { leadingSpan: leftSpan, trailingSpan: rightSpan };
  }
  const span = [leftSpan, rightSpan].find(
    ({ widthDp }) => widthDp >= leadingDp + trailingDp,
  );
  return span ? { leadingSpan: span, trailingSpan: null } : null;
};
