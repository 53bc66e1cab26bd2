import BellRingIcon from 'lucide-static/icons/bell-ring.svg';
import HourglassIcon from 'lucide-static/icons/hourglass.svg';
import PauseIcon from 'lucide-static/icons/pause.svg';
import StopwatchIcon from 'lucide-static/icons/timer.svg';
import type { ReactElement } from 'react';

import type { TimerPillItem } from '../../../../features/timers/selectTimerItems';
import {
  getElapsedMs,
  getRemainingMs,
  type TimerItem,
} from '../../../../features/timers/timerItem';
import { MINUTE_MS } from '../../../../shared/time/units';
import { Icon, type IconSource } from '../../../../shared/ui/Icon';
import { ProgressRing } from '../../../../shared/ui/ProgressRing';
import { usePillTheme } from '../../theme/usePillTheme';
import { Disc } from '../../ui/Disc';
import type { ItemIconProps } from '../itemView';

const getIconSource = ({ kind, state }: TimerItem): IconSource => {
  if (state === 'finished') {
    return BellRingIcon;
  }
  if (state === 'paused') {
    return PauseIcon;
  }
  return kind === 'timer' ? HourglassIcon : StopwatchIcon;
};

// A timer's ring empties. A stopwatch's ring fills once a minute.
const getProgress = (timer: TimerItem, nowMs: number): number =>
  timer.durationMs === null
    ? (getElapsedMs(timer, nowMs) % MINUTE_MS) / MINUTE_MS
    : getRemainingMs(timer, nowMs) / timer.durationMs;

export const TimerRing = ({
  item: { timer },
  sizeDp,
  nowMs,
}: ItemIconProps<TimerPillItem>): ReactElement => {
  const color = usePillTheme().palette.timer;
  const iconProps = { source: getIconSource(timer), color, strokeWidth: 2 };

  // A ring that does not tick would show a stale value.
  return nowMs === null ? (
    <Disc sizeDp={sizeDp}>
      <Icon {...iconProps} size={sizeDp * 0.75} />
    </Disc>
  ) : (
    <ProgressRing
      progress={getProgress(timer, nowMs)}
      sizeDp={sizeDp}
      color={color}
    >
      <Icon {...iconProps} size={sizeDp * 0.45} />
    </ProgressRing>
  );
};
