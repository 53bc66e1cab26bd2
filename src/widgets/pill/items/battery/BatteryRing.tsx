import BatteryLowIcon from 'lucide-static/icons/battery-low.svg';
import PlugIcon from 'lucide-static/icons/plug.svg';
import ZapIcon from 'lucide-static/icons/zap.svg';
import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { BatteryItem } from '../../../../features/battery/batterySelectors';
import { selectIsReducedMotion } from '../../../../features/device/deviceSlice';
import { useAppSelector } from '../../../../features/redux/hooks';
import { Icon } from '../../../../shared/ui/Icon';
import { ProgressRing } from '../../../../shared/ui/ProgressRing';
import { getPulseLevel, useProgress } from '../../animation/useProgress';
import type { PillPalette } from '../../theme/pillPalette';
import { usePillTheme } from '../../theme/usePillTheme';
import type { ItemIconProps } from '../itemView';

const PULSE_COUNT = 3;
const CHARGING_ANIMATION_MS = 2100;

type ChargingPulseProps = { children: ReactNode };

const ChargingPulse = ({ children }: ChargingPulseProps): ReactElement => {
  const maxGrowth = useAppSelector(selectIsReducedMotion) ? 0 : 0.2;
  const progress = useProgress(CHARGING_ANIMATION_MS);
  const pulseStyle = useAnimatedStyle(() => {
    const level = getPulseLevel(progress.value, PULSE_COUNT);
    return {
      opacity: 1 - level / 2,
      transform: [{ scale: 1 + level * maxGrowth }],
    };
  });
  return <Animated.View style={pulseStyle}>{children}</Animated.View>;
};

export const getBatteryColor = (
  item: BatteryItem,
  palette: PillPalette,
): string => (item.charging ? palette.positive : palette.negative);

/** The bolt marks fast charging; ordinary charging has a plug. */
export const BatteryRing = ({
  item,
  sizeDp,
}: ItemIconProps<BatteryItem>): ReactElement => {
  const color = getBatteryColor(item, usePillTheme().palette);
  const iconProps = { size: sizeDp / 2, color, strokeWidth: 2 };
  return (
    <ProgressRing progress={item.level / 100} sizeDp={sizeDp} color={color}>
      {item.charging ? (
        <ChargingPulse>
          <Icon
            {...iconProps}
            source={item.fast ? ZapIcon : PlugIcon}
            isFilled={item.fast}
          />
        </ChargingPulse>
      ) : (
        <Icon {...iconProps} source={BatteryLowIcon} />
      )}
    </ProgressRing>
  );
};
