import type { ReactElement } from 'react';

import { useIsScreenVisible } from '../../features/navigation/useIsScreenVisible';
import { useCurrentTime } from '../../features/scheduler/useCurrentTime';
import { formatStopwatchTime } from '../../features/timers/laps';
import {
  getElapsedMs,
  getOriginMs,
  type TimerItem,
} from '../../features/timers/timerItem';
import { TimeDisplay } from './TimeDisplay';

const TICK_INTERVAL_MS = 100;

type StopwatchTimeProps = { stopwatch: TimerItem | null };

/** Separate from the lap list, so that a tick renders one text. */
export const StopwatchTime = ({
  stopwatch,
}: StopwatchTimeProps): ReactElement => {
  const isVisible = useIsScreenVisible();
  const nowMs = useCurrentTime(
    stopwatch && isVisible ? getOriginMs(stopwatch) : null,
    TICK_INTERVAL_MS,
  );
  const elapsedMs = stopwatch ? getElapsedMs(stopwatch, nowMs) : 0;

  return <TimeDisplay time={formatStopwatchTime(elapsedMs, 1)} />;
};
