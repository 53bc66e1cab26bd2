import { useCallback } from 'react';

import { useServices } from '../../../features/services/useServices';

const FRAME_MARGIN_MS = 100;

export type StartAnimation = (
  durationMs: number,
  assignValues: () => void,
) => void;

/** Every pill animation starts here, because Reanimated runs only during a frame lease. */
export const useStartAnimation = (): StartAnimation => {
  const { overlayWindow, tryCommand } = useServices();
  return useCallback(
    (durationMs, assignValues) => {
      tryCommand('requestFrames', () =>
        overlayWindow.requestFrames(durationMs + FRAME_MARGIN_MS),
      );
      assignValues();
    },
    [overlayWindow, tryCommand],
  );
};
