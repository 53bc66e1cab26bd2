import type { DeviceState } from '../../src/shared/native/NativeDevice';

type Display = DeviceState['display'];

const DEFAULT_WIDTH_DP = 412;
const MAX_HEIGHT_DP = 892;
/** The vertical padding of #root in preview.css. */
const PAGE_PADDING_DP = 12;

const getCutout = (
  name: string | null,
  displayWidthDp: number,
): Display['cutout'] => {
  const centerDp = displayWidthDp / 2;

  switch (name) {
    case 'none':
      return null;
    case 'left':
      return { leftDp: 24, topDp: 14, widthDp: 24, heightDp: 24 };
    case 'notch':
      return { leftDp: centerDp - 70, topDp: 0, widthDp: 140, heightDp: 30 };
    default:
      return { leftDp: centerDp - 12, topDp: 14, widthDp: 24, heightDp: 24 };
  }
};

/** One dp is one CSS pixel. The height follows the viewport, because scaling distorts gestures. */
export const getDisplay = (query: URLSearchParams): Display => {
  const widthDp =
    Number(query.get('width')) || Math.min(DEFAULT_WIDTH_DP, window.innerWidth);

  return {
    widthDp,
    heightDp: Math.min(MAX_HEIGHT_DP, window.innerHeight - 2 * PAGE_PADDING_DP),
    cutout: getCutout(query.get('cutout'), widthDp),
  };
};
