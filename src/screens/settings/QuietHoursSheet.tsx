import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTimeOfDayFormat } from '../../features/localisation/useTimeOfDayFormat';
import type { RouteProps } from '../../features/navigation/routes';
import { useCloseRoute } from '../../features/navigation/useCloseRoute';
import { useSetting } from '../../features/settings/useSetting';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { FieldError } from '../../shared/ui/FieldError';
import { TimeOfDayPicker } from '../../widgets/settings/TimeOfDayPicker';
import { Sheet } from '../../widgets/sheet/Sheet';

const OPPOSITE_FIELDS = {
  quietHoursStartMinute: 'quietHoursEndMinute',
  quietHoursEndMinute: 'quietHoursStartMinute',
} as const;

export const QuietHoursSheet = ({
  route,
}: RouteProps<'QuietHoursSheet'>): ReactElement => {
  const { field } = route.params;
  const { t } = useTranslation(['settings', 'common']);
  const closeSheet = useCloseRoute();
  const { formatTimeOfDay } = useTimeOfDayFormat();
  const [savedMinute, setSavedMinute] = useSetting(field);
  const [oppositeMinute] = useSetting(OPPOSITE_FIELDS[field]);
  const [minuteOfDay, setMinuteOfDay] = useState(savedMinute);
  const isRangeEmpty = minuteOfDay === oppositeMinute;

  const handleDone = (): void => {
    setSavedMinute(minuteOfDay);
    closeSheet();
  };

  return (
    <Sheet title={t(`quietHours.${field}.title`)}>
      <View>
        <AppText
          variant="display"
          color={isRangeEmpty ? 'error' : 'accent'}
          isCentered
          isTabular
        >
          {formatTimeOfDay(minuteOfDay)}
        </AppText>
        <FieldError
          isCentered
          message={isRangeEmpty ? t('quietHours.emptyRange') : null}
        />
      </View>
      <TimeOfDayPicker minuteOfDay={minuteOfDay} onChange={setMinuteOfDay} />
      <Button
        label={t('common:done')}
        isDisabled={isRangeEmpty}
        onPress={handleDone}
      />
    </Sheet>
  );
};
