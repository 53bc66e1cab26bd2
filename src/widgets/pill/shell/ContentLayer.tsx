import { type ReactElement, useEffect } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { createLinearTiming } from '../animation/animations';
import { useStartAnimation } from '../animation/useStartAnimation';
import type { AnimatedFrame } from './useAnimatedFrame';
import type { Layer } from './useLayerTransition';

type ContentLayerProps = {
  layer: Layer;
  shapeFrame: AnimatedFrame;
  fadeMs: number;
  isOutgoing?: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
};

export const ContentLayer = ({
  layer: { frame, isCard, content },
  shapeFrame: { leftDp: shapeLeftDp, topDp: shapeTopDp },
  fadeMs,
  isOutgoing = false,
  onLayout,
}: ContentLayerProps): ReactElement => {
  const startAnimation = useStartAnimation();
  const opacity = useSharedValue(0);
  const { leftDp, topDp, widthDp, heightDp } = frame;

  useEffect(() => {
    startAnimation(fadeMs, () => {
      opacity.value = createLinearTiming(isOutgoing ? 0 : 1, fadeMs);
    });
  }, [startAnimation, opacity, isOutgoing, fadeMs]);

  // Cancels the shape's movement: the content stays still and the shape reveals it.
  const animatedStyle = useAnimatedStyle(() => ({
    left: leftDp - shapeLeftDp.value,
    top: topDp - shapeTopDp.value,
    opacity: opacity.value,
  }));

  return (
    <Animated.View
      aria-hidden={isOutgoing}
      style={[styles.layer, isOutgoing && styles.outgoing, animatedStyle]}
    >
      <View
        testID={isCard && !isOutgoing ? 'pill-card' : undefined}
        onLayout={isCard ? onLayout : undefined}
        style={
          isCard
            ? { width: widthDp, maxHeight: heightDp }
            : { width: widthDp, height: heightDp }
        }
      >
        {content}
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  outgoing: { pointerEvents: 'none' },
});
