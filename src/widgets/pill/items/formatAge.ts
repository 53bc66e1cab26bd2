import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../shared/time/units';
import type { TextContext } from './itemView';

export const formatAge = (
  timeMs: number,
  { t, nowMs }: TextContext,
): string => {
  const ageMs = nowMs - timeMs;
  if (ageMs < MINUTE_MS) {
    return t('time.now');
  }
  if (ageMs < HOUR_MS) {
    return t('time.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) });
  }
  if (ageMs < DAY_MS) {
    return t('time.hours', { hours: Math.floor(ageMs / HOUR_MS) });
  }
  return t('time.days', { days: Math.floor(ageMs / DAY_MS) });
};
