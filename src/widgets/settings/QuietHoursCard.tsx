import { useNavigation } from '@react-navigation/native';
import MoonIcon from 'lucide-static/icons/moon.svg';
import SunriseIcon from 'lucide-static/icons/sunrise.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeOfDayFormat } from '../../features/localisation/useTimeOfDayFormat';
import { useAppSelector } from '../../features/redux/hooks';
import { selectSettings } from '../../features/settings/settingsSlice';
import { useSetting } from '../../features/settings/useSetting';
import { Card } from '../../shared/ui/Card';
import { LinkRow } from '../../shared/ui/LinkRow';
import { SwitchRow } from '../controls/SwitchRow';

const TIME_ROWS = [
  { field: 'quietHoursStartMinute', icon: MoonIcon },
  { field: 'quietHoursEndMinute', icon: SunriseIcon },
] as const;

export const QuietHoursCard = (): ReactElement => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { formatTimeOfDay } = useTimeOfDayFormat();
  const settings = useAppSelector(selectSettings);
  const [isEnabled, setIsEnabled] = useSetting('quietHoursEnabled');

  return (
    <Card variant="rows">
      <SwitchRow
        title={t('quietHours.title')}
        description={t('quietHours.description')}
        isOn={isEnabled}
        onChange={setIsEnabled}
      />
      {isEnabled &&
        TIME_ROWS.map(({ field, icon }) => (
          <LinkRow
            key={field}
            icon={icon}
            title={t(`quietHours.${field}.row`, {
              time: formatTimeOfDay(settings[field]),
            })}
            onPress={() => navigation.navigate('QuietHoursSheet', { field })}
          />
        ))}
    </Card>
  );
};
