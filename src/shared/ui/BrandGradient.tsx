import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { GRADIENT_COLORS } from '../theme/tokens';

const [START_COLOR, END_COLOR] = GRADIENT_COLORS;

const SHAPE_PATHS = {
  rectangle: 'M0 0H100V100H0Z',
  curve: 'M0 0H100V10Q50 190 0 10Z',
};

type BrandGradientProps = {
  shape?: keyof typeof SHAPE_PATHS;
  /** Horizontal gradients of equal width can be stacked without a seam. */
  isDiagonal?: boolean;
};

/** Fills its parent, behind the siblings that follow it. */
export const BrandGradient = ({
  shape = 'rectangle',
  isDiagonal = false,
}: BrandGradientProps): ReactElement => {
  const gradientId = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={1}
            y2={isDiagonal ? 1 : 0}
          >
            <Stop offset={0} stopColor={START_COLOR} />
            <Stop offset={1} stopColor={END_COLOR} />
          </LinearGradient>
        </Defs>
        <Path d={SHAPE_PATHS[shape]} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
