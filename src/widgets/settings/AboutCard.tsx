import BatteryChargingIcon from 'lucide-static/icons/battery-charging.svg';
import BatteryMediumIcon from 'lucide-static/icons/battery-medium.svg';
import InfoIcon from 'lucide-static/icons/info.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBatteryInfo } from '../../features/battery/useBatteryInfo';
import { useIsScreenVisible } from '../../features/navigation/useIsScreenVisible';
import { useServices } from '../../features/services/useServices';
import { Card } from '../../shared/ui/Card';
import { IconBadge } from '../../shared/ui/IconBadge';
import { ListRow } from '../../shared/ui/ListRow';

export const AboutCard = (): ReactElement => {
  const { t } = useTranslation('settings');
  const { deviceInfo } = useServices();
  const battery = useBatteryInfo(useIsScreenVisible());

  return (
    <Card variant="rows">
      <ListRow
        title={t('battery.title')}
        description={
          battery
            ? t(
                battery.isCharging ? 'battery.charging' : 'battery.notCharging',
                { percent: battery.levelPct },
              )
            : t('battery.unknown')
        }
        leading={
          <IconBadge
            icon={battery?.isCharging ? BatteryChargingIcon : BatteryMediumIcon}
            tone="muted"
          />
        }
      />
      <ListRow
        title={t('version')}
        description={deviceInfo.getVersion()}
        leading={<IconBadge icon={InfoIcon} tone="muted" />}
      />
    </Card>
  );
};
