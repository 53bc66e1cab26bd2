import type { RootState } from '../redux/store';
import type { TimerItem, TimerKind } from './timerItem';

/** null when the item of that kind is idle or was never started. */
export const selectActiveTimer = (
  state: RootState,
  kind: TimerKind,
): TimerItem | null => {
  const item = state.timers[kind];
  return item && item.state !== 'idle' ? item : null;
};
