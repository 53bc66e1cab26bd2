import * as v from 'valibot';

import { padTwoDigits, splitDuration } from '../../shared/time/formatDuration';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../shared/time/units';
import { timerDurationSchema } from './timerItem';

export const DURATION_UNITS = ['hours', 'minutes', 'seconds'] as const;

type DurationUnit = (typeof DURATION_UNITS)[number];
export type DurationInput = Record<DurationUnit, string>;
export type DurationResult =
  | { durationMs: number; error: null }
  | { durationMs: null; error: 'notNumeric' | 'outOfRange' };

const DECIMAL_PATTERN = /^\d*\.?\d*$/;

/** An empty field is 0, and a comma is a decimal point. Returns NaN for other text. */
export const parseDurationField = (text: string): number => {
  const decimal = text.normalize('NFKC').trim().replace(',', '.');
  return DECIMAL_PATTERN.test(decimal) ? Number(decimal) : NaN;
};

/** A field may exceed its unit, as in 90 minutes. The total is rounded to a second. */
export const parseDurationInput = ({
  hours,
  minutes,
  seconds,
}: DurationInput): DurationResult => {
  const totalMs =
    parseDurationField(hours) * HOUR_MS +
    parseDurationField(minutes) * MINUTE_MS +
    parseDurationField(seconds) * SECOND_MS;
  if (Number.isNaN(totalMs)) {
    return { durationMs: null, error: 'notNumeric' };
  }
  const durationMs = Math.round(totalMs / SECOND_MS) * SECOND_MS;
  return v.is(timerDurationSchema, durationMs)
    ? { durationMs, error: null }
    : { durationMs: null, error: 'outOfRange' };
};

// A zero stays empty, so that typing into the field needs no deletion first.
const formatDurationField = (value: number): string =>
  value === 0 ? '' : padTwoDigits(value);

export const formatDurationInput = (durationMs: number): DurationInput => {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  return {
    hours: formatDurationField(hours),
    minutes: formatDurationField(minutes),
    seconds: formatDurationField(seconds),
  };
};
