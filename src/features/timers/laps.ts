import { formatDuration } from '../../shared/time/formatDuration';
import { SECOND_MS } from '../../shared/time/units';

export type Lap = { lapNumber: number; durationMs: number; totalMs: number };

/** lapTotalsMs is TimerItem.laps. The result is newest first. */
export const listLaps = (lapTotalsMs: number[]): Lap[] =>
  lapTotalsMs
    .map((totalMs, index) => ({
      lapNumber: index + 1,
      durationMs: totalMs - (lapTotalsMs[index - 1] ?? 0),
      totalMs,
    }))
    .reverse();

/** `1:05.2` for a fractionDigitCount of 1. Rounds down. */
export const formatStopwatchTime = (
  elapsedMs: number,
  fractionDigitCount: 1 | 2,
): string => {
  const milliseconds = String(
    Math.floor(Math.max(0, elapsedMs) % SECOND_MS),
  ).padStart(3, '0');
  return `${formatDuration(elapsedMs)}.${milliseconds.slice(0, fractionDigitCount)}`;
};
