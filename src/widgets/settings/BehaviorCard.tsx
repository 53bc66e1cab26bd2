import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SETTING_RANGES } from '../../features/settings/pillSettings';
import { useSetting } from '../../features/settings/useSetting';
import { CARD_PADDING_DP } from '../../shared/theme/tokens';
import { Card } from '../../shared/ui/Card';
import { SliderField } from '../../shared/ui/SliderField';
import { SwitchRow } from '../controls/SwitchRow';

export const BehaviorCard = (): ReactElement => {
  const { t } = useTranslation('settings');
  const [lowBatteryPct, setLowBatteryPct] = useSetting('lowBatteryPct');
  const [autoCollapseSec, setAutoCollapseSec] = useSetting('autoCollapseSec');
  const [isHiddenOnLock, setIsHiddenOnLock] = useSetting('hideOnLock');

  return (
    <Card variant="rows" style={styles.card}>
      <SliderField
        label={t('lowBattery')}
        value={lowBatteryPct}
        valueText={t('percent', { percent: lowBatteryPct })}
        range={SETTING_RANGES.lowBatteryPct}
        onChange={setLowBatteryPct}
      />
      <SliderField
        label={t('autoCollapse')}
        value={autoCollapseSec}
        valueText={t('seconds', { seconds: autoCollapseSec })}
        range={SETTING_RANGES.autoCollapseSec}
        onChange={setAutoCollapseSec}
      />
      <SwitchRow
        title={t('hideOnLock.title')}
        description={t('hideOnLock.description')}
        isOn={isHiddenOnLock}
        onChange={setIsHiddenOnLock}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: CARD_PADDING_DP },
});
