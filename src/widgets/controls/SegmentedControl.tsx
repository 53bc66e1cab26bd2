import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { CONTROL_RADIUS_DP, CONTROL_SIZE_DP } from '../../shared/theme/tokens';
import { useColors } from '../../shared/theme/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Touchable } from '../../shared/ui/Touchable';
import { useTransitionDurationMs } from './useTransitionDurationMs';

type SegmentedControlProps<Option extends string> = {
  label: string;
  options: readonly Option[];
  value: Option;
  getOptionLabel: (option: Option) => string;
  onChange: (option: Option) => void;
  /** The segments switch between views instead of setting a value. */
  isTabList?: boolean;
};

export const SegmentedControl = <Option extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  isTabList = false,
}: SegmentedControlProps<Option>): ReactElement => {
  const colors = useColors();
  const duration = useTransitionDurationMs();
  const widthPct = 100 / options.length;
  const targetLeftPct = options.indexOf(value) * widthPct;
  const leftPct = useDerivedValue(() =>
    withTiming(targetLeftPct, { duration }),
  );
  const positionStyle = useAnimatedStyle(() => ({ left: `${leftPct.value}%` }));

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      <Animated.View
        style={[
          styles.indicatorFrame,
          { width: `${widthPct}%` },
          positionStyle,
        ]}
      >
        <View
          style={[styles.indicator, { backgroundColor: colors.surfaceRaised }]}
        />
      </Animated.View>
      {options.map(option => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role={isTabList ? 'tab' : 'radio'}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option)}
            style={styles.segment}
          >
            <AppText
              variant={isSelected ? 'labelBold' : 'label'}
              color={isSelected ? 'accent' : 'textSecondary'}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {getOptionLabel(option)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: CONTROL_RADIUS_DP },
  indicatorFrame: { position: 'absolute', top: 0, bottom: 0, padding: 4 },
  indicator: { flex: 1, borderRadius: CONTROL_RADIUS_DP },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: CONTROL_SIZE_DP,
    paddingHorizontal: 4,
  },
});
