import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SERVICE_PERMISSIONS } from '../../features/permissions/permissions';
import { useAppSelector } from '../../features/redux/hooks';
import { useSetting } from '../../features/settings/useSetting';
import { CONTROL_SIZE_DP, GAP_DP } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { SwitchArea } from '../controls/SwitchArea';
import { SwitchTrack } from '../controls/SwitchTrack';
import { ServiceHealth } from './ServiceHealth';

export const MasterCard = (): ReactElement => {
  const { t } = useTranslation('home');
  const [isEnabled, setIsEnabled] = useSetting('enabled');
  const hasOverlay = useAppSelector(state => state.status.overlay);
  const isOn = isEnabled && hasOverlay;

  return (
    <Card variant="rows">
      <SwitchArea
        label={t('master.label')}
        isOn={isOn}
        isDisabled={!hasOverlay}
        onChange={setIsEnabled}
        style={styles.switchRow}
      >
        <AppText variant="title" style={styles.title}>
          {t(isOn ? 'master.on' : 'master.off')}
        </AppText>
        <SwitchTrack isOn={isOn} isDisabled={!hasOverlay} />
      </SwitchArea>
      <View style={styles.health}>
        {SERVICE_PERMISSIONS.map(permission => (
          <ServiceHealth key={permission} permission={permission} />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  switchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP_DP,
    minHeight: CONTROL_SIZE_DP,
  },
  title: { flex: 1 },
  health: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    rowGap: 6,
    marginBottom: GAP_DP,
  },
});
