import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CARD_RADIUS_DP } from '../layout/cardLayout';
import { applyOpacity } from '../theme/pillPalette';
import { usePillTheme } from '../theme/usePillTheme';
import type { AnimatedFrame } from './useAnimatedFrame';

// The shape fades out over its last few dp, so that an empty pill leaves no glow behind.
const FADE_HEIGHT_DP = 12;

type PillShapeProps = {
  frame: AnimatedFrame;
  /** Drawn behind the shape, and not clipped by it. */
  glow?: ReactNode;
  testID?: string;
  children: ReactNode;
};

export const PillShape = ({
  frame: { leftDp, topDp, widthDp, heightDp },
  glow,
  testID,
  children,
}: PillShapeProps): ReactElement => {
  const { palette } = usePillTheme();
  const frameStyle = useAnimatedStyle(() => {
    // The spring overshoots below 0 when the pill disappears.
    const height = Math.max(0, heightDp.value);
    return {
      left: leftDp.value,
      top: topDp.value,
      width: Math.max(0, widthDp.value),
      height,
      opacity: Math.min(1, height / FADE_HEIGHT_DP),
    };
  });

  return (
    <Animated.View testID={testID} style={[styles.frame, frameStyle]}>
      {glow}
      {palette.hasSteadyGlow && (
        <View
          style={[
            styles.outline,
            {
              backgroundColor: palette.glow,
              boxShadow: `0 0 12px ${applyOpacity(palette.glow, 0.8)}`,
            },
          ]}
        />
      )}
      <View style={[styles.clip, { backgroundColor: palette.background }]}>
        {children}
      </View>
    </Animated.View>
  );
};

// A radius above half the height is scaled down, so one value serves the pill and the card.
const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  outline: {
    position: 'absolute',
    inset: -1,
    borderRadius: CARD_RADIUS_DP + 1,
  },
  clip: { flex: 1, overflow: 'hidden', borderRadius: CARD_RADIUS_DP },
});
