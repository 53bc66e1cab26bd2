import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '../theme/pillPalette';

const HEIGHT_DP = 6;

type ProgressBarProps = {
  /** 0 to 1. */
  progress: number;
  color: string;
};

export const ProgressBar = ({
  progress,
  color,
}: ProgressBarProps): ReactElement => (
  <View style={[styles.bar, { backgroundColor: applyOpacity(color, 0.25) }]}>
    <View
      style={[
        styles.bar,
        { width: `${progress * 100}%`, backgroundColor: color },
      ]}
    />
  </View>
);

const styles = StyleSheet.create({
  bar: { height: HEIGHT_DP, borderRadius: HEIGHT_DP / 2 },
});
