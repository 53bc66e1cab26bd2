import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Permission } from '../../features/permissions/permissions';
import { CONTROL_RADIUS_DP } from '../../shared/theme/tokens';
import { useColors } from '../../shared/theme/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';
import {
  PERMISSION_ICONS,
  PERMISSION_STATE_COLORS,
} from './permissionAppearance';

type PermissionStatusProps = { permission: Permission; isGranted: boolean };

export const PermissionStatus = ({
  permission,
  isGranted,
}: PermissionStatusProps): ReactElement => {
  const { t } = useTranslation('permissions');
  const colors = useColors();
  const state = isGranted ? 'granted' : 'missing';

  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.status, { backgroundColor: colors.background }]}
    >
      <ListRow
        title={t(`${permission}.name`)}
        leading={
          <Icon
            source={PERMISSION_ICONS[permission]}
            color={colors.textSecondary}
          />
        }
        trailing={
          <AppText variant="labelBold" color={PERMISSION_STATE_COLORS[state]}>
            {t(`states.${state}`)}
          </AppText>
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  status: { paddingHorizontal: 16, borderRadius: CONTROL_RADIUS_DP },
});
