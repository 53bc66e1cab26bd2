import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '../../features/navigation/routes';
import { useCloseRoute } from '../../features/navigation/useCloseRoute';
import { usePermissionState } from '../../features/permissions/usePermissionState';
import { Button } from '../../shared/ui/Button';
import { PermissionRequest } from '../../widgets/permissions/PermissionRequest';
import { Sheet } from '../../widgets/sheet/Sheet';

export const PermissionSheet = ({
  route,
}: RouteProps<'PermissionSheet'>): ReactElement => {
  const { permission } = route.params;
  const { t } = useTranslation(['permissions', 'common']);
  const closeSheet = useCloseRoute();
  const isGranted = usePermissionState(permission) === 'granted';

  return (
    <Sheet title={t(`${permission}.title`)}>
      <PermissionRequest permission={permission} isRevocable />
      <Button
        variant={isGranted ? 'primary' : 'secondary'}
        label={t(isGranted ? 'common:done' : 'common:notNow')}
        onPress={closeSheet}
      />
    </Sheet>
  );
};
