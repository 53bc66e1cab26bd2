import { clampNumber } from '../../shared/math/clampNumber';
import type { Display } from '../device/deviceSlice';
import { type PillSettings, POSITIONS, SETTING_RANGES } from './pillSettings';

const CUTOUT_MARGIN_DP = 6;

type CameraFit = Pick<PillSettings, 'position' | 'heightDp' | 'offsetDp'>;

/** The values that enclose the camera. Returns null for a display without a cutout. */
export const fitToCamera = ({ cutout, widthDp }: Display): CameraFit | null => {
  if (cutout === null) {
    return null;
  }
  const centerXDp = cutout.leftDp + cutout.widthDp / 2;
  const centerYDp = cutout.topDp + cutout.heightDp / 2;
  const positionIndex = Math.floor((POSITIONS.length * centerXDp) / widthDp);
  const heightDp = clampNumber(
    Math.round(cutout.heightDp + 2 * CUTOUT_MARGIN_DP),
    SETTING_RANGES.heightDp,
  );
  return {
    position: POSITIONS[positionIndex] ?? 'center',
    heightDp,
    offsetDp: clampNumber(
      Math.round(centerYDp - heightDp / 2),
      SETTING_RANGES.offsetDp,
    ),
  };
};
