import type { PillSettings } from './pillSettings';

/** The range includes its start, excludes its end, and crosses midnight when start > end. */
export const isWithinQuietHours = (
  {
    quietHoursEnabled,
    quietHoursStartMinute: startMinute,
    quietHoursEndMinute: endMinute,
  }: PillSettings,
  time: Date,
): boolean => {
  if (!quietHoursEnabled) {
    return false;
  }
  const minute = time.getHours() * 60 + time.getMinutes();
  return startMinute <= endMinute
    ? minute >= startMinute && minute < endMinute
    : minute >= startMinute || minute < endMinute;
};
