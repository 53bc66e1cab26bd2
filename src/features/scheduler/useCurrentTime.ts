import { useEffect, useReducer } from 'react';

import { SECOND_MS } from '../../shared/time/units';
import { useServices } from '../services/useServices';

/**
 * Returns the epoch time, and renders again at every multiple of intervalMs from originMs, which
 * is when a displayed time changes. Pass null for originMs to schedule nothing.
 */
export const useCurrentTime = (
  originMs: number | null,
  intervalMs: number = SECOND_MS,
): number => {
  const { scheduler } = useServices();
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (originMs === null) {
      return undefined;
    }
    const elapsedMs = Date.now() - originMs;
    const nextTickMs = (Math.floor(elapsedMs / intervalMs) + 1) * intervalMs;
    return scheduler.startTimeout(countTick, nextTickMs - elapsedMs);
  }, [scheduler, originMs, intervalMs, tickCount]);

  return Date.now();
};
