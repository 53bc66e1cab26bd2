import { useTranslation } from 'react-i18next';

import { padTwoDigits } from '../../shared/time/formatDuration';
import { useServices } from '../services/useServices';

type TimeOfDayFormat = {
  is24Hour: boolean;
  /** hour is 0 to 23. */
  formatHour: (hour: number) => string;
  formatTimeOfDay: (minuteOfDay: number) => string;
};

export const getDayPeriod = (hour: number): 'am' | 'pm' =>
  hour < 12 ? 'am' : 'pm';

/** Follows the system's 12- or 24-hour setting, which Intl does not know. */
export const useTimeOfDayFormat = (): TimeOfDayFormat => {
  const { t } = useTranslation('common');
  const is24Hour = useServices().localize.uses24HourClock();

  const formatHour = (hour: number): string =>
    is24Hour ? padTwoDigits(hour) : String(hour % 12 || 12);

  const formatTimeOfDay = (minuteOfDay: number): string => {
    const hour = Math.floor(minuteOfDay / 60);
    const time = `${formatHour(hour)}:${padTwoDigits(minuteOfDay % 60)}`;
    return is24Hour ? time : `${time} ${t(getDayPeriod(hour))}`;
  };

  return { is24Hour, formatHour, formatTimeOfDay };
};
