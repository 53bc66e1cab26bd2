import PauseIcon from 'lucide-static/icons/pause.svg';
import PlayIcon from 'lucide-static/icons/play.svg';
import SquareIcon from 'lucide-static/icons/square.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../../../features/redux/hooks';
import type { TimerPillItem } from '../../../../features/timers/selectTimerItems';
import {
  addLap,
  pauseTimer,
  resumeTimer,
  stopTimer,
} from '../../../../features/timers/timersSlice';
import { CardHeader, HEADER_ICON_SIZE_DP } from '../../card/CardHeader';
import { applyOpacity } from '../../theme/pillPalette';
import { usePillTheme } from '../../theme/usePillTheme';
import { ChipRow } from '../../ui/ChipRow';
import { PillText } from '../../ui/PillText';
import { RoundButton } from '../../ui/RoundButton';
import type { CardProps } from '../itemView';
import { TimerRing } from './TimerRing';
import { formatTimerValue, getTimerSummary } from './timerText';

export const TimerCard = ({
  item,
  nowMs,
}: CardProps<TimerPillItem>): ReactElement => {
  const { t } = useTranslation('pill');
  const dispatch = useAppDispatch();
  const { palette } = usePillTheme();
  const { kind, state, laps } = item.timer;
  const isRunning = state === 'running';
  const summary = getTimerSummary(item, { t, nowMs });
  const time = formatTimerValue(item.timer, nowMs);

  return (
    <>
      <CardHeader
        item={item}
        summary={summary}
        icon={
          <TimerRing item={item} sizeDp={HEADER_ICON_SIZE_DP} nowMs={nowMs} />
        }
        text={
          <>
            <PillText isSecondary>
              {laps.length > 0
                ? t('timer.lapNumber', { number: laps.length + 1 })
                : summary.title}
            </PillText>
            {/* Sized to fit beside the buttons on a 320 dp display. */}
            <PillText
              isBold
              isNumeric
              allowFontScaling={false}
              fontSize={time.length > 'mm:ss'.length ? 18 : 28}
              color={palette.timer}
            >
              {time}
            </PillText>
          </>
        }
      >
        {state !== 'finished' && (
          <RoundButton
            isFilled
            label={t(isRunning ? 'timer.pause' : 'timer.resume')}
            icon={isRunning ? PauseIcon : PlayIcon}
            iconSize={18}
            color={palette.timer}
            backgroundColor={applyOpacity(palette.timer, 0.22)}
            onPress={() =>
              dispatch(isRunning ? pauseTimer(kind) : resumeTimer(kind))
            }
          />
        )}
        <RoundButton
          isFilled
          label={t('timer.stop')}
          icon={SquareIcon}
          iconSize={16}
          backgroundColor={palette.surface}
          onPress={() => dispatch(stopTimer(kind))}
        />
      </CardHeader>
      {kind === 'stopwatch' && isRunning && (
        <ChipRow
          chips={[{ label: t('timer.lap'), onPress: () => dispatch(addLap()) }]}
        />
      )}
    </>
  );
};
