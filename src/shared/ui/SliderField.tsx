import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NumberRange } from '../math/clampNumber';
import { CONTROL_SIZE_DP, GAP_DP } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';

const THUMB_SIZE_DP = 20;

type SliderFieldProps = {
  label: string;
  value: number;
  /** value with its unit. */
  valueText: string;
  range: NumberRange;
  onChange: (value: number) => void;
};

export const SliderField = ({
  label,
  value,
  valueText,
  range,
  onChange,
}: SliderFieldProps): ReactElement => {
  const colors = useColors();

  return (
    <View>
      <View style={styles.header}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="bodyBold" isTabular>
          {valueText}
        </AppText>
      </View>
      <Slider
        accessible
        role="slider"
        // View converts aria-* props; this native component receives them unconverted.
        accessibilityLabel={label}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={1}
        onValueChange={nextValue => onChange(Math.round(nextValue))}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.accent}
        thumbSize={THUMB_SIZE_DP}
        style={styles.slider}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: GAP_DP },
  label: { flex: 1 },
  // The style applies to a wrapper. A row stretches the touchable slider to its height.
  slider: { flexDirection: 'row', height: CONTROL_SIZE_DP },
});
