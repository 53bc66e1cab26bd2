import { HOUR_MS, MINUTE_MS, SECOND_MS } from './units';

export type DurationParts = { hours: number; minutes: number; seconds: number };

export const splitDuration = (durationMs: number): DurationParts => ({
  hours: Math.floor(durationMs / HOUR_MS),
  minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
  seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
});

export const padTwoDigits = (value: number): string =>
  String(value).padStart(2, '0');

/** `m:ss`, or `h:mm:ss` from one hour. Rounds down; a negative durationMs is 0:00. */
export const formatDuration = (durationMs: number): string => {
  const { hours, minutes, seconds } = splitDuration(Math.max(0, durationMs));
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
};

/** Rounds up, so that 0:00 appears only when remainingMs is 0. */
export const formatCountdown = (remainingMs: number): string =>
  formatDuration(Math.ceil(remainingMs / SECOND_MS) * SECOND_MS);
