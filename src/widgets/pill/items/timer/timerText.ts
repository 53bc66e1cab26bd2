import type { TimerPillItem } from '../../../../features/timers/selectTimerItems';
import {
  getElapsedMs,
  getRemainingMs,
  type TimerItem,
} from '../../../../features/timers/timerItem';
import { joinNonEmpty } from '../../../../shared/text/cleanText';
import {
  formatCountdown,
  formatDuration,
} from '../../../../shared/time/formatDuration';
import type { ItemSummary, TextContext } from '../itemView';

export const formatTimerValue = (timer: TimerItem, nowMs: number): string =>
  timer.kind === 'timer'
    ? formatCountdown(getRemainingMs(timer, nowMs))
    : formatDuration(getElapsedMs(timer, nowMs));

export const getTimerSummary = (
  { timer }: TimerPillItem,
  { t, nowMs }: TextContext,
): ItemSummary => {
  const title = timer.label || t(`timer.${timer.kind}`);
  if (timer.state === 'finished') {
    return { title, body: t('timer.finished') };
  }
  const time = formatTimerValue(timer, nowMs);
  return {
    title,
    body: joinNonEmpty(
      [
        timer.kind === 'timer' ? t('timer.remaining', { time }) : time,
        timer.state === 'paused' ? t('timer.paused') : '',
      ],
      ' · ',
    ),
  };
};
