import type { Spec } from '../../src/shared/native/NativeScheduler';
import type { FakeContext } from './fakeContext';
import type { TimerHandle } from './timerFunctions';

export type SchedulerControls = {
  /** The number of scheduled JavaScript wake-ups since the device was created. */
  getFiredTimeoutCount(): number;
  getPendingTimeoutCount(): number;
};

type PendingTimeout = { handle: TimerHandle; resolve(hasFired: boolean): void };

export const createFakeScheduler = ({
  timers,
  onProcessDeath,
}: FakeContext): { module: Spec; controls: SchedulerControls } => {
  const timeoutsById = new Map<number, PendingTimeout>();
  let firedTimeoutCount = 0;

  const cancelTimeout = (timeoutId: number): void => {
    const timeout = timeoutsById.get(timeoutId);
    if (timeout) {
      timeoutsById.delete(timeoutId);
      timers.clearTimeout(timeout.handle);
      timeout.resolve(false);
    }
  };

  onProcessDeath(() => {
    timeoutsById.forEach(({ handle }) => timers.clearTimeout(handle));
    timeoutsById.clear();
  });

  return {
    module: {
      startTimeout: (timeoutId, delayMs) =>
        new Promise(resolve => {
          cancelTimeout(timeoutId);
          const handle = timers.setTimeout(() => {
            timeoutsById.delete(timeoutId);
            firedTimeoutCount += 1;
            resolve(true);
          }, delayMs);
          timeoutsById.set(timeoutId, { handle, resolve });
        }),
      cancelTimeout: async timeoutId => cancelTimeout(timeoutId),
    },
    controls: {
      getFiredTimeoutCount: () => firedTimeoutCount,
      getPendingTimeoutCount: () => timeoutsById.size,
    },
  };
};
