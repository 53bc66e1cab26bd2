import { useLayoutEffect } from 'react';

import { useServices } from '../../../features/services/useServices';
import {
  getBoundingRect,
  inflateRect,
  type Rect,
  roundRect,
} from '../../../shared/math/rect';
import { usePillTheme } from '../theme/usePillTheme';
import { GLOW_MARGIN_DP } from './PillGlow';

type TouchOptions = { isTouchable: boolean; reportsOutsideTaps: boolean };

/**
 * Fits the overlay window to frames, and hides it on unmount. Pass null to keep the current
 * layout while a card is being measured.
 */
export const useWindowLayout = (
  frames: (Rect | null)[] | null,
  { isTouchable, reportsOutsideTaps }: TouchOptions,
): void => {
  const { windowController } = useServices();
  const { transitionMs } = usePillTheme();

  useLayoutEffect(() => {
    if (frames === null) {
      return;
    }
    const shapes = frames.filter(frame => frame !== null).map(roundRect);
    const bounds = getBoundingRect(shapes);
    windowController.transitionToLayout(
      {
        drawBounds: bounds && inflateRect(bounds, GLOW_MARGIN_DP),
        touchBounds: isTouchable ? shapes : [],
        reportsOutsideTaps,
      },
      transitionMs,
    );
  });

  useLayoutEffect(() => windowController.hideWindow, [windowController]);
};
