import { selectHasDeviceState } from '../device/deviceSlice';
import type { RunningTimer } from '../overlay/NativeOverlay';
import { observeStore } from '../redux/observeStore';
import type { AppStore, RootState } from '../redux/store';
import type { Services } from '../services/createServices';
import { getFinishTimeMs, getRemainingMs } from './timerItem';
import { applyDeviceClock, markTimerFinished } from './timersSlice';
import { finishTimer } from './timerThunks';

const ALARM_TIMEOUT_MS = 1000;

/** null also while startedAt still refers to another clock setting. */
const selectRunningTimer = ({
  timers: { timer },
  device,
}: RootState): RunningTimer | null => {
  if (
    timer?.state !== 'running' ||
    timer.startedAt === null ||
    timer.durationMs === null ||
    timer.clock?.bootEpochMs !== device.clock.bootEpochMs
  ) {
    return null;
  }
  const { id, durationMs, startedAt, accumulatedMs } = timer;
  return { id, durationMs, startedAt, accumulatedMs };
};

/** Keeps the timers in step with the wall clock, and the exact alarm in step with the timer. */
export const observeTimers = (
  store: AppStore,
  { overlay, persistence, scheduler, runWithRetry }: Services,
): void => {
  observeStore(
    store,
    state =>
      selectHasDeviceState(state)
        ? // The ids make this run for timers that load after the device state.
          {
            ...state.device.clock,
            timerId: state.timers.timer?.id,
            stopwatchId: state.timers.stopwatch?.id,
          }
        : null,
    selection => {
      if (selection === null) {
        return;
      }
      store.dispatch(applyDeviceClock(store.getState().device.clock));
      const { timer } = store.getState().timers;
      if (timer && getRemainingMs(timer, Date.now()) === 0) {
        store.dispatch(markTimerFinished());
      }
    },
  );

  observeStore(store, selectRunningTimer, timer =>
    // A timer that expired while the process was dead has already vibrated.
    timer && getFinishTimeMs(timer) > Date.now()
      ? runWithRetry('scheduleTimerAlarm', () =>
          overlay.scheduleTimerAlarm(timer),
        )
      : undefined,
  );

  // Without this, a timer whose alarm could not be scheduled would stay at 0:00.
  observeStore(store, selectRunningTimer, timer =>
    timer
      ? scheduler.startTimeout(
          () => store.dispatch(finishTimer(timer.id)),
          getFinishTimeMs(timer) - Date.now() + ALARM_TIMEOUT_MS,
        )
      : undefined,
  );

  observeStore(
    store,
    // A finished timer keeps its alarm, because cancelling also stops the vibration. Until the
    // timers are loaded, the alarm can belong to a stored one.
    ({ timers: { timer } }) =>
      timer
        ? timer.state === 'idle' || timer.state === 'paused'
        : persistence.isSliceLoaded('timers'),
    isAlarmObsolete =>
      isAlarmObsolete
        ? runWithRetry('cancelTimerAlarm', overlay.cancelTimerAlarm)
        : undefined,
  );
};
