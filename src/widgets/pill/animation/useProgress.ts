import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { createLinearTiming } from './animations';
import { useStartAnimation } from './useStartAnimation';

/** Runs from 0 to 1 once, starting on mount. */
export const useProgress = (durationMs: number): SharedValue<number> => {
  const startAnimation = useStartAnimation();
  const progress = useSharedValue(0);

  useEffect(() => {
    startAnimation(durationMs, () => {
      progress.value = createLinearTiming(1, durationMs);
    });
  }, [startAnimation, progress, durationMs]);

  return progress;
};

/** Rises from 0 to 1 and back pulseCount times while progress runs from 0 to 1. */
export const getPulseLevel = (progress: number, pulseCount: number): number => {
  'worklet';
  return (1 - Math.cos(2 * Math.PI * pulseCount * progress)) / 2;
};
