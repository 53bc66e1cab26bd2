import type { Rect } from '../native/NativeOverlayWindow';

export type { Rect };

export const getRightDp = (rect: Rect): number => rect.leftDp + rect.widthDp;

export const getBottomDp = (rect: Rect): number => rect.topDp + rect.heightDp;

export const hasOverlap = (a: Rect, b: Rect): boolean =>
  a.leftDp < getRightDp(b) &&
  b.leftDp < getRightDp(a) &&
  a.topDp < getBottomDp(b) &&
  b.topDp < getBottomDp(a);

export const inflateRect = (
  rect: Rect,
  horizontalDp: number,
  verticalDp: number = horizontalDp,
): Rect => ({
  leftDp: rect.leftDp - horizontalDp,
  topDp: rect.topDp - verticalDp,
  widthDp: rect.widthDp + 2 * horizontalDp,
  heightDp: rect.heightDp + 2 * verticalDp,
});

/** Returns null when rects is empty. */
export const getBoundingRect = (rects: Rect[]): Rect | null => {
  if (rects.length === 0) {
    return null;
  }
  const leftDp = Math.min(...rects.map(rect => rect.leftDp));
  const topDp = Math.min(...rects.map(rect => rect.topDp));
  return {
    leftDp,
    topDp,
    widthDp: Math.max(...rects.map(getRightDp)) - leftDp,
    heightDp: Math.max(...rects.map(getBottomDp)) - topDp,
  };
};

export const roundRect = (rect: Rect): Rect => ({
  leftDp: Math.round(rect.leftDp),
  topDp: Math.round(rect.topDp),
  widthDp: Math.round(rect.widthDp),
  heightDp: Math.round(rect.heightDp),
});

/** The empty rectangle at the centre of rect. */
export const shrinkToCenter = (rect: Rect): Rect =>
  inflateRect(rect, -rect.widthDp / 2, -rect.heightDp / 2);
