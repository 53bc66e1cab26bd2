import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeOfDayFormat } from '../../features/localisation/useTimeOfDayFormat';
import { useIsScreenVisible } from '../../features/navigation/useIsScreenVisible';
import { useCurrentTime } from '../../features/scheduler/useCurrentTime';
import {
  getOriginMs,
  getRemainingMs,
  type TimerItem,
} from '../../features/timers/timerItem';
import type { ColorName } from '../../shared/theme/tokens';
import { useColors } from '../../shared/theme/useColors';
import { formatCountdown } from '../../shared/time/formatDuration';
import { AppText } from '../../shared/ui/AppText';
import { ProgressRing } from '../../shared/ui/ProgressRing';
import { TimeDisplay } from './TimeDisplay';

const RING_SIZE_DP = 252;
const RING_COLORS: Record<TimerItem['state'], ColorName> = {
  idle: 'textSecondary',
  running: 'accent',
  paused: 'textSecondary',
  finished: 'success',
};

type CountdownProps = { timer: TimerItem };

export const Countdown = ({ timer }: CountdownProps): ReactElement => {
  const { t } = useTranslation('timer');
  const colors = useColors();
  const { formatTimeOfDay } = useTimeOfDayFormat();
  const isVisible = useIsScreenVisible();
  const nowMs = useCurrentTime(isVisible ? getOriginMs(timer) : null);
  const remainingMs = getRemainingMs(timer, nowMs);
  const isFinished = timer.state === 'finished';

  const getStatusText = (): string => {
    if (timer.state !== 'running') {
      return t(isFinished ? 'finished' : 'paused');
    }
    const endTime = new Date(nowMs + remainingMs);
    return t('endsAt', {
      time: formatTimeOfDay(endTime.getHours() * 60 + endTime.getMinutes()),
    });
  };

  return (
    <ProgressRing
      progress={isFinished ? 1 : remainingMs / (timer.durationMs ?? 1)}
      sizeDp={RING_SIZE_DP}
      color={colors[RING_COLORS[timer.state]]}
    >
      <TimeDisplay time={formatCountdown(remainingMs)} />
      <AppText
        accessibilityLiveRegion="polite"
        color={isFinished ? 'success' : 'textSecondary'}
        isCentered
      >
        {getStatusText()}
      </AppText>
    </ProgressRing>
  );
};
