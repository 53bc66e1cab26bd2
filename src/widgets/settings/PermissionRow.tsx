import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Permission } from '../../features/permissions/permissions';
import { usePermissionState } from '../../features/permissions/usePermissionState';
import { LinkRow } from '../../shared/ui/LinkRow';
import {
  PERMISSION_ICONS,
  PERMISSION_STATE_COLORS,
} from '../permissions/permissionAppearance';

type PermissionRowProps = { permission: Permission };

export const PermissionRow = ({
  permission,
}: PermissionRowProps): ReactElement => {
  const { t } = useTranslation('permissions');
  const navigation = useNavigation();
  const state = usePermissionState(permission);

  return (
    <LinkRow
      icon={PERMISSION_ICONS[permission]}
      title={t(`${permission}.name`)}
      description={t(`states.${state}`)}
      descriptionColor={PERMISSION_STATE_COLORS[state]}
      onPress={() => navigation.navigate('PermissionSheet', { permission })}
    />
  );
};
