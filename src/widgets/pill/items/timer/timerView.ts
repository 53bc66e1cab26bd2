import type { TimerPillItem } from '../../../../features/timers/selectTimerItems';
import { getOriginMs } from '../../../../features/timers/timerItem';
import { createValueContent } from '../createValueContent';
import type { ItemView } from '../itemView';
import { TimerCard } from './TimerCard';
import { TimerRing } from './TimerRing';
import { formatTimerValue, getTimerSummary } from './timerText';

export const timerView: ItemView<TimerPillItem> = {
  ItemIcon: TimerRing,
  Card: TimerCard,
  getCaption: ({ timer: { state } }, { t }) =>
    t(`timer.${state === 'idle' ? 'paused' : state}`),
  getSummary: getTimerSummary,
  getCollapsedContent: ({ timer }, { nowMs }, theme) =>
    createValueContent(
      formatTimerValue(timer, nowMs),
      theme.palette.timer,
      theme,
    ),
  getTickOriginMs: ({ timer }) => getOriginMs(timer),
};
