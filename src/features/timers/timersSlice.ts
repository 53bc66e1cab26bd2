import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeviceClock } from '../device/deviceSlice';
import { getElapsedMs, type TimerItem, type TimerKind } from './timerItem';

// One timer and one stopwatch can run together.
const initialState: Partial<Record<TimerKind, TimerItem>> = {};

type Transition = { kind: TimerKind; nowMs: number };

const prepareTransition = (kind: TimerKind): { payload: Transition } => ({
  payload: { kind, nowMs: Date.now() },
});

export const timersSlice = createSlice({
  name: 'timers',
  initialState,
  reducers: create => ({
    setTimerItem: create.reducer<TimerItem>((timers, { payload: item }) => {
      timers[item.kind] = item;
    }),

    pauseTimer: create.preparedReducer(
      prepareTransition,
      (timers, { payload: { kind, nowMs } }) => {
        const item = timers[kind];
        if (item?.state === 'running') {
          item.accumulatedMs = getElapsedMs(item, nowMs);
          item.startedAt = null;
          item.state = 'paused';
          item.changedAt = nowMs;
        }
      },
    ),

    resumeTimer: create.preparedReducer(
      prepareTransition,
      (timers, { payload: { kind, nowMs } }) => {
        const item = timers[kind];
        if (item?.state === 'paused') {
          item.startedAt = nowMs;
          item.state = 'running';
          item.changedAt = nowMs;
        }
      },
    ),

    /** Keeps durationMs and label, which the Timer screen offers again. */
    stopTimer: create.preparedReducer(
      prepareTransition,
      (timers, { payload: { kind, nowMs } }) => {
        const item = timers[kind];
        if (item) {
          item.accumulatedMs = 0;
          item.laps = [];
          item.startedAt = null;
          item.state = 'idle';
          item.changedAt = nowMs;
        }
      },
    ),

    markTimerFinished: create.preparedReducer(
      () => prepareTransition('timer'),
      ({ timer }, { payload: { nowMs } }) => {
        if (timer?.state === 'running') {
          timer.accumulatedMs = timer.durationMs ?? 0;
          timer.startedAt = null;
          timer.state = 'finished';
          timer.changedAt = nowMs;
        }
      },
    ),

    addLap: create.preparedReducer(
      () => prepareTransition('stopwatch'),
      ({ stopwatch }, { payload: { nowMs } }) => {
        if (stopwatch?.state === 'running') {
          stopwatch.laps.push(getElapsedMs(stopwatch, nowMs));
        }
      },
    ),

    /** Within one boot, bootEpochMs moves only when the wall clock is set, and by as much. */
    applyDeviceClock: create.reducer(
      (timers, { payload: clock }: PayloadAction<DeviceClock>) => {
        Object.values(timers)
          .filter(({ state }) => state === 'running' || state === 'paused')
          .forEach(item => {
            if (
              item.startedAt !== null &&
              item.clock?.bootCount === clock.bootCount
            ) {
              item.startedAt += clock.bootEpochMs - item.clock.bootEpochMs;
            }
            item.clock = clock;
          });
      },
    ),
  }),
});

export const {
  setTimerItem,
  pauseTimer,
  resumeTimer,
  stopTimer,
  markTimerFinished,
  addLap,
  applyDeviceClock,
} = timersSlice.actions;
