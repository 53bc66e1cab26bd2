import CircleAlertIcon from 'lucide-static/icons/circle-alert.svg';
import CircleCheckIcon from 'lucide-static/icons/circle-check.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ServicePermission } from '../../features/permissions/permissions';
import { usePermissionState } from '../../features/permissions/usePermissionState';
import { useColors } from '../../shared/theme/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { PERMISSION_STATE_COLORS } from '../permissions/permissionAppearance';

type ServiceHealthProps = { permission: ServicePermission };

export const ServiceHealth = ({
  permission,
}: ServiceHealthProps): ReactElement => {
  const { t } = useTranslation('home');
  const colors = useColors();
  const state = usePermissionState(permission);
  const colorName = PERMISSION_STATE_COLORS[state];

  return (
    <View style={styles.item}>
      <Icon
        source={state === 'granted' ? CircleCheckIcon : CircleAlertIcon}
        color={colors[colorName]}
        size={18}
      />
      <AppText variant="label" color={colorName} style={styles.label}>
        {t(`services.${permission}.${state}.health`)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
