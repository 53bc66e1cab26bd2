import isEqual from 'fast-deep-equal';
import { useEffect, useMemo, useRef } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { selectIsReducedMotion } from '../../../features/device/deviceSlice';
import { useAppSelector } from '../../../features/redux/hooks';
import type { Rect } from '../../../shared/math/rect';
import { createSpring } from '../animation/animations';
import { useStartAnimation } from '../animation/useStartAnimation';
import { usePillTheme } from '../theme/usePillTheme';

const RECT_FIELDS = ['leftDp', 'topDp', 'widthDp', 'heightDp'] as const;

export type AnimatedFrame = Record<keyof Rect, SharedValue<number>>;

/** Springs to targetFrame on the UI thread. A null targetFrame keeps the previous target. */
export const useAnimatedFrame = (
  initialFrame: Rect,
  targetFrame: Rect | null,
): AnimatedFrame => {
  const { transitionMs } = usePillTheme();
  const isReducedMotion = useAppSelector(selectIsReducedMotion);
  const startAnimation = useStartAnimation();
  const previousTargetRef = useRef(initialFrame);
  const leftDp = useSharedValue(initialFrame.leftDp);
  const topDp = useSharedValue(initialFrame.topDp);
  const widthDp = useSharedValue(initialFrame.widthDp);
  const heightDp = useSharedValue(initialFrame.heightDp);
  const frame = useMemo(
    () => ({ leftDp, topDp, widthDp, heightDp }),
    [leftDp, topDp, widthDp, heightDp],
  );

  useEffect(() => {
    if (!targetFrame || isEqual(targetFrame, previousTargetRef.current)) {
      return;
    }
    previousTargetRef.current = targetFrame;
    startAnimation(isReducedMotion ? 0 : transitionMs, () =>
      RECT_FIELDS.forEach(field => {
        frame[field].value = isReducedMotion
          ? targetFrame[field]
          : createSpring(targetFrame[field], transitionMs);
      }),
    );
  }, [frame, targetFrame, isReducedMotion, startAnimation, transitionMs]);

  return frame;
};
