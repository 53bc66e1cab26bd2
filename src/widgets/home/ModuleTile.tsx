import BatteryChargingIcon from 'lucide-static/icons/battery-charging.svg';
import CpuIcon from 'lucide-static/icons/cpu.svg';
import LockOpenIcon from 'lucide-static/icons/lock-open.svg';
import MessageCircleIcon from 'lucide-static/icons/message-circle.svg';
import MusicIcon from 'lucide-static/icons/music.svg';
import NavigationIcon from 'lucide-static/icons/navigation.svg';
import PhoneIcon from 'lucide-static/icons/phone.svg';
import RocketIcon from 'lucide-static/icons/rocket.svg';
import TimerIcon from 'lucide-static/icons/timer.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import {
  type ModuleKey,
  setModuleEnabled,
} from '../../features/modules/modulesSlice';
import { findModuleFault } from '../../features/permissions/permissions';
import { useAppDispatch, useAppSelector } from '../../features/redux/hooks';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import type { IconSource } from '../../shared/ui/Icon';
import { IconBadge } from '../../shared/ui/IconBadge';
import { SwitchArea } from '../controls/SwitchArea';
import { SwitchTrack } from '../controls/SwitchTrack';

// Two columns from a display width of 320 dp. Larger text falls back to one.
const MIN_TILE_WIDTH_DP = 140;

const MODULE_ICONS: Record<ModuleKey, IconSource> = {
  music: MusicIcon,
  call: PhoneIcon,
  message: MessageCircleIcon,
  battery: BatteryChargingIcon,
  timer: TimerIcon,
  activity: NavigationIcon,
  unlock: LockOpenIcon,
  sysinfo: CpuIcon,
  shortcuts: RocketIcon,
};

type ModuleTileProps = { moduleKey: ModuleKey };

export const ModuleTile = ({ moduleKey }: ModuleTileProps): ReactElement => {
  const { t } = useTranslation('home');
  const dispatch = useAppDispatch();
  const { fontScale } = useWindowDimensions();
  const isEnabled = useAppSelector(state => state.modules[moduleKey]);
  const fault = useAppSelector(
    state => findModuleFault(state.status, moduleKey),
    shallowEqual,
  );

  const isDisabled = fault !== null;
  const isOn = isEnabled && !isDisabled;
  const name = t(`modules.${moduleKey}.name`);
  const caption = fault
    ? t(`services.${fault.permission}.${fault.state}.reason`)
    : t(`modules.${moduleKey}.description`);

  return (
    <SwitchArea
      label={name}
      hint={caption}
      isOn={isOn}
      isDisabled={isDisabled}
      onChange={enabled =>
        dispatch(setModuleEnabled({ key: moduleKey, enabled }))
      }
      style={[
        styles.tile,
        { flexBasis: MIN_TILE_WIDTH_DP * Math.max(1, fontScale) },
      ]}
    >
      <Card style={styles.card}>
        <View style={styles.controls}>
          <IconBadge
            icon={MODULE_ICONS[moduleKey]}
            tone={isOn ? 'accent' : 'muted'}
          />
          <SwitchTrack isOn={isOn} isDisabled={isDisabled} />
        </View>
        <View>
          <AppText variant="labelBold">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
      </Card>
    </SwitchArea>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    paddingHorizontal: 14,
    paddingTop: 14,
    paddingBottom: 16,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
