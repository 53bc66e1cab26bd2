import { type PillItemBase, PRIORITIES } from '../pill/pillItem';
import { createAppSelector } from '../redux/createAppSelector';
import type { TimerItem } from './timerItem';

export type TimerPillItem = PillItemBase & { type: 'timer'; timer: TimerItem };

export const selectTimerItems = createAppSelector(
  [state => state.timers],
  (timers): TimerPillItem[] =>
    Object.values(timers)
      .filter(timer => timer.state !== 'idle')
      .map(timer => ({
        type: 'timer',
        id: timer.kind,
        priority:
          timer.state === 'finished'
            ? PRIORITIES.timerFinished
            : PRIORITIES.timerRunning,
        postedAt: timer.changedAt,
        isHubOnly: false,
        expandsAutomatically: timer.state === 'finished',
        timer,
      })),
);
