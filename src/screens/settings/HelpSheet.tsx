import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HelpTopic, RouteProps } from '../../features/navigation/routes';
import { useCloseRoute } from '../../features/navigation/useCloseRoute';
import { useServices } from '../../features/services/useServices';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { IconBadge } from '../../shared/ui/IconBadge';
import { useOpenSystemSettings } from '../../widgets/permissions/useOpenSystemSettings';
import { HELP_ICONS } from '../../widgets/settings/helpIcons';
import { HelpSteps } from '../../widgets/settings/HelpSteps';
import { Sheet } from '../../widgets/sheet/Sheet';

export const HelpSheet = ({
  navigation,
  route,
}: RouteProps<'HelpSheet'>): ReactElement => {
  const { topic } = route.params;
  const { t } = useTranslation(['help', 'common']);
  const { overlay } = useServices();
  const closeSheet = useCloseRoute();
  const openSystemSettings = useOpenSystemSettings();

  const topicActions: Record<HelpTopic, () => void> = {
    popUps: () => navigation.navigate('AppSelection'),
    background: () => openSystemSettings(overlay.openBatteryOptimization),
    restricted: () => openSystemSettings(overlay.openAppDetails),
  };

  const handleAction = (): void => {
    closeSheet();
    topicActions[topic]();
  };

  return (
    <Sheet
      title={t(`${topic}.title`)}
      icon={<IconBadge icon={HELP_ICONS[topic]} isLarge />}
    >
      <AppText variant="label" color="textSecondary" isCentered>
        {t(`${topic}.cause`)}
      </AppText>
      <HelpSteps steps={t(`${topic}.steps`, { returnObjects: true })} />
      <Button label={t(`${topic}.action`)} onPress={handleAction} />
      <Button
        variant="secondary"
        label={t('common:notNow')}
        onPress={closeSheet}
      />
    </Sheet>
  );
};
