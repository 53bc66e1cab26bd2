import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withRepeat,
} from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import type { VisualizerProps } from '../../shared/native/VisualizerNativeComponent';
import { createLinearTiming } from '../pill/animation/animations';

const VIEW_BOX_SIZE = 100;
const BAR_WIDTH_FRACTION = 0.6;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

type BarProps = Pick<VisualizerProps, 'keyframes' | 'barCount' | 'barColor'> & {
  barIndex: number;
  frameIndex: Readonly<Pick<SharedValue<number>, 'value'>>;
};

const Bar = ({
  keyframes,
  barCount,
  barColor,
  barIndex,
  frameIndex,
}: BarProps): ReactElement => {
  const columnWidth = VIEW_BOX_SIZE / barCount;
  const width = columnWidth * BAR_WIDTH_FRACTION;
  const animatedProps = useAnimatedProps(() => {
    const fraction = keyframes[frameIndex.value * barCount + barIndex] ?? 0;
    const height = fraction * VIEW_BOX_SIZE;
    return { height, y: (VIEW_BOX_SIZE - height) / 2 };
  });
  return (
    <AnimatedRect
      x={barIndex * columnWidth + (columnWidth - width) / 2}
      width={width}
      rx={width / 2}
      fill={barColor}
      animatedProps={animatedProps}
    />
  );
};

/** Loops on the UI thread, so it belongs only in the Activity, and only while that is visible. */
export const SvgVisualizer = ({
  keyframes,
  barCount,
  barColor,
  frameIntervalMs,
  isPlaying,
  style,
}: VisualizerProps): ReactElement => {
  const frameCount = keyframes.length / barCount;
  const progress = useSharedValue(0);
  const frameIndex = useDerivedValue(
    () => Math.floor(progress.value * frameCount) % frameCount,
  );

  useEffect(() => {
    if (isPlaying) {
      const loop = createLinearTiming(1, frameCount * frameIntervalMs);
      progress.value = withRepeat(loop, -1);
    }
    return () => {
      progress.value = 0;
    };
  }, [progress, isPlaying, frameCount, frameIntervalMs]);

  return (
    <View style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      >
        {Array.from({ length: barCount }, (_, barIndex) => (
          <Bar
            key={barIndex}
            keyframes={keyframes}
            barCount={barCount}
            barColor={barColor}
            barIndex={barIndex}
            frameIndex={frameIndex}
          />
        ))}
      </Svg>
    </View>
  );
};
