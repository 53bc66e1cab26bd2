import * as v from 'valibot';

import { DAY_MS, SECOND_MS } from '../../shared/time/units';
import type { RunningTimer } from '../overlay/NativeOverlay';
import { createIntegerSchema } from '../settings/pillSettings';

export const TIMER_DURATION_RANGE_MS = { min: SECOND_MS, max: DAY_MS };

export const timerDurationSchema = createIntegerSchema(TIMER_DURATION_RANGE_MS);
const timeSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

export const timerItemSchema = v.pipe(
  v.object({
    id: v.string(),
    kind: v.picklist(['timer', 'stopwatch']),
    label: v.optional(v.string(), ''),
    durationMs: v.nullish(timerDurationSchema, null),
    startedAt: v.nullish(timeSchema, null),
    accumulatedMs: v.optional(timeSchema, 0),
    state: v.picklist(['idle', 'running', 'paused', 'finished']),
    /** The elapsed time at each lap, oldest first. */
    laps: v.optional(v.array(timeSchema), []),
    /** When state last changed. */
    changedAt: v.optional(timeSchema, 0),
    /** The device clock that startedAt refers to. */
    clock: v.nullish(
      v.object({ bootCount: v.number(), bootEpochMs: v.number() }),
      null,
    ),
  }),
  v.check(item => item.kind === 'stopwatch' || item.durationMs !== null),
  v.check(item => item.state !== 'running' || item.startedAt !== null),
);

export type TimerItem = v.InferOutput<typeof timerItemSchema>;
export type TimerKind = TimerItem['kind'];

/** The epoch time at which the elapsed time would have been 0; null unless running. */
export const getOriginMs = (item: TimerItem): number | null =>
  item.state === 'running' && item.startedAt !== null
    ? item.startedAt - item.accumulatedMs
    : null;

export const getElapsedMs = (item: TimerItem, nowMs: number): number => {
  const originMs = getOriginMs(item);
  return originMs === null
    ? item.accumulatedMs
    : Math.max(item.accumulatedMs, nowMs - originMs);
};

export const getRemainingMs = (item: TimerItem, nowMs: number): number =>
  Math.max(0, (item.durationMs ?? 0) - getElapsedMs(item, nowMs));

export const getFinishTimeMs = (timer: RunningTimer): number =>
  timer.startedAt + timer.durationMs - timer.accumulatedMs;
