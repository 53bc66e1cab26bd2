import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { selectIsReducedMotion } from '../../features/device/deviceSlice';
import { useIsScreenVisible } from '../../features/navigation/useIsScreenVisible';
import { useAppSelector } from '../../features/redux/hooks';
import { GAP_DP } from '../../shared/theme/tokens';
import { useColors } from '../../shared/theme/useColors';

const LABEL_WIDTHS_DP = [120, 168, 96, 144, 112, 156];
const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.6;

export const AppListSkeleton = (): ReactElement => {
  const { t } = useTranslation('apps');
  const fillStyle = { backgroundColor: useColors().surfaceMuted };
  const isVisible = useIsScreenVisible();
  const isReducedMotion = useAppSelector(selectIsReducedMotion);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    // Assigning a number cancels the loop.
    opacity.value =
      isVisible && !isReducedMotion
        ? withRepeat(
            withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }),
            -1,
            true,
          )
        : 1;
  }, [opacity, isVisible, isReducedMotion]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={pulseStyle}
    >
      {LABEL_WIDTHS_DP.map(widthDp => (
        <View key={widthDp} style={styles.row}>
          <View style={[styles.icon, fillStyle]} />
          <View style={[styles.label, fillStyle, { width: widthDp }]} />
        </View>
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP_DP,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  icon: { width: 40, height: 40, borderRadius: 12 },
  label: { height: 14, borderRadius: 7 },
});
