import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { DISABLED_OPACITY } from '../../shared/theme/tokens';
import { useColors } from '../../shared/theme/useColors';
import { useTransitionDurationMs } from './useTransitionDurationMs';

const THUMB_SIZE_DP = 22;
const THUMB_TRAVEL_DP = 20;
const TRACK_PADDING_DP = 3;

type SwitchTrackProps = { isOn: boolean; isDisabled?: boolean };

export const SwitchTrack = ({
  isOn,
  isDisabled = false,
}: SwitchTrackProps): ReactElement => {
  const colors = useColors();
  const duration = useTransitionDurationMs();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL_DP : 0, { duration }) },
    ],
  }));

  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.accent : colors.track },
        isDisabled && styles.disabled,
      ]}
    >
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.onFill }, thumbStyle]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE_DP + THUMB_TRAVEL_DP + 2 * TRACK_PADDING_DP,
    padding: TRACK_PADDING_DP,
    borderRadius: THUMB_SIZE_DP / 2 + TRACK_PADDING_DP,
  },
  thumb: {
    width: THUMB_SIZE_DP,
    height: THUMB_SIZE_DP,
    borderRadius: THUMB_SIZE_DP / 2,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
