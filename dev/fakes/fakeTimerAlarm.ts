import type {
  Spec,
  TimerAlarm,
} from '../../src/shared/native/NativeTimerAlarm';
import { createEventSource } from './eventSource';
import type { FakeContext } from './fakeContext';
import type { TimerHandle } from './timerFunctions';

type ScheduledAlarm = { timerId: string; triggerAtMs: number };

export type TimerAlarmControls = {
  getScheduledAlarm(): ScheduledAlarm | null;
  isVibrating(): boolean;
};

const MAX_VIBRATION_MS = 30_000;

/** The system holds the alarm, so it survives the death of the process. */
export const createFakeTimerAlarm = (
  context: FakeContext,
): { module: Spec; controls: TimerAlarmControls } => {
  const { timers } = context;
  const events = createEventSource(context);
  const alarmFired = events.createEmitter<TimerAlarm>();
  let scheduledAlarm: ScheduledAlarm | null = null;
  let isVibrating = false;
  let handle: TimerHandle | undefined;

  const cancelAlarm = (): void => {
    timers.clearTimeout(handle);
    scheduledAlarm = null;
    isVibrating = false;
  };

  const fireAlarm = (timerId: string): void => {
    scheduledAlarm = null;
    isVibrating = true;
    handle = timers.setTimeout(cancelAlarm, MAX_VIBRATION_MS);
    alarmFired.emit({ timerId });
  };

  return {
    module: {
      onAlarm: alarmFired.subscribe,
      startEvents: async () => events.start(),
      scheduleAlarm: async (timerId, triggerAtMs) => {
        cancelAlarm();
        scheduledAlarm = { timerId, triggerAtMs };
        handle = timers.setTimeout(
          () => fireAlarm(timerId),
          Math.max(triggerAtMs - Date.now(), 0),
        );
      },
      cancelAlarm: async () => cancelAlarm(),
    },
    controls: {
      getScheduledAlarm: () => scheduledAlarm,
      isVibrating: () => isVibrating,
    },
  };
};
