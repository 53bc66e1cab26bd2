import BellOffIcon from 'lucide-static/icons/bell-off.svg';
import EyeOffIcon from 'lucide-static/icons/eye-off.svg';
import VolumeOffIcon from 'lucide-static/icons/volume-off.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppOption } from '../../features/apps/useAppOption';
import type { RouteProps } from '../../features/navigation/routes';
import { useCloseRoute } from '../../features/navigation/useCloseRoute';
import { useServices } from '../../features/services/useServices';
import { Button } from '../../shared/ui/Button';
import { IconBadge } from '../../shared/ui/IconBadge';
import { LinkRow } from '../../shared/ui/LinkRow';
import { AppIcon } from '../../widgets/apps/AppIcon';
import { SwitchRow } from '../../widgets/controls/SwitchRow';
import { useOpenSystemSettings } from '../../widgets/permissions/useOpenSystemSettings';
import { Sheet } from '../../widgets/sheet/Sheet';

export const AppOptionsSheet = ({
  route,
}: RouteProps<'AppOptionsSheet'>): ReactElement => {
  const app = route.params;
  const { t } = useTranslation(['apps', 'common']);
  const { overlay } = useServices();
  const closeSheet = useCloseRoute();
  const openSystemSettings = useOpenSystemSettings();
  const [isTextHidden, setIsTextHidden] = useAppOption(app, 'hideText');
  const [isMediaIgnored, setIsMediaIgnored] = useAppOption(app, 'ignoreMedia');

  return (
    <Sheet title={app.label} icon={<AppIcon packageName={app.packageName} />}>
      <View>
        <SwitchRow
          title={t('options.hideText.title')}
          description={t('options.hideText.description')}
          leading={<IconBadge icon={EyeOffIcon} />}
          isOn={isTextHidden}
          onChange={setIsTextHidden}
        />
        <SwitchRow
          title={t('options.ignoreMedia.title')}
          description={t('options.ignoreMedia.description')}
          leading={<IconBadge icon={VolumeOffIcon} />}
          isOn={isMediaIgnored}
          onChange={setIsMediaIgnored}
        />
        <LinkRow
          icon={BellOffIcon}
          title={t('options.popUps.title')}
          description={t('options.popUps.description')}
          onPress={() =>
            openSystemSettings(() =>
              overlay.openAppNotificationSettings(app.packageName),
            )
          }
        />
      </View>
      <Button label={t('common:done')} onPress={closeSheet} />
    </Sheet>
  );
};
