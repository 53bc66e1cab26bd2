import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getDayPeriod,
  useTimeOfDayFormat,
} from '../../features/localisation/useTimeOfDayFormat';
import { padTwoDigits } from '../../shared/time/formatDuration';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { SegmentedControl } from '../controls/SegmentedControl';

const DAY_PERIODS = ['am', 'pm'] as const;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = [0, 15, 30, 45];

type TimeOfDayPickerProps = {
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
};

export const TimeOfDayPicker = ({
  minuteOfDay,
  onChange,
}: TimeOfDayPickerProps): ReactElement => {
  const { t } = useTranslation(['settings', 'common']);
  const { is24Hour, formatHour } = useTimeOfDayFormat();
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;
  const dayPeriod = getDayPeriod(hour);

  const handleHourChange = (nextHour: number): void =>
    onChange(nextHour * 60 + minute);

  return (
    <>
      {!is24Hour && (
        <SegmentedControl
          label={t('picker.dayPeriod')}
          options={DAY_PERIODS}
          value={dayPeriod}
          getOptionLabel={option => t(`common:${option}`)}
          onChange={option =>
            handleHourChange((hour % 12) + (option === 'pm' ? 12 : 0))
          }
        />
      )}
      <ChipGroup
        label={t('picker.hour')}
        options={HOURS.filter(
          option => is24Hour || getDayPeriod(option) === dayPeriod,
        )}
        value={hour}
        columnCount={6}
        getOptionLabel={formatHour}
        onChange={handleHourChange}
      />
      <ChipGroup
        label={t('picker.minute')}
        options={MINUTES}
        value={minute}
        columnCount={MINUTES.length}
        getOptionLabel={option => `:${padTwoDigits(option)}`}
        onChange={option => onChange(hour * 60 + option)}
      />
    </>
  );
};
